import type { Schemas } from '@/types/api';
import type { DraftContent } from '@/types/compose';
import { convertPlainTextToRichText } from '@/utils/richText';

import { isReply } from './draftContent';
import { MAX_SUBJECT_LENGTH } from './draftValidation';
import { listAddresses, MAX_RECIPIENT_COUNT } from './recipients';

export type SendRequest = Required<Omit<Schemas['DraftSend'], 'lastSeenEmailId'>>;

function getOriginalIds(content: DraftContent) {
  return {
    replyToEmailId: isReply(content) ? content.originalEmailId : null,
    forwardEmailId: content.mode === 'forward' ? content.originalEmailId : null,
  };
}

export function buildSendRequest(content: DraftContent, attempt: number): SendRequest {
  const { recipients, attachments } = content;
  return {
    ...getOriginalIds(content),
    id: content.id,
    attempt,
    to: listAddresses(recipients.to),
    cc: listAddresses(recipients.cc),
    bcc: listAddresses(recipients.bcc),
    subject: content.subject,
    bodyHtml: content.bodyHtml + convertPlainTextToRichText(content.signature),
    uploadIds: attachments.filter(({ source }) => source !== 'original').map(({ id }) => id),
    excludedAttachmentIds: content.excludedAttachmentIds,
    aiAssisted: content.aiAssisted,
  };
}

export function buildAiDraftRequest(content: DraftContent): Schemas['AiDraftCreate'] {
  const names = content.recipients.to.map(({ name }) => name).filter(Boolean);
  return {
    ...getOriginalIds(content),
    recipientNames: names.slice(0, MAX_RECIPIENT_COUNT),
    subject: content.subject.slice(0, MAX_SUBJECT_LENGTH),
    bodyHtml: content.bodyHtml,
  };
}
