import { toZonedWallClockMs } from './clockZone';
import { MINUTE_MS, roundToMinute } from './timeUnits';
import { fromWallClockMs, type WallClockTime } from './wallClockTime';

const MAX_TOLERATED_DRIFT_MS = MINUTE_MS;

/** A correction this large suggests a wrong time zone or a deliberate offset, so the user confirms it. */
const LARGE_CORRECTION_MINUTES = 30;

/** A controller stores a two-digit year. */
export const MIN_CLOCK_YEAR = 2000;
export const MAX_CLOCK_YEAR = 2099;

export type DriftStatus = { direction: 'none' } | { direction: 'ahead' | 'behind'; minuteCount: number };

export function toMinuteCount(driftMs: number): number {
  return Math.round(Math.abs(driftMs) / MINUTE_MS);
}

export function classifyDrift(driftMs: number): DriftStatus {
  if (Math.abs(driftMs) <= MAX_TOLERATED_DRIFT_MS) {
    return { direction: 'none' };
  }
  return {
    direction: driftMs > 0 ? 'ahead' : 'behind',
    minuteCount: toMinuteCount(driftMs),
  };
}

export function shouldSyncClock(driftMs: number, clock: { isSetByAdapter: boolean }): boolean {
  return !clock.isSetByAdapter && classifyDrift(driftMs).direction !== 'none';
}

export function isLargeCorrection(driftMs: number): boolean {
  return toMinuteCount(driftMs) >= LARGE_CORRECTION_MINUTES;
}

/** Returns the time in `timeZone` at the minute nearest to `epochMs`: a controller accepts only second 0. */
export function getSyncTime(epochMs: number, timeZone: string): WallClockTime {
  return fromWallClockMs(toZonedWallClockMs(roundToMinute(epochMs), timeZone));
}

export function isSettableYear(year: number): boolean {
  return year >= MIN_CLOCK_YEAR && year <= MAX_CLOCK_YEAR;
}
