import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/common';
import { radii, spacing } from '@/constants/layout';

import { PLOT_HEIGHT } from './ChartBars';

export function AnalyticsSkeleton() {
  const tile = (
    <Card style={styles.tile}>
      <Skeleton width="70%" />
      <Skeleton width="35%" height={20} />
    </Card>
  );
  const tileRow = (
    <View style={styles.row}>
      {tile}
      {tile}
    </View>
  );

  return (
    <SkeletonGroup style={styles.column}>
      <Skeleton height={116} radius={radii.gradientCard} />
      {tileRow}
      {tileRow}
      <Card style={styles.chart}>
        <Skeleton width="45%" height={14} />
        <Skeleton height={PLOT_HEIGHT} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.sm },
  chart: { gap: spacing.xxl },
});
