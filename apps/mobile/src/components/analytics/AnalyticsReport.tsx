import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListGroupItem, ListRow, SectionLabel, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { Analytics, AnalyticsScope, MemberUsage } from '@/types/account';
import { formatDuration } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { AnalyticsSummary } from './AnalyticsSummary';

const NO_BREAK_SPACE = '\u00a0';

interface AnalyticsReportProps {
  analytics: Analytics;
  scope: AnalyticsScope;
}

export function AnalyticsReport({ analytics, scope }: AnalyticsReportProps) {
  const { members } = analytics;

  return (
    <FlashList
      data={members}
      keyExtractor={(member) => member.id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <AnalyticsSummary analytics={analytics} showsStreaks={scope === 'me'} />
          {scope === 'organization' && (
            <View style={styles.membersHeader}>
              <SectionLabel>{`Members · ${members.length}`}</SectionLabel>
              <Text variant="caption" color="mutedText">
                All-time counts and time saved. Content stays private.
              </Text>
            </View>
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === members.length - 1}>
          <MemberUsageRow member={item} />
        </ListGroupItem>
      )}
    />
  );
}

function MemberUsageRow({ member }: { member: MemberUsage }) {
  const counts = [
    formatCount(member.conversationCount, 'chat'),
    formatCount(member.messageCount, 'message'),
  ];
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={counts.map((count) => count.replace(' ', NO_BREAK_SPACE)).join(' · ')}
      value={formatDuration(member.minutesSavedAllTime)}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: 0 },
  membersHeader: { gap: spacing.xs, paddingVertical: spacing.md },
});
