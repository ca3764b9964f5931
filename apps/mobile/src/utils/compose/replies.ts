import type { Recipient, RecipientLists } from '@/types/compose';

import { isSameAddress, removeDuplicateRecipients } from './recipients';

interface OriginalMessage {
  from: string;
  fromName: string;
  replyTo: Recipient[];
  to: Recipient[];
  cc: Recipient[];
}

export function getReplyRecipients(
  original: OriginalMessage,
  mode: 'reply' | 'replyAll',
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
  const excludedAddresses = ['', userAddress, ...to.map(({ address }) => address)];
  const cc = removeDuplicateRecipients([...original.to, ...original.cc], excludedAddresses);
  return { to, cc, bcc: [] };
}

export function getReplySubject(originalSubject: string): string {
  const subject = originalSubject.trim();
  return /^re:/i.test(subject) ? subject : `Re: ${subject}`.trim();
}

export function getForwardSubject(originalSubject: string): string {
  const subject = originalSubject.trim();
  return /^fwd?:/i.test(subject) ? subject : `Fw: ${subject}`.trim();
}
