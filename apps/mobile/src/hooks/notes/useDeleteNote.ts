import { useDeleteNoteMutation } from '@/store/notesApi';
import type { NoteEdit } from '@/types/notes';

import { useToast } from '../useToast';

export function useDeleteNote() {
  const [queueDeletion] = useDeleteNoteMutation();
  const { showUndoToast } = useToast();

  return async (target: { edit: NoteEdit } | { noteId: string }): Promise<void> => {
    const { data: writeId } = await queueDeletion(target);
    if (writeId) showUndoToast('Note deleted', writeId);
  };
}
