import { summarizeOutbox, type OutboxSummary } from '@/database/outbox';
import { outbox, storedValues } from '@/database/schema/sync';
import { getStoredValue } from '@/database/storedValues';
import { IS_CACHE_LOADED } from '@/sync/changeFeed';
import { cancelWrite, discardRejectedWrite, retryRejectedWrite } from '@/sync/outbox';

import { createLocalQuery, localApi, serverApi, withSession, withTransaction } from './baseApi';

export const outboxApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getIsCacheLoaded: build.query<boolean, void>(
      createLocalQuery([storedValues], (reader) => getStoredValue(reader, IS_CACHE_LOADED)),
    ),
    getOutboxSummary: build.query<OutboxSummary, void>(createLocalQuery([outbox], summarizeOutbox)),
    cancelWrite: build.mutation<boolean, number>({ queryFn: withTransaction(cancelWrite) }),
    retryWrite: build.mutation<void, number>({ queryFn: withTransaction(retryRejectedWrite) }),
    discardWrite: build.mutation<void, number>({ queryFn: withTransaction(discardRejectedWrite) }),
  }),
});

export const syncApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    pullChanges: build.mutation<void, void>({ queryFn: withSession(({ sync }) => sync.pull()) }),
    syncMail: build.mutation<void, void>({ queryFn: withSession(({ sync }) => sync.syncMail()) }),
  }),
});

export const {
  useGetIsCacheLoadedQuery,
  useGetOutboxSummaryQuery,
  useRetryWriteMutation,
  useDiscardWriteMutation,
} = outboxApi;
export const { usePullChangesMutation, useSyncMailMutation } = syncApi;
