import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import type { RootStackParamList } from '@/navigation/types';
import type { PlatformServices } from '@/platform/types';
import { type AppStore, createAppStore } from '@/store';

import { createFakePlatform } from './fakePlatform';

interface RenderOptions {
  platform?: PlatformServices;
  /** Defaults to a store without a session. */
  store?: AppStore;
}

/** Renders `element` inside the app's providers and a navigation container. */
export function renderWithProviders(
  element: ReactElement,
  { platform = createFakePlatform(), store = createAppStore(platform) }: RenderOptions = {},
) {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  render(element, {
    wrapper: ({ children }) => (
      <AppProviders platform={platform} store={store}>
        <NavigationContainer ref={navigationRef}>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </NavigationContainer>
      </AppProviders>
    ),
  });
  return { platform, store, navigationRef };
}
