const MIN_AXIS_MAXIMUM = 4;
const STEP_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8, 10];

/** The smallest round number, at least `maxValue`, whose half is also a round integer. */
export function calculateAxisMaximum(maxValue: number): number {
  const half = Math.max(maxValue, MIN_AXIS_MAXIMUM) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= half) ?? 10;
  return 2 * multiplier * magnitude;
}
