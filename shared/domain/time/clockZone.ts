import { z } from 'zod';
import { DAY_MS, floorToDay } from './timeUnits';
import { toWallClockMs } from './wallClockTime';

/** Constructing an Intl.DateTimeFormat takes milliseconds on Hermes. */
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

/** Formatting is a slow native call on Hermes, and two weeks of reminders convert hundreds of times. */
const offsetsByZoneAndDay = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/** An IANA name that this device's Intl knows. Any other makes every conversion throw. */
export const timeZoneSchema = z.string().refine((timeZone) => {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}, 'timeZone is not a known IANA time zone');

function measureZoneOffsetMs(epochMs: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(epochMs).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN, second = NaN] = fields.map(Number);
  // With hour12 false, en-US formats the first hour of a day as 24.
  return toWallClockMs({ year, month, day, hour: hour % 24, minute, second }) + (epochMs % 1000) - epochMs;
}

function getDayStartOffsetMs(dayStartMs: number, timeZone: string): number {
  const key = `${timeZone} ${dayStartMs}`;
  const offsetMs = offsetsByZoneAndDay.get(key) ?? measureZoneOffsetMs(dayStartMs, timeZone);
  offsetsByZoneAndDay.set(key, offsetMs);
  return offsetMs;
}

export function getZoneOffsetMs(epochMs: number, timeZone: string): number {
  const dayStartMs = floorToDay(epochMs);
  const offsetMs = getDayStartOffsetMs(dayStartMs, timeZone);
  const hasTransition = offsetMs !== getDayStartOffsetMs(dayStartMs + DAY_MS, timeZone);
  return hasTransition ? measureZoneOffsetMs(epochMs, timeZone) : offsetMs;
}

/** Returns the wall-clock time in the IANA zone `timeZone` at `epochMs`, on the axis of `toWallClockMs`. */
export function toZonedWallClockMs(epochMs: number, timeZone: string): number {
  return epochMs + getZoneOffsetMs(epochMs, timeZone);
}

/**
 * Returns the epoch milliseconds at which `timeZone` shows `wallClockMs`. A time that daylight saving repeats gives
 * its first occurrence; a time that it skips moves forward by the length of the gap.
 */
export function fromZonedWallClockMs(wallClockMs: number, timeZone: string): number {
  const withEarlierOffset = wallClockMs - getZoneOffsetMs(wallClockMs - DAY_MS, timeZone);
  const withLaterOffset = wallClockMs - getZoneOffsetMs(wallClockMs + DAY_MS, timeZone);
  const isMatch = (epochMs: number): boolean => toZonedWallClockMs(epochMs, timeZone) === wallClockMs;
  return [withEarlierOffset, withLaterOffset].find(isMatch) ?? withEarlierOffset;
}

/** "America/Los_Angeles" gives "Los Angeles". */
export function getZoneCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
