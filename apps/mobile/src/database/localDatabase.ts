import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseFiles, ExecuteSql, SqlValue } from '@/platform/databaseConnection';
import { migrateDatabase } from './migrate';

/** Accepted by functions that only read. A `Transaction` is also a `Reader`. */
export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | '$count'>;

export type Transaction = Reader & Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete'>;

type ChangeListener = (tableNames: string[]) => void;

export interface LocalDatabase {
  reader: Reader;
  /** Inside `task`, query through `transaction` only, and do not wait for the network. */
  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit, with the names of the tables that it wrote to. */
  subscribe(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

/** Each user has their own file, so that one account never submits the outbox of another. */
function getFileName(userId: string): string {
  return `clearday-${userId}.db`;
}

function createQueryBuilder(execute: ExecuteSql): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await execute(sql, parameters);
      // For `get`, Drizzle expects the row itself, or undefined although its type omits that.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

export async function openLocalDatabase(
  files: DatabaseFiles,
  userId: string,
): Promise<LocalDatabase> {
  const connection = await files.open(getFileName(userId));
  await migrateDatabase(connection);
  const listeners = new Set<ChangeListener>();

  return {
    reader: createQueryBuilder(connection.execute),
    async write(task) {
      const tableNames = new Set<string>();
      const result = await connection.runTransaction((execute) =>
        task(
          createQueryBuilder((sql, parameters) => {
            const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
            if (tableName) tableNames.add(tableName);
            return execute(sql, parameters);
          }),
        ),
      );
      if (tableNames.size > 0) listeners.forEach((listener) => listener([...tableNames]));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => connection.close(),
  };
}

export function deleteLocalDatabase(files: DatabaseFiles, userId: string): Promise<void> {
  return files.delete(getFileName(userId));
}
