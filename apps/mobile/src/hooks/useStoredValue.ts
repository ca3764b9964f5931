import { useCallback } from 'react';

import type { StoredValue } from '@/database/storedValues';
import { useGetStoredValueQuery, useSetStoredValueMutation } from '@/store/storedValuesApi';

/** Reads and writes one entry of the signed-in user's key-value table. */
export function useStoredValue<Value>(entry: StoredValue<Value>) {
  const { currentData } = useGetStoredValueQuery(entry);
  const [storeValue] = useSetStoredValueMutation();
  const isLoading = currentData === undefined;

  return {
    value: isLoading ? entry.defaultValue : (currentData as Value),
    isLoading,
    setValue: useCallback((value: Value) => void storeValue({ entry, value }), [entry, storeValue]),
  };
}
