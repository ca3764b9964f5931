import { useFonts } from 'expo-font';

import { type AppProps, AppProviders } from './AppProviders';
import { fontAssets } from './constants/fonts';
import { AppNavigation } from './navigation/AppNavigation';

export function App(props: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  // The splash screen stays until the navigator is ready. A font error leaves the system font.
  return (
    <AppProviders {...props}>{areFontsLoaded || fontError ? <AppNavigation /> : null}</AppProviders>
  );
}
