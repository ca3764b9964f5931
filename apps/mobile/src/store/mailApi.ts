import { getEmailBody } from '@/database/emailBodies';
import { listThreadEmails } from '@/database/emails';
import { listEventsOfDay } from '@/database/events';
import type { Transaction } from '@/database/localDatabase';
import { searchThreads } from '@/database/mailSearch';
import {
  emailBodies,
  emails,
  events,
  senderRules,
  threadSummaries,
  threads,
} from '@/database/schema/mail';
import { listSenderRules } from '@/database/senderRules';
import { getThreadSummary } from '@/database/threadSummaries';
import { type ThreadPage, countMail, findNextThreadId, listThreads } from '@/database/threads';
import {
  deleteSenderRuleOperation,
  saveSenderRuleOperation,
  updateEmailsOperation,
} from '@/sync/operations/mail';
import { enqueueWrite } from '@/sync/outbox';
import type { CalendarEvent, SenderRule } from '@/types/feed';
import type { EmailUpdate, MailCounts, ThreadListName } from '@/types/mail';

import { createLocalQuery, localApi, withTransaction } from './baseApi';
import { UNDO_WINDOW_MS } from './toasts';

function enqueueEmailUpdate(transaction: Transaction, update: EmailUpdate, isUndoable: boolean) {
  return enqueueWrite(transaction, updateEmailsOperation, update, {
    undoWindowMs: isUndoable ? UNDO_WINDOW_MS : 0,
  });
}

export const mailApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listThreads: build.query<
      ThreadPage & { list: ThreadListName },
      { list: ThreadListName; limit?: number }
    >(
      createLocalQuery([threads], async (reader, options) => ({
        ...(await listThreads(reader, options)),
        list: options.list,
      })),
    ),
    searchThreads: build.query<ThreadPage & { query: string }, { query: string; limit: number }>(
      createLocalQuery([threads], async (reader, options) => ({
        ...(await searchThreads(reader, options)),
        query: options.query,
      })),
    ),
    getMailCounts: build.query<MailCounts, void>(createLocalQuery([threads], countMail)),
    getNextThreadId: build.query(createLocalQuery([threads], findNextThreadId)),
    listThreadEmails: build.query(createLocalQuery([emails], listThreadEmails)),
    getEmailBody: build.query(createLocalQuery([emailBodies], getEmailBody)),
    getThreadSummary: build.query(createLocalQuery([threadSummaries], getThreadSummary)),
    listTodayEvents: build.query<CalendarEvent[], void>(
      createLocalQuery([events], (reader) => listEventsOfDay(reader, new Date())),
    ),
    listSenderRules: build.query<SenderRule[], void>(
      createLocalQuery([senderRules], listSenderRules),
    ),

    updateEmails: build.mutation<number, EmailUpdate & { isUndoable: boolean }>({
      queryFn: withTransaction((transaction, { isUndoable, ...update }) =>
        enqueueEmailUpdate(transaction, update, isUndoable),
      ),
    }),
    markAllFyiDone: build.mutation<{ writeId: number; threadCount: number } | null, void>({
      queryFn: withTransaction(async (transaction) => {
        const page = await listThreads(transaction, { list: 'fyi' });
        // A thread with unsorted mail could still turn out to need action.
        const sortedThreads = page.threads.filter((thread) => thread.pendingMessageCount === 0);
        if (sortedThreads.length === 0) return null;
        const emailIds = sortedThreads.flatMap((thread) => thread.openEmailIds);
        const update = { emailIds, fields: { handled: true } };
        const writeId = await enqueueEmailUpdate(transaction, update, true);
        return { writeId, threadCount: sortedThreads.length };
      }),
    }),
    saveSenderRule: build.mutation<number, Pick<SenderRule, 'id' | 'senderName' | 'triage'>>({
      queryFn: withTransaction((transaction, rule) =>
        enqueueWrite(transaction, saveSenderRuleOperation, {
          ...rule,
          version: 0,
          updatedAt: new Date().toISOString(),
        }),
      ),
    }),
    deleteSenderRule: build.mutation<number, string>({
      queryFn: withTransaction((transaction, address) =>
        enqueueWrite(
          transaction,
          deleteSenderRuleOperation,
          { address },
          { undoWindowMs: UNDO_WINDOW_MS },
        ),
      ),
    }),
  }),
});

/** Snoozes end and days change without a write, so a query that depends on the time polls. */
export const TIME_DEPENDENT_QUERY = { pollingInterval: 30_000 };

export const {
  useListThreadsQuery,
  useSearchThreadsQuery,
  useGetMailCountsQuery,
  useGetNextThreadIdQuery,
  useListThreadEmailsQuery,
  useGetEmailBodyQuery,
  useGetThreadSummaryQuery,
  useListTodayEventsQuery,
  useListSenderRulesQuery,
  useSaveSenderRuleMutation,
  useDeleteSenderRuleMutation,
} = mailApi;
