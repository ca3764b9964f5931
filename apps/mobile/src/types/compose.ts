import type { LocalFile } from '@/platform/types';

import type { EmailItem } from './feed';

export interface Recipient {
  name: string;
  address: string;
}

export type RecipientField = 'to' | 'cc' | 'bcc';
export type RecipientLists = Record<RecipientField, Recipient[]>;

export type ReplyMode = 'reply' | 'replyAll';
export type ComposeMode = 'new' | ReplyMode | 'forward';

export interface ComposeParams {
  /** Opens this draft, or creates it with this id. */
  draftId?: string;
  mode?: ComposeMode;
  /** The message to answer or forward. */
  emailId?: string;
  startWithAi?: boolean;
  /** Text that the assistant wrote. */
  prefill?: { to?: string[]; subject?: string; bodyHtml?: string };
}

export type DraftAttachment = { id: string; name: string; contentType: string; size: number } & (
  | { source: 'device'; file: LocalFile }
  /** The server copies it from the forwarded message. */
  | { source: 'original' }
  /** Another device uploaded it. */
  | { source: 'server' }
);

/** Everything that Compose edits. */
export interface DraftContent {
  id: string;
  mode: ComposeMode;
  originalEmailId: string | null;
  threadId: string | null;
  recipients: RecipientLists;
  /** Typed text that is not yet a recipient. */
  recipientInputs: Record<RecipientField, string>;
  subject: string;
  bodyHtml: string;
  /** Plain text, appended on Send, so that replacing the body keeps it. */
  signature: string;
  attachments: DraftAttachment[];
  excludedAttachmentIds: string[];
  aiAssisted: boolean;
}

export interface EditableDraft {
  status: 'editable';
  content: DraftContent;
  original: EmailItem | null;
  userAddress: string;
  /** False for a draft that was created just now. */
  isStored: boolean;
  /** The server has an earlier attempt, so the draft is listed in the Outbox. */
  isInOutbox: boolean;
}

export type OpenedDraft = EditableDraft | { status: 'sent' | 'outgoing' | 'originalMissing' };

/** A draft that the user tapped Send on, until the server reports it as sent. */
export interface OutgoingDraft {
  id: string;
  /** `queued` means that no request was made yet, so the send can still be canceled. */
  status: 'queued' | 'sending' | 'failed' | 'unconfirmed' | 'held';
  /** The draft's `failure`, or the error code with which the server rejected the request. */
  failureCode: string | null;
  /** From 0 to 1, or null when no attachment remains to be uploaded. */
  uploadFraction: number | null;
  content: DraftContent;
  updatedAt: string;
}
