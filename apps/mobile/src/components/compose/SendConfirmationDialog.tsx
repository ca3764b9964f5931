import { Dialog } from '@/components/common';
import type { SendConfirmation } from '@/hooks/compose/useComposeForm';

const TEXTS = {
  suggestion: {
    title: 'Send the suggested draft?',
    message: 'You haven’t accepted it yet. To send your own text, dismiss the suggestion first.',
    confirmLabel: 'Accept and send',
  },
  emptySubject: {
    title: 'Send without a subject?',
    message: 'A subject helps people find your message later.',
    confirmLabel: 'Send anyway',
  },
  emptyReply: {
    title: 'Send an empty reply?',
    message: 'You haven’t written anything yet.',
    confirmLabel: 'Send anyway',
  },
};

interface SendConfirmationDialogProps {
  confirmation: SendConfirmation | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SendConfirmationDialog({ confirmation, ...actions }: SendConfirmationDialogProps) {
  if (!confirmation) return null;
  return <Dialog isVisible cancelLabel="Keep editing" {...TEXTS[confirmation]} {...actions} />;
}
