import type { DraftContent, Recipient, RecipientLists, ReplyMode } from '@/types/compose';
import { NO_SUBJECT_LABEL } from '@/utils/mail/threads';

import {
  isSameAddress,
  listAddresses,
  listAllRecipients,
  removeDuplicateRecipients,
} from './recipients';

interface OriginalMessage {
  from: string;
  fromName: string;
  replyTo: Recipient[];
  to: Recipient[];
  cc: Recipient[];
}

export function getReplyRecipients(
  original: OriginalMessage,
  mode: ReplyMode,
  userAddress: string,
): RecipientLists {
  const sender = { name: original.fromName, address: original.from };
  const authors = original.replyTo.length > 0 ? original.replyTo : [sender];
  const isOwnMessage = isSameAddress(original.from, userAddress);
  // Answering one's own message follows it up with the people who received it.
  const directRecipients = isOwnMessage ? original.to : authors;
  const to = removeDuplicateRecipients(directRecipients, ['']);
  if (mode === 'reply') {
    return { to, cc: [], bcc: [] };
  }
  const excludedAddresses = ['', userAddress, ...listAddresses(to)];
  const cc = removeDuplicateRecipients([...original.to, ...original.cc], excludedAddresses);
  return { to, cc, bcc: [] };
}

/** The people that Reply all addresses and Reply does not. */
export function listOtherParticipants(original: OriginalMessage, userAddress: string): Recipient[] {
  return getReplyRecipients(original, 'replyAll', userAddress).cc;
}

/** A Bcc recipient who replied to all would reveal themselves, so they answer the sender only. */
export function getDefaultReplyMode(original: OriginalMessage, userAddress: string): ReplyMode {
  const visibleAddresses = [original.from, ...listAddresses([...original.to, ...original.cc])];
  const isUserVisible = visibleAddresses.some((address) => isSameAddress(address, userAddress));
  return isUserVisible && listOtherParticipants(original, userAddress).length > 0
    ? 'replyAll'
    : 'reply';
}

/** Adds or removes `otherParticipants`, and keeps the recipients that the user entered. */
export function toggleReplyAll(
  { mode, recipients }: Pick<DraftContent, 'mode' | 'recipients'>,
  otherParticipants: Recipient[],
): Pick<DraftContent, 'mode' | 'recipients'> {
  if (mode === 'replyAll') {
    const cc = removeDuplicateRecipients(recipients.cc, listAddresses(otherParticipants));
    return { mode: 'reply', recipients: { ...recipients, cc } };
  }
  const presentAddresses = listAddresses(listAllRecipients(recipients));
  const cc = [...recipients.cc, ...removeDuplicateRecipients(otherParticipants, presentAddresses)];
  return { mode: 'replyAll', recipients: { ...recipients, cc } };
}

function removeSubjectPlaceholder(subject: string): string {
  return subject === NO_SUBJECT_LABEL ? '' : subject.trim();
}

export function getReplySubject(originalSubject: string): string {
  const subject = removeSubjectPlaceholder(originalSubject);
  return /^re:/i.test(subject) ? subject : `Re: ${subject}`.trim();
}

export function getForwardSubject(originalSubject: string): string {
  const subject = removeSubjectPlaceholder(originalSubject);
  return /^fwd?:/i.test(subject) ? subject : `Fw: ${subject}`.trim();
}
