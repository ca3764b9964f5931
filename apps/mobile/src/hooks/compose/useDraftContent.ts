import { debounce } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { composeApi } from '@/store/composeApi';
import type { DraftContent } from '@/types/compose';

const AUTOSAVE_DELAY_MS = 400;

export type UpdateContent = (update: (content: DraftContent) => Partial<DraftContent>) => void;

/** Holds the content, and saves it after a pause, on leaving the app and on unmount. */
export function useDraftContent(initialContent: DraftContent, isInitiallyStored: boolean) {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector((state) => state.connectivity.isForeground);
  const [content, setContent] = useState(initialContent);
  const [isStored, setIsStored] = useState(isInitiallyStored);
  // Updates arrive from the editor, the file picker and the model, also between two renders.
  const latestContent = useRef(initialContent);

  const scheduleSave = useMemo(
    () =>
      debounce((editedContent: DraftContent) => {
        void dispatch(composeApi.endpoints.saveDraft.initiate(editedContent)).then(({ error }) =>
          setIsStored(error === undefined),
        );
      }, AUTOSAVE_DELAY_MS),
    [dispatch],
  );

  const updateContent = useCallback<UpdateContent>(
    (update) => {
      latestContent.current = { ...latestContent.current, ...update(latestContent.current) };
      setContent(latestContent.current);
      scheduleSave(latestContent.current);
      // The system may end a background app before the pause does.
      if (!isForeground) scheduleSave.flush();
    },
    [isForeground, scheduleSave],
  );

  useEffect(() => () => scheduleSave.flush(), [isForeground, scheduleSave]);

  return {
    content,
    updateContent,
    isStored,
    isEdited: content !== initialContent,
    flushSave: scheduleSave.flush,
  };
}
