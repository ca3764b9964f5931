import { addListener, removeListener } from '@reduxjs/toolkit';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { signedOut } from '@/store/authenticationSlice';

import { useAppDispatch } from './useAppStore';

const IDLE_DELAY_MS = 1_000;

/**
 * Returns a function that passes its latest value to `save` after one idle second, and at once
 * when the app leaves the foreground, the session ends or the screen unmounts. `save` must be stable.
 */
export function useAutosave<Value>(save: (value: Value) => void) {
  const dispatch = useAppDispatch();
  const scheduleSave = useMemo(() => debounce(save, IDLE_DELAY_MS), [save]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => scheduleSave.flush());
    const signOutListener = { actionCreator: signedOut, effect: () => scheduleSave.flush() };
    dispatch(addListener(signOutListener));
    return () => {
      dispatch(removeListener(signOutListener));
      subscription.remove();
      scheduleSave.flush();
      // `flush` leaves the timer running.
      scheduleSave.cancel();
    };
  }, [dispatch, scheduleSave]);

  return scheduleSave;
}
