import { createMemoryDatabaseFiles } from '@test/memoryDatabaseFiles';

import type { DatabaseFiles, ExecuteSql } from '@/platform/databaseConnection';

import { listConversations } from './conversations';
import { listEmailIdsToPrefetch } from './emailBodies';
import { listThreadEmails } from './emails';
import { type Transaction, openLocalDatabase } from './localDatabase';
import { searchThreads } from './mailSearch';
import { listUserMessages } from './messages';
import { listNoteRows } from './notes';
import { deleteUnconfirmedServerRecords, pruneDeletionMarkers } from './serverRecords';
import { countMail, findNextThreadId, listThreads } from './threads';

type Query = (transaction: Transaction) => Promise<unknown>;

const FULL_SCAN_PATTERN = /^SCAN \w+$/;
// "FOR LAST TERM OF ORDER BY" sorts only the rows that tie, so it does not match.
const FULL_SORT_PATTERN = /^USE TEMP B-TREE FOR ORDER BY$/;
const THREAD_LISTS = ['needs_action', 'fyi', 'all', 'sent', 'snoozed', 'waiting'] as const;
const limit = 40;

/** The steps that EXPLAIN QUERY PLAN reports for each statement of `query`. */
async function listPlanSteps(query: Query): Promise<string[]> {
  const steps: string[] = [];
  const files = createMemoryDatabaseFiles();
  const connection = await files.open('plans.db');

  function addExplanation(execute: ExecuteSql): ExecuteSql {
    return async (sql, parameters) => {
      if (/^(select|delete)/.test(sql)) {
        const rows = await execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
        steps.push(...rows.map((row) => String(row.at(-1))));
      }
      return execute(sql, parameters);
    };
  }

  const explainingFiles: DatabaseFiles = {
    ...files,
    open: async () => ({
      ...connection,
      runTransaction: (task) => connection.runTransaction((run) => task(addExplanation(run))),
    }),
  };
  const database = await openLocalDatabase(explainingFiles, 'user');
  await database.write(query);
  return steps;
}

const ORDERED_QUERIES: [string, Query][] = [
  ...THREAD_LISTS.map((list): [string, Query] => [
    `the ${list} list`,
    (reader) => listThreads(reader, { list, limit }),
  ]),
  ['the next thread', (reader) => findNextThreadId(reader, { threadId: 'id', group: 'fyi' })],
  ['the messages of a thread', (reader) => listThreadEmails(reader, 'id')],
  ['mail search', (reader) => searchThreads(reader, { query: 'budget', limit })],
  ['the chat list', (reader) => listConversations(reader, { searchText: '', limit })],
  ['the messages of a chat', (reader) => listUserMessages(reader, 'id', limit)],
  ['the notes list', (reader) => listNoteRows(reader, { limit })],
  ['the notes of a chat', (reader) => listNoteRows(reader, { conversationId: 'id', limit })],
];

it.each<[string, Query]>([
  ...ORDERED_QUERIES,
  ['the mail counts', countMail],
  ['the bodies to prefetch', (reader) => listEmailIdsToPrefetch(reader, limit)],
  ['the cleanup at launch', pruneDeletionMarkers],
  ['the cleanup after a feed read', deleteUnconfirmedServerRecords],
])('uses an index for %s', async (_name, query) => {
  const steps = await listPlanSteps(query);

  expect(steps).not.toContainEqual(expect.stringMatching(FULL_SCAN_PATTERN));
});

it.each(ORDERED_QUERIES)('reads %s in index order', async (_name, query) => {
  const steps = await listPlanSteps(query);

  expect(steps).not.toContainEqual(expect.stringMatching(FULL_SORT_PATTERN));
});
