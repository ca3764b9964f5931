import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { expoDatabaseFiles } from './expoDatabaseFiles';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Like expo-sqlite, refuses a transaction while another one is open. */
function mockNativeDatabase() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [[1]] })),
    finalizeAsync: jest.fn(),
  };
  let isLocked = false;
  const database = {
    execAsync: jest.fn(),
    prepareAsync: async () => statement,
    async withExclusiveTransactionAsync(task: (transaction: unknown) => Promise<void>) {
      if (isLocked) throw new Error('database is locked');
      isLocked = true;
      await task(database);
      isLocked = false;
    },
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
  return { statement };
}

it('runs concurrent transactions one after the other', async () => {
  mockNativeDatabase();
  const connection = await expoDatabaseFiles.open('test.db');
  const selectOne = () => connection.runTransaction((execute) => execute('SELECT 1', []));

  expect(await Promise.all([selectOne(), selectOne()])).toEqual([[[1]], [[1]]]);
});

it('finalizes a statement that fails', async () => {
  const { statement } = mockNativeDatabase();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('SQLITE_FULL'));
  const connection = await expoDatabaseFiles.open('test.db');

  await Promise.allSettled([connection.execute('SELECT 1', [])]);

  expect(statement.finalizeAsync).toHaveBeenCalled();
});
