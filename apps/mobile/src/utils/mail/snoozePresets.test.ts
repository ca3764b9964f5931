import fc from 'fast-check';

import { listSnoozePresets } from './snoozePresets';

const listLabels = (now: Date) => listSnoozePresets(now).map((preset) => preset.label);

describe('listSnoozePresets', () => {
  it('offers only times in the future', () => {
    const times = fc.date({ min: new Date(2027, 0), max: new Date(2029, 0), noInvalidDate: true });

    fc.assert(
      fc.property(times, (now) => listSnoozePresets(now).every(({ until }) => until > now)),
      { seed: 1 },
    );
  });

  it('offers nothing for today late in the evening', () => {
    const mondayNight = new Date(2027, 0, 11, 22);

    expect(listLabels(mondayNight)).toEqual(['Tomorrow', 'This weekend', 'Next week']);
  });

  it('offers Monday morning once on a Sunday', () => {
    const sundayNight = new Date(2027, 0, 10, 22);

    expect(listLabels(sundayNight)).toEqual(['Tomorrow']);
  });
});
