import { z } from 'zod';
import { fromZonedWallClockMs, getZoneOffsetMs, timeZoneSchema, toZonedWallClockMs } from './clockZone';
import { floorToMinute, MINUTE_MS } from './timeUnits';
import { isValidClock, toWallClockMs, type ControllerClock, type ValidClock } from './wallClockTime';

const MAX_READ_DELAY_MS = 15_000;

/** How a controller's clock relates to real time, so that it can be computed without a connection. */
export const clockOffsetSchema = z.object({
  /** The IANA name of the pool's time zone. */
  timeZone: timeZoneSchema,
  /** The controller's time minus the time in `timeZone`, at `measuredAt`. Negative when it is behind. */
  driftMs: z.number(),
  /** Epoch milliseconds. */
  measuredAt: z.number(),
  adjustsForDst: z.boolean(),
});
export type ClockOffset = z.infer<typeof clockOffsetSchema>;

/** For a clock without seconds, `driftMs` is a whole number of minutes. */
export function measureClockOffset(clock: ValidClock, measuredAt: number, timeZone: string): ClockOffset {
  const zonedMs = toZonedWallClockMs(measuredAt, timeZone);
  const driftMs = toWallClockMs(clock.time) - (clock.hasSeconds ? zonedMs : floorToMinute(zonedMs));
  return { timeZone, driftMs, measuredAt, adjustsForDst: clock.adjustsForDst };
}

/** Returns the offset of a controller that always shows the time in `timeZone`. */
export function createExactOffset(timeZone: string): ClockOffset {
  return { timeZone, driftMs: 0, measuredAt: 0, adjustsForDst: true };
}

/** Returns the same controller time, with `driftMs` relative to `timeZone`. */
export function changeOffsetZone(offset: ClockOffset, timeZone: string): ClockOffset {
  const driftMs = getUtcOffsetMs(offset) - getZoneOffsetMs(offset.measuredAt, timeZone);
  return { ...offset, timeZone, driftMs };
}

/** Returns the wall-clock time that the controller shows at `epochMs`. */
export function toControllerWallClockMs(epochMs: number, offset: ClockOffset): number {
  return offset.adjustsForDst
    ? toZonedWallClockMs(epochMs, offset.timeZone) + offset.driftMs
    : epochMs + getUtcOffsetMs(offset);
}

/** Returns the epoch milliseconds at which the controller shows `wallClockMs`. */
export function fromControllerWallClockMs(wallClockMs: number, offset: ClockOffset): number {
  return offset.adjustsForDst
    ? fromZonedWallClockMs(wallClockMs - offset.driftMs, offset.timeZone)
    : wallClockMs - getUtcOffsetMs(offset);
}

/** Differs from `offset.driftMs` after a daylight saving transition that the controller does not follow. */
export function getDriftMs(epochMs: number, offset: ClockOffset): number {
  return toControllerWallClockMs(epochMs, offset) - toZonedWallClockMs(epochMs, offset.timeZone);
}

/** True when `clock`, read at `epochMs`, is not what `offset` predicts, beyond the error of a reading. */
export function hasClockMoved(clock: ControllerClock, epochMs: number, offset: ClockOffset | null): boolean {
  if (!offset || !isValidClock(clock)) {
    return isValidClock(clock) !== (offset !== null);
  }
  const changeMs = measureClockOffset(clock, epochMs, offset.timeZone).driftMs - getDriftMs(epochMs, offset);
  return Math.abs(changeMs) > (clock.hasSeconds ? MAX_READ_DELAY_MS : MINUTE_MS);
}

function getUtcOffsetMs(offset: ClockOffset): number {
  return getZoneOffsetMs(offset.measuredAt, offset.timeZone) + offset.driftMs;
}
