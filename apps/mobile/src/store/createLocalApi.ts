import { buildCreateApi, coreModule, reactHooksModule } from '@reduxjs/toolkit/query/react';
import { isPlainObject, pick } from 'es-toolkit';
import { type UseSelector, shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';

const RENDERED_QUERY_FIELDS = [
  'data',
  'currentData',
  'error',
  'isError',
  'isLoading',
  'isSuccess',
  'isUninitialized',
];

function pickRenderedFields(result: unknown): unknown {
  const isQueryResult = isPlainObject(result) && 'isFetching' in result;
  return isQueryResult ? pick(result, RENDERED_QUERY_FIELDS) : result;
}

function useResultSelector<Result>(selectResult: (state: unknown) => Result): Result {
  return useSelector(selectResult, (previous, next) =>
    shallowEqual(pickRenderedFields(previous), pickRenderedFields(next)),
  );
}

/**
 * Like `createApi`, but a refetch that returns the same data renders nothing. Each commit refetches
 * every query on its tables, which would render each mounted screen twice. In return, the fields
 * outside `RENDERED_QUERY_FIELDS`, such as `isFetching`, can be outdated.
 */
export const createLocalApi = buildCreateApi(
  coreModule(),
  reactHooksModule({
    hooks: { useDispatch, useSelector: useResultSelector as UseSelector, useStore },
  }),
);
