import type { ReactNode } from 'react';

import { ErrorState, ListSkeleton, OfflineState } from '@/components/common';
import { useCacheStatus } from '@/hooks/useSyncStatus';

/** Shows the empty state in `children` only once the cache has loaded and so is really empty. */
export function CacheFallback({ children }: { children: ReactNode }) {
  const { cacheStatus, retry } = useCacheStatus();

  if (cacheStatus === 'loading') return <ListSkeleton variant="avatar" />;
  if (cacheStatus === 'offline') return <OfflineState />;
  if (cacheStatus === 'failed') return <ErrorState onRetry={retry} />;
  return children;
}
