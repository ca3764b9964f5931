import { Banner } from '@/components/common';
import { useOutgoingDrafts } from '@/hooks/compose/useDraftLists';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useRootNavigation } from '@/navigation/navigators';
import type { OutgoingDraft } from '@/types/compose';
import { formatUploadProgress, needsAttention } from '@/utils/compose/outgoingStatus';

const MESSAGES_BY_STATUS: Partial<Record<OutgoingDraft['status'], string>> = {
  failed: 'A message wasn’t sent',
  held: 'A reply is held: its thread has new mail',
  unconfirmed: 'A message may not have been sent',
};

/** Shows the sends that need a decision, or else the progress of an upload. */
export function OutboxBanner() {
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const { drafts = [] } = useOutgoingDrafts();
  const openOutbox = () => navigation.navigate('Outbox');
  const blockedDrafts = drafts.filter(needsAttention);
  const [firstBlockedDraft] = blockedDrafts;

  if (firstBlockedDraft) {
    const message = blockedDrafts.length === 1 && MESSAGES_BY_STATUS[firstBlockedDraft.status];
    return (
      <Banner
        tone={blockedDrafts.some(({ status }) => status === 'failed') ? 'error' : 'warning'}
        message={message || `${blockedDrafts.length} messages need your review`}
        action={{ label: 'Open Outbox', onPress: openOutbox }}
      />
    );
  }

  const uploadFraction = drafts.find((draft) => draft.uploadFraction !== null)?.uploadFraction;
  if (!isOnline || typeof uploadFraction !== 'number') return null;
  return (
    <Banner
      tone="primary"
      icon="cloud-upload-outline"
      message={formatUploadProgress(uploadFraction)}
      action={{ label: 'Open Outbox', onPress: openOutbox }}
    />
  );
}
