import { calculateAxisMaximum } from './chartScale';

it.each([
  [0, 4],
  [5, 6],
  [20, 20],
  [21, 40],
  [130, 160],
  [1999, 2000],
])('rounds a maximum of %i up to an axis of %i', (maxValue, expected) => {
  expect(calculateAxisMaximum(maxValue)).toBe(expected);
});
