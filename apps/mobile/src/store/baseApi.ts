import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { getTableName, type Table } from 'drizzle-orm';

import type { Reader, Transaction } from '@/database/localDatabase';
import { ApiError, createRequestFailure, type RequestFailure } from '@/services/apiError';

import { createLocalApi } from './createLocalApi';
import { shareStructure } from './shareStructure';
import type { Session, StoreExtra } from './types';

type QueryResult<Result> = { data: Result } | { error: RequestFailure };
type QueryCacheState = Record<string, { data?: unknown } | undefined>;

/**
 * Endpoints that use SQLite only. RTK Query delays invalidation until an API has no pending
 * request, so one that waits for the network would keep every screen from updating.
 */
export const localApi = createLocalApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<RequestFailure>(),
  tagTypes: ['Table'],
  endpoints: () => ({}),
});

/** Endpoints that wait for the server. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: fakeBaseQuery<RequestFailure>(),
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

function getCachedResult({ getState, queryCacheKey }: BaseQueryApi): unknown {
  const state = getState() as { localApi: { queries: QueryCacheState } };
  return queryCacheKey && state.localApi.queries[queryCacheKey]?.data;
}

/** Builds a `queryFn` from a function of the session. */
export function withSession<Argument, Result>(
  run: (session: Session, argument: Argument) => Promise<Result>,
) {
  return async (argument: Argument, api: BaseQueryApi): Promise<QueryResult<Result>> => {
    const { session } = api.extra as StoreExtra;
    if (!session) return { error: { code: 'signed_out', status: null } };
    try {
      // RTK Query reports undefined as a missing result, even for an endpoint typed as void.
      return { data: ((await run(session, argument)) ?? null) as Result };
    } catch (error) {
      if (error instanceof ApiError) return { error: createRequestFailure(error) };
      throw error;
    }
  };
}

/** Builds the `queryFn` of a local mutation, which runs in one SQLite transaction. */
export function withTransaction<Argument, Result>(
  run: (transaction: Transaction, argument: Argument, session: Session) => Promise<Result>,
) {
  return withSession((session, argument: Argument) =>
    session.database.write((transaction) => run(transaction, argument, session)),
  );
}

/**
 * Defines a `localApi` query that runs again after each commit that writes to one of `tables`.
 * Unchanged rows keep their identity.
 */
export function createLocalQuery<Argument, Result>(
  tables: Table[],
  read: (reader: Reader, argument: Argument) => Promise<Result>,
) {
  const runQuery = withSession(({ database }, argument: Argument) =>
    read(database.reader, argument),
  );

  return {
    providesTags: tables.map((table) => ({ type: 'Table' as const, id: getTableName(table) })),
    structuralSharing: false,
    async queryFn(argument: Argument, api: BaseQueryApi): Promise<QueryResult<Result>> {
      const result = await runQuery(argument, api);
      return 'data' in result
        ? { data: shareStructure(getCachedResult(api), result.data) }
        : result;
    },
  };
}
