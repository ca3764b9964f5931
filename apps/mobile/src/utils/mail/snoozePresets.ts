import {
  addDays,
  addHours,
  getHours,
  isSameDay,
  isWeekend,
  nextMonday,
  nextSaturday,
  setHours,
  startOfDay,
  startOfHour,
} from 'date-fns';
import { uniqBy } from 'es-toolkit';

const MORNING_HOUR = 8;
const EVENING_HOUR = 18;
const LATER_TODAY_HOURS = 3;

export type SnoozePresetLabel =
  'Later today' | 'This evening' | 'Tomorrow' | 'This weekend' | 'Next week';

export interface SnoozePreset {
  label: SnoozePresetLabel;
  until: Date;
}

function getMorning(day: Date): Date {
  return setHours(startOfDay(day), MORNING_HOUR);
}

export function getTomorrowMorning(now: Date): Date {
  return getMorning(addDays(now, 1));
}

/** The presets that make sense at `now`, in the device's time zone, earliest first. */
export function listSnoozePresets(now: Date): SnoozePreset[] {
  const laterToday = startOfHour(addHours(now, LATER_TODAY_HOURS));
  const presets: SnoozePreset[] = [];
  if (isSameDay(laterToday, now) && getHours(laterToday) < EVENING_HOUR) {
    presets.push({ label: 'Later today', until: laterToday });
  }
  if (getHours(now) < EVENING_HOUR - 1) {
    presets.push({ label: 'This evening', until: setHours(startOfDay(now), EVENING_HOUR) });
  }
  presets.push({ label: 'Tomorrow', until: getTomorrowMorning(now) });
  if (!isWeekend(now))
    presets.push({ label: 'This weekend', until: getMorning(nextSaturday(now)) });
  presets.push({ label: 'Next week', until: getMorning(nextMonday(now)) });
  return uniqBy(presets, (preset) => preset.until.getTime());
}
