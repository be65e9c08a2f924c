import type { EggTimer } from '../../../domain/circuits/eggTimer';
import { encodeEggTimer } from '../../eggTimer';
import type { PayloadReader } from '../PayloadReader';
import { createAcknowledgedRequest, encodeControllerPayload, type Request } from './request';

const RECORD_LENGTH = 32;
const KIND_CODES = { recurring: 0, runOnce: 1 } as const;

export interface ScheduleRecord {
  scheduleId: number;
  circuitId: number;
  startMinute: number;
  endMinute: number;
  dayMask: number;
  flags: number;
  heatCommand: number;
  heatSetpoint: number;
}

/** Allocates a record with default values. The response is its schedule id. */
export function createAddScheduleRequest(kind: keyof typeof KIND_CODES): Request<number> {
  return {
    messageId: 12544,
    payload: encodeControllerPayload(KIND_CODES[kind]),
    decodeResponse: (reader) => reader.readUint32(),
  };
}

export function createListSchedulesRequest(kind: keyof typeof KIND_CODES): Request<ScheduleRecord[]> {
  return {
    messageId: 12542,
    payload: encodeControllerPayload(KIND_CODES[kind]),
    decodeResponse: (reader) => reader.readList(RECORD_LENGTH, decodeRecord),
  };
}

export function createSetScheduleRequest(record: ScheduleRecord): Request<void> {
  const payload = encodeControllerPayload(
    record.scheduleId,
    record.circuitId,
    record.startMinute,
    record.endMinute,
    record.dayMask,
    record.flags,
    record.heatCommand,
    record.heatSetpoint,
  );
  return createAcknowledgedRequest(12548, payload);
}

export function createDeleteScheduleRequest(scheduleId: number): Request<void> {
  return createAcknowledgedRequest(12546, encodeControllerPayload(scheduleId));
}

export function createSetEggTimerRequest(circuitId: number, eggTimer: EggTimer): Request<void> {
  return createAcknowledgedRequest(12550, encodeControllerPayload(circuitId, encodeEggTimer(eggTimer)));
}

function decodeRecord(reader: PayloadReader): ScheduleRecord {
  return {
    scheduleId: reader.readUint32(),
    circuitId: reader.readUint32(),
    startMinute: reader.readUint32(),
    endMinute: reader.readUint32(),
    dayMask: reader.readUint32(),
    flags: reader.readUint32(),
    heatCommand: reader.readUint32(),
    heatSetpoint: reader.readUint32(),
  };
}
