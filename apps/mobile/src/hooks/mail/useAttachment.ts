import { useToast } from '@/hooks/useToast';
import { usePlatform } from '@/platform/PlatformContext';
import { useLoadAttachmentMutation } from '@/store/mailServerApi';
import type { EmailAttachment } from '@/types/mail';

import { useFailureToast } from './useFailureToast';

export function useAttachment(emailId: string, attachment: EmailAttachment) {
  const { files } = usePlatform();
  const { showToast } = useToast();
  const showFailure = useFailureToast();
  const [loadAttachment, { isLoading }] = useLoadAttachmentMutation();

  async function presentFile(action: 'open' | 'share') {
    const { data: file, error } = await loadAttachment({ emailId, attachment });
    if (error) return showFailure(error, 'Couldn’t download this file.');
    await files[action](file).catch(() =>
      showToast({ message: `No app on this phone can ${action} this file.`, tone: 'error' }),
    );
  }

  return {
    isLoading,
    open: () => void presentFile('open'),
    share: () => void presentFile('share'),
  };
}
