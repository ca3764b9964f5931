import { useTodayEvents } from '@/hooks/mail/useTodayEvents';
import { useMailConnectionStatus } from '@/hooks/useAccount';
import { useCacheStatus } from '@/hooks/useSyncStatus';
import { useGetOpenMailQuery } from '@/store/chatApi';
import { TIME_DEPENDENT_QUERY } from '@/store/mailApi';
import { formatDayDetails, formatDayHeadline } from '@/utils/chat/yourDay';

/** Null without a mailbox, and until the cache is complete enough for its counts to be true. */
export function useYourDay(now: Date): { headline: string; details: string } | null {
  const { cacheStatus } = useCacheStatus();
  const connectionStatus = useMailConnectionStatus();
  const { data: openMail } = useGetOpenMailQuery(undefined, TIME_DEPENDENT_QUERY);
  const events = useTodayEvents();

  const hasMailbox = connectionStatus !== undefined && connectionStatus !== 'none';
  if (cacheStatus !== 'loaded' || !hasMailbox || !openMail || !events) return null;
  return {
    headline: formatDayHeadline(openMail, now),
    details: formatDayDetails(openMail, events, now),
  };
}
