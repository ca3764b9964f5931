import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ListSkeleton,
  Screen,
  SearchField,
} from '@/components/common';
import { PromptDialog } from '@/components/forms';
import { MemoryBuildingRow } from '@/components/memories/MemoryBuildingRow';
import { MemoryCard } from '@/components/memories/MemoryCard';
import { CacheFallback } from '@/components/sync/CacheFallback';
import { MAX_FACT_LENGTH, MAX_MEMORY_COUNT } from '@/constants/assistant';
import { spacing } from '@/constants/layout';
import { useMemories, useMemoryCount } from '@/hooks/memories/useMemories';
import { useMemoryActions } from '@/hooks/memories/useMemoryActions';
import { useRootNavigation } from '@/navigation/navigators';
import type { Memory } from '@/types/feed';
import { formatCount } from '@/utils/text';

export function MemoriesScreen() {
  const navigation = useRootNavigation();
  const [searchText, setSearchText] = useState('');
  const [editTarget, setEditTarget] = useState<Memory | 'new' | null>(null);
  const { memories, hasFailed, reload } = useMemories({ searchText });
  const memoryCount = useMemoryCount() ?? 0;
  const { addMemory, editMemory, deleteMemory } = useMemoryActions();

  const openConversation = useCallback(
    (conversationId: string) => navigation.push('Conversation', { conversationId }),
    [navigation],
  );

  function saveFact(text: string) {
    if (editTarget === 'new') {
      addMemory(text);
      setSearchText('');
    } else if (editTarget) {
      editMemory(editTarget, text);
    }
    setEditTarget(null);
  }

  function renderEmptyList() {
    if (hasFailed) return <ErrorState onRetry={reload} />;
    if (!memories) return <ListSkeleton variant="card" />;
    if (searchText.trim() !== '') {
      return (
        <EmptyState
          illustration="search"
          title="No matching memories"
          message="Check the spelling, or try fewer words."
        />
      );
    }
    return (
      <CacheFallback skeleton="card">
        <EmptyState
          illustration="memories"
          title="No memories yet"
          message="Tell your assistant about your work, and it will remember what matters."
          action={{ label: 'Add a memory', onPress: () => setEditTarget('new') }}
        />
      </CacheFallback>
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Memories"
          subtitle={memoryCount > 0 ? formatCount(memoryCount, 'memory', 'memories') : undefined}
          onBack={navigation.goBack}
        >
          <IconButton icon="add" label="Add memory" onPress={() => setEditTarget('new')} />
        </Header>
      }
    >
      <FlashList
        data={memories}
        keyExtractor={(memory) => memory.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <MemoryCard
              memory={item}
              showsQuotation
              onEdit={setEditTarget}
              onDelete={deleteMemory}
              onOpenSource={openConversation}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.controls}>
            <MemoryBuildingRow />
            {memoryCount >= MAX_MEMORY_COUNT && (
              <Banner
                isInset
                message={`Your assistant keeps ${MAX_MEMORY_COUNT} memories. A new one replaces the oldest.`}
              />
            )}
            {(memoryCount > 0 || searchText !== '') && (
              <SearchField
                placeholder="Search memories"
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </View>
        }
        ListEmptyComponent={<View style={styles.empty}>{renderEmptyList()}</View>}
        // The default would keep a new memory scrolled out of view above the others.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <PromptDialog
        isVisible={editTarget !== null}
        title={editTarget === 'new' ? 'Add a memory' : 'Edit memory'}
        label="Memory"
        placeholder="I manage the Lisbon rollout"
        initialValue={editTarget === 'new' ? '' : editTarget?.fact}
        isMultiline
        maxLength={MAX_FACT_LENGTH}
        onSubmit={saveFact}
        onCancel={() => setEditTarget(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  empty: { flexGrow: 1 },
});
