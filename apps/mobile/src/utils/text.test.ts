import { countCharacters, formatCount, formatFileSize, getFirstName, getInitials } from './text';

it.each([
  ['Maya Okafor', 'MO'],
  ['Lee, Sam (Legal)', 'SL'],
  ['Ana Maria de Sousa', 'AS'],
  ['Émile Ødegård', 'ÉØ'],
  ['sam.lee@example.com', 'SL'],
  ['🎉 Events', 'E'],
  ['', '?'],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('finds the first name after a comma', () => {
  expect(getFirstName('Reis, Tomás')).toBe('Tomás');
});

it.each([
  [1, '1 note'],
  [1200, '1,200 notes'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'note')).toBe(expected);
});

it.each([
  [512, '512 B'],
  [86_016, '84 KB'],
  [2_516_582, '2.4 MB'],
])('formats %i bytes as "%s"', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

it('counts an emoji as one character', () => {
  expect(countCharacters('ok 👍')).toBe(4);
});
