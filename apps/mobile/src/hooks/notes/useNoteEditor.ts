import { useCallback, useEffect, useRef, useState } from 'react';

import {
  useGetEditedNoteQuery,
  useOpenNoteMutation,
  useResolveNoteConflictMutation,
  useSaveNoteMutation,
} from '@/store/notesApi';
import type { OpenedNote } from '@/sync/noteWrites';
import type { NoteContent } from '@/types/notes';
import { MAX_NOTE_TITLE_LENGTH } from '@/utils/notes';
import { countCharacters } from '@/utils/text';

import { useAutosave } from '../useAutosave';
import { useDeleteNote } from './useDeleteNote';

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

export function useNoteEditor({ edit, content: initialContent }: OpenedNote) {
  const content = useRef(initialContent);
  const [title, setTitle] = useState(initialContent.title);
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const { data: note } = useGetEditedNoteQuery(edit);
  const [saveNote] = useSaveNoteMutation();
  const [resolveConflict] = useResolveNoteConflictMutation();
  const deleteNote = useDeleteNote();

  const save = useCallback(
    async (savedContent: NoteContent) => {
      const { error } = await saveNote({ edit, content: savedContent });
      if (!error && savedContent === content.current) setHasUnsavedText(false);
    },
    [edit, saveNote],
  );
  const scheduleSave = useAutosave(save);

  function updateContent(fields: Partial<NoteContent>): void {
    content.current = { ...content.current, ...fields };
    setHasUnsavedText(true);
    scheduleSave(content.current);
  }

  return {
    /** Null for a note that has not been saved, or that another device has deleted. */
    note,
    hasUnsavedText,
    title,
    isTitleTooLong: countCharacters(title.trim()) > MAX_NOTE_TITLE_LENGTH,
    changeTitle: (text: string) => {
      const singleLineText = text.replace(/\s*\n\s*/g, ' ');
      setTitle(singleLineText);
      updateContent({ title: singleLineText });
    },
    changeBody: (bodyHtml: string) => updateContent({ bodyHtml }),
    keepConflictCopy: () => {
      if (note) void resolveConflict(note.id);
    },
    deleteNote: () => {
      // Undo must bring back the latest text.
      scheduleSave.flush();
      return deleteNote({ edit });
    },
  };
}
