import { outboxApi } from './syncApi';
import { showToast } from './toasts';
import type { AppThunk } from './types';

/** For a write that was queued with `undoWindowMs: UNDO_WINDOW_MS`. */
export function showUndoToast(message: string, writeId: number, onUndone?: () => void): AppThunk {
  return (dispatch) => {
    async function undoWrite(): Promise<void> {
      const { data: isCanceled } = await dispatch(
        outboxApi.endpoints.cancelWrite.initiate(writeId),
      );
      if (isCanceled) onUndone?.();
      if (isCanceled === false) dispatch(showToast({ message: 'Too late to undo', tone: 'error' }));
    }

    dispatch(showToast({ message, action: { label: 'Undo', onPress: () => void undoWrite() } }));
  };
}
