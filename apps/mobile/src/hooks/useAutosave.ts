import { debounce } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

const IDLE_DELAY_MS = 1_000;

/**
 * Returns a function that passes its latest value to `save` after one idle second, and at once
 * when the app leaves the foreground or the screen unmounts. `save` must be stable.
 */
export function useAutosave<Value>(save: (value: Value) => void) {
  const scheduleSave = useMemo(() => debounce(save, IDLE_DELAY_MS), [save]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => scheduleSave.flush());
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  return scheduleSave;
}
