import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { PlatformServices } from '@/platform/types';
import type { SyncContext } from '@/sync/operation';
import type { Synchronizer } from '@/sync/synchronizer';

import type { rootReducer } from './rootReducer';

/** Everything that belongs to the signed-in user. */
export interface Session extends SyncContext {
  userId: string;
  token: string;
  sync: Synchronizer;
  close(): Promise<void>;
}

/** The extra argument of every thunk. It holds what cannot be serialized into the state. */
export interface StoreExtra {
  platform: PlatformServices;
  session: Session | null;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreExtra, UnknownAction>;
