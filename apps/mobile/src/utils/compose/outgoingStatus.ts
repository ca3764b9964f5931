import type { OutgoingDraft } from '@/types/compose';

const TOO_LARGE_TEXT = 'It’s too large to send. Remove an attachment, then send it again.';
const ORIGINAL_MISSING_TEXT =
  'The original message is no longer in your mailbox. Copy your text into a new message.';

const FAILURE_TEXTS: Record<string, string> = {
  attachment_missing: 'An attachment is missing. Try again, or attach the file again.',
  attachments_too_large: TOO_LARGE_TEXT,
  cloud_link_not_forwarded:
    'A OneDrive link can’t be forwarded from here. Edit and remove it, or forward it from Outlook.',
  email_not_found: ORIGINAL_MISSING_TEXT,
  mail_not_connected: 'Your mailbox isn’t connected. Connect it in Settings, then try again.',
  mailbox_full: 'Your mailbox is full. Free some space in Outlook, then try again.',
  not_permitted: 'Microsoft 365 doesn’t let Clearday send for you. Ask your administrator.',
  original_missing: ORIGINAL_MISSING_TEXT,
  provider_unavailable: 'Microsoft 365 didn’t respond for 15 minutes. It’s safe to try again.',
  recipient_rejected: 'Microsoft 365 refused a recipient. Check the addresses, then send it again.',
  rejected: 'Microsoft 365 refused this message, so nobody received it. It’s safe to try again.',
  request_too_large: TOO_LARGE_TEXT,
  too_large: TOO_LARGE_TEXT,
  upload_storage_full: 'Too many unsent attachments are waiting. Discard another message first.',
  validation_failed: 'An address or the subject wasn’t accepted. Check them, then send it again.',
};

export function needsAttention({ status }: OutgoingDraft): boolean {
  return status === 'failed' || status === 'unconfirmed' || status === 'held';
}

export function formatUploadProgress(uploadFraction: number): string {
  return `Uploading attachments, ${Math.round(uploadFraction * 100)}%`;
}

/** What happened to the message, and what the user can do next. */
export function explainStatus(draft: OutgoingDraft, isOnline: boolean): string {
  switch (draft.status) {
    case 'queued':
    case 'sending':
      if (!isOnline) return 'It will be sent when you’re back online.';
      return draft.uploadFraction === null
        ? 'On its way.'
        : formatUploadProgress(draft.uploadFraction);
    case 'failed':
      return (
        FAILURE_TEXTS[draft.failureCode ?? ''] ?? 'Nobody received it. It’s safe to try again.'
      );
    case 'unconfirmed':
      return 'Microsoft 365 didn’t confirm this message, so it may have gone out. Clearday keeps checking your Sent mail.';
    case 'held':
      return 'New mail arrived in this thread after you wrote your reply. Read it before you send.';
  }
}
