import { useCountMemoriesQuery, useListMemoriesQuery } from '@/store/memoriesApi';
import type { MemoryFilter } from '@/types/memories';

/** Undefined while loading. */
export function useMemoryCount(): number | undefined {
  return useCountMemoriesQuery().data;
}

export function useMemories(filter: MemoryFilter) {
  const { data: memories, isError, refetch } = useListMemoriesQuery(filter);
  return { memories, hasFailed: isError, reload: () => void refetch() };
}
