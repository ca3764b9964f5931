import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, ErrorState, ListSkeleton, Sheet } from '@/components/common';
import { useMemories } from '@/hooks/memories/useMemories';
import { useMemoryActions } from '@/hooks/memories/useMemoryActions';
import { useRootNavigation } from '@/navigation/navigators';
import type { Memory } from '@/types/feed';
import { formatCount } from '@/utils/text';

import { MemoryCard } from './MemoryCard';
import { MemoryEditor } from './MemoryEditor';

interface MemoriesUsedSheetProps {
  memoryIds: string[];
  subtitle?: string;
  isVisible: boolean;
  onClose: () => void;
}

export function MemoriesUsedSheet({
  memoryIds,
  subtitle = 'What your assistant knew for this reply.',
  isVisible,
  onClose,
}: MemoriesUsedSheetProps) {
  const navigation = useRootNavigation();

  function openConversation(conversationId: string) {
    onClose();
    navigation.push('Conversation', { conversationId });
  }

  function openMemories() {
    onClose();
    navigation.navigate('Memories');
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Memories used" subtitle={subtitle}>
      <UsedMemories
        memoryIds={memoryIds}
        onOpenSource={openConversation}
        onOpenAll={openMemories}
      />
    </Sheet>
  );
}

interface UsedMemoriesProps {
  memoryIds: string[];
  onOpenSource: (conversationId: string) => void;
  onOpenAll: () => void;
}

function UsedMemories({ memoryIds, onOpenSource, onOpenAll }: UsedMemoriesProps) {
  const { memories, hasFailed, reload } = useMemories({ ids: memoryIds });
  const { editMemory, deleteMemory } = useMemoryActions();
  const [editedMemory, setEditedMemory] = useState<Memory | null>(null);

  // A sheet cannot scroll to an input, so other cards could push the editor under the keyboard.
  if (editedMemory) {
    return (
      <MemoryEditor
        fact={editedMemory.fact}
        onSave={(text) => {
          editMemory(editedMemory, text);
          setEditedMemory(null);
        }}
        onCancel={() => setEditedMemory(null)}
      />
    );
  }
  if (hasFailed) return <ErrorState onRetry={reload} />;
  if (!memories) {
    return <ListSkeleton variant="card" rowCount={memoryIds.length} style={styles.skeleton} />;
  }

  const rankedMemories = sortBy(memories, [({ id }) => memoryIds.indexOf(id)]);
  const deletedCount = memoryIds.length - memories.length;
  return (
    <>
      {rankedMemories.map((memory) => (
        <MemoryCard
          key={memory.id}
          memory={memory}
          onEdit={setEditedMemory}
          onDelete={deleteMemory}
          onOpenSource={onOpenSource}
        />
      ))}
      {deletedCount > 0 && (
        <Banner
          isInset
          tone="neutral"
          icon="information-circle-outline"
          message={`${formatCount(deletedCount, 'memory has', 'memories have')} since been deleted or replaced.`}
        />
      )}
      <Button label="See all memories" variant="tinted" onPress={onOpenAll} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: 0, paddingTop: 0 },
});
