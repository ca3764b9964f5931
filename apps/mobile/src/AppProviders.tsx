import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from './components/common';
import { PlatformContext } from './platform/PlatformContext';
import type { PlatformServices } from './platform/types';
import type { AppStore } from './store';

export interface AppProps {
  platform: PlatformServices;
  store: AppStore;
}

export function AppProviders({ platform, store, children }: AppProps & { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <StoreProvider store={store}>
              <ThemeProvider>{children}</ThemeProvider>
            </StoreProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
