import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../types';

export const screenPrivacy: ScreenPrivacy = {
  async setEnabled(isEnabled) {
    // Android captures its app switcher image before the app can draw a cover; iOS does not.
    if (Platform.OS !== 'android') return;
    await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
