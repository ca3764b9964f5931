import fc from 'fast-check';

import { isRecipientInputComplete, parseRecipients } from './parseRecipients';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const addressArbitrary = fc.stringMatching(/^[a-z][a-z0-9+_'-]{0,10}@[a-z]{1,8}\.[a-z]{2,4}$/);
const entryArbitrary = fc.record({
  address: addressArbitrary,
  name: fc.stringMatching(/^[A-Za-zé,;@<> ]{0,16}$/),
  notation: fc.constantFrom('bare', 'upperCase', 'brackets', 'quotedName', 'mailto'),
  separator: fc.constantFrom(',', ', ', ';', '; ', '\n', '\r\n', '\t', ' ', ' ;; '),
});

describe('parseRecipients', () => {
  test('reads a pasted list with a quoted comma, capitals and a trailing separator', () => {
    const recipients = parseRecipients(`"Lee, Sam" <Sam@Example.com>; o'neil+x@example.co.uk,`);

    expect(recipients).toEqual([
      { name: 'Lee, Sam', address: 'sam@example.com' },
      { name: '', address: "o'neil+x@example.co.uk" },
    ]);
  });

  test('reads the unquoted names that Outlook copies', () => {
    const recipients = parseRecipients('Lee, Sam <sam@example.com>; Nair, P <priya@example.com>');

    expect(recipients.map(({ name }) => name)).toEqual(['Lee, Sam', 'Nair, P']);
  });

  test.each([
    ['a zero-width space', 'maya\u200b@example.com'],
    ['a full stop', 'maya@example.com.'],
    ['single quotes', "'maya@example.com'"],
    ['the address as its own name', 'maya@example.com <maya@example.com>'],
    ['a repetition', 'maya@example.com, MAYA@example.com'],
  ])('ignores %s', (_description, text) => {
    expect(parseRecipients(text).map(({ address }) => address)).toEqual(['maya@example.com']);
  });

  test('keeps a word before an address, so that a mistyped address is not sent to a stranger', () => {
    const recipients = parseRecipients('sam lee@example.com');

    expect(recipients.map(({ address }) => address)).toEqual(['sam', 'lee@example.com']);
  });

  test('finds every address in order, whatever its notation and separator', () => {
    const entriesArbitrary = fc.uniqueArray(entryArbitrary, { selector: ({ address }) => address });

    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        const text = entries
          .map(({ address, name, notation, separator }) => {
            const notations = {
              bare: address,
              upperCase: address.toUpperCase(),
              brackets: `<${address}>`,
              quotedName: `"${name}" <${address}>`,
              mailto: `mailto:${address}`,
            };
            return notations[notation] + separator;
          })
          .join('');

        expect(parseRecipients(text).map(({ address }) => address)).toEqual(
          entries.map(({ address }) => address),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns no empty or repeated address for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'ab@.,;<>"\\ \n') }), (text) => {
        const addresses = parseRecipients(text).map(({ address }) => address);

        expect(addresses).toEqual([...new Set(addresses)].filter(Boolean));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('isRecipientInputComplete', () => {
  test.each([
    ['maya@example.com', 'maya@example.com,'],
    ['maya@example.com', 'maya@example.com '],
    ['', 'maya@example.com; jonas@example.com'],
  ])('is true from "%s" to "%s"', (previousText, text) => {
    expect(isRecipientInputComplete(previousText, text)).toBe(true);
  });

  test.each([
    ['Maya', 'Maya '],
    ['Lee', 'Lee,'],
    ['maya@example.c', 'maya@example.co'],
  ])('is false from "%s" to "%s"', (previousText, text) => {
    expect(isRecipientInputComplete(previousText, text)).toBe(false);
  });
});
