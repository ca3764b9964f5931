import initSqlJs, { type Database } from 'sql.js';

import { createSerialConnection } from '../dev/serialDatabaseConnection';
import type { DatabaseFiles } from '@/platform/databaseConnection';

export interface MemoryDatabaseFiles extends DatabaseFiles {
  listFileNames(): string[];
  exportFile(fileName: string): Uint8Array;
}

/** Real SQLite in memory. A file outlives its connection, so a test can restart the app. */
export function createMemoryDatabaseFiles(): MemoryDatabaseFiles {
  const files = new Map<string, Database>();

  return {
    async open(fileName) {
      const sqlite = await initSqlJs();
      const database = files.get(fileName) ?? new sqlite.Database();
      files.set(fileName, database);
      return createSerialConnection(
        (sql, parameters) => Promise.resolve(database.exec(sql, parameters)[0]?.values ?? []),
        () => Promise.resolve(),
      );
    },
    delete(fileName) {
      files.get(fileName)?.close();
      files.delete(fileName);
      return Promise.resolve();
    },
    listFileNames: () => [...files.keys()],
    exportFile: (fileName) => files.get(fileName)?.export() ?? new Uint8Array(),
  };
}
