import type { PumpReading } from '../../../domain/equipment';
import { toReading } from '../../readingRange';
import type { PayloadReader } from '../PayloadReader';
import { encodeControllerPayload, type Request } from './request';

const NO_PUMP_TYPE = 0;
const INVALID_STATE_BIT = 0x8000_0000;

/** The response decodes to null when no pump is installed at `pumpIndex` (0..7). */
export function createPumpStatusRequest(pumpIndex: number): Request<PumpReading | null> {
  return {
    messageId: 12584,
    payload: encodeControllerPayload(pumpIndex),
    decodeResponse: (reader) => decodePumpStatus(reader, pumpIndex),
  };
}

function decodePumpStatus(reader: PayloadReader, pumpIndex: number): PumpReading | null {
  if (reader.readUint32() === NO_PUMP_TYPE) {
    return null;
  }
  const runningState = reader.readUint32();
  const powerWatts = toReading('powerWatts', reader.readUint32());
  const speedRpm = toReading('speedRpm', reader.readUint32());
  reader.skipBytes(4);
  const flowGpm = toReading('flowGpm', reader.readUint32());
  const isRunning = runningState >= INVALID_STATE_BIT ? null : runningState !== 0;
  return { pumpNumber: pumpIndex + 1, name: null, isRunning, speedRpm, powerWatts, flowGpm };
}
