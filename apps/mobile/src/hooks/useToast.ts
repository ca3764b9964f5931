import { useMemo } from 'react';

import { showToast, type ToastOptions } from '@/store/toasts';
import { showUndoToast } from '@/store/undoToast';

import { useAppDispatch } from './useAppStore';

export function useToast() {
  const dispatch = useAppDispatch();

  return useMemo(
    () => ({
      showToast: (options: ToastOptions) => dispatch(showToast(options)),
      showUndoToast: (message: string, writeId: number) =>
        dispatch(showUndoToast(message, writeId)),
    }),
    [dispatch],
  );
}
