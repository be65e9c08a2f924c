import { WEEKDAYS, type Weekday } from '../schedules/schedule';

/** A date and time without a zone, as a controller keeps it. `month` is 1..12. */
export interface WallClockTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
  second: number;
}

export interface ControllerClock {
  /** Null when the controller reports an impossible date. */
  time: WallClockTime | null;
  /** False when the adapter reports whole minutes only; `time.second` is then 0. */
  hasSeconds: boolean;
  /** The controller adjusts for daylight saving time by itself. A clock write leaves this unchanged. */
  adjustsForDst: boolean;
  /** The adapter's host overwrites the clock periodically, so a written time does not last. */
  isSetByAdapter: boolean;
}

export type ValidClock = ControllerClock & { time: WallClockTime };

export function isValidClock(clock: ControllerClock): clock is ValidClock {
  return clock.time !== null;
}

/** Returns `time` as milliseconds on a zoneless axis (the fields read as UTC), for arithmetic. */
export function toWallClockMs(time: WallClockTime): number {
  return Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second);
}

export function fromWallClockMs(wallClockMs: number): WallClockTime {
  const date = new Date(wallClockMs);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}

export function getWeekday(time: WallClockTime): Weekday {
  return getWeekdayAt(toWallClockMs(time));
}

export function getWeekdayAt(wallClockMs: number): Weekday {
  const mondayFirstIndex = (new Date(wallClockMs).getUTCDay() + 6) % 7;
  return WEEKDAYS[mondayFirstIndex] as Weekday;
}
