import type { ControllerClock, WallClockTime } from '../../../domain/time/wallClockTime';
import { concatBytes, encodeUint32s } from '../payloadEncoding';
import type { PayloadReader } from '../PayloadReader';
import { decodeDateTime, encodeDateTime } from './dateTime';
import { createAcknowledgedRequest, type Request } from './request';

export const CLOCK_REQUEST: Request<ControllerClock> = {
  messageId: 8110,
  payload: new Uint8Array(0),
  decodeResponse: decodeClock,
};

/** Sends second and millisecond 0: non-zero seconds make a controller fall back a minute. */
export function createSetClockRequest(time: WallClockTime, adjustsForDst: boolean): Request<void> {
  const dateTime = encodeDateTime({ ...time, second: 0 });
  return createAcknowledgedRequest(8112, concatBytes(dateTime, encodeUint32s(adjustsForDst ? 1 : 0)));
}

function decodeClock(reader: PayloadReader): ControllerClock {
  const time = decodeDateTime(reader);
  const adjustsForDst = reader.readUint32() !== 0;
  return { time, hasSeconds: true, adjustsForDst, isSetByAdapter: false };
}
