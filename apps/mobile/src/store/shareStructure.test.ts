import { shareStructure } from './shareStructure';

it('returns the previous value when nothing changed', () => {
  const previous = { rows: [{ id: 'a', tags: ['x'] }], count: 1 };

  expect(shareStructure(previous, { rows: [{ id: 'a', tags: ['x'] }], count: 1 })).toBe(previous);
});

it('keeps an unchanged item that moved', () => {
  const previous = [{ id: 'a' }, { id: 'b' }];

  expect(shareStructure(previous, [{ id: 'b' }, { id: 'a' }])[0]).toBe(previous[1]);
});

it.each([
  [[{ id: 'a', title: 'Old' }], [{ id: 'a', title: 'New' }]],
  [{ a: 1, b: 2 }, { a: 1 }],
  [{ a: undefined }, { b: undefined }],
  [[1, 2], [1]],
  [null, { a: 1 }],
])('equals the next value when %j becomes %j', (previous, next) => {
  expect(shareStructure(previous, next)).toStrictEqual(next);
});
