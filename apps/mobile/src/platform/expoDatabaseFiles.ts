import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseConnection, DatabaseFiles, ExecuteSql } from './databaseConnection';

export function createExpoExecutor(database: SQLiteDatabase): ExecuteSql {
  return async (sql, parameters) => {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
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
