export type SqlValue = string | number | null;

/** Runs one statement and returns its rows as arrays of column values. */
export type ExecuteSql = (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;

export interface DatabaseConnection {
  /** Sees committed data only. */
  execute: ExecuteSql;
  /** Transactions run one at a time. A `task` that throws is rolled back. */
  runTransaction<Result>(task: (execute: ExecuteSql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  open(fileName: string): Promise<DatabaseConnection>;
  /** The file must be closed. */
  delete(fileName: string): Promise<void>;
}
