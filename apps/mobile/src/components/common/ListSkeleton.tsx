import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { Card } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

interface ListSkeletonProps {
  variant?: 'avatar' | 'text' | 'card';
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function ListSkeleton({ variant = 'text', rowCount = 6, style }: ListSkeletonProps) {
  const lines = (
    <View style={styles.lines}>
      <Skeleton width="45%" height={14} />
      <Skeleton width="90%" />
      {variant !== 'text' && <Skeleton width="65%" />}
    </View>
  );

  return (
    <SkeletonGroup style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) =>
        variant === 'card' ? (
          <Card key={index} style={styles.row}>
            {lines}
          </Card>
        ) : (
          <View key={index} style={[styles.row, styles.plainRow]}>
            {variant === 'avatar' && <Skeleton width={40} height={40} radius={radii.pill} />}
            {lines}
          </View>
        ),
      )}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: spacing.md },
  plainRow: { paddingVertical: spacing.sm },
  lines: { flex: 1, gap: 10 },
});
