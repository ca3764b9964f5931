import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconButton, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { MemoryListItem } from '@/types/memories';
import { formatDayLabel } from '@/utils/dates';

const SOURCE_HIT_SLOP = { top: 14, bottom: 14 };

interface MemoryCardProps {
  memory: MemoryListItem;
  /** Also shows the user's words from which the assistant learned the fact. */
  showsQuotation?: boolean;
  onEdit: (memory: MemoryListItem) => void;
  onDelete: (memory: MemoryListItem) => void;
  onOpenSource: (conversationId: string) => void;
}

export const MemoryCard = memo(function MemoryCard({
  memory,
  showsQuotation = false,
  onEdit,
  onDelete,
  onOpenSource,
}: MemoryCardProps) {
  const { fact, quotation, sourceConversationId, sourceTitle } = memory;
  const time = formatDayLabel(memory.createdAt);

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.factRow}>
        <Text weight="medium" style={styles.fact}>
          {fact}
        </Text>
        <IconButton
          icon="pencil-outline"
          label={`Edit: ${fact}`}
          variant="muted"
          onPress={() => onEdit(memory)}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete: ${fact}`}
          variant="muted"
          onPress={() => onDelete(memory)}
        />
      </View>
      <View style={styles.details}>
        {showsQuotation && quotation !== null && (
          <Text variant="caption" color="mutedText" numberOfLines={2}>
            {`You said “${quotation}”`}
          </Text>
        )}
        {sourceConversationId !== null && sourceTitle !== null ? (
          <Touchable
            role="link"
            aria-label={`From ${sourceTitle}, ${time}`}
            hitSlop={SOURCE_HIT_SLOP}
            onPress={() => onOpenSource(sourceConversationId)}
            style={styles.source}
          >
            <Icon name="chatbubble-outline" size={13} color="primaryText" />
            <Text variant="caption" color="primaryText" numberOfLines={1} style={styles.title}>
              {sourceTitle}
            </Text>
            <Text variant="caption" color="mutedText" style={styles.time}>{`· ${time}`}</Text>
          </Touchable>
        ) : (
          <Text variant="caption" color="mutedText">{`Saved · ${time}`}</Text>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.lg },
  // The buttons' targets overlap `details`, and must take precedence over the link's hit slop.
  factRow: { flexDirection: 'row', zIndex: 1, paddingRight: 2, pointerEvents: 'box-none' },
  fact: { flex: 1, marginVertical: spacing.md },
  details: {
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
