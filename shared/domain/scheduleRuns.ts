import { DAY_MS, floorToDay, MINUTE_MS } from './clockZone';
import type { Schedule, ScheduleDefinition } from './schedule';
import { getWeekdayAt } from './wallClockTime';

export const MINUTES_PER_DAY = 1440;
export const WEEK_MS = 7 * DAY_MS;

/** Controller wall-clock time on the axis of `toWallClockMs`. `endMs` is exclusive. */
export interface WallClockInterval {
  startMs: number;
  endMs: number;
}

/** A period during which schedules keep one circuit on without a break. */
export interface ScheduleRun extends WallClockInterval {
  circuitId: number;
  /** The schedules cover the whole week, so `startMs` and `endMs` lie outside the window and are not real. */
  isEndless: boolean;
}

type ScheduleTimes = Pick<ScheduleDefinition, 'days' | 'startMinute' | 'endMinute'>;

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
export function listOccurrences(schedule: ScheduleTimes, window: WallClockInterval): WallClockInterval[] {
  const occurrences: WallClockInterval[] = [];
  // An occurrence that starts on the previous day can cross midnight into the window.
  for (let dayMs = floorToDay(window.startMs) - DAY_MS; dayMs < window.endMs; dayMs += DAY_MS) {
    if (schedule.days.includes(getWeekdayAt(dayMs))) {
      const startMs = dayMs + schedule.startMinute * MINUTE_MS;
      occurrences.push({ startMs, endMs: startMs + getDurationMinutes(schedule) * MINUTE_MS });
    }
  }
  return occurrences.filter((occurrence) => isOverlapping(occurrence, window));
}

/**
 * Lists the runs of the recurring `schedules` that overlap `window`, unclipped and ordered by start. Overlapping and
 * adjacent occurrences of one circuit form one run.
 */
export function listScheduleRuns(schedules: Schedule[], window: WallClockInterval): ScheduleRun[] {
  const recurringSchedules = schedules.filter((schedule) => schedule.kind === 'recurring');
  const circuitIds = [...new Set(recurringSchedules.map((schedule) => schedule.circuitId))];
  // A finite run is shorter than a week, so this range contains its real start and end.
  const searchRange = { startMs: window.startMs - WEEK_MS, endMs: window.endMs + WEEK_MS };
  const runs = circuitIds.flatMap((circuitId) => {
    const occurrences = recurringSchedules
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

/** Joins overlapping and adjacent `intervals`, and orders the result. */
export function mergeIntervals(intervals: WallClockInterval[]): WallClockInterval[] {
  const merged: WallClockInterval[] = [];
  for (const { startMs, endMs } of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = merged[merged.length - 1];
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

export function isOverlapping(first: WallClockInterval, second: WallClockInterval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}
