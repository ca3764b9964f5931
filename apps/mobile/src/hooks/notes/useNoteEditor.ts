import { useCallback, useEffect, useRef, useState } from 'react';

import {
  useGetEditedNoteQuery,
  useResolveNoteConflictMutation,
  useSaveNoteMutation,
} from '@/store/notesApi';
import type { OpenedNote } from '@/sync/noteWrites';
import type { EditedNote, NoteContent } from '@/types/notes';
import { MAX_NOTE_TITLE_LENGTH } from '@/utils/notes';
import { countCharacters } from '@/utils/text';

import { useAutosave } from '../useAutosave';
import { useDeleteNote } from './useDeleteNote';

/** Whether another device has changed or deleted the note since it was opened. */
function isSuperseded({ edit, content }: OpenedNote, note: EditedNote | null | undefined): boolean {
  if (note === null) return edit.baseVersion > 0;
  if (note?.id !== edit.noteId || note.syncState !== 'synced') return false;
  return note.title !== content.title || note.bodyHtml !== content.bodyHtml;
}

/** Calls `onOutdated` only before the user's first change. Later, a save makes a conflict copy. */
export function useNoteEditor(openedNote: OpenedNote, onOutdated: () => void) {
  const { edit, content: initialContent } = openedNote;
  const content = useRef(initialContent);
  const [title, setTitle] = useState(initialContent.title);
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const isTouched = useRef(false);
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

  const isOutdated = isSuperseded(openedNote, note);
  useEffect(() => {
    if (isOutdated && !isTouched.current) onOutdated();
  }, [isOutdated, onOutdated]);

  function updateContent(fields: Partial<NoteContent>): void {
    isTouched.current = true;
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
      isTouched.current = true;
      // Undo must bring back the latest text.
      scheduleSave.flush();
      return deleteNote({ edit });
    },
  };
}
