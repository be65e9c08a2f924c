import { DAY_MS, floorToDay, MINUTE_MS } from '../time/timeUnits';
import { getWeekdayAt } from '../time/wallClockTime';
import { WEEKDAYS, type Schedule, type Weekday } from './schedule';
import { listScheduleRuns } from './scheduleRuns';

/** Minutes after midnight, 0..1440. */
export interface TimelineSegment {
  startMinute: number;
  endMinute: number;
}

export interface TimelineLane {
  circuitId: number;
  segments: TimelineSegment[];
}

/** Returns the midnight that begins the next `weekday`, which is today's when `controllerMs` is on that weekday. */
export function getNextDayStartMs(weekday: Weekday, controllerMs: number): number {
  const indexDifference = WEEKDAYS.indexOf(weekday) - WEEKDAYS.indexOf(getWeekdayAt(controllerMs));
  return floorToDay(controllerMs) + ((indexDifference + WEEKDAYS.length) % WEEKDAYS.length) * DAY_MS;
}

/** Returns one lane for each circuit that runs on the day that begins at `dayStartMs`, earliest first. */
export function buildDayTimeline(schedules: Schedule[], dayStartMs: number): TimelineLane[] {
  const dayEndMs = dayStartMs + DAY_MS;
  const runs = listScheduleRuns(schedules, { startMs: dayStartMs, endMs: dayEndMs });
  const circuitIds = [...new Set(runs.map((run) => run.circuitId))];
  return circuitIds.map((circuitId) => ({
    circuitId,
    segments: runs
      .filter((run) => run.circuitId === circuitId)
      .map((run) => ({
        startMinute: (Math.max(run.startMs, dayStartMs) - dayStartMs) / MINUTE_MS,
        endMinute: (Math.min(run.endMs, dayEndMs) - dayStartMs) / MINUTE_MS,
      })),
  }));
}

/** Keeps the `maxLaneCount` lanes that run at or soonest after `nowMinute`, in their original order. */
export function selectRelevantLanes(
  lanes: TimelineLane[],
  nowMinute: number,
  maxLaneCount: number,
): TimelineLane[] {
  const getNextStartMinute = (lane: TimelineLane): number =>
    lane.segments.find((segment) => segment.endMinute > nowMinute)?.startMinute ?? Number.MAX_SAFE_INTEGER;
  const relevantLanes = [...lanes]
    .sort((first, second) => getNextStartMinute(first) - getNextStartMinute(second))
    .slice(0, maxLaneCount);
  return lanes.filter((lane) => relevantLanes.includes(lane));
}
