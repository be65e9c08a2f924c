import type { BodyKind } from '../../../shared/domain/controllerState';
import type { Controller } from '../equipment/Controller';
import type { ControllerWrite } from '../equipment/ControllerWrite';
import { DAY, findSimulatedCircuit, SCHEDULE_FLAG, type ScheduleRecord } from '../equipment/Equipment';
import { createScheduleRecord, findFreeScheduleId, isRunOnce } from '../equipment/scheduleRules';
import type { WriteHandler } from '../equipment/WriteHandler';
import type { ScreenLogicPath, SimulatorContext } from '../SimulatorContext';
import {
  encodeChemistry,
  encodeChlorinatorStatus,
  encodeEquipmentConfig,
  encodeFirmwareVersion,
  encodePumpStatus,
} from './encodeReadings';
import { BODY_KINDS, encodeClock, encodeConfig, encodeSchedules, encodeStatus } from './encodeState';
import { encodeHistory, selectRequestedHistory } from './history';
import { BadParameterError, MESSAGE, PayloadWriter, type PayloadReader } from './wire';

const EMPTY_PAYLOAD = new Uint8Array();
const RUN_ONCE_KIND = 1;
/** The messages whose payload starts with a controller index lie in this range. */
const POOL_MESSAGE_IDS = { first: 12500, last: 12599 };

/** Answers the reads and writes of a client that has logged in. */
export class RequestHandler {
  constructor(
    private readonly context: SimulatorContext,
    private readonly controller: Controller,
    private readonly writeHandler: WriteHandler,
  ) {}

  /** Returns the response payload, or null for an unknown `messageId`. Throws BadParameterError. */
  answerRequest(messageId: number, payload: PayloadReader, path: ScreenLogicPath): Uint8Array | null {
    const hasControllerIndex = messageId >= POOL_MESSAGE_IDS.first && messageId <= POOL_MESSAGE_IDS.last;
    if (hasControllerIndex && payload.readUint32() !== 0) {
      throw new BadParameterError(`controllerIndex of message ${messageId} is not 0`);
    }
    const write = this.decodeWrite(messageId, payload);
    if (!write) {
      return this.answerRead(messageId, payload);
    }
    if (write.type === 'setSchedule' && this.context.faults.has('scheduleUpdateRefused')) {
      this.writeHandler.logWrite(write, path);
      throw new BadParameterError('fault scheduleUpdateRefused is active');
    }
    this.writeHandler.receiveWrite(write, path);
    return write.type === 'addSchedule'
      ? new PayloadWriter().writeUint32(write.record.id).toBytes()
      : EMPTY_PAYLOAD;
  }

  /** Returns the payload of the push that follows a history request. Throws BadParameterError. */
  answerHistoryRequest(payload: PayloadReader): Uint8Array {
    return encodeHistory(selectRequestedHistory(this.controller.getHistory(), payload, this.context.faults));
  }

  private answerRead(messageId: number, payload: PayloadReader): Uint8Array | null {
    const { faults } = this.context;
    const equipment = this.controller.getEquipment();
    switch (messageId) {
      case MESSAGE.ping:
        return EMPTY_PAYLOAD;
      case MESSAGE.firmwareVersion:
        return encodeFirmwareVersion();
      case MESSAGE.getClock:
        return encodeClock(this.controller);
      case MESSAGE.status:
        return encodeStatus(this.controller, faults);
      case MESSAGE.config:
        return encodeConfig(equipment);
      case MESSAGE.equipmentConfig:
        return encodeEquipmentConfig(equipment);
      case MESSAGE.listSchedules: {
        const isRunOnceList = payload.readUint32() === RUN_ONCE_KIND;
        return encodeSchedules(equipment.schedules.filter((record) => isRunOnce(record) === isRunOnceList));
      }
      case MESSAGE.pumpStatus:
        if (faults.has('pumpRequestRefused')) {
          throw new BadParameterError('fault pumpRequestRefused is active');
        }
        return encodePumpStatus(equipment, payload.readUint32(), faults.has('invalidPumpReading'));
      case MESSAGE.chlorinatorStatus:
        return encodeChlorinatorStatus(equipment);
      case MESSAGE.chemistry:
        return encodeChemistry(equipment);
      default:
        return null;
    }
  }

