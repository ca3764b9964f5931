import { useCallback } from 'react';

import { useRootNavigation } from '@/navigation/navigators';
import { useCreateNoteMutation, type NewNote } from '@/store/notesApi';

import { useToast } from '../useToast';

/** Creates a note and confirms it with a toast. Resolves to its id, or to null on a failure. */
export function useSaveAsNote() {
  const navigation = useRootNavigation();
  const [createNote] = useCreateNoteMutation();
  const { showToast } = useToast();

  return useCallback(
    async (note: NewNote): Promise<string | null> => {
      const { data: noteId } = await createNote(note);
      if (!noteId) return null;
      showToast({
        message: 'Saved as a note',
        action: { label: 'Open', onPress: () => navigation.navigate('NoteEditor', { noteId }) },
      });
      return noteId;
    },
    [createNote, navigation, showToast],
  );
}
