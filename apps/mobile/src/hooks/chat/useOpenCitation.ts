import { useCallback } from 'react';

import { useRootNavigation } from '@/navigation/navigators';
import type { Citation } from '@/types/chat';

export function useOpenCitation() {
  const navigation = useRootNavigation();

  return useCallback(
    ({ id, threadId }: Citation) => {
      if (threadId) navigation.navigate('Thread', { threadId });
      else navigation.navigate('NoteEditor', { noteId: id });
    },
    [navigation],
  );
}
