import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo } from 'react';

import { AppLockGate } from '@/components/account/AppLockGate';
import { ToastHost } from '@/components/common';
import { useAppSelector } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { usePlatform } from '@/platform/PlatformContext';

import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { notifications } = usePlatform();
  const { colors, colorScheme } = useTheme();
  const isRestoring = useAppSelector((state) => state.authentication.status === 'restoring');
  const linking = useMemo(() => createLinking(notifications), [notifications]);
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, ...colors },
    }),
    [colors, colorScheme],
  );

  // The launch link is read on mount, so its screen must be registered by then.
  if (isRestoring) return null;

  return (
    <AppLockGate>
      <NavigationContainer linking={linking} theme={theme} onReady={hideSplashScreen}>
        <BottomSheetModalProvider>
          <RootNavigator />
        </BottomSheetModalProvider>
      </NavigationContainer>
      <ToastHost />
    </AppLockGate>
  );
}
