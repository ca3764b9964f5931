import { ARE_NOTIFICATIONS_ENABLED } from '@/constants/mailStoredValues';
import { usePlatform } from '@/platform/PlatformContext';

import { useStoredValue } from './useStoredValue';
import { useToast } from './useToast';

export function useNotificationPreference() {
  const { notifications } = usePlatform();
  const { showToast } = useToast();
  const { value: isEnabled, setValue } = useStoredValue(ARE_NOTIFICATIONS_ENABLED);

  async function setEnabled(shouldEnable: boolean) {
    if (shouldEnable && !(await notifications.requestPermission())) {
      showToast({ message: 'Allow notifications in your phone’s settings first.', tone: 'error' });
      return;
    }
    setValue(shouldEnable);
  }

  return { isEnabled, setEnabled };
}
