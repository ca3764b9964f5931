import { Linking } from 'react-native';

import { isAllowedUrl } from '@/utils/urls';

export async function openUrl(url: string): Promise<boolean> {
  if (!isAllowedUrl(url)) {
    return false;
  }
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
