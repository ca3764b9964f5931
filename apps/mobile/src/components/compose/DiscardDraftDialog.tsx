import { Dialog } from '@/components/common';
import { useDraftActions } from '@/hooks/compose/useDraftActions';
import type { DraftContent } from '@/types/compose';
import { summarizeContent } from '@/utils/compose/draftContent';

interface DiscardDraftDialogProps {
  content: DraftContent;
  /** For a message that may have been delivered. */
  isUnconfirmed?: boolean;
  onClose: () => void;
}

export function DiscardDraftDialog({ content, isUnconfirmed, onClose }: DiscardDraftDialogProps) {
  const { discardDraft } = useDraftActions();
  const consequence = isUnconfirmed
    ? 'leaves your Outbox. If it did go out, this doesn’t recall it.'
    : 'will be deleted without being sent.';

  function discard() {
    onClose();
    void discardDraft(content.id);
  }

  return (
    <Dialog
      isVisible
      isDestructive
      title="Discard this message?"
      message={`“${summarizeContent(content).subject}” ${consequence}`}
      confirmLabel="Discard"
      cancelLabel="Keep"
      onConfirm={discard}
      onCancel={onClose}
    />
  );
}
