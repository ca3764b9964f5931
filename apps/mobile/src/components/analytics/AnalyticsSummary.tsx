import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import type { Analytics } from '@/types/account';

import { MessagesCard } from './MessagesCard';
import { StatTile } from './StatTile';
import { TimeSavedCard } from './TimeSavedCard';
import { TimeSavedSheet } from './TimeSavedSheet';

interface AnalyticsSummaryProps {
  analytics: Analytics;
  showsStreaks: boolean;
}

function getDayUnit(dayCount: number): string {
  return dayCount === 1 ? 'day' : 'days';
}

export function AnalyticsSummary({ analytics, showsStreaks }: AnalyticsSummaryProps) {
  const [isFormulaVisible, setIsFormulaVisible] = useState(false);
  const { currentStreak, bestStreak } = analytics;
  const tilePairStyle = useIsTextEnlarged() ? styles.column : styles.row;

  return (
    <View style={styles.column}>
      <TimeSavedCard
        minutesThisWeek={analytics.minutesSavedThisWeek}
        minutesAllTime={analytics.minutesSavedAllTime}
        onShowFormula={() => setIsFormulaVisible(true)}
      />
      <View style={tilePairStyle}>
        <StatTile
          label="Conversations"
          value={analytics.conversationCount}
          icon="chatbubbles-outline"
        />
        <StatTile label="Messages" value={analytics.messageCount} icon="paper-plane-outline" />
      </View>
      {showsStreaks && (
        <View style={tilePairStyle}>
          <StatTile
            label="Current streak"
            value={currentStreak}
            unit={getDayUnit(currentStreak)}
            icon="flame"
            iconColor="streak"
          />
          <StatTile
            label="Best streak"
            value={bestStreak}
            unit={getDayUnit(bestStreak)}
            icon="trophy"
            iconColor="trophy"
          />
        </View>
      )}
      <MessagesCard days={analytics.messagesPerDay} />
      <TimeSavedSheet
        isVisible={isFormulaVisible}
        onClose={() => setIsFormulaVisible(false)}
        terms={analytics.timeSaved}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
});
