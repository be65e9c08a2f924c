import { WEEKDAYS, type Weekday } from '../domain/schedules/schedule';
import { isMinuteOfDay } from '../domain/time/timeUnits';

const EVERY_DAY_MASK = 0x7f;

/** Schedules and egg timers share these slots. The EasyTouch PL4 and PSL4 are the "lite" models. */
export const SLOT_COUNTS = { intelliTouch: 99, easyTouch: 12, easyTouchLite: 4 } as const;

/** The bit of each weekday in an adapter's day mask. */
export type DayBits = Record<Weekday, number>;

export const MONDAY_FIRST_BITS: DayBits = { Mon: 1, Tue: 2, Wed: 4, Thu: 8, Fri: 16, Sat: 32, Sun: 64 };
export const SUNDAY_FIRST_BITS: DayBits = { Sun: 1, Mon: 2, Tue: 4, Wed: 8, Thu: 16, Fri: 32, Sat: 64 };

export function encodeDayMask(days: Weekday[], dayBits: DayBits): number {
  return days.reduce((dayMask, day) => dayMask | dayBits[day], 0);
}

export function decodeDayMask(dayMask: number, dayBits: DayBits): Weekday[] {
  return WEEKDAYS.filter((day) => (dayMask & dayBits[day]) !== 0);
}

/** True when both times are minutes of one day and `dayMask` holds weekdays only, at least one. */
export function hasValidTiming(startMinute: number, endMinute: number, dayMask: number): boolean {
  return isMinuteOfDay(startMinute) && isMinuteOfDay(endMinute) && dayMask >= 1 && dayMask <= EVERY_DAY_MASK;
}
