import { useMemo, useState } from 'react';

import { useAutosave } from '@/hooks/useAutosave';
import { useStoredValue } from '@/hooks/useStoredValue';
import { getComposerTextEntry } from '@/utils/chat/composerText';

/** The composer's text, which is still there after leaving the screen or restarting the app. */
export function useComposerText(conversationId: string | null) {
  const entry = useMemo(() => getComposerTextEntry(conversationId), [conversationId]);
  const { value: storedText, setValue: storeText } = useStoredValue(entry);
  const scheduleSave = useAutosave(storeText);
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string) {
    setTypedText(text);
    scheduleSave(text);
  }

  return {
    text: typedText ?? storedText,
    changeText,
    clearText() {
      changeText('');
      scheduleSave.flush();
    },
  };
}
