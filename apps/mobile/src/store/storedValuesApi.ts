import { storedValues } from '@/database/schema/sync';
import { getStoredValue, setStoredValue, type StoredValue } from '@/database/storedValues';

import { createLocalQuery, localApi, withTransaction } from './baseApi';

export const storedValuesApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getStoredValue: build.query<unknown, StoredValue<unknown>>(
      createLocalQuery([storedValues], getStoredValue),
    ),
    setStoredValue: build.mutation<void, { entry: StoredValue<unknown>; value: unknown }>({
      queryFn: withTransaction((transaction, { entry, value }) =>
        setStoredValue(transaction, entry, value),
      ),
    }),
  }),
});

export const { useGetStoredValueQuery, useSetStoredValueMutation } = storedValuesApi;
