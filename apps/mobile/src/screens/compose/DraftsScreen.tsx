import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import {
  ActionMenu,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ListSkeleton,
  Screen,
} from '@/components/common';
import { DiscardDraftDialog } from '@/components/compose/DiscardDraftDialog';
import { DraftRow } from '@/components/compose/DraftRow';
import { useEditableDrafts } from '@/hooks/compose/useDraftLists';
import type { RootScreenProps } from '@/navigation/types';
import type { DraftContent } from '@/types/compose';
import { summarizeContent } from '@/utils/compose/draftContent';

export function DraftsScreen({ navigation }: RootScreenProps<'Drafts'>) {
  const { drafts, isError, retry } = useEditableDrafts();
  const [menuContent, setMenuContent] = useState<DraftContent | null>(null);
  const [discardedContent, setDiscardedContent] = useState<DraftContent | null>(null);
  const openDraft = (draftId?: string) => navigation.navigate('Compose', { draftId });

  function renderContent() {
    if (isError) return <ErrorState onRetry={retry} />;
    if (!drafts) return <ListSkeleton variant="avatar" />;
    if (drafts.length === 0) {
      return (
        <EmptyState
          illustration="notes"
          title="No drafts"
          message="A message that you close without sending waits for you here."
          action={{ label: 'Write a message', onPress: openDraft }}
        />
      );
    }
    return (
      <FlashList
        data={drafts}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { content, updatedAt } }) => (
          <DraftRow
            content={content}
            updatedAt={updatedAt}
            onPress={() => openDraft(content.id)}
            onLongPress={() => setMenuContent(content)}
            onDiscard={() => setDiscardedContent(content)}
          />
        )}
      />
    );
  }

  return (
    <Screen
      header={
        <Header title="Drafts" subtitle="Saved on this phone" onBack={navigation.goBack}>
          <IconButton icon="create-outline" label="New message" onPress={openDraft} />
        </Header>
      }
    >
      {renderContent()}
      {menuContent && (
        <ActionMenu
          isVisible
          title={summarizeContent(menuContent).subject}
          onClose={() => setMenuContent(null)}
          actions={[
            { label: 'Edit', icon: 'create-outline', onPress: () => openDraft(menuContent.id) },
            {
              label: 'Discard',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setDiscardedContent(menuContent),
            },
          ]}
        />
      )}
      {discardedContent && (
        <DiscardDraftDialog content={discardedContent} onClose={() => setDiscardedContent(null)} />
      )}
    </Screen>
  );
}
