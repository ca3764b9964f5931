import { upperFirst } from 'es-toolkit';
import { useMemo } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { mailApi } from '@/store/mailApi';
import { showToast } from '@/store/toasts';
import { showUndoToast } from '@/store/undoToast';
import type { EmailFields, Thread, TriageGroup } from '@/types/mail';
import { formatDateTime } from '@/utils/dates';
import { TRIAGE_LABELS, getActionableEmailIds, getCompletableEmailIds } from '@/utils/mail/threads';
import { formatCount } from '@/utils/text';

/** "Marked done" for one thread, "3 threads marked done" for several. */
function describeResult(result: string, threadCount: number): string {
  return threadCount === 1 ? upperFirst(result) : `${formatCount(threadCount, 'thread')} ${result}`;
}

/** Each action applies to the messages that the caller has seen, so it never hides newer mail. */
export function useMailActions() {
  const dispatch = useAppDispatch();

  return useMemo(() => {
    async function updateEmails(
      emailIds: string[],
      fields: EmailFields,
      undoMessage?: string,
      onUndone?: () => void,
    ) {
      if (emailIds.length === 0) return;
      const update = { emailIds, fields, isUndoable: undoMessage !== undefined };
      const { data: writeId } = await dispatch(
        mailApi.endpoints.updateEmails.initiate(update, { track: false }),
      );
      if (undoMessage && writeId !== undefined) {
        dispatch(showUndoToast(undoMessage, writeId, onUndone));
      }
    }

    return {
      setEmailsRead: (emailIds: string[], isRead: boolean) => updateEmails(emailIds, { isRead }),
      markThreadsDone: (threads: Thread[], onUndone?: () => void) =>
        updateEmails(
          threads.flatMap(getCompletableEmailIds),
          { handled: true },
          describeResult('marked done', threads.length),
          onUndone,
        ),
      snoozeThreads: (threads: Thread[], until: Date, onUndone?: () => void) =>
        updateEmails(
          threads.flatMap(getActionableEmailIds),
          { snoozedUntil: until.toISOString(), handled: false },
          describeResult(`snoozed until ${formatDateTime(until)}`, threads.length),
          onUndone,
        ),
      unsnoozeThread: (thread: Thread) =>
        updateEmails(thread.openEmailIds, { snoozedUntil: null }, 'Back in your inbox'),
      reopenThread: (thread: Thread) =>
        updateEmails(getActionableEmailIds(thread), { handled: false }, 'Back in your inbox'),
      stopWaiting: (thread: Thread) =>
        updateEmails(thread.waitingEmailIds, { handled: true }, 'No longer waiting'),
      moveThreads: (threads: Thread[], group: TriageGroup) =>
        updateEmails(
          threads.flatMap(getActionableEmailIds),
          { triage: group, handled: false },
          describeResult(`moved to ${TRIAGE_LABELS[group]}`, threads.length),
        ),
      async markAllFyiDone() {
        const { data } = await dispatch(mailApi.endpoints.markAllFyiDone.initiate());
        if (data) {
          dispatch(showUndoToast(describeResult('marked done', data.threadCount), data.writeId));
        } else if (data === null) {
          dispatch(showToast({ message: 'These threads are still being sorted', tone: 'info' }));
        }
      },
    };
  }, [dispatch]);
}
