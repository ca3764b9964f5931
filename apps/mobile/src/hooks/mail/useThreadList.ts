import { useState } from 'react';

import { TIME_DEPENDENT_QUERY, useListThreadsQuery, useSearchThreadsQuery } from '@/store/mailApi';
import type { ThreadListName } from '@/types/mail';

const PAGE_SIZE = 40;

/** The row limit of the list that `listKey` identifies. Another key starts at one page again. */
function usePageLimit(listKey: string) {
  const [paging, setPaging] = useState({ listKey, limit: PAGE_SIZE });
  const limit = paging.listKey === listKey ? paging.limit : PAGE_SIZE;
  return { limit, addPage: () => setPaging({ listKey, limit: limit + PAGE_SIZE }) };
}

/** While another list loads, `page` is still the previous one, so that the screen does not flash. */
export function useThreadList(list: ThreadListName) {
  const { limit, addPage } = usePageLimit(list);
  const { data, currentData, isError, refetch } = useListThreadsQuery(
    { list, limit },
    TIME_DEPENDENT_QUERY,
  );
  return {
    page: currentData ?? data,
    isError,
    retry: () => void refetch(),
    loadMore: () => currentData?.hasMore && addPage(),
  };
}

export function useThreadSearch(query: string) {
  const { limit, addPage } = usePageLimit(query);
  const { data, currentData, isError, refetch } = useSearchThreadsQuery({ query, limit });
  return {
    page: currentData ?? data,
    isError,
    retry: () => void refetch(),
    loadMore: () => currentData?.hasMore && addPage(),
  };
}
