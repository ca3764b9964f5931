import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo } from 'react';

import { AppLockGate } from '@/components/account/AppLockGate';
import { SheetProvider, ToastHost } from '@/components/common';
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
        <SheetProvider>
          <RootNavigator />
        </SheetProvider>
      </NavigationContainer>
      <ToastHost />
    </AppLockGate>
  );
}
