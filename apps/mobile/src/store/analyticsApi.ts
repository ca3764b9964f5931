import { LAST_ANALYTICS } from '@/constants/storedValues';
import { setStoredValue } from '@/database/storedValues';
import { fetchAnalytics } from '@/services/analyticsService';
import type { AnalyticsScope } from '@/types/account';

import { serverApi, withSession } from './baseApi';

export const analyticsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Stores the result in `LAST_ANALYTICS`, where the screen reads it online and offline. */
    refreshAnalytics: build.query<null, AnalyticsScope>({
      queryFn: withSession(async ({ database, http }, scope) => {
        const snapshot = { analytics: await fetchAnalytics(http, scope), fetchedAt: Date.now() };
        await database.write((transaction) =>
          setStoredValue(transaction, LAST_ANALYTICS[scope], snapshot),
        );
        return null;
      }),
    }),
  }),
});

export const { useRefreshAnalyticsQuery } = analyticsApi;
