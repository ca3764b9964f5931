import { delay } from 'es-toolkit';

import { ARE_NOTIFICATIONS_ENABLED } from '@/constants/mailStoredValues';
import { IS_APP_LOCK_ENABLED } from '@/constants/storedValues';
import type { Reader } from '@/database/localDatabase';
import { getStoredValue } from '@/database/storedValues';
import { countMail, listThreads } from '@/database/threads';
import type { LocalNotification } from '@/platform/types';
import type { ThreadListItem } from '@/types/mail';
import { formatCount } from '@/utils/text';

import { IS_CACHE_LOADED } from './changeFeed';
import type { SyncContext } from './operation';

const MAX_SEPARATE_NOTIFICATIONS = 3;
// iOS ends a background task after about 30 s.
const MAX_TRIAGE_POLL_COUNT = 5;
const TRIAGE_POLL_INTERVAL_MS = 2_000;

/** The threads whose newest received message is unread and sorted into Needs Action. */
async function listUnreadThreads(reader: Reader): Promise<ThreadListItem[]> {
  const { threads } = await listThreads(reader, { list: 'needs_action' });
  return threads.filter(
    ({ shown, unreadEmailIds, pendingMessageCount }) =>
      pendingMessageCount === 0 && unreadEmailIds.includes(shown.emailId),
  );
}

/** A sync returns before its mail is sorted. Mail that takes longer is reported by the next run. */
async function waitForTriage(reader: Reader, pull: () => Promise<void>): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_TRIAGE_POLL_COUNT; pollCount += 1) {
    const { pendingMessageCount } = await countMail(reader);
    if (pendingMessageCount === 0) return;
    await delay(TRIAGE_POLL_INTERVAL_MS);
    await pull();
  }
}

function buildNotifications(threads: ThreadListItem[], isLocked: boolean): LocalNotification[] {
  if (threads.length > MAX_SEPARATE_NOTIFICATIONS) {
    const body = `${formatCount(threads.length, 'new message')} need action.`;
    return [{ id: 'needs-action', title: 'Clearday', body, path: 'inbox' }];
  }
  return threads.map(({ id, subject, shown }) => ({
    id,
    title: isLocked ? 'Clearday' : shown.contact.name,
    body: isLocked ? 'A new message needs action.' : subject,
    path: `thread/${encodeURIComponent(id)}`,
  }));
}

/** Runs `synchronize`, then notifies of the Needs Action mail that it brought. */
export async function syncWithNotifications(
  { database: { reader }, platform, sync }: SyncContext & { sync: { pull(): Promise<void> } },
  synchronize: () => Promise<void>,
): Promise<void> {
  const isEnabled = await getStoredValue(reader, ARE_NOTIFICATIONS_ENABLED);
  if (!isEnabled || !(await getStoredValue(reader, IS_CACHE_LOADED))) return synchronize();

  const knownEmailIds = new Set(
    (await listUnreadThreads(reader)).map(({ shown }) => shown.emailId),
  );
  try {
    await synchronize();
    await waitForTriage(reader, sync.pull);
  } finally {
    // The next run treats whatever this one stored as known, even if a later request failed.
    const newThreads = (await listUnreadThreads(reader)).filter(
      ({ shown }) => !knownEmailIds.has(shown.emailId),
    );
    const isLocked = await getStoredValue(reader, IS_APP_LOCK_ENABLED);
    await Promise.all(
      buildNotifications(newThreads, isLocked).map((notification) =>
        platform.notifications.show(notification),
      ),
    );
  }
}
