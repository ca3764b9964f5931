import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SocketEvent } from '@/types/socket';

import { signedOut } from './authenticationSlice';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    isForeground: false,
    hasNetwork: true,
    isServerReachable: true,
    hasPullFailed: false,
  },
  reducers: {
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    pullSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasPullFailed = action.payload.hasFailed;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state) => {
      state.isServerReachable = true;
      state.hasPullFailed = false;
    });
  },
  selectors: {
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
  },
});

export const { foregroundChanged, networkChanged, reachabilityChanged, pullSettled } =
  connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;

export const socketEventReceived = createAction<SocketEvent>('connectivity/socketEventReceived');
