import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '../types';

const getRedirectUrl = () => createURL('auth/callback');

export const authBrowser: AuthBrowser = {
  getRedirectUrl,
  async openSession(authorizationUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, getRedirectUrl());
    return result.type === 'success' ? result.url : null;
  },
};
