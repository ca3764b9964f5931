import { isToday, parseISO } from 'date-fns';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { DailyMessageCount } from '@/types/account';
import { calculateAxisMaximum } from '@/utils/chartScale';
import { formatDayAndMonth } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/text';

import { ChartBars, PLOT_HEIGHT } from './ChartBars';

const TOOLTIP_WIDTH = 104;
const TOOLTIP_HEIGHT = 26;
const AXIS_LABEL_HEIGHT = 16;
const SCRUB_ACTIVATION_DISTANCE = 8;

interface MessagesChartProps {
  /** Oldest first. */
  days: DailyMessageCount[];
}

function formatDay({ date }: DailyMessageCount): string {
  return isToday(parseISO(date)) ? 'Today' : formatDayAndMonth(date);
}

/** A tap, a drag or a screen reader's adjust gesture selects a day. The default is the busiest. */
export function MessagesChart({ days }: MessagesChartProps) {
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();

  const counts = days.map((day) => day.messageCount);
  const maxCount = Math.max(...counts);
  const axisMaximum = calculateAxisMaximum(maxCount);
  const chosenIndex = days.findIndex((day) => day.date === selectedDate);
  const selectedIndex = chosenIndex === -1 ? counts.lastIndexOf(maxCount) : chosenIndex;
  const selectedDay = days[selectedIndex];
  if (!selectedDay) return null;

  const slotWidth = plotWidth / days.length;
  const tooltipLeft = (selectedIndex + 0.5) * slotWidth - TOOLTIP_WIDTH / 2;
  const labelledIndexes = [0, Math.floor(days.length / 2), days.length - 1];

  const selectIndex = (index: number) =>
    setSelectedDate(days[clamp(index, 0, days.length - 1)]?.date);
  const selectAtPosition = ({ x }: { x: number }) => selectIndex(Math.floor(x / slotWidth));
  const adjustSelection = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).onEnd(selectAtPosition),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
      .onUpdate(selectAtPosition),
  );

  return (
    <View
      accessible
      // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label="Messages per day"
      aria-valuemin={0}
      aria-valuemax={days.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={`${formatDay(selectedDay)}: ${formatCount(selectedDay.messageCount, 'message')}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={adjustSelection}
      style={styles.chart}
    >
      <View style={styles.valueAxis}>
        {[axisMaximum, axisMaximum / 2, 0].map((value) => (
          <Text key={value} variant="caption" color="mutedText" allowFontScaling={false}>
            {formatNumber(value)}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          style={styles.plot}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          <View
            style={[
              styles.tooltip,
              {
                backgroundColor: colors.floatingSurface,
                left: Math.max(0, Math.min(tooltipLeft, plotWidth - TOOLTIP_WIDTH)),
              },
            ]}
          >
            <Text variant="caption" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
              {`${formatDay(selectedDay)} · ${formatNumber(selectedDay.messageCount)}`}
            </Text>
          </View>
          <ChartBars
            values={counts}
            axisMaximum={axisMaximum}
            selectedIndex={selectedIndex}
            width={plotWidth}
          />
          <View style={styles.dateAxis}>
            {days
              .filter((_, index) => labelledIndexes.includes(index))
              .map((day) => (
                <Text key={day.date} variant="caption" color="mutedText" allowFontScaling={false}>
                  {formatDay(day)}
                </Text>
              ))}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: {
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    marginTop: TOOLTIP_HEIGHT + spacing.sm - AXIS_LABEL_HEIGHT / 2,
    justifyContent: 'space-between',
  },
  plot: { flex: 1, gap: spacing.sm },
  tooltip: {
    width: TOOLTIP_WIDTH,
    height: TOOLTIP_HEIGHT,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
