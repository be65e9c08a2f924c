import { WEEKDAYS } from '../../../domain/schedules/schedule';
import { getWeekday, type WallClockTime } from '../../../domain/time/wallClockTime';
import { toWallClockTime } from '../../readingRange';
import { encodeUint16s } from '../payloadEncoding';
import type { PayloadReader } from '../PayloadReader';

export const DATE_TIME_LENGTH = 16;

export function encodeDateTime(time: WallClockTime): Uint8Array {
  const { year, month, day, hour, minute, second } = time;
  const mondayFirstWeekday = WEEKDAYS.indexOf(getWeekday(time));
  return encodeUint16s(year, month, mondayFirstWeekday, day, hour, minute, second, 0);
}

/** Returns null for an impossible date or time. */
export function decodeDateTime(reader: PayloadReader): WallClockTime | null {
  const year = reader.readUint16();
  const month = reader.readUint16();
  reader.skipBytes(2); // Weekday
  const day = reader.readUint16();
  const hour = reader.readUint16();
  const minute = reader.readUint16();
  const second = reader.readUint16();
  reader.skipBytes(2); // Millisecond
  return toWallClockTime({ year, month, day, hour, minute, second });
}
