import { maybeCompleteAuthSession } from 'expo-web-browser';

import { getApiUrl } from '@/config/apiUrl';
import { launchApp } from '@/launchApp';

import { createBrowserPlatform } from './browser';

if (window.location.pathname === '/auth/callback') {
  // This is the sign-in popup. It passes its URL to the opener, which closes it.
  maybeCompleteAuthSession();
} else {
  launchApp(createBrowserPlatform(window.cleardayApiUrl ?? getApiUrl()));
}
