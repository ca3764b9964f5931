import { File, Paths } from 'expo-file-system';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from '../types';

// The background task reads the token while the phone is locked. No backup contains it.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain outlives an uninstall, and the app's files do not. Without this marker, a
 * reinstall would launch signed in and without its app lock.
 */
function getMarkerFile(key: string): File {
  return new File(Paths.document, 'secure-store-markers', key);
}

export const secureStore: SecureStore = {
  async getItem(key) {
    if (getMarkerFile(key).exists) return getItemAsync(key, OPTIONS);
    await deleteItemAsync(key, OPTIONS);
    return null;
  },
  async setItem(key, value) {
    await setItemAsync(key, value, OPTIONS);
    getMarkerFile(key).create({ intermediates: true, overwrite: true });
  },
  deleteItem: (key) => deleteItemAsync(key, OPTIONS),
};