  private decodeWrite(messageId: number, payload: PayloadReader): ControllerWrite | null {
    switch (messageId) {
      case MESSAGE.setCircuit:
        return {
          type: 'setCircuit',
          circuitId: this.readCircuitId(payload),
          isOn: payload.readUint32() !== 0,
        };
      case MESSAGE.setTarget:
        return { type: 'setTarget', body: readBodyKind(payload), targetTemp: payload.readUint32() };
      case MESSAGE.setHeatMode:
        return { type: 'setHeatMode', body: readBodyKind(payload), heatMode: payload.readUint32() };
      case MESSAGE.lightCommand:
        return { type: 'lightCommand', command: payload.readUint32() };
      case MESSAGE.cancelDelays:
        return { type: 'cancelDelays' };
      case MESSAGE.setClock:
        return { type: 'setClock', time: payload.readDateTime(), adjustsForDst: payload.readUint32() !== 0 };
      case MESSAGE.setEggTimer:
        return { type: 'setEggTimer', circuitId: this.readCircuitId(payload), minutes: payload.readUint32() };
      case MESSAGE.setChlorinator:
        return {
          type: 'setChlorinator',
          poolOutputPercent: payload.readUint32(),
          spaOutputPercent: payload.readUint32(),
          isSuper: payload.readUint32() !== 0,
          hours: payload.readUint32(),
        };
      case MESSAGE.setPumpPreset:
        return {
          type: 'setPumpPreset',
          pumpIndex: payload.readUint32(),
          presetIndex: payload.readUint32(),
          speed: { value: payload.readUint32(), unit: payload.readUint32() === 1 ? 'rpm' : 'gpm' },
        };
      case MESSAGE.addSchedule:
        return { type: 'addSchedule', record: this.createUnfilledRecord(payload.readUint32()) };
      case MESSAGE.setSchedule:
        return { type: 'setSchedule', record: this.readScheduleRecord(payload) };
      case MESSAGE.deleteSchedule:
        return { type: 'deleteSchedule', scheduleId: this.readScheduleId(payload) };
      default:
        return null;
    }
  }

  private createUnfilledRecord(kind: number): ScheduleRecord {
    const id = findFreeScheduleId(this.writeHandler.listUsedScheduleIds());
    const runOnceValues = { endMinute: 660, days: DAY.mon, flags: SCHEDULE_FLAG.runOnce };
    return createScheduleRecord(kind === RUN_ONCE_KIND ? { id, ...runOnceValues } : { id });
  }

  private readScheduleRecord(payload: PayloadReader): ScheduleRecord {
    return {
      id: this.readScheduleId(payload),
      circuitId: this.readCircuitId(payload),
      startMinute: payload.readUint32(),
      endMinute: payload.readUint32(),
      days: payload.readUint32(),
      flags: payload.readUint32(),
      heatMode: payload.readUint32(),
      heatSetpoint: payload.readUint32(),
    };
  }

  private readScheduleId(payload: PayloadReader): number {
    const scheduleId = payload.readUint32();
    if (!this.writeHandler.listUsedScheduleIds().includes(scheduleId)) {
      throw new BadParameterError(`scheduleId ${scheduleId} is not allocated`);
    }
    return scheduleId;
  }

  private readCircuitId(payload: PayloadReader): number {
    const circuitId = payload.readUint32();
    if (!findSimulatedCircuit(this.controller.getEquipment(), circuitId)) {
      throw new BadParameterError(`circuitId ${circuitId} does not exist`);
    }
    return circuitId;
  }
}

function readBodyKind(payload: PayloadReader): BodyKind {
  const bodyIndex = payload.readUint32();
  const kind = BODY_KINDS[bodyIndex];
  if (!kind) {
    throw new BadParameterError(`body ${bodyIndex} is neither 0 nor 1`);
  }
  return kind;
}
