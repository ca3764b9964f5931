import { buildSoleEmail } from '@test/mailRecords';
import { type TestApp, startTestApp } from '@test/testApp';

import type { ThreadListName } from '@/types/mail';

import { countMail, findNextThreadId, listThreads } from './threads';

const PAST = '2020-01-01T08:00:00Z';
const FUTURE = '2999-01-01T08:00:00Z';

const getReader = (app: TestApp) => app.getSession().database.reader;

async function listThreadIds(app: TestApp, list: ThreadListName): Promise<string[]> {
  const { threads } = await listThreads(getReader(app), { list });
  return threads.map((thread) => thread.id);
}

describe('listThreads', () => {
  const emails = [
    buildSoleEmail('action'),
    buildSoleEmail('done', { handled: true }),
    buildSoleEmail('fyi', { triage: 'fyi' }),
    buildSoleEmail('pending', { triage: 'pending' }),
    buildSoleEmail('sent', { folder: 'sentitems', followUpAt: FUTURE }),
    buildSoleEmail('snoozed', { snoozedUntil: FUTURE }),
    buildSoleEmail('waiting', { folder: 'sentitems', followUpAt: PAST }),
  ];

  it.each<[ThreadListName, string[]]>([
    ['needs_action', ['action']],
    ['fyi', ['fyi']],
    ['all', emails.map((email) => email.id)],
    ['sent', ['sent', 'waiting']],
    ['snoozed', ['snoozed']],
    ['waiting', ['waiting']],
  ])('%s contains %j', async (list, expectedIds) => {
    const app = await startTestApp({ emails });

    expect(await listThreadIds(app, list)).toEqual(expectedIds);
  });

  it('has the sizes that countMail reports', async () => {
    const app = await startTestApp({ emails });

    expect(await countMail(getReader(app))).toEqual({
      needsActionCount: 1,
      fyiCount: 1,
      pendingMessageCount: 1,
      snoozedCount: 1,
      waitingCount: 1,
    });
  });

  it('sorts a thread whose snooze has ended by the end of the snooze', async () => {
    const app = await startTestApp({
      emails: [
        buildSoleEmail('newer', { receivedAt: '2019-06-01T08:00:00Z' }),
        buildSoleEmail('returned', { receivedAt: '2019-01-01T08:00:00Z', snoozedUntil: PAST }),
      ],
    });

    expect(await listThreadIds(app, 'needs_action')).toEqual(['returned', 'newer']);
  });

  it('drops a thread whose last message was deleted', async () => {
    const app = await startTestApp({ emails: [buildSoleEmail('action')] });

    await app.receive({ deletions: [{ resource: 'emails', id: 'action', version: 2 }] });

    expect(await listThreadIds(app, 'all')).toEqual([]);
  });
});

describe('findNextThreadId', () => {
  const emails = ['first', 'second', 'third'].map((id, index) =>
    buildSoleEmail(id, { receivedAt: `2027-01-0${9 - index}T08:00:00Z` }),
  );

  it.each([
    ['second', 'third'],
    ['third', 'second'],
  ])('goes from the %s thread to the %s', async (threadId, expectedId) => {
    const app = await startTestApp({ emails });

    const nextId = await findNextThreadId(getReader(app), { threadId, group: 'needs_action' });

    expect(nextId).toBe(expectedId);
  });
});
