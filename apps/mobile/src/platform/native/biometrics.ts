import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from '../types';

export const biometrics: Biometrics = {
  isEnrolled: isEnrolledAsync,
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    return result.success;
  },
};
