import { maybeCompleteAuthSession } from 'expo-web-browser';

import { getApiUrl } from '@/config/apiUrl';
import { launchApp } from '@/launchApp';

import { createBrowserPlatform } from './browser';
import { showDatabaseImport } from './browser/databaseImport';

const PHONE_BEHAVIOR_CSS = `
  /* A phone's multiline TextInput grows with its text; by default a textarea does not. */
  textarea { field-sizing: content }
  /* A phone keeps the layout of a covered screen; here its lists would be resized to 0 and back. */
  div[style*='display: none']:has(> [aria-hidden='true']) {
    display: flex !important;
    visibility: hidden;
  }
`;

if (window.location.pathname === '/auth/callback') {
  // This is the sign-in popup. It passes its URL to the opener, which closes it.
  maybeCompleteAuthSession();
} else if (window.location.pathname === '/import-database') {
  showDatabaseImport();
} else {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_BEHAVIOR_CSS}</style>`);
  launchApp(createBrowserPlatform(window.cleardayApiUrl ?? getApiUrl()));
}
