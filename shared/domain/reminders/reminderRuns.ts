import { getLatestStopMs } from '../circuits/circuitStop';
import type { HeatMode } from '../controllerState';
import type { Schedule } from '../schedules/schedule';
import { hasKnownRuns, listOccurrences } from '../schedules/scheduleRuns';
import { fromControllerWallClockMs, toControllerWallClockMs, type ClockOffset } from '../time/clockOffset';
import { mergeIntervals, type TimeInterval } from '../time/timeInterval';
import { DAY_MS, MINUTE_MS, roundToMinute } from '../time/timeUnits';
import type { Reminder, ReminderTimer } from './reminder';
import type { ReminderStatus } from './reminderStatus';

export const REMINDER_HORIZON_MS = 14 * DAY_MS;

/** Bounds the difference between a run's computed time and the moment at which the controller acts on it. */
export const RUN_TOLERANCE_MS = 2 * MINUTE_MS;

/** One occurrence of a schedule, in epoch milliseconds. */
export interface CircuitRun extends TimeInterval {
  circuitId: number;
  /** Null leaves the body's heat mode unchanged. */
  heatMode: HeatMode | null;
}

/** Lists the known runs of `schedules`. The result covers the horizon of every time within a day of `now`. */
export function expandSchedules(schedules: Schedule[], offset: ClockOffset, now: number): CircuitRun[] {
  const controllerMs = toControllerWallClockMs(now, offset);
  const window = { startMs: controllerMs - DAY_MS, endMs: controllerMs + REMINDER_HORIZON_MS + DAY_MS };
  // Each connection measures a slightly different offset; rounding keeps the notifications unchanged.
  const toEpochMs = (wallClockMs: number): number =>
    roundToMinute(fromControllerWallClockMs(wallClockMs, offset));
  return schedules.filter(hasKnownRuns).flatMap((schedule) =>
    listOccurrences(schedule, window).map(({ startMs, endMs }) => ({
      circuitId: schedule.circuitId,
      heatMode: schedule.heatMode,
      startMs: toEpochMs(startMs),
      endMs: toEpochMs(endMs),
    })),
  );
}

/** Lists the runs of the equipment's circuits that `reminder` does not ignore, in order of their start. */
export function listCircuitRuns(
  reminder: Reminder,
  status: ReminderStatus,
  runs: CircuitRun[],
): CircuitRun[] {
  return runs
    .filter((run) => status.control.circuitIds.includes(run.circuitId))
    .filter((run) => run.startMs > reminder.ignoreRunsUntil)
    .sort((first, second) => first.startMs - second.startMs);
}

/** Lists the intervals in which schedules keep the equipment on. Runs that overlap or touch form one interval. */
export function listOnIntervals(
  reminder: Reminder,
  status: ReminderStatus,
  runs: CircuitRun[],
  now: number,
): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  let bodyHeatMode = status.heatedBody?.heatMode;
  for (const { startMs, endMs, heatMode } of listCircuitRuns(reminder, status, runs)) {
    const runHeatMode = heatMode ?? bodyHeatMode;
    // A run's heat mode stays set afterwards. The reported mode already includes the effect of earlier runs.
    if (startMs > now) {
      bodyHeatMode = runHeatMode;
    }
    if (!status.heatedBody || runHeatMode !== 'off') {
      intervals.push({ startMs, endMs });
    }
  }
  return mergeIntervals(intervals);
}

/** Returns the interval that contains `time`, or that starts within RUN_TOLERANCE_MS after it. */
export function findIntervalAt(intervals: TimeInterval[], time: number): TimeInterval | undefined {
  return intervals.find(({ startMs, endMs }) => startMs - RUN_TOLERANCE_MS <= time && time < endMs);
}

/** Returns the time by which an egg timer or a schedule will have ended the run of `timer`, or Infinity. */
export function getLatestStopAt(timer: ReminderTimer, status: ReminderStatus, runs: CircuitRun[]): number {
  // Freeze protection keeps equipment running past its stop time.
  if (status.isFreezeProtectionOn) {
    return Infinity;
  }
  const eggTimerMinutes = Math.max(timer.eggTimerMinutes ?? Infinity, status.eggTimerMinutes ?? Infinity);
  const eggTimerEndAt = Math.min(timer.armedAt, status.startedAt ?? Infinity) + eggTimerMinutes * MINUTE_MS;
  const stopTimes = status.control.circuitIds.map((circuitId) => {
    const circuitRuns = mergeIntervals(runs.filter((run) => run.circuitId === circuitId));
    return getLatestStopMs(
      eggTimerEndAt,
      circuitRuns.find(({ endMs }) => endMs > timer.armedAt),
    );
  });
  return Math.max(...stopTimes);
}
