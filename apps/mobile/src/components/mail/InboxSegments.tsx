import { StyleSheet, View } from 'react-native';

import { Button, SegmentedControl, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useMailActions } from '@/hooks/mail/useMailActions';
import { useMailCounts } from '@/hooks/mail/useMailCounts';
import type { InboxSegment } from '@/types/mail';
import { formatCount } from '@/utils/text';

interface InboxSegmentsProps {
  segment: InboxSegment;
  onChange: (segment: InboxSegment) => void;
}

export function InboxSegments({ segment, onChange }: InboxSegmentsProps) {
  const { markAllFyiDone } = useMailActions();
  const { needsActionCount = 0, fyiCount = 0 } = useMailCounts() ?? {};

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
  fyiActions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
    marginTop: spacing.xs,
  },
  markAllButton: { flexShrink: 1, paddingHorizontal: 0 },
});
