import { useEffect } from 'react';

import { toastActionPressed, toastDismissed } from '@/store/toastSlice';

import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns the toast to show, and dismisses it after its duration. */
export function useCurrentToast() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastDismissed(toast.id)), toast.durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  const { actionLabel: label, id } = toast;
  const action = label ? { label, onPress: () => dispatch(toastActionPressed(id)) } : undefined;
  return { ...toast, action };
}
