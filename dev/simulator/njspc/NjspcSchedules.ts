import { z } from 'zod';
import { MINUTES_PER_DAY } from '../../../shared/domain/time/timeUnits';
import type { ControllerWrite } from '../equipment/ControllerWrite';
import {
  CIRCUIT_ID_OFFSET,
  DAY,
  DEFAULT_EGG_TIMER_MINUTES,
  findSimulatedCircuit,
  HEAT_MODE,
  SCHEDULE_FLAG,
  SCHEDULE_ID_OFFSET,
  type Equipment,
  type ScheduleRecord,
} from '../equipment/Equipment';
import type { WriteHandler } from '../equipment/WriteHandler';
import type { SimulatorContext } from '../SimulatorContext';
import {
  assignEggTimerSlots,
  describeSchedule,
  describeScheduleOptions,
  listSlotsWithoutSchedule,
  SCHEDULE_TYPE,
} from './describeSchedules';
import { listHeatModes, NO_CHANGE_HEAT_SOURCE } from './enumerations';
import type { RequestBody } from './NjspcCommands';
import { NjspcError } from './NjspcError';

const DEFAULT_HEAT_SETPOINT = { F: 80, C: 26 };

const minuteSchema = z.int().min(0).lt(MINUTES_PER_DAY);
const scheduleFieldsSchema = z.object({
  circuit: z.int(),
  startTime: minuteSchema,
  endTime: minuteSchema,
  // Defect: days in any other form are stored as 0.
  scheduleDays: z.int().min(0).max(DAY.all).catch(0),
  scheduleType: z.int().default(SCHEDULE_TYPE.repeat),
  heatSource: z.int().default(NO_CHANGE_HEAT_SOURCE),
  heatSetpoint: z.int().min(0).max(104).optional(),
  changeHeatSetpoint: z.boolean().default(false),
});

/** njsPC applies the heat fields itself; the simulator keeps them in the record, which has the same effect. */
function toRecord(
  equipment: Equipment,
  slot: number,
  fields: z.infer<typeof scheduleFieldsSchema>,
): ScheduleRecord {
  const mode = listHeatModes(equipment).find(({ scheduleValue }) => scheduleValue === fields.heatSource);
  const runOnceFlag = fields.scheduleType === SCHEDULE_TYPE.runOnce ? SCHEDULE_FLAG.runOnce : 0;
  return {
    id: slot + SCHEDULE_ID_OFFSET,
    circuitId: fields.circuit + CIRCUIT_ID_OFFSET,
    startMinute: fields.startTime,
    endMinute: fields.endTime,
    days: ((fields.scheduleDays >> 1) | (fields.scheduleDays << 6)) & DAY.all,
    flags: runOnceFlag | (fields.changeHeatSetpoint ? SCHEDULE_FLAG.applySetpoint : 0),
    heatMode: mode?.heatMode ?? HEAT_MODE.unchanged,
    heatSetpoint: fields.heatSetpoint ?? DEFAULT_HEAT_SETPOINT[equipment.unit],
  };
}

/** The schedule requests, which njsPC answers without waiting for the controller. */
export class NjspcSchedules {
  /** Records that the controller holds and njsPC has dropped from its list. */
  private readonly forgottenIds = new Set<number>();

  constructor(
    private readonly context: SimulatorContext,
    private readonly writeHandler: WriteHandler,
  ) {}

  listOptions(equipment: Equipment): object {
    const schedules = this.listRecords(equipment).map((record) => describeSchedule(equipment, record));
    return describeScheduleOptions(equipment, schedules);
  }

  putSchedule(equipment: Equipment, body: RequestBody): object {
    const slot = typeof body.id === 'number' && body.id > 0 ? body.id : this.findFreeSlot(equipment);
    const recordId = slot + SCHEDULE_ID_OFFSET;
    const existing = this.listRecords(equipment).find(({ id }) => id === recordId);
    const keptFields = existing && { ...describeSchedule(equipment, existing), changeHeatSetpoint: false };
    const { data: fields } = scheduleFieldsSchema.safeParse({ ...keptFields, ...body });
    const isRefused = existing !== undefined && this.context.faults.has('scheduleUpdateRefused');
    if (!fields || isRefused || !findSimulatedCircuit(equipment, fields.circuit + CIRCUIT_ID_OFFSET)) {
      // Defect: a rejected update drops the record from the list, and the next create overwrites its slot.
      if (existing) {
        this.forgottenIds.add(recordId);
      }
      throw new NjspcError('InvalidEquipmentData', `schedule ${JSON.stringify(body)} is invalid`);
    }
    const record = toRecord(equipment, slot, fields);
    this.forgottenIds.delete(recordId);
    this.removeEggTimer(equipment, slot);
    this.forwardWrite(equipment, { type: existing ? 'setSchedule' : 'addSchedule', record }, recordId);
    return { ...describeSchedule(equipment, record), isActive: true };
  }

  deleteSchedule(equipment: Equipment, { id }: RequestBody): object {
    if (typeof id !== 'number') {
      throw new NjspcError('InvalidEquipmentId', `schedule id ${String(id)} is not a number`);
    }
    const scheduleId = id + SCHEDULE_ID_OFFSET;
    const existing = equipment.schedules.find((record) => record.id === scheduleId);
    this.removeEggTimer(equipment, id);
    this.forwardWrite(equipment, { type: 'deleteSchedule', scheduleId }, scheduleId);
    return { ...(existing && describeSchedule(equipment, existing)), id, isActive: false };
  }

  private listRecords(equipment: Equipment): ScheduleRecord[] {
    return equipment.schedules.filter((record) => !this.forgottenIds.has(record.id));
  }

  private findFreeSlot(equipment: Equipment): number {
    const eggTimerSlots = assignEggTimerSlots(equipment).map(({ slot }) => slot);
    const slots = listSlotsWithoutSchedule(equipment, this.listRecords(equipment));
    const freeSlot = slots.find((slot) => !eggTimerSlots.includes(slot));
    if (freeSlot === undefined) {
      throw new NjspcError('InvalidEquipmentId', `all ${equipment.slotCount} slots are used`);
    }
    return freeSlot;
  }

  /** A write to an egg timer's slot replaces it. */
  private removeEggTimer(equipment: Equipment, slot: number): void {
    const eggTimer = assignEggTimerSlots(equipment).find((candidate) => candidate.slot === slot);
    if (eggTimer) {
      eggTimer.circuit.eggTimerMinutes = DEFAULT_EGG_TIMER_MINUTES;
    }
  }

  /** Defect: with a silent controller `equipment` is njsPC's stale copy, and the write still appears in it. */
  private forwardWrite(equipment: Equipment, write: ControllerWrite, recordId: number): void {
    if (!this.context.faults.has('njspcStaleData')) {
      return this.writeHandler.receiveWrite(write, 'njspc');
    }
    this.writeHandler.logWrite(write, 'njspc');
    const otherRecords = equipment.schedules.filter((record) => record.id !== recordId);
    equipment.schedules = 'record' in write ? [...otherRecords, write.record] : otherRecords;
  }
}
