import { WEEKDAYS } from '../../../domain/schedules/schedule';
import { getWeekday, type ControllerClock, type WallClockTime } from '../../../domain/time/wallClockTime';
import { toWallClockTime } from '../../readingRange';
import { concatBytes, encodeUint16s, encodeUint32s } from '../payloadEncoding';
import type { PayloadReader } from '../PayloadReader';
import { createAcknowledgedRequest, type Request } from './request';

export const CLOCK_REQUEST: Request<ControllerClock> = {
  messageId: 8110,
  payload: new Uint8Array(0),
  decodeResponse: decodeClock,
};

/** Sends second and millisecond 0: non-zero seconds make a controller fall back a minute. */
export function createSetClockRequest(time: WallClockTime, adjustsForDst: boolean): Request<void> {
  const mondayFirstWeekday = WEEKDAYS.indexOf(getWeekday(time));
  const dateTime = encodeUint16s(
    time.year,
    time.month,
    mondayFirstWeekday,
    time.day,
    time.hour,
    time.minute,
    0,
    0,
  );
  return createAcknowledgedRequest(8112, concatBytes(dateTime, encodeUint32s(adjustsForDst ? 1 : 0)));
}

function decodeClock(reader: PayloadReader): ControllerClock {
  const year = reader.readUint16();
  const month = reader.readUint16();
  reader.skipBytes(2); // Weekday
  const day = reader.readUint16();
  const hour = reader.readUint16();
  const minute = reader.readUint16();
  const second = reader.readUint16();
  reader.skipBytes(2); // Millisecond
  const adjustsForDst = reader.readUint32() !== 0;
  const time = toWallClockTime({ year, month, day, hour, minute, second });
  return { time, hasSeconds: true, adjustsForDst, isSetByAdapter: false };
}
