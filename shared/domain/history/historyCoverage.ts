import { mergeIntervals, type TimeInterval } from '../time/timeInterval';
import { DAY_MS, WEEK_MS } from '../time/timeUnits';
import type { HistoryDay } from './history';
import { hasRecords, isDayComplete, listDayStarts } from './historyDays';

/** The days that have been read, by their `startMs`. */
export type DaysByStart = Partial<Record<number, HistoryDay>>;

/** The adapter does not say where its records begin. A gap can last a winter, so only a longer one is their end. */
export const MAX_GAP_MS = 26 * WEEK_MS;

export function listKnownDays(days: DaysByStart, range: TimeInterval): HistoryDay[] {
  return listDayStarts(range).flatMap((startMs) => days[startMs] ?? []);
}

/** True for a day that is unread, or that was read before it ended. */
export function isDayUnfinished(day: HistoryDay | undefined): boolean {
  return day === undefined || !isDayComplete(day);
}

/** Returns the parts of `range`, up to the end of today, that have not been read. */
export function listUnreadRanges(days: DaysByStart, range: TimeInterval, todayMs: number): TimeInterval[] {
  const dayStarts = listDayStarts({ startMs: range.startMs, endMs: Math.min(range.endMs, todayMs + DAY_MS) });
  return mergeIntervals(
    dayStarts
      .filter((startMs) => isDayUnfinished(days[startMs]))
      .map((startMs) => ({ startMs: days[startMs]?.endMs ?? startMs, endMs: startMs + DAY_MS })),
  );
}

/** False once every day of the MAX_GAP_MS before `timeMs` is known to be empty. */
export function mayHaveEarlierRecords(days: DaysByStart, timeMs: number): boolean {
  return listDayStarts({ startMs: timeMs - MAX_GAP_MS, endMs: timeMs }).some((startMs) => {
    const day = days[startMs];
    return day === undefined || hasRecords(day);
  });
}
