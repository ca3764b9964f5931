import { useMemo } from 'react';

import { outboxApi } from '@/store/syncApi';
import { showToast, type ToastOptions } from '@/store/toasts';

import { useAppDispatch } from './useAppStore';

export function useToast() {
  const dispatch = useAppDispatch();

  return useMemo(() => {
    async function undoWrite(writeId: number): Promise<void> {
      const { data: isCanceled } = await dispatch(
        outboxApi.endpoints.cancelWrite.initiate(writeId),
      );
      if (isCanceled === false) dispatch(showToast({ message: 'Too late to undo', tone: 'error' }));
    }

    return {
      showToast: (options: ToastOptions) => dispatch(showToast(options)),
      /** For a write that was queued with `undoWindowMs: UNDO_WINDOW_MS`. */
      showUndoToast: (message: string, writeId: number) =>
        dispatch(
          showToast({ message, action: { label: 'Undo', onPress: () => void undoWrite(writeId) } }),
        ),
    };
  }, [dispatch]);
}
