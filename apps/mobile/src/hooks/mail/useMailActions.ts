import { useMemo } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { mailApi } from '@/store/mailApi';
import type { EmailFields, Thread, TriageGroup } from '@/types/mail';
import { formatDateTime } from '@/utils/dates';
import { TRIAGE_LABELS, getActionableEmailIds, getCompletableEmailIds } from '@/utils/mail/threads';
import { formatCount } from '@/utils/text';

/** "Marked done" for one thread, "3 threads marked done" for several. */
function describeResult(result: string, threadCount: number): string {
  return threadCount === 1
    ? result.charAt(0).toUpperCase() + result.slice(1)
    : `${formatCount(threadCount, 'thread')} ${result}`;
}

/** Each action applies to the messages that the caller has seen, so it never hides newer mail. */
export function useMailActions() {
  const dispatch = useAppDispatch();
  const { showUndoToast } = useToast();

  return useMemo(() => {
    async function updateEmails(emailIds: string[], fields: EmailFields, undoMessage?: string) {
      if (emailIds.length === 0) return;
      const update = { emailIds, fields, isUndoable: undoMessage !== undefined };
      const { data: writeId } = await dispatch(
        mailApi.endpoints.updateEmails.initiate(update, { track: false }),
      );
      if (undoMessage && writeId !== undefined) showUndoToast(undoMessage, writeId);
    }

    function markEmailsDone(emailIds: string[], threadCount = 1) {
      return updateEmails(emailIds, { handled: true }, describeResult('marked done', threadCount));
    }

    function snoozeEmails(emailIds: string[], until: Date, threadCount = 1) {
      return updateEmails(
        emailIds,
        { snoozedUntil: until.toISOString(), handled: false },
        describeResult(`snoozed until ${formatDateTime(until)}`, threadCount),
      );
    }

    return {
      markEmailsDone,
      snoozeEmails,
      setEmailsRead: (emailIds: string[], isRead: boolean) => updateEmails(emailIds, { isRead }),
      markThreadsDone: (threads: Thread[]) =>
        markEmailsDone(threads.flatMap(getCompletableEmailIds), threads.length),
      snoozeThreads: (threads: Thread[], until: Date) =>
        snoozeEmails(threads.flatMap(getActionableEmailIds), until, threads.length),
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
        if (data) showUndoToast(describeResult('marked done', data.threadCount), data.writeId);
      },
    };
  }, [dispatch, showUndoToast]);
}
