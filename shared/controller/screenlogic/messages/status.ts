import type { HeatStatus } from '../../heatStatus';
import type { PayloadReader } from '../PayloadReader';
import { encodeControllerPayload, type Request } from './request';

const READY_STATE = 1;
const SERVICE_STATE = 3;
const FREEZE_PROTECTION_BIT = 0x08;
const BODY_RECORD_LENGTH = 24;
const CIRCUIT_RECORD_LENGTH = 12;

/** Indexed by heat status code. A higher code also means heating, unless it is all ones in a byte or more. */
const HEAT_STATUSES: HeatStatus[] = ['idle', 'solar', 'heater'];
const FIRST_INVALID_HEAT_STATUS = 0xff;

/** Indexed by circuit state code. */
const CIRCUIT_STATES = [false, true];

export const BODY_CODES = { pool: 0, spa: 1 } as const;

export interface BodyStatus {
  bodyCode: number;
  lastTemp: number;
  heatStatus: HeatStatus;
  heatSetpoint: number;
  heatModeCode: number;
}

export interface CircuitStatus {
  circuitId: number;
  isOn: boolean | null;
  isDelayed: boolean;
}

export interface ReadyStatus {
  state: 'ready';
  isFreezeProtectionOn: boolean;
  delays: { pool: boolean; spa: boolean; cleaner: boolean };
  airTemp: number;
  bodies: BodyStatus[];
  circuits: CircuitStatus[];
  ph: number;
  orpMillivolts: number;
  hasChemistryAlarm: boolean;
}

/** Outside the ready state the values are zeros, not measurements, so they are not decoded. */
export type Status = ReadyStatus | { state: 'synchronizing' } | { state: 'service' };

export const STATUS_REQUEST: Request<Status> = {
  messageId: 12526,
  payload: encodeControllerPayload(),
  decodeResponse: decodeStatus,
};

export function decodeStatus(reader: PayloadReader): Status {
  const stateCode = reader.readUint32();
  if (stateCode !== READY_STATE) {
    return { state: stateCode === SERVICE_STATE ? 'service' : 'synchronizing' };
  }
  const isFreezeProtectionOn = (reader.readUint8() & FREEZE_PROTECTION_BIT) !== 0;
  reader.skipBytes(1); // Remote-control flags
  const delays = {
    pool: reader.readUint8() !== 0,
    spa: reader.readUint8() !== 0,
    cleaner: reader.readUint8() !== 0,
  };
  reader.skipBytes(3);
  const airTemp = reader.readInt32();
  const bodies = reader.readList(BODY_RECORD_LENGTH, decodeBody);
  const circuits = reader.readList(CIRCUIT_RECORD_LENGTH, decodeCircuit);
  const ph = reader.readInt32() / 100;
  const orpMillivolts = reader.readInt32();
  reader.skipBytes(16); // Saturation index, salt and two tank levels
  const hasChemistryAlarm = reader.readInt32() !== 0;
  return {
    state: 'ready',
    isFreezeProtectionOn,
    delays,
    airTemp,
    bodies,
    circuits,
    ph,
    orpMillivolts,
    hasChemistryAlarm,
  };
}

function decodeBody(reader: PayloadReader): BodyStatus {
  const bodyCode = reader.readUint32();
  const lastTemp = reader.readInt32();
  const heatCode = reader.readUint32();
  const heatStatus =
    HEAT_STATUSES[heatCode] ?? (heatCode < FIRST_INVALID_HEAT_STATUS ? 'combined' : 'unknown');
  const heatSetpoint = reader.readInt32();
  reader.skipBytes(4); // Cool setpoint
  const heatModeCode = reader.readInt32();
  return { bodyCode, lastTemp, heatStatus, heatSetpoint, heatModeCode };
}

function decodeCircuit(reader: PayloadReader): CircuitStatus {
  const circuitId = reader.readUint32();
  const isOn = CIRCUIT_STATES[reader.readUint32()] ?? null;
  reader.skipBytes(3); // Colour bytes
  const isDelayed = reader.readUint8() !== 0;
  return { circuitId, isOn, isDelayed };
}
