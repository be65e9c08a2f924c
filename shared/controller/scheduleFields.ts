import { WEEKDAYS, type Weekday } from '../domain/schedule';

const LAST_MINUTE_OF_DAY = 1439;
const EVERY_DAY_MASK = 0x7f;

/** The bit of each weekday in an adapter's day mask. */
export type DayBits = Record<Weekday, number>;

export function encodeDayMask(days: Weekday[], dayBits: DayBits): number {
  return days.reduce((dayMask, day) => dayMask | dayBits[day], 0);
}

export function decodeDayMask(dayMask: number, dayBits: DayBits): Weekday[] {
  return WEEKDAYS.filter((day) => (dayMask & dayBits[day]) !== 0);
}

/** True when both times are minutes of one day and `dayMask` holds weekdays only, at least one. */
export function hasValidTiming(startMinute: number, endMinute: number, dayMask: number): boolean {
  const isMinuteOfDay = (minute: number): boolean =>
    Number.isInteger(minute) && minute >= 0 && minute <= LAST_MINUTE_OF_DAY;
  return isMinuteOfDay(startMinute) && isMinuteOfDay(endMinute) && dayMask >= 1 && dayMask <= EVERY_DAY_MASK;
}
