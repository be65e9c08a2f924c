import { isOverlapping, mergeIntervals, type TimeInterval } from '../time/timeInterval';
import { DAY_MS, floorToDay, MINUTE_MS, MINUTES_PER_DAY, WEEK_MS } from '../time/timeUnits';
import { getWeekdayAt } from '../time/wallClockTime';
import type { Schedule } from './schedule';

// Every time in this module is controller wall-clock time, on the axis of `toWallClockMs`.

/** A period during which schedules keep one circuit on without a break. */
export interface ScheduleRun extends TimeInterval {
  circuitId: number;
  /** The schedules cover the whole week, so `startMs` and `endMs` lie outside the window and are not real. */
  isEndless: boolean;
}

type ScheduleTimes = Pick<Schedule, 'days' | 'startMinute' | 'endMinute' | 'runDayMs'>;

/** A run-once record may have run already, so its run is known only with a date. */
export function hasKnownRuns({ kind, runDayMs }: Schedule): boolean {
  return kind === 'recurring' || runDayMs !== undefined;
}

/** Equal minutes give 24 hours. */
export function getDurationMinutes({ startMinute, endMinute }: Omit<ScheduleTimes, 'days'>): number {
  return endMinute > startMinute ? endMinute - startMinute : endMinute - startMinute + MINUTES_PER_DAY;
}

export function endsOnNextDay({ startMinute, endMinute }: Omit<ScheduleTimes, 'days'>): boolean {
  return endMinute <= startMinute;
}

export function isScheduleRunning(schedule: ScheduleTimes, controllerMs: number): boolean {
  return listOccurrences(schedule, { startMs: controllerMs, endMs: controllerMs + 1 }).length > 0;
}

/** Lists the occurrences of one schedule that overlap `window`, unclipped and in order. */
export function listOccurrences(schedule: ScheduleTimes, window: TimeInterval): TimeInterval[] {
  const occurrences: TimeInterval[] = [];
  // An occurrence that starts on the previous day can cross midnight into the window.
  for (let dayMs = floorToDay(window.startMs) - DAY_MS; dayMs < window.endMs; dayMs += DAY_MS) {
    if (schedule.days.includes(getWeekdayAt(dayMs)) && (schedule.runDayMs ?? dayMs) === dayMs) {
      const startMs = dayMs + schedule.startMinute * MINUTE_MS;
      occurrences.push({ startMs, endMs: startMs + getDurationMinutes(schedule) * MINUTE_MS });
    }
  }
  return occurrences.filter((occurrence) => isOverlapping(occurrence, window));
}

/**
 * Lists the known runs of `schedules` that overlap `window`, unclipped and ordered by start. Overlapping and
 * adjacent occurrences of one circuit form one run.
 */
export function listScheduleRuns(schedules: Schedule[], window: TimeInterval): ScheduleRun[] {
  const knownSchedules = schedules.filter(hasKnownRuns);
  const circuitIds = [...new Set(knownSchedules.map((schedule) => schedule.circuitId))];
  // A finite run is shorter than a week, so this range contains its real start and end.
  const searchRange = { startMs: window.startMs - WEEK_MS, endMs: window.endMs + WEEK_MS };
  const runs = circuitIds.flatMap((circuitId) => {
    const occurrences = knownSchedules
      .filter((schedule) => schedule.circuitId === circuitId)
      .flatMap((schedule) => listOccurrences(schedule, searchRange));
    return mergeIntervals(occurrences)
      .filter((interval) => isOverlapping(interval, window))
      .map((interval) => ({
        ...interval,
        circuitId,
        isEndless: interval.endMs - interval.startMs >= WEEK_MS,
      }));
  });
  return runs.sort((first, second) => first.startMs - second.startMs);
}
