import { selectIsOnline } from '@/store/connectivitySlice';
import { useGetIsCacheLoadedQuery, usePullChangesMutation } from '@/store/syncApi';

import { useAppSelector } from './useAppStore';

/** What a screen shows in place of an empty list: its empty state only once the cache is `loaded`. */
export type CacheStatus = 'loading' | 'offline' | 'failed' | 'loaded';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

export function useCacheStatus(): { cacheStatus: CacheStatus; retry: () => void } {
  const isOnline = useIsOnline();
  const hasPullFailed = useAppSelector((state) => state.connectivity.hasPullFailed);
  const { data: isCacheLoaded } = useGetIsCacheLoadedQuery();
  const [pullChanges, { isLoading: isRetrying }] = usePullChangesMutation();

  function getCacheStatus(): CacheStatus {
    if (isCacheLoaded) return 'loaded';
    if (isCacheLoaded === undefined || isRetrying) return 'loading';
    if (!isOnline) return 'offline';
    return hasPullFailed ? 'failed' : 'loading';
  }

  return { cacheStatus: getCacheStatus(), retry: () => void pullChanges() };
}
