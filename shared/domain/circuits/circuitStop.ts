import type { TimeInterval } from '../time/timeInterval';

/**
 * Returns the time by which a circuit that is on will have stopped. `nextRun` is its scheduled run that is in progress
 * or comes next. When the egg timer ends during that run, a controller setting decides which of the two applies.
 */
export function getLatestStopMs(eggTimerEndMs: number, nextRun: TimeInterval | undefined): number {
  return nextRun && nextRun.startMs <= eggTimerEndMs ? nextRun.endMs : eggTimerEndMs;
}
