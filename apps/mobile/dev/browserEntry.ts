import { maybeCompleteAuthSession } from 'expo-web-browser';

import { getApiUrl } from '@/config/apiUrl';
import { launchApp } from '@/launchApp';

import { createBrowserPlatform } from './browser';
import { showDatabaseImport } from './browser/databaseImport';

if (window.location.pathname === '/auth/callback') {
  // This is the sign-in popup. It passes its URL to the opener, which closes it.
  maybeCompleteAuthSession();
} else if (window.location.pathname === '/import-database') {
  showDatabaseImport();
} else {
  // A phone's multiline TextInput grows with its text; by default a textarea does not.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
  launchApp(createBrowserPlatform(window.cleardayApiUrl ?? getApiUrl()));
}
