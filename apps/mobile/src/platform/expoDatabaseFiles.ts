import { Mutex } from 'async-mutex';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseConnection, DatabaseFiles, ExecuteSql } from './databaseConnection';

const MAX_IDLE_STATEMENT_COUNT = 100;

/**
 * Reuses prepared statements, which saves two asynchronous native calls per query. Closing
 * `database` finalizes those that are left.
 */
export function createExpoExecutor(database: SQLiteDatabase): ExecuteSql {
  // By SQL text, least recently used first. A running statement is absent, since it has one cursor.
  const idleStatements = new Map<string, SQLiteStatement>();

  function takeIdleStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    const [oldestSql = sql] = idleStatements.keys();
    const isFull = idleStatements.size >= MAX_IDLE_STATEMENT_COUNT;
    const evictedStatement =
      takeIdleStatement(sql) ?? (isFull ? takeIdleStatement(oldestSql) : undefined);
    idleStatements.set(sql, statement);
    await evictedStatement?.finalizeAsync();
  }

  return async (sql, parameters) => {
    const statement = takeIdleStatement(sql) ?? (await database.prepareAsync(sql));
    let rows: unknown[][];
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
      rows = await result.getAllAsync();
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
    await releaseStatement(sql, statement);
    return rows;
  };
}

async function openConnection(fileName: string): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(fileName);
  // With a write-ahead log, screens keep reading while a transaction is open.
  await database.execAsync('PRAGMA journal_mode = WAL');
  // Each exclusive transaction has its own connection, so a second one would fail with SQLITE_BUSY.
  const writeLock = new Mutex();

  return {
    execute: createExpoExecutor(database),
    runTransaction: <Result>(task: (execute: ExecuteSql) => Promise<Result>) =>
      writeLock.runExclusive(async () => {
        let result!: Result;
        await database.withExclusiveTransactionAsync(async (transaction) => {
          result = await task(createExpoExecutor(transaction));
        });
        return result;
      }),
    close: () => writeLock.runExclusive(() => database.closeAsync()),
  };
}

export const expoDatabaseFiles: DatabaseFiles = {
  open: openConnection,
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
