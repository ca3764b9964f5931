import { configureStore } from '@reduxjs/toolkit';

import type { PlatformServices } from '@/platform/types';

import { localApi, serverApi } from './baseApi';
import { createListeners } from './listeners';
import { rootReducer } from './rootReducer';
import type { StoreExtra } from './types';

export function createAppStore(platform: PlatformServices) {
  const extra: StoreExtra = { platform, session: null };

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two checks walk every cached row on each action, which stalls a development build.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(extra))
        .concat(localApi.middleware, serverApi.middleware),
    // The default waits for an animation frame, which adds up to 16 ms to every tap.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
