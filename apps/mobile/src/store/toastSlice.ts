import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authenticationSlice';

export interface ToastState {
  id: string;
  message: string;
  tone: 'success' | 'error' | 'info';
  actionLabel?: string;
  durationMs: number;
}

const initialState: { current: ToastState | null } = { current: null };

function removeToast(state: typeof initialState, action: PayloadAction<string>): void {
  if (state.current?.id === action.payload) state.current = null;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, action: PayloadAction<ToastState>) {
      state.current = action.payload;
    },
    toastDismissed: removeToast,
    toastActionPressed: removeToast,
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { toastShown, toastDismissed, toastActionPressed } = toastSlice.actions;
