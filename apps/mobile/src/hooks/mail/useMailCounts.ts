import { TIME_DEPENDENT_QUERY, useGetMailCountsQuery } from '@/store/mailApi';
import type { MailCounts } from '@/types/mail';

export function useMailCounts(): MailCounts | undefined {
  return useGetMailCountsQuery(undefined, TIME_DEPENDENT_QUERY).data;
}
