import type { Recipient, RecipientField, RecipientLists } from '@/types/compose';

export type RecipientErrors = Partial<Record<RecipientField, string>>;

export const RECIPIENT_FIELDS: readonly RecipientField[] = ['to', 'cc', 'bcc'];
export const MAX_RECIPIENT_COUNT = 20;

const MAX_ADDRESS_LENGTH = 254;
const LOCAL_PART_ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LETTER = 'a-z\\u00c0-\\uffff';
const DOMAIN_LABEL = `[${DOMAIN_LETTER}0-9]+(?:-+[${DOMAIN_LETTER}0-9]+)*`;
const ADDRESS_PATTERN = new RegExp(
  `^${LOCAL_PART_ATOM}(?:\\.${LOCAL_PART_ATOM})*@(?:${DOMAIN_LABEL}\\.)+(?=[${DOMAIN_LETTER}].)${DOMAIN_LABEL}$`,
  'i',
);

export function isValidAddress(address: string): boolean {
  return address.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.test(address);
}

export function isSameAddress(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export function isExternalAddress(address: string, userAddress: string): boolean {
  return isValidAddress(address) && getDomain(address) !== getDomain(userAddress);
}

function getDomain(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1).toLowerCase();
}

export function getRecipientLabel(recipient: Recipient): string {
  return recipient.name || recipient.address;
}

export function listAddresses(recipients: Recipient[]): string[] {
  return recipients.map(({ address }) => address);
}

export function listAllRecipients(lists: RecipientLists): Recipient[] {
  return RECIPIENT_FIELDS.flatMap((field) => lists[field]);
}

/** Keeps the first occurrence of each address that is not in `excludedAddresses`. */
export function removeDuplicateRecipients(
  recipients: Recipient[],
  excludedAddresses: string[] = [],
): Recipient[] {
  const seenAddresses = new Set(excludedAddresses.map((address) => address.toLowerCase()));
  return recipients.filter(({ address }) => {
    const isFirstOccurrence = !seenAddresses.has(address.toLowerCase());
    seenAddresses.add(address.toLowerCase());
    return isFirstOccurrence;
  });
}

/** Appends to `field`. An address that another field holds moves, so that Bcc really hides it. */
export function addRecipients(
  lists: RecipientLists,
  field: RecipientField,
  addedRecipients: Recipient[],
): RecipientLists {
  const addedAddresses = listAddresses(addedRecipients);
  return {
    to: removeDuplicateRecipients(lists.to, addedAddresses),
    cc: removeDuplicateRecipients(lists.cc, addedAddresses),
    bcc: removeDuplicateRecipients(lists.bcc, addedAddresses),
    [field]: removeDuplicateRecipients([...lists[field], ...addedRecipients]),
  };
}

/** Returns, per field, what is wrong with the recipients that it holds. */
export function getRecipientErrors(lists: RecipientLists): RecipientErrors {
  const errors: RecipientErrors = {};
  const firstExcessRecipient = listAllRecipients(lists)[MAX_RECIPIENT_COUNT];
  for (const field of RECIPIENT_FIELDS) {
    const invalidRecipient = lists[field].find(({ address }) => !isValidAddress(address));
    if (invalidRecipient) {
      errors[field] = `“${invalidRecipient.address}” isn’t a valid email address.`;
    } else if (firstExcessRecipient && lists[field].includes(firstExcessRecipient)) {
      errors[field] =
        `${firstExcessRecipient.address} is over the limit of ${MAX_RECIPIENT_COUNT} recipients across To, Cc and Bcc.`;
    }
  }
  return errors;
}
