import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** `instr`, unlike `like`, has no wildcards, so `term` is always plain text. */
export function containsTerm(column: SQLiteColumn, term: string): SQL {
  return sql`instr(${column}, ${term}) > 0`;
}
