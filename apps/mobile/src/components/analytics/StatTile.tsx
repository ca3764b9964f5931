import { StyleSheet, View } from 'react-native';

import { Card, Icon, type IconName, Text } from '@/components/common';
import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatNumber } from '@/utils/text';

interface StatTileProps {
  label: string;
  value: number;
  unit?: string;
  icon: IconName;
  iconColor?: ColorName;
}

export function StatTile({ label, value, unit, icon, iconColor = 'primaryText' }: StatTileProps) {
  const formattedValue = formatNumber(value);

  return (
    <Card isPadded={false} style={styles.tile}>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${formattedValue}${unit ? ` ${unit}` : ''}`}
        style={styles.content}
      >
        <View style={styles.header}>
          <Text variant="caption" color="mutedText" style={styles.label}>
            {label}
          </Text>
          <Icon name={icon} size={16} color={iconColor} />
        </View>
        <Text variant="title">
          {formattedValue}
          {unit ? <Text variant="caption" color="mutedText">{` ${unit}`}</Text> : null}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', flexShrink: 1 },
  content: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.md },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
