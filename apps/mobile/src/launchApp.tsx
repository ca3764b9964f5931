import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import type { PlatformServices } from './platform/types';
import { createAppStore } from './store';
import { startLifecycle } from './store/lifecycle';

/** The store is created outside React, because the background task runs without a view. */
export function launchApp(platform: PlatformServices): void {
  void preventAutoHideAsync();
  const store = createAppStore(platform);
  void store.dispatch(startLifecycle());
  registerRootComponent(() => <App platform={platform} store={store} />);
}
