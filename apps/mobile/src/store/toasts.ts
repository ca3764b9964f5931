import { addListener, nanoid } from '@reduxjs/toolkit';

import { toastActionPressed, toastShown, type ToastState } from './toastSlice';
import type { AppDispatch, AppThunk, RootState } from './types';

export const UNDO_WINDOW_MS = 5_000;

export interface ToastOptions {
  message: string;
  tone?: ToastState['tone'];
  action?: { label: string; onPress: () => void };
}

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Replaces the current toast. The action still runs after the calling screen has unmounted. */
export function showToast({ message, tone = 'success', action }: ToastOptions): AppThunk {
  return (dispatch) => {
    const id = nanoid();
    dispatch(
      toastShown({ id, message, tone, actionLabel: action?.label, durationMs: UNDO_WINDOW_MS }),
    );
    if (!action) return;

    // A callback is not serializable, so a listener holds it until this toast is gone.
    dispatch(
      addAppListener({
        predicate: (_action, state) => state.toast.current?.id !== id,
        effect: (closingAction, { unsubscribe }) => {
          unsubscribe();
          if (toastActionPressed.match(closingAction)) action.onPress();
        },
      }),
    );
  };
}
