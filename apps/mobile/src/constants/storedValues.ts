import type { StoredValue } from '@/database/storedValues';
import type { Analytics, AnalyticsScope } from '@/types/account';

export const IS_APP_LOCK_ENABLED: StoredValue<boolean> = {
  key: 'isAppLockEnabled',
  defaultValue: false,
};

interface AnalyticsSnapshot {
  analytics: Analytics;
  /** In epoch milliseconds. */
  fetchedAt: number;
}

export const LAST_ANALYTICS: Record<AnalyticsScope, StoredValue<AnalyticsSnapshot | null>> = {
  me: { key: 'lastAnalytics.me', defaultValue: null },
  organization: { key: 'lastAnalytics.organization', defaultValue: null },
};
