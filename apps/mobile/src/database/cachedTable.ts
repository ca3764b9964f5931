import { inArray } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './localDatabase';

/** Writes one feed resource to the table that screens query. Only `sync/cache.ts` calls it. */
export interface CachedTable<Item> {
  /** Replaces the rows of `ids` with `records`. An id without a record was deleted. */
  replaceRows(transaction: Transaction, ids: string[], records: Item[]): Promise<void>;
}

/** `createRow` returns the record with the columns that queries filter or sort by. */
export function defineCachedTable<Table extends SQLiteTable & { id: SQLiteColumn }, Item>(
  table: Table,
  createRow: (record: Item) => SQLiteInsertValue<Table>,
): CachedTable<Item> {
  return {
    async replaceRows(transaction, ids, records) {
      await transaction.delete(table).where(inArray(table.id, ids));
      if (records.length > 0) await transaction.insert(table).values(records.map(createRow));
    },
  };
}
