import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Text } from '@/components/common';
import { RoleChip } from '@/components/team/RoleChip';
import { spacing } from '@/constants/layout';
import type { Profile } from '@/types/feed';

interface ProfileCardProps {
  profile: Profile;
}

export function ProfileCard({ profile }: ProfileCardProps) {
  return (
    <Card style={styles.card}>
      <Avatar name={profile.displayName} size={52} />
      <View style={styles.labels}>
        <Text variant="heading" numberOfLines={2}>
          {profile.displayName}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {profile.email}
        </Text>
      </View>
      <RoleChip role={profile.role} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
