import type { Recipient } from '@/types/compose';
import { foldSearchText } from '@/utils/searchText';

import { isValidAddress, removeDuplicateRecipients } from './recipients';

const MAX_SUGGESTION_COUNT = 4;
const AUTOMATED_ADDRESS_PATTERN = /^(?:no-?reply|do-?not-?reply|mailer-daemon|postmaster)\b/;
/** Writing to someone says more about who the user means than hearing from them. */
const SCORES_BY_ROLE = { writtenTo: 10, sender: 2, copied: 1 };

export interface Correspondents {
  isSent: boolean;
  sender: Recipient;
  recipients: Recipient[];
}

/** Returns everyone in `messages`, the most frequent first. `messages` is newest first. */
export function rankContacts(messages: Correspondents[]): Recipient[] {
  const contactsByAddress = new Map<string, Recipient & { score: number }>();

  function addContact(recipient: Recipient, score: number): void {
    const address = recipient.address.toLowerCase();
    const contact = contactsByAddress.get(address) ?? { name: '', address, score: 0 };
    const name = recipient.name.includes('@') ? '' : recipient.name;
    contactsByAddress.set(address, {
      address,
      name: contact.name || name,
      score: contact.score + score,
    });
  }

  for (const { isSent, sender, recipients } of messages) {
    if (!isSent) addContact(sender, SCORES_BY_ROLE.sender);
    for (const recipient of recipients) {
      addContact(recipient, isSent ? SCORES_BY_ROLE.writtenTo : SCORES_BY_ROLE.copied);
    }
  }
  return [...contactsByAddress.values()]
    .filter(({ address }) => isValidAddress(address) && !AUTOMATED_ADDRESS_PATTERN.test(address))
    .sort((first, second) => second.score - first.score)
    .map(({ name, address }) => ({ name, address }));
}

/** Each word of `text` must start a word of the name or address. Case and accents are ignored. */
export function suggestContacts(
  contacts: Recipient[],
  text: string,
  excludedAddresses: string[],
): Recipient[] {
  const prefixes = splitWords(text, /[\s,]+/);
  if (prefixes.length === 0) return [];
  const matches = contacts.filter(({ name, address }) => {
    const words = [address, ...splitWords(`${name} ${address}`, /[\s,.@_("-]+/)];
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
  return removeDuplicateRecipients(matches, excludedAddresses).slice(0, MAX_SUGGESTION_COUNT);
}

function splitWords(text: string, separator: RegExp): string[] {
  return foldSearchText(text).split(separator).filter(Boolean);
}
