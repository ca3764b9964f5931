import { Mutex } from 'async-mutex';

import type { DatabaseConnection, ExecuteSql } from '@/platform/databaseConnection';

/** For SQLite builds with a single connection, where a read must wait for the open transaction. */
export function createSerialConnection(
  execute: ExecuteSql,
  close: () => Promise<void>,
): DatabaseConnection {
  const lock = new Mutex();

  return {
    execute: (sql, parameters) => lock.runExclusive(() => execute(sql, parameters)),
    runTransaction: (task) =>
      lock.runExclusive(async () => {
        await execute('BEGIN', []);
        try {
          const result = await task(execute);
          await execute('COMMIT', []);
          return result;
        } catch (error) {
          await execute('ROLLBACK', []);
          throw error;
        }
      }),
    close: () => lock.runExclusive(close),
  };
}
