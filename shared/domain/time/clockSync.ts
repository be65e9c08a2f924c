import { toZonedWallClockMs } from './clockZone';
import { HOUR_MS, MINUTE_MS, roundToMinute } from './timeUnits';
import { fromWallClockMs, type WallClockTime } from './wallClockTime';

const MAX_TOLERATED_DRIFT_MS = MINUTE_MS;

/** A correction this large suggests a wrong time zone or a deliberate offset, so the user confirms it. */
const LARGE_CORRECTION_MINUTES = 30;

const ZONE_STEP_MS = 30 * MINUTE_MS;
const MAX_ZONE_SHIFT_MS = 26 * HOUR_MS;

/** A controller in another zone has a drift of its own too. */
const ZONE_TOLERANCE_MS = 7 * MINUTE_MS;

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

/** `driftMs` is null for a clock with an impossible date, which is wrong in every zone. */
export function shouldSyncClock(driftMs: number | null, isZoneConfirmed: boolean): boolean {
  if (driftMs === null) {
    return true;
  }
  return classifyDrift(driftMs).direction !== 'none' && (isZoneConfirmed || !isLargeCorrection(driftMs));
}

/** Returns the whole number of half hours that `driftMs` is close to, or null when no other zone explains it. */
export function findZoneShiftMs(driftMs: number): number | null {
  const shiftMs = Math.round(driftMs / ZONE_STEP_MS) * ZONE_STEP_MS;
  const isClose = Math.abs(driftMs - shiftMs) <= ZONE_TOLERANCE_MS;
  return isClose && shiftMs !== 0 && Math.abs(shiftMs) <= MAX_ZONE_SHIFT_MS ? shiftMs : null;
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
