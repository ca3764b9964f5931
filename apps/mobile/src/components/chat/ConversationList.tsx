import { FlashList } from '@shopify/flash-list';
import { startOfDay } from 'date-fns';
import { partition } from 'es-toolkit';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SectionLabel } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/navigators';
import type { ConversationListItem } from '@/types/chat';
import { formatListTime } from '@/utils/dates';

import { ConversationMenu, type ConversationMenuStep } from './ConversationMenu';
import { ConversationRow } from './ConversationRow';

/** A section label or a conversation. */
type ListItem = string | ConversationListItem;

interface ConversationListProps {
  conversations: ConversationListItem[];
  searchText: string;
  now: Date;
  header: ReactElement | null;
  emptyState: ReactElement;
  onEndReached: () => void;
}

function addSectionLabels(conversations: ConversationListItem[], now: Date): ListItem[] {
  const [today, earlier] = partition(
    conversations,
    ({ updatedAt }) => updatedAt >= startOfDay(now).getTime(),
  );
  return [
    ...(today.length > 0 ? ['Today', ...today] : []),
    ...(earlier.length > 0 ? ['Earlier', ...earlier] : []),
  ];
}

export function ConversationList({
  conversations,
  searchText,
  now,
  header,
  emptyState,
  onEndReached,
}: ConversationListProps) {
  const navigation = useRootNavigation();
  const [menuConversation, setMenuConversation] = useState<ConversationListItem | null>(null);
  const [menuStep, setMenuStep] = useState<ConversationMenuStep | null>(null);

  const openConversation = useCallback(
    (conversationId: string) => navigation.navigate('Conversation', { conversationId }),
    [navigation],
  );
  const openMenu = useCallback((conversation: ConversationListItem, step: ConversationMenuStep) => {
    setMenuConversation(conversation);
    setMenuStep(step);
  }, []);

  return (
    <>
      <FlashList
        data={addSectionLabels(conversations, now)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel style={styles.label}>{item}</SectionLabel>
          ) : (
            <ConversationRow
              conversation={item}
              time={formatListTime(item.updatedAt, now)}
              searchText={searchText}
              onPress={openConversation}
              onOpenMenu={openMenu}
            />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        // The default would keep a new conversation scrolled out of view above the others.
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        contentContainerStyle={styles.content}
      />
      {menuConversation && (
        <ConversationMenu
          conversation={menuConversation}
          step={menuStep}
          onStepChange={setMenuStep}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
