import { StyleSheet } from 'react-native';

import { Divider, Skeleton, SkeletonGroup } from '@/components/common';
import { spacing } from '@/constants/layout';

export function ComposeSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="50%" height={18} />
      <Divider />
      <Skeleton width="75%" height={18} />
      <Divider />
      <Skeleton width="40%" height={18} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
});
