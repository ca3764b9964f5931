import type { ComponentProps, ReactNode } from 'react';

import { ErrorState, ListSkeleton, OfflineState } from '@/components/common';
import { useCacheStatus } from '@/hooks/useSyncStatus';

interface CacheFallbackProps {
  skeleton?: ComponentProps<typeof ListSkeleton>['variant'];
  children: ReactNode;
}

/** Shows the empty state in `children` only once the cache has loaded and so is really empty. */
export function CacheFallback({ skeleton = 'avatar', children }: CacheFallbackProps) {
  const { cacheStatus, retry } = useCacheStatus();

  if (cacheStatus === 'loading') return <ListSkeleton variant={skeleton} />;
  if (cacheStatus === 'offline') return <OfflineState />;
  if (cacheStatus === 'failed') return <ErrorState onRetry={retry} />;
  return children;
}
