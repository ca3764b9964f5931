import type { Recipient } from '@/types/compose';

import { addRecipients, getRecipientErrors, isExternalAddress, isValidAddress } from './recipients';

function createRecipient(address: string): Recipient {
  return { name: '', address };
}

function createRecipients(count: number, prefix: string): Recipient[] {
  return Array.from({ length: count }, (_, index) =>
    createRecipient(`${prefix}${index + 1}@example.com`),
  );
}

describe('isValidAddress', () => {
  test.each(["o'neil+x@example.co.uk", 'a.b@sub-domain.example.com', 'jonas@müller.de'])(
    'accepts %s',
    (address) => {
      expect(isValidAddress(address)).toBe(true);
    },
  );

  test.each(['maya', 'maya@example', 'maya@@example.com', 'a..b@example.com', 'a@-example.com'])(
    'rejects %s',
    (address) => {
      expect(isValidAddress(address)).toBe(false);
    },
  );
});

describe('isExternalAddress', () => {
  test('is false for the user’s domain in another case', () => {
    expect(isExternalAddress('maya@Contoso.com', 'alex@contoso.com')).toBe(false);
  });

  test('is true for a domain that only ends like the user’s', () => {
    expect(isExternalAddress('maya@notcontoso.com', 'alex@contoso.com')).toBe(true);
  });
});

describe('addRecipients', () => {
  test('moves an address from To to Bcc', () => {
    const maya = createRecipient('maya@example.com');

    const lists = addRecipients({ to: [maya], cc: [], bcc: [] }, 'bcc', [maya]);

    expect(lists).toEqual({ to: [], cc: [], bcc: [maya] });
  });
});

describe('getRecipientErrors', () => {
  test('names an invalid address in its field', () => {
    const errors = getRecipientErrors({ to: [], cc: [createRecipient('maya@')], bcc: [] });

    expect(errors).toEqual({ cc: '“maya@” isn’t a valid email address.' });
  });

  test('accepts 20 recipients', () => {
    const errors = getRecipientErrors({ to: createRecipients(20, 'to'), cc: [], bcc: [] });

    expect(errors).toEqual({});
  });

  test('names the 21st recipient across To, Cc and Bcc', () => {
    const errors = getRecipientErrors({
      to: createRecipients(10, 'to'),
      cc: createRecipients(10, 'cc'),
      bcc: createRecipients(1, 'bcc'),
    });

    expect(errors).toEqual({ bcc: expect.stringContaining('bcc1@example.com is over the limit') });
  });
});
