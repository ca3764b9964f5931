import { useCallback, useEffect } from 'react';

import { useOpenNoteMutation } from '@/store/notesApi';

/** `openedNote` is undefined while loading, and null if the note does not exist. */
export function useOpenedNote(noteId: string | undefined, conversationId: string | undefined) {
  const [openNote, { data: openedNote, isError }] = useOpenNoteMutation();
  const load = useCallback(
    () => void openNote({ noteId, conversationId }),
    [openNote, noteId, conversationId],
  );
  useEffect(load, [load]);

  return { openedNote, hasFailed: isError, reload: load };
}
