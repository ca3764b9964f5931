import { useCallback, useRef, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useAutosave } from '@/hooks/useAutosave';
import { composeApi } from '@/store/composeApi';
import type { DraftContent } from '@/types/compose';

export type UpdateContent = (update: (content: DraftContent) => Partial<DraftContent>) => void;

/** Holds the content that Compose edits, and saves it on this device. */
export function useDraftContent(initialContent: DraftContent, isInitiallySaved: boolean) {
  const dispatch = useAppDispatch();
  const [content, setContent] = useState(initialContent);
  const [savedContent, setSavedContent] = useState(isInitiallySaved ? initialContent : null);
  // Updates arrive from the editor, the file picker and the model, also between two renders.
  const latestContent = useRef(initialContent);

  const scheduleSave = useAutosave(
    useCallback(
      (editedContent: DraftContent) => {
        void dispatch(composeApi.endpoints.saveDraft.initiate(editedContent)).then(({ error }) => {
          if (!error) setSavedContent(editedContent);
        });
      },
      [dispatch],
    ),
  );

  const updateContent = useCallback<UpdateContent>(
    (update) => {
      latestContent.current = { ...latestContent.current, ...update(latestContent.current) };
      setContent(latestContent.current);
      scheduleSave(latestContent.current);
    },
    [scheduleSave],
  );

  return {
    content,
    updateContent,
    isEdited: content !== initialContent,
    isSaved: content === savedContent,
    flushSave: () => scheduleSave.flush(),
  };
}
