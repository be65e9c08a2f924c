import {
  CIRCUIT_ID_OFFSET,
  DAY,
  SCHEDULE_FLAG,
  SCHEDULE_ID_OFFSET,
  type Equipment,
  type ScheduleRecord,
  type SimulatedCircuit,
} from '../equipment/Equipment';
import { isRunOnce, listEggTimerCircuits } from '../equipment/scheduleRules';
import { BODY_IDS, describeUnit, getEquipmentType, LIGHT_GROUP_ID } from './describeState';
import { createEnumeration, listHeatModes, NO_CHANGE_HEAT_SOURCE } from './enumerations';

export const SCHEDULE_TYPE = { repeat: 0, runOnce: 26 };

export interface NjspcSchedule {
  id: number;
  circuit: number;
  startTime: number;
  endTime: number;
  startTimeType: number;
  endTimeType: number;
  /** Sunday is bit 0. */
  scheduleDays: number;
  scheduleType: number;
  heatSource: number;
  heatSetpoint: number;
  changeHeatSetpoint: boolean;
  isActive: boolean;
}

export function describeSchedule(equipment: Equipment, record: ScheduleRecord): NjspcSchedule {
  const mode = listHeatModes(equipment).find(({ heatMode }) => heatMode === record.heatMode);
  return {
    id: record.id - SCHEDULE_ID_OFFSET,
    circuit: record.circuitId - CIRCUIT_ID_OFFSET,
    startTime: record.startMinute,
    endTime: record.endMinute,
    startTimeType: 0,
    endTimeType: 0,
    scheduleDays: ((record.days << 1) | (record.days >> 6)) & DAY.all,
    scheduleType: isRunOnce(record) ? SCHEDULE_TYPE.runOnce : SCHEDULE_TYPE.repeat,
    heatSource: mode?.scheduleValue ?? NO_CHANGE_HEAT_SOURCE,
    heatSetpoint: record.heatSetpoint,
    changeHeatSetpoint: (record.flags & SCHEDULE_FLAG.applySetpoint) !== 0,
    // Defect: a start at 00:00 reads as inactive.
    isActive: record.startMinute !== 0,
  };
}

/** Returns the slots, counted from 1, that hold none of `records`. */
export function listSlotsWithoutSchedule(equipment: Equipment, records: ScheduleRecord[]): number[] {
  const slots = Array.from({ length: equipment.slotCount }, (_, index) => index + 1);
  return slots.filter((slot) => !records.some((record) => record.id === slot + SCHEDULE_ID_OFFSET));
}

/** The equipment model gives egg timers no slot, so they take the last free ones. */
export function assignEggTimerSlots(equipment: Equipment): { slot: number; circuit: SimulatedCircuit }[] {
  const freeSlots = listSlotsWithoutSchedule(equipment, equipment.schedules);
  return listEggTimerCircuits(equipment).map((circuit, index) => ({
    slot: freeSlots.pop() ?? equipment.slotCount + index + 1,
    circuit,
  }));
}

/** The body of `GET /config/options/schedules`. */
export function describeScheduleOptions(equipment: Equipment, schedules: NjspcSchedule[]): object {
  const heatSources = [
    createEnumeration(NO_CHANGE_HEAT_SOURCE, 'nochange'),
    ...listHeatModes(equipment).map(({ scheduleValue, name }) => createEnumeration(scheduleValue, name)),
  ];
  const circuits = equipment.circuits.map((circuit) => ({
    id: circuit.id - CIRCUIT_ID_OFFSET,
    name: circuit.name,
    type: circuit.functionCode,
    equipmentType: getEquipmentType(equipment, circuit),
    hasHeatSource: equipment.bodies.some((body) => body.circuitId === circuit.id),
  }));
  return {
    maxSchedules: equipment.slotCount,
    tempUnits: describeUnit(equipment),
    heatSources,
    circuits: [...circuits, { id: LIGHT_GROUP_ID, name: 'Intellibrite', equipmentType: 'lightGroup' }],
    bodies: equipment.bodies.map(({ kind, circuitId }) => ({
      id: BODY_IDS[kind],
      circuit: circuitId - CIRCUIT_ID_OFFSET,
      heatSources,
    })),
    schedules,
    eggTimers: assignEggTimerSlots(equipment).map(({ slot, circuit }) => ({
      id: slot,
      circuit: circuit.id - CIRCUIT_ID_OFFSET,
      runTime: circuit.eggTimerMinutes,
      isActive: true,
    })),
  };
}
