import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnalyticsReport } from '@/components/analytics/AnalyticsReport';
import { AnalyticsSkeleton } from '@/components/analytics/AnalyticsSkeleton';
import {
  Banner,
  ErrorState,
  Header,
  OfflineState,
  Screen,
  SegmentedControl,
} from '@/components/common';
import { spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useAccount';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { AnalyticsScope } from '@/types/account';
import { formatTimeAgo } from '@/utils/dates';

const scopeOptions = [
  { value: 'me', label: 'Me' },
  { value: 'organization', label: 'Organization' },
] as const;

export function AnalyticsScreen() {
  const isAdmin = useProfile()?.role === 'admin';
  const isOnline = useIsOnline();
  const [chosenScope, setChosenScope] = useState<AnalyticsScope>('me');
  const scope = isAdmin ? chosenScope : 'me';
  const { snapshot, hasFailed, retry } = useAnalytics(scope);
  const isOutdated = snapshot !== null && (hasFailed || !isOnline);
  const isTextEnlarged = useIsTextEnlarged();

  const scopeControl = isAdmin && (
    <SegmentedControl
      label="Scope"
      size="small"
      options={scopeOptions}
      value={scope}
      onChange={setChosenScope}
    />
  );

  function renderContent() {
    if (snapshot) return <AnalyticsReport analytics={snapshot.analytics} scope={scope} />;
    if (!isOnline) return <OfflineState message="Your figures will load when you reconnect." />;
    if (hasFailed) return <ErrorState title="Analytics didn’t load" onRetry={retry} />;
    return <AnalyticsSkeleton />;
  }

  return (
    <Screen
      header={
        <Header
          title="Analytics"
          subtitle={isOutdated ? `Updated ${formatTimeAgo(snapshot.fetchedAt)}` : undefined}
        >
          {!isTextEnlarged && scopeControl}
        </Header>
      }
    >
      {isTextEnlarged && <View style={styles.scopeRow}>{scopeControl}</View>}
      {isOutdated && isOnline && (
        <Banner
          message="These figures couldn’t be updated."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopeRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
