import { useIsFocused } from '@react-navigation/native';

import { LAST_ANALYTICS } from '@/constants/storedValues';
import { useRefreshAnalyticsQuery } from '@/store/analyticsApi';
import type { AnalyticsScope } from '@/types/account';

import { useAppSelector } from './useAppStore';
import { useStoredValue } from './useStoredValue';

/** Returns the last stored result, and refreshes it each time that the screen comes into view. */
export function useAnalytics(scope: AnalyticsScope) {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector((state) => state.connectivity.isForeground);
  const { value: snapshot, isLoading } = useStoredValue(LAST_ANALYTICS[scope]);
  const { isError, isFetching, refetch } = useRefreshAnalyticsQuery(scope, {
    skip: !isFocused || !isForeground,
    refetchOnMountOrArgChange: true,
  });

  return { snapshot, hasFailed: isError && !isFetching && !isLoading, retry: () => void refetch() };
}
