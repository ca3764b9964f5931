import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/common';
import { radii, spacing } from '@/constants/layout';

export function ConversationSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.question}>
        <Skeleton width="65%" height={44} radius={radii.gradientCard} />
      </View>
      <Skeleton width="40%" />
      <Skeleton width="95%" height={14} />
      <Skeleton width="88%" height={14} />
      <Skeleton width="55%" height={14} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg },
  question: { alignItems: 'flex-end', marginBottom: spacing.sm },
});
