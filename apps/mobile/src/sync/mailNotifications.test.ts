import { buildSoleEmail } from '@test/mailRecords';
import { buildEmail } from '@test/records';
import { startTestApp } from '@test/testApp';

import { ARE_NOTIFICATIONS_ENABLED } from '@/constants/mailStoredValues';
import { IS_APP_LOCK_ENABLED } from '@/constants/storedValues';
import { setStoredValue } from '@/database/storedValues';
import type { EmailItem } from '@/types/feed';

import { syncWithNotifications } from './mailNotifications';

/** Returns the notifications of a background sync that brings `emails`. */
async function receiveInBackground(
  emails: EmailItem[],
  { isEnabled = true, isLocked = false } = {},
) {
  const app = await startTestApp({ emails: [buildSoleEmail('known')] });
  await app.getSession().database.write(async (transaction) => {
    await setStoredValue(transaction, ARE_NOTIFICATIONS_ENABLED, isEnabled);
    await setStoredValue(transaction, IS_APP_LOCK_ENABLED, isLocked);
  });
  await syncWithNotifications(app.getSession(), () => app.receive({ emails }));
  return jest.mocked(app.platform.notifications.show).mock.calls.flat();
}

describe('syncWithNotifications', () => {
  it('names the sender and subject of new Needs Action mail', async () => {
    expect(await receiveInBackground([buildEmail()])).toEqual([
      { id: 'thread-1', title: 'Maya Okafor', body: 'Budget sign-off', path: 'thread/thread-1' },
    ]);
  });

  it('shows no content while app lock is on', async () => {
    expect(await receiveInBackground([buildEmail()], { isLocked: true })).toMatchObject([
      { title: 'Clearday', body: 'A new message needs action.' },
    ]);
  });

  it('shows nothing until the user opts in', async () => {
    expect(await receiveInBackground([buildEmail()], { isEnabled: false })).toEqual([]);
  });

  it.each<Partial<EmailItem>>([{ triage: 'fyi' }, { isRead: true }])(
    'ignores mail with %j',
    async (fields) => {
      expect(await receiveInBackground([buildEmail(fields)])).toEqual([]);
    },
  );

  it('combines more than three messages', async () => {
    const emails = ['a', 'b', 'c', 'd'].map((id) => buildSoleEmail(id));

    expect(await receiveInBackground(emails)).toMatchObject([
      { body: '4 new messages need action.', path: 'inbox' },
    ]);
  });
});
