import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from './localDatabase';
import { storedValues } from './schema/sync';

/** A typed entry of the user's key-value table: a preference, or the last result of a request. */
export interface StoredValue<Value> {
  key: string;
  defaultValue: Value;
}

export async function getStoredValue<Value>(
  reader: Reader,
  { key, defaultValue }: StoredValue<Value>,
): Promise<Value> {
  const row = await reader.select().from(storedValues).where(eq(storedValues.key, key)).get();
  return row ? (row.value as Value) : defaultValue;
}

export async function setStoredValue<Value>(
  transaction: Transaction,
  { key }: StoredValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  await transaction
    .insert(storedValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: storedValues.key, set: { value } });
}
