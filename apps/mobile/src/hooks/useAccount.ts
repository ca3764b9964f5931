import { useGetMailConnectionQuery, useGetProfileQuery } from '@/store/profileApi';
import { signOut } from '@/store/session';
import type { MailConnection, Profile } from '@/types/feed';

import { useAppDispatch } from './useAppStore';
import { useCacheStatus } from './useSyncStatus';

export function useProfile(): Profile | undefined {
  return useGetProfileQuery().data ?? undefined;
}

/** Returns undefined until the device knows whether a mailbox is connected. */
export function useMailConnectionStatus(): MailConnection['status'] | undefined {
  const { data: connection } = useGetMailConnectionQuery();
  const { cacheStatus } = useCacheStatus();
  if (connection === null && cacheStatus === 'loaded') return 'none';
  return connection?.status;
}

export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  return () => void dispatch(signOut());
}
