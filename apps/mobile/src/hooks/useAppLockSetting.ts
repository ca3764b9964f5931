import { useEffect, useState } from 'react';

import { IS_APP_LOCK_ENABLED } from '@/constants/storedValues';
import { usePlatform } from '@/platform/PlatformContext';

import { useAppSelector } from './useAppStore';
import { useStoredValue } from './useStoredValue';

export function useAppLockSetting() {
  const { biometrics } = usePlatform();
  const { value: isEnabled, setValue } = useStoredValue(IS_APP_LOCK_ENABLED);
  const isForeground = useAppSelector((state) => state.connectivity.isForeground);
  const [isEnrolled, setIsEnrolled] = useState(true);

  // The user may return from the system's settings with a new enrolment.
  useEffect(() => {
    void biometrics.isEnrolled().then(setIsEnrolled);
  }, [biometrics, isForeground]);

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    const prompt = shouldEnable ? 'Turn on app lock' : 'Turn off app lock';
    if (await biometrics.authenticate(prompt)) setValue(shouldEnable);
  }

  // A lock that outlived its enrolment falls back to the passcode, and can still be turned off.
  return { isEnabled, isAvailable: isEnrolled || isEnabled, setEnabled };
}
