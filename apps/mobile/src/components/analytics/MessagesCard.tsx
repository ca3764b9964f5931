import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Illustration, SegmentedControl, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { DailyMessageCount } from '@/types/account';

import { MessagesChart } from './MessagesChart';

const DEFAULT_DAY_COUNT = 30;
const EMPTY_ILLUSTRATION_WIDTH = 150;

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
  const visibleDays = days.slice(-dayCount);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold" style={styles.title}>
          Messages per day
        </Text>
        <View style={styles.range}>
          <SegmentedControl
            label="Range"
            size="small"
            options={rangeOptions}
            value={dayCount}
            onChange={setDayCount}
          />
        </View>
      </View>
      {visibleDays.some((day) => day.messageCount > 0) ? (
        <MessagesChart key={dayCount} days={visibleDays} />
      ) : (
        <View style={styles.empty}>
          <Illustration name="chat" width={EMPTY_ILLUSTRATION_WIDTH} />
          <Text color="mutedText" style={styles.emptyMessage}>
            {`No chat messages in the last ${dayCount} days.`}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  empty: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
  emptyMessage: { textAlign: 'center' },
  // The title takes the spare width of a shared line; on its own line, the control fills it.
  title: { flexGrow: 100 },
  range: { flexGrow: 1 },
});
