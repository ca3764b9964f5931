import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../types';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  async setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      await (isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync());
      return;
    }
    // The library ignores a repeated request, but a recreated activity needs the flag again.
    await allowScreenCaptureAsync();
    if (isEnabled) await preventScreenCaptureAsync();
  },
};
