import { useCallback, useState } from 'react';

import type { Thread } from '@/types/mail';

export function useThreadSelection(threads: Thread[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const stopSelecting = () => setSelectedIds(null);

  const toggleThread = useCallback((thread: Thread) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(thread.id)) nextIds.add(thread.id);
      return nextIds;
    });
  }, []);

  return {
    /** Null outside selection mode. */
    selectedIds,
    selectedThreads: threads.filter((thread) => selectedIds?.has(thread.id)),
    toggleThread,
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting,
  };
}
