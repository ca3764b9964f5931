import { ListRow } from '@/components/common';
import { useMemoryCount } from '@/hooks/memories/useMemories';

interface MemoriesRowProps {
  onPress: () => void;
}

export function MemoriesRow({ onPress }: MemoriesRowProps) {
  const memoryCount = useMemoryCount();
  return (
    <ListRow
      icon="bulb-outline"
      title="Memories"
      value={memoryCount?.toString()}
      onPress={onPress}
    />
  );
}
