import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { getApiUrl } from '@/config/apiUrl';
import { launchApp } from '@/launchApp';
import { createNativePlatform } from '@/platform/native';

import { createBrowserPlatform } from './browser';

if (Platform.OS !== 'web') {
  launchApp(createNativePlatform(getApiUrl()));
} else if (window.location.pathname === '/auth/callback') {
  // This is the sign-in popup. It passes its URL to the opener, which closes it.
  maybeCompleteAuthSession();
} else {
  launchApp(createBrowserPlatform(window.cleardayApiUrl ?? getApiUrl()));
}
