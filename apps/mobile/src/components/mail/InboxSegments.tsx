import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, SegmentedControl, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useMailActions } from '@/hooks/mail/useMailActions';
import { useMailCounts } from '@/hooks/mail/useMailCounts';
import { useTheme } from '@/hooks/useTheme';
import type { InboxSegment } from '@/types/mail';
import { formatCount } from '@/utils/text';

interface InboxSegmentsProps {
  segment: InboxSegment;
  onChange: (segment: InboxSegment) => void;
}

export function InboxSegments({ segment, onChange }: InboxSegmentsProps) {
  const { colors } = useTheme();
  const { markAllFyiDone } = useMailActions();
  const { needsActionCount = 0, fyiCount = 0, pendingMessageCount = 0 } = useMailCounts() ?? {};

  return (
    <View>
      <SegmentedControl
        label="Mail groups"
        options={[
          { value: 'needs_action', label: 'Needs Action', count: needsActionCount },
          { value: 'fyi', label: 'FYI' },
          { value: 'all', label: 'All' },
        ]}
        value={segment}
        onChange={onChange}
      />
      {pendingMessageCount > 0 && (
        <View style={styles.sorting}>
          <ActivityIndicator aria-hidden size="small" color={colors.primary} />
          <Text role="status" variant="caption" color="mutedText">
            {`Sorting ${formatCount(pendingMessageCount, 'new message')}`}
          </Text>
        </View>
      )}
      {segment === 'fyi' && fyiCount > 0 && (
        <View style={styles.fyiActions}>
          <Text variant="caption" color="mutedText">
            {formatCount(fyiCount, 'update')}
          </Text>
          <Button
            label="Mark all FYI done"
            icon="checkmark-done"
            variant="text"
            size="small"
            onPress={() => void markAllFyiDone()}
            style={styles.markAllButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sorting: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  fyiActions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
    marginTop: spacing.xs,
  },
  markAllButton: { flexShrink: 1, paddingHorizontal: 0 },
});
