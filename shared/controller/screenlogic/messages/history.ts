import type { HistoryRecords, RawSample } from '../../../domain/history/history';
import type { TemperatureUnit } from '../../../domain/temperature';
import type { TimeInterval } from '../../../domain/time/timeInterval';
import { fromWallClockMs, toWallClockMs } from '../../../domain/time/wallClockTime';
import { toTemperature } from '../../readingRange';
import { concatBytes, encodeUint32s } from '../payloadEncoding';
import { PayloadReader } from '../PayloadReader';
import { DATE_TIME_LENGTH, decodeDateTime, encodeDateTime } from './dateTime';
import { createAcknowledgedRequest, encodeControllerPayload, type Request } from './request';

const SAMPLE_LENGTH = DATE_TIME_LENGTH + 4;
const RUN_LENGTH = 2 * DATE_TIME_LENGTH;

/**
 * The records follow the acknowledgement as a push. The request ends at `range.endMs` itself, where the adapter cuts
 * a run, so that consecutive ranges leave no gap.
 */
export function createHistoryRequest({ startMs, endMs }: TimeInterval): Request<void> {
  const dateTimes = [startMs, endMs].map((timeMs) => encodeDateTime(fromWallClockMs(timeMs)));
  return createAcknowledgedRequest(
    12534,
    concatBytes(encodeControllerPayload(), ...dateTimes, encodeUint32s(0)),
  );
}

/** Drops each record with an impossible date. Throws 'protocolError' for a count beyond `payload`. */
export function decodeHistory(payload: Uint8Array, unit: TemperatureUnit): HistoryRecords {
  const reader = new PayloadReader(payload);
  const readSamples = (quantity: 'air' | 'water' | 'target'): RawSample[] =>
    reader
      .readList(SAMPLE_LENGTH, () => {
        const time = decodeDateTime(reader);
        const temp = toTemperature(quantity, reader.readInt32(), unit);
        return time ? [{ timeMs: toWallClockMs(time), temp }] : [];
      })
      .flat();
  const readRuns = (): TimeInterval[] =>
    reader
      .readList(RUN_LENGTH, () => {
        const onTime = decodeDateTime(reader);
        const offTime = decodeDateTime(reader);
        return onTime && offTime ? [{ startMs: toWallClockMs(onTime), endMs: toWallClockMs(offTime) }] : [];
      })
      .flat();

  const air = readSamples('air');
  const pool = readSamples('water');
  readSamples('target');
  const spa = readSamples('water');
  readSamples('target');
  const runs = {
    pool: readRuns(),
    spa: readRuns(),
    solar: readRuns(),
    heater: readRuns(),
    lights: readRuns(),
  };
  return { unit, samples: { air, pool, spa }, runs };
}
