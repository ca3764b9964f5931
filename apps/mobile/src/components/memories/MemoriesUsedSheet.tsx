import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, ListSkeleton, Sheet } from '@/components/common';
import { useMemories } from '@/hooks/memories/useMemories';
import { useMemoryActions } from '@/hooks/memories/useMemoryActions';
import { useRootNavigation } from '@/navigation/navigators';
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
      <UsedMemories memoryIds={memoryIds} onOpenSource={openConversation} />
      <Button label="See all memories" variant="tinted" onPress={openMemories} />
    </Sheet>
  );
}

interface UsedMemoriesProps {
  memoryIds: string[];
  onOpenSource: (conversationId: string) => void;
}

function UsedMemories({ memoryIds, onOpenSource }: UsedMemoriesProps) {
  const { memories } = useMemories({ ids: memoryIds });
  const { editMemory, deleteMemory } = useMemoryActions();
  const [editedId, setEditedId] = useState<string | null>(null);
  if (!memories)
    return <ListSkeleton variant="card" rowCount={memoryIds.length} style={styles.skeleton} />;

  const deletedCount = memoryIds.length - memories.length;
  return (
    <>
      {memories.map((memory) =>
        memory.id === editedId ? (
          <MemoryEditor
            key={memory.id}
            fact={memory.fact}
            onSave={(text) => {
              editMemory(memory, text);
              setEditedId(null);
            }}
            onCancel={() => setEditedId(null)}
          />
        ) : (
          <MemoryCard
            key={memory.id}
            memory={memory}
            onEdit={() => setEditedId(memory.id)}
            onDelete={deleteMemory}
            onOpenSource={onOpenSource}
          />
        ),
      )}
      {deletedCount > 0 && (
        <Banner
          isInset
          tone="neutral"
          icon="information-circle-outline"
          message={`${formatCount(deletedCount, 'memory has', 'memories have')} since been deleted or replaced.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: 0, paddingTop: 0 },
});
