import { usePageLimit } from '@/hooks/usePageLimit';
import { TIME_DEPENDENT_QUERY, useListThreadsQuery, useSearchThreadsQuery } from '@/store/mailApi';
import type { ThreadListName } from '@/types/mail';

const PAGE_SIZE = 40;

/** While another list loads, `page` is still the previous one, so that the screen does not flash. */
export function useThreadList(list: ThreadListName) {
  const { limit, addPage } = usePageLimit(PAGE_SIZE, list);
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
  const { limit, addPage } = usePageLimit(PAGE_SIZE, query);
  const { data, currentData, isError, refetch } = useSearchThreadsQuery({ query, limit });
  return {
    page: currentData ?? data,
    isError,
    retry: () => void refetch(),
    loadMore: () => currentData?.hasMore && addPage(),
  };
}
