import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwipeableRow, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { usePrefetchConversation } from '@/hooks/chat/useConversation';
import { useTheme } from '@/hooks/useTheme';
import type { ConversationListItem } from '@/types/chat';
import { formatPreview } from '@/utils/chat/previews';

import type { ConversationMenuStep } from './ConversationMenu';

interface ConversationRowProps {
  conversation: ConversationListItem;
  time: string;
  searchText: string;
  onPress: (conversationId: string) => void;
  onOpenMenu: (conversation: ConversationListItem, step: ConversationMenuStep) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  time,
  searchText,
  onPress,
  onOpenMenu,
}: ConversationRowProps) {
  const { colors } = useTheme();
  const prefetchConversation = usePrefetchConversation();
  const { id, title, previewMarkdown } = conversation;
  const preview = formatPreview(previewMarkdown, searchText);

  return (
    <SwipeableRow
      itemId={id}
      accessibilityLabel={`${title}, ${time}, ${preview}`}
      onPressIn={() => prefetchConversation(id)}
      onPress={() => onPress(id)}
      onLongPress={() => onOpenMenu(conversation, 'menu')}
      rightAction={{
        label: 'Delete',
        icon: 'trash-outline',
        tone: 'danger',
        removesRow: false,
        onTrigger: () => onOpenMenu(conversation, 'delete'),
      }}
    >
      <View style={[styles.row, { borderBottomColor: colors.border }]}>
        <View style={styles.titleRow}>
          <Text weight="semibold" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="mutedText">
            {time}
          </Text>
        </View>
        <Text color="mutedText" numberOfLines={1}>
          {preview}
        </Text>
      </View>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, paddingVertical: spacing.md, borderBottomWidth: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
