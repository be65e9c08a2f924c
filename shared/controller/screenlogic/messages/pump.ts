import type { PumpPreset, PumpReading } from '../../../domain/equipment/pump';
import type { PumpPresetWrite } from '../../ControllerClient';
import { buildPumpPreset } from '../../pumpPreset';
import { toReading } from '../../readingRange';
import type { PayloadReader } from '../PayloadReader';
import { createAcknowledgedRequest, encodeControllerPayload, type Request } from './request';

const NO_PUMP_TYPE = 0;
const INVALID_STATE_BIT = 0x8000_0000;
const PRESET_COUNT = 8;
const CIRCUIT_ID_OFFSET = 499;
/** Indexed by unit code. */
const UNITS = ['gpm', 'rpm'] as const;

/** The response decodes to null when no pump is installed at `pumpIndex` (0..7). */
export function createPumpStatusRequest(pumpIndex: number): Request<PumpReading | null> {
  return {
    messageId: 12584,
    payload: encodeControllerPayload(pumpIndex),
    decodeResponse: (reader) => decodePumpStatus(reader, pumpIndex),
  };
}

export function createSetPresetRequest({
  pumpNumber,
  presetIndex,
  value,
  unit,
}: PumpPresetWrite): Request<void> {
  const payload = encodeControllerPayload(pumpNumber - 1, presetIndex, value, UNITS.indexOf(unit));
  return createAcknowledgedRequest(12586, payload);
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
  reader.skipBytes(4);
  const presets = Array.from({ length: PRESET_COUNT }, (_, presetIndex) => decodePreset(reader, presetIndex));
  return {
    pumpNumber: pumpIndex + 1,
    name: null,
    isRunning: runningState >= INVALID_STATE_BIT ? null : runningState !== 0,
    speedRpm,
    powerWatts,
    flowGpm,
    presets: presets.filter((preset) => preset !== null),
  };
}

function decodePreset(reader: PayloadReader, presetIndex: number): PumpPreset | null {
  const deviceId = reader.readUint32();
  const value = reader.readUint32();
  const unit = UNITS[reader.readUint32()];
  return unit ? buildPumpPreset({ presetIndex, deviceId, value, unit }, CIRCUIT_ID_OFFSET) : null;
}
