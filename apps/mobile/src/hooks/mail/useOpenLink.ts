import { useToast } from '@/hooks/useToast';
import { useRootNavigation } from '@/navigation/navigators';
import { usePlatform } from '@/platform/PlatformContext';
import { parseMailtoUrl } from '@/utils/urls';

/** Returns a function that opens a link from mail: `mailto` in Compose, others in their app. */
export function useOpenLink() {
  const { openUrl } = usePlatform();
  const navigation = useRootNavigation();
  const { showToast } = useToast();

  return async (url: string) => {
    const prefill = parseMailtoUrl(url);
    if (prefill) {
      navigation.navigate('Compose', { prefill });
    } else if (!(await openUrl(url))) {
      showToast({ message: 'This link can’t be opened.', tone: 'error' });
    }
  };
}
