import type { Recipient } from '@/types/compose';

import { removeDuplicateRecipients } from './recipients';

// A quoted name, an address in angle brackets, a separator, or a bare word.
const TOKEN_PATTERN = /"(?:[^"\\]|\\.)*"|<[^<>]*>|[,;\n]|[^\s,;"<>]+/g;
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

/**
 * Splits typed or pasted text into recipients. Text that is not an address is returned as a
 * recipient too, so that the field can show it and name the error.
 */
export function parseRecipients(text: string): Recipient[] {
  const tokens = text.replace(INVISIBLE_CHARACTER_PATTERN, '').match(TOKEN_PATTERN) ?? [];
  const recipients: Recipient[] = [];
  let pendingWords: string[] = [];

  const takePendingText = () => {
    const pendingText = joinWords(pendingWords);
    pendingWords = [];
    return pendingText;
  };
  const addPendingText = () => {
    recipients.push({ name: '', address: takePendingText() });
  };

  tokens.forEach((token, index) => {
    const isDisplayName = tokens[index + 1]?.toLowerCase() === `<${token.toLowerCase()}>`;
    if (token.startsWith('<')) {
      const name = takePendingText();
      recipients.push({ name, address: normalizeAddress(token.slice(1, -1)) || name });
    } else if (token === ';' || token === '\n') {
      addPendingText();
    } else if (token.includes('@') && !isDisplayName && !token.startsWith('"')) {
      addPendingText();
      recipients.push({ name: '', address: normalizeAddress(token) });
    } else {
      // A comma stays pending, because Outlook copies "Lee, Sam <sam@example.com>" without quotes.
      pendingWords.push(token);
    }
  });
  addPendingText();

  return removeDuplicateRecipients(recipients.filter(({ address }) => address !== ''));
}

/** Tells whether a change of the input from `previousText` to `text` finishes its recipients. */
export function isRecipientInputComplete(previousText: string, text: string): boolean {
  const isPastedAddress = text.length - previousText.length > 1 && /@.+\..+[,;>\s]/.test(text);
  const endsWithSeparator = /[;\n]$/.test(text) || /@\S+[,>\s]$/.test(text);
  return isPastedAddress || endsWithSeparator;
}

function joinWords(words: string[]): string {
  return words
    .map((word) => (word.startsWith('"') ? word.slice(1, -1).replace(/\\(.)/g, '$1') : word))
    .join(' ')
    .replace(/ ,/g, ',')
    .replace(/^[\s,]+|[\s,]+$/g, '');
}

function normalizeAddress(text: string): string {
  return text
    .trim()
    .replace(/^[(['‘“](.*)[)\]'’”]$/, '$1')
    .replace(/^mailto:/i, '')
    .replace(/\.$/, '')
    .replace(/’/g, "'")
    .toLowerCase();
}
