import { buildSoleEmail } from '@test/mailRecords';
import { buildEmail } from '@test/records';
import { startTestApp } from '@test/testApp';

import type { EmailItem } from '@/types/feed';

import { searchThreads } from './mailSearch';

async function searchMail(emails: EmailItem[], query: string) {
  const app = await startTestApp({ emails });
  const page = await searchThreads(app.getSession().database.reader, { query, limit: 40 });
  return page.threads;
}

describe('searchThreads', () => {
  const emails = [
    buildSoleEmail('survey', { fromName: 'Tomás Reis', uniqueBodyText: 'The café is 100% ready.' }),
    buildSoleEmail('budget', { uniqueBodyText: 'It is O’Neil’s total.' }),
  ];

  it.each([
    ['TOMAS', ['survey']],
    ['  reis   cafe ', ['survey']],
    ['budg', ['budget']],
    ["o'neil", ['budget']],
    ['%', ['survey']],
    ['_', []],
    ['survey OR budget', []],
    ['', []],
  ])('"%s" finds %j', async (query, expectedIds) => {
    const threads = await searchMail(emails, query);

    expect(threads.map((thread) => thread.id)).toEqual(expectedIds);
  });

  it('shows the newest matching message of a thread, once', async () => {
    const threadEmails = ['quote', 'quote', 'thanks'].map((uniqueBodyText, index) =>
      buildEmail({
        id: `email-${index}`,
        uniqueBodyText,
        receivedAt: `2027-01-0${index + 1}T08:00:00Z`,
      }),
    );

    const threads = await searchMail(threadEmails, 'quote');

    expect(threads.map((thread) => thread.shown.emailId)).toEqual(['email-1']);
  });
});
