import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/platform/databaseConnection';
import { createExpoExecutor } from '@/platform/expoDatabaseFiles';
import { createSerialConnection } from './serialDatabaseConnection';

// The browser build allows a write-ahead log only under an exclusive lock. Without one, each
// statement waits for the file system.
const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -65536;
`;

/** expo-sqlite's browser build has no exclusive transactions. */
export const browserDatabaseFiles: DatabaseFiles = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    await database.execAsync(PRAGMAS);
    return createSerialConnection(createExpoExecutor(database), () => database.closeAsync());
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
