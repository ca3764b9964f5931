import type { AxiosInstance } from 'axios';

import type { Analytics, AnalyticsScope } from '@/types/account';

/** The longest range. The shorter ones are slices of it, so changing the range needs no request. */
const DAY_COUNT = 90;

export async function fetchAnalytics(
  http: AxiosInstance,
  scope: AnalyticsScope,
): Promise<Analytics> {
  const params = { dayCount: DAY_COUNT, org: scope === 'organization' };
  const response = await http.get<Analytics>('/analytics', { params });
  return response.data;
}
