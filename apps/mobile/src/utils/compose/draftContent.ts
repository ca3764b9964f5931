import type {
  ComposeMode,
  ComposeParams,
  DraftContent,
  Recipient,
  RecipientField,
} from '@/types/compose';
import type { Draft, EmailItem, Profile } from '@/types/feed';
import { NO_SUBJECT_LABEL } from '@/utils/mail/threads';
import { convertRichTextToPlainText, sanitizeRichText } from '@/utils/richText';

import { parseRecipients } from './parseRecipients';
import {
  addRecipients,
  getRecipientLabel,
  listAllRecipients,
  RECIPIENT_FIELDS,
} from './recipients';
import { getForwardSubject, getReplyRecipients, getReplySubject } from './replies';

export const COMPOSE_TITLES: Record<ComposeMode, string> = {
  new: 'New message',
  reply: 'Reply',
  replyAll: 'Reply all',
  forward: 'Forward',
};

function createEmptyContent(id: string): DraftContent {
  return {
    id,
    mode: 'new',
    originalEmailId: null,
    threadId: null,
    recipients: { to: [], cc: [], bcc: [] },
    recipientInputs: { to: '', cc: '', bcc: '' },
    subject: '',
    bodyHtml: '',
    signature: '',
    attachments: [],
    excludedAttachmentIds: [],
    aiAssisted: false,
  };
}

function getOriginalFields(
  original: EmailItem,
  mode: Exclude<ComposeMode, 'new'>,
  userAddress: string,
): Partial<DraftContent> {
  const fields = { mode, originalEmailId: original.id, threadId: original.threadId };
  if (mode === 'forward') {
    return {
      ...fields,
      subject: getForwardSubject(original.subject),
      attachments: original.attachments.map((file) => ({ ...file, source: 'original' })),
    };
  }
  return {
    ...fields,
    subject: getReplySubject(original.subject),
    recipients: getReplyRecipients(original, mode, userAddress),
  };
}

export function createDraftContent(
  id: string,
  { mode = 'reply', prefill = {} }: ComposeParams,
  profile: Profile,
  original: EmailItem | null,
): DraftContent {
  const content = {
    ...createEmptyContent(id),
    ...(original && mode !== 'new' && getOriginalFields(original, mode, profile.email)),
  };
  return {
    ...content,
    recipients: addRecipients(
      content.recipients,
      'to',
      (prefill.to ?? []).flatMap(parseRecipients),
    ),
    subject: prefill.subject ?? content.subject,
    bodyHtml: sanitizeRichText(prefill.bodyHtml ?? ''),
    signature: profile.signature.trim(),
    aiAssisted: Boolean(prefill.bodyHtml),
  };
}

/** For a draft that was written on another device. Its body already ends with the signature. */
export function convertDraftToContent(draft: Draft, original: EmailItem | null): DraftContent {
  const createRecipient = (address: string): Recipient => ({ name: '', address });
  const replyMode = draft.replyToEmailId ? 'reply' : 'new';
  const forwardedFiles = draft.forwardEmailId ? (original?.attachments ?? []) : [];
  return {
    ...createEmptyContent(draft.id),
    mode: draft.forwardEmailId ? 'forward' : replyMode,
    originalEmailId: draft.replyToEmailId ?? draft.forwardEmailId,
    threadId: original?.threadId ?? null,
    recipients: {
      to: draft.to.map(createRecipient),
      cc: draft.cc.map(createRecipient),
      bcc: draft.bcc.map(createRecipient),
    },
    subject: draft.subject,
    bodyHtml: draft.bodyHtml,
    attachments: [
      ...forwardedFiles
        .filter(({ id }) => !draft.excludedAttachmentIds.includes(id))
        .map((file) => ({ ...file, source: 'original' as const })),
      ...draft.uploadIds.map((id) => ({
        id,
        name: 'File from another device',
        contentType: '',
        size: 0,
        source: 'server' as const,
      })),
    ],
    excludedAttachmentIds: draft.excludedAttachmentIds,
    aiAssisted: draft.aiAssisted,
  };
}

/** Adds `recipients`, by default those in the field's typed text, and clears that text. */
export function commitRecipientInput(
  content: DraftContent,
  field: RecipientField,
  recipients = parseRecipients(content.recipientInputs[field]),
): DraftContent {
  return {
    ...content,
    recipients: addRecipients(content.recipients, field, recipients),
    recipientInputs: { ...content.recipientInputs, [field]: '' },
  };
}

export function commitRecipientInputs(content: DraftContent): DraftContent {
  return RECIPIENT_FIELDS.reduce((result, field) => commitRecipientInput(result, field), content);
}

export function isReply({ mode }: DraftContent): boolean {
  return mode === 'reply' || mode === 'replyAll';
}

export function hasBodyText({ bodyHtml }: DraftContent): boolean {
  return convertRichTextToPlainText(bodyHtml) !== '';
}

export function isContentEmpty(content: DraftContent): boolean {
  return (
    listAllRecipients(commitRecipientInputs(content).recipients).length === 0 &&
    content.subject.trim() === '' &&
    content.attachments.length === 0 &&
    !hasBodyText(content)
  );
}

/** The lines that identify a draft in a list. */
export function summarizeContent(content: DraftContent) {
  const labels = listAllRecipients(content.recipients).map(getRecipientLabel);
  return {
    recipients: labels.join(', ') || 'No recipients',
    subject: content.subject.trim() || NO_SUBJECT_LABEL,
    preview: convertRichTextToPlainText(content.bodyHtml).replace(/\s+/g, ' ').slice(0, 200),
  };
}
