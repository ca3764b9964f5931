import { foldSearchText, splitSearchTerms } from './searchText';

it.each([
  ['Tomás', 'tomas'],
  ['Toma\u0301s', 'tomas'],
  ['STRAßE', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['O’Neil', "o'neil"],
])('folds %s to %s', (text, expectedText) => {
  expect(foldSearchText(text)).toBe(expectedText);
});

it('splits on any whitespace', () => {
  expect(splitSearchTerms('  Lisbon\u00a0rollout\n')).toEqual(['lisbon', 'rollout']);
});
