import { useMemo } from 'react';

import { useToast } from '@/hooks/useToast';
import {
  useCreateMemoryMutation,
  useDeleteMemoryMutation,
  useUpdateMemoryMutation,
} from '@/store/memoriesApi';
import type { Memory } from '@/types/feed';

/** A fact is one line, so pasted line breaks become spaces. */
function normalizeFact(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function useMemoryActions() {
  const [queueCreation] = useCreateMemoryMutation();
  const [queueUpdate] = useUpdateMemoryMutation();
  const [queueDeletion] = useDeleteMemoryMutation();
  const { showUndoToast } = useToast();

  return useMemo(
    () => ({
      addMemory: (text: string) => void queueCreation(normalizeFact(text)),
      editMemory(memory: Memory, text: string) {
        const fact = normalizeFact(text);
        if (fact !== memory.fact) void queueUpdate({ id: memory.id, fact });
      },
      async deleteMemory({ id, fact }: Memory) {
        const { data: writeId } = await queueDeletion({ id, fact });
        if (writeId) showUndoToast('Memory deleted', writeId);
      },
    }),
    [queueCreation, queueUpdate, queueDeletion, showUndoToast],
  );
}
