import { StyleSheet, View } from 'react-native';

import { GradientCard, Icon, IconButton, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { formatDuration } from '@/utils/dates';

interface TimeSavedCardProps {
  minutesThisWeek: number;
  minutesAllTime: number;
  onShowFormula: () => void;
}

export function TimeSavedCard({
  minutesThisWeek,
  minutesAllTime,
  onShowFormula,
}: TimeSavedCardProps) {
  return (
    <GradientCard>
      <View style={styles.header}>
        <Icon name="hourglass-outline" size={16} color="onPrimary" />
        <Text variant="caption" weight="medium" color="onPrimary">
          Time saved this week
        </Text>
      </View>
      <Text variant="hero" color="onPrimary" style={styles.value}>
        {formatDuration(minutesThisWeek)}
      </Text>
      <Text color="onPrimary">{`${formatDuration(minutesAllTime)} all time`}</Text>
      <View style={styles.formulaButton}>
        <IconButton
          icon="information-circle-outline"
          label="How time saved is estimated"
          variant="inverse"
          onPress={onShowFormula}
        />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { fontSize: 36, lineHeight: 48 },
  formulaButton: { position: 'absolute', top: 2, right: spacing.xs },
});
