import { sumBy } from 'es-toolkit';

import type { DraftContent } from '@/types/compose';
import { countCharacters, formatFileSize } from '@/utils/text';

import { getRecipientErrors, listAllRecipients, type RecipientErrors } from './recipients';

export const MAX_SUBJECT_LENGTH = 255;
export const MAX_INSTRUCTION_LENGTH = 2_000;
export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
const MAX_ATTACHMENT_COUNT = 50;
// The server accepts 500,000 characters; the rest is left for the signature.
const MAX_BODY_LENGTH = 480_000;

interface SizedFile {
  name: string;
  size: number;
}

export type DraftErrors = RecipientErrors & {
  subject?: string;
  body?: string;
  attachments?: string;
};

const limitText = `A message can hold ${formatFileSize(MAX_ATTACHMENT_BYTES)} of attachments.`;

/** A missing recipient is an error only once the user has tapped Send. */
export function getDraftErrors(content: DraftContent, isSendRequested: boolean): DraftErrors {
  const errors: DraftErrors = getRecipientErrors(content.recipients);
  if (isSendRequested && listAllRecipients(content.recipients).length === 0) {
    errors.to = 'Add at least one recipient.';
  }
  if (countCharacters(content.subject) > MAX_SUBJECT_LENGTH) {
    errors.subject = `Shorten the subject to ${MAX_SUBJECT_LENGTH} characters.`;
  }
  if (content.bodyHtml.length > MAX_BODY_LENGTH) {
    errors.body = 'This message is too long to send. Attach the text as a file instead.';
  }
  const totalSize = sumBy(content.attachments, ({ size }) => size);
  if (totalSize > MAX_ATTACHMENT_BYTES) {
    errors.attachments = `These files come to ${formatFileSize(totalSize)}. ${limitText}`;
  }
  return errors;
}

/** Returns why `file` cannot join `attachedFiles`, or null if it can. */
export function getAttachmentRefusal(file: SizedFile, attachedFiles: SizedFile[]): string | null {
  const attachedSize = sumBy(attachedFiles, ({ size }) => size);
  if (attachedFiles.length >= MAX_ATTACHMENT_COUNT) {
    return `“${file.name}” wasn’t attached. A message can hold ${MAX_ATTACHMENT_COUNT} files.`;
  }
  if (attachedSize + file.size <= MAX_ATTACHMENT_BYTES) return null;
  const attachedText =
    attachedSize > 0 ? `, and ${formatFileSize(attachedSize)} is already attached` : '';
  return `“${file.name}” is ${formatFileSize(file.size)}${attachedText}. ${limitText}`;
}
