import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { type Appearance, AppearanceContext, APPEARANCES } from '@/hooks/useAppearance';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { usePlatform } from '@/platform/PlatformContext';

const APPEARANCE_KEY = 'appearance';

interface ThemeProviderProps {
  children: ReactNode;
}

/** The appearance belongs to the device, not to the user, so it also applies to Sign-in. */
export function ThemeProvider({ children }: ThemeProviderProps) {
  const { secureStore, setSystemAppearance } = usePlatform();
  const [appearance, setCurrentAppearance] = useState<Appearance>('system');
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => {
    void secureStore.getItem(APPEARANCE_KEY).then((storedValue) => {
      const storedAppearance = APPEARANCES.find((candidate) => candidate === storedValue);
      if (storedAppearance) setCurrentAppearance(storedAppearance);
    });
  }, [secureStore]);

  useEffect(() => {
    setSystemAppearance(appearance);
  }, [setSystemAppearance, appearance]);

  function setAppearance(nextAppearance: Appearance) {
    setCurrentAppearance(nextAppearance);
    void secureStore.setItem(APPEARANCE_KEY, nextAppearance);
  }

  return (
    <AppearanceContext value={{ appearance, setAppearance }}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </AppearanceContext>
  );
}
