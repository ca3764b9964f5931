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
    prepareAsync: jest.fn(async () => statement),
    async withExclusiveTransactionAsync(task: (transaction: unknown) => Promise<void>) {
      if (isLocked) throw new Error('database is locked');
      isLocked = true;
      await task(database);
      isLocked = false;
    },
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
  return { database, statement };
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

it('prepares a repeated query once', async () => {
  const { database } = mockNativeDatabase();
  const connection = await expoDatabaseFiles.open('test.db');
  await connection.execute('SELECT 1', []);

  await connection.execute('SELECT 1', []);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

it('does not share a statement between concurrent queries', async () => {
  const { database } = mockNativeDatabase();
  const connection = await expoDatabaseFiles.open('test.db');
  await connection.execute('SELECT 1', []);

  await Promise.all([connection.execute('SELECT 1', []), connection.execute('SELECT 1', [])]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

it('finalizes the oldest statement past 100 distinct queries', async () => {
  const { statement } = mockNativeDatabase();
  const connection = await expoDatabaseFiles.open('test.db');

  for (let value = 0; value <= 100; value += 1) await connection.execute(`SELECT ${value}`, []);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
