import { LAST_MAIL_SYNC_AT } from '@/constants/mailStoredValues';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useGetMailConnectionQuery } from '@/store/profileApi';
import { useSyncMailMutation } from '@/store/syncApi';

import { useFailureToast } from './useFailureToast';

export function useMailRefresh() {
  const [syncMail, { isLoading: isRefreshing }] = useSyncMailMutation();
  const showFailure = useFailureToast();

  async function refresh() {
    const { error } = await syncMail();
    if (error) showFailure(error, 'Couldn’t check for new mail.');
  }

  return { isRefreshing, refresh: () => void refresh() };
}

/** In epoch milliseconds; null before the mailbox's first sync. */
export function useLastMailSyncTime(): number | null {
  const { value: deviceSyncTime } = useStoredValue(LAST_MAIL_SYNC_AT);
  const serverSyncTime = useGetMailConnectionQuery().data?.lastSyncAt;
  // The feed does not report a sync that found nothing, so the device also keeps its own time.
  return Math.max(deviceSyncTime ?? 0, serverSyncTime ? Date.parse(serverSyncTime) : 0) || null;
}
