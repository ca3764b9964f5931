import { useMemo } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useToast } from '@/hooks/useToast';
import { useRootNavigation } from '@/navigation/navigators';
import { composeApi } from '@/store/composeApi';
import { UNDO_WINDOW_MS } from '@/store/toasts';
import type { DraftContent } from '@/types/compose';

const { cancelSend, discardDraft, queueSend } = composeApi.endpoints;

/** The actions still work after the calling screen has closed, as a toast's must. */
export function useDraftActions() {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { showToast } = useToast();

  return useMemo(() => {
    function reportTooLate(): void {
      showToast({ message: 'Too late: it’s already on its way', tone: 'error' });
    }

    async function undoSend(draftId: string, opensCompose: boolean): Promise<void> {
      const { data: isCanceled } = await dispatch(cancelSend.initiate(draftId));
      if (isCanceled && opensCompose) navigation.push('Compose', { draftId });
      if (isCanceled === false) reportTooLate();
    }

    return {
      editDraft: (draftId: string) => undoSend(draftId, true),
      /** Resolves to false if the draft could not be stored. */
      async sendDraft(content: DraftContent, { undoOpensCompose = false } = {}): Promise<boolean> {
        const options = { content, isOnline, undoWindowMs: UNDO_WINDOW_MS };
        const { data: isQueued } = await dispatch(queueSend.initiate(options));
        if (isQueued) {
          showToast({
            message: isOnline ? 'Sending…' : 'Will send when you’re online',
            tone: 'info',
            action: { label: 'Undo', onPress: () => void undoSend(content.id, undoOpensCompose) },
          });
        } else if (isQueued === false) {
          reportTooLate();
        }
        return isQueued !== undefined;
      },
      async discardDraft(draftId: string): Promise<void> {
        const { data: isDiscarded } = await dispatch(discardDraft.initiate(draftId));
        if (isDiscarded === false) reportTooLate();
      },
    };
  }, [dispatch, isOnline, navigation, showToast]);
}
