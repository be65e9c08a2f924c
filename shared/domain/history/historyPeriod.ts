import { WEEKDAYS, type Weekday } from '../schedules/schedule';
import type { TimeInterval } from '../time/timeInterval';
import { DAY_MS, floorToDay, WEEK_MS } from '../time/timeUnits';
import { fromWallClockMs, getWeekdayAt } from '../time/wallClockTime';

export const PERIOD_KINDS = ['day', 'week', 'month'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** A calendar day, week or month. */
export interface Period extends TimeInterval {
  kind: PeriodKind;
}

/** Returns the period of `kind` that contains `timeMs`. */
export function getPeriod(kind: PeriodKind, timeMs: number, firstWeekday: Weekday): Period {
  const dayMs = floorToDay(timeMs);
  switch (kind) {
    case 'day':
      return { kind, startMs: dayMs, endMs: dayMs + DAY_MS };
    case 'week': {
      const dayIndex = (WEEKDAYS.indexOf(getWeekdayAt(dayMs)) - WEEKDAYS.indexOf(firstWeekday) + 7) % 7;
      const startMs = dayMs - dayIndex * DAY_MS;
      return { kind, startMs, endMs: startMs + WEEK_MS };
    }
    case 'month': {
      const { year, month } = fromWallClockMs(dayMs);
      return { kind, startMs: Date.UTC(year, month - 1), endMs: Date.UTC(year, month) };
    }
  }
}
