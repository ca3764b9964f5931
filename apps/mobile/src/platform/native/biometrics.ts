import {
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
} from 'expo-local-authentication';

import type { Biometrics } from '../types';

export const biometrics: Biometrics = {
  isEnrolled: isEnrolledAsync,
  async authenticate(promptMessage) {
    // Removing the passcode requires the passcode, and afterwards every prompt would fail.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    const result = await authenticateAsync({ promptMessage });
    return result.success;
  },
};
