import { StyleSheet, View } from 'react-native';

import { ListGroup, Skeleton, SkeletonGroup } from '@/components/common';
import { radii, spacing } from '@/constants/layout';

const ROW_COUNT = 4;

export function TeamSkeleton() {
  return (
    <SkeletonGroup style={styles.section}>
      <Skeleton width="30%" />
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} radius={radii.pill} />
            <View style={styles.labels}>
              <Skeleton width="50%" height={14} />
              <Skeleton width="80%" height={10} />
            </View>
            <Skeleton width={60} height={24} radius={radii.pill} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  labels: { flex: 1, gap: spacing.sm },
});
