import { WEEKDAYS, type Weekday } from './schedule';

export const DAY_PRESET_NAMES = ['everyDay', 'weekdays', 'weekends'] as const;
export type DayPresetName = (typeof DAY_PRESET_NAMES)[number];

export const DAY_PRESETS: Record<DayPresetName, Weekday[]> = {
  everyDay: [...WEEKDAYS],
  weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'],
  weekends: ['Sat', 'Sun'],
};

export function hasSameDays(first: Weekday[], second: Weekday[]): boolean {
  return WEEKDAYS.every((weekday) => first.includes(weekday) === second.includes(weekday));
}

export function findDayPreset(days: Weekday[]): DayPresetName | undefined {
  return DAY_PRESET_NAMES.find((name) => hasSameDays(DAY_PRESETS[name], days));
}

/** Adds `day` to `days` or removes it. The result starts on Monday. */
export function toggleDay(days: Weekday[], day: Weekday): Weekday[] {
  return WEEKDAYS.filter((weekday) => days.includes(weekday) !== (weekday === day));
}
