import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/platform/databaseConnection';
import { createExpoExecutor } from '@/platform/expoDatabaseFiles';
import { createSerialConnection } from './serialDatabaseConnection';

/** expo-sqlite's browser build has neither exclusive transactions nor a write-ahead log. */
export const browserDatabaseFiles: DatabaseFiles = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    return createSerialConnection(createExpoExecutor(database), () => database.closeAsync());
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
