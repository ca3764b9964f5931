import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SegmentedControl, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { DailyMessageCount } from '@/types/account';

import { MessagesChart } from './MessagesChart';

const DEFAULT_DAY_COUNT = 30;

const rangeOptions = [7, 30, 90].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount}d`,
  accessibilityLabel: `${dayCount} days`,
}));

interface MessagesCardProps {
  days: DailyMessageCount[];
}

export function MessagesCard({ days }: MessagesCardProps) {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold" style={styles.title}>
          Messages per day
        </Text>
        <SegmentedControl
          label="Range"
          size="small"
          options={rangeOptions}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
      <MessagesChart key={dayCount} days={days.slice(-dayCount)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
});
