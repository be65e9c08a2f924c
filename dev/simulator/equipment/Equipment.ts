import type { BodyKind } from '../../../shared/domain/controllerState';
import type { TemperatureUnit } from '../../../shared/domain/temperature';

// Ids and codes in the equipment model are ScreenLogic wire values.

export const HEAT_MODE = { off: 0, solar: 1, solarPreferred: 2, heater: 3, unchanged: 4 } as const;
export const HEAT_STATUS = { idle: 0, solar: 1, heater: 2 } as const;
export const CIRCUIT_FUNCTION = {
  generic: 0,
  spa: 1,
  pool: 2,
  cleaner: 5,
  light: 7,
  spillway: 14,
  intelliBrite: 16,
} as const;
export const CIRCUIT_INTERFACE = {
  pool: 0,
  spa: 1,
  features: 2,
  colorLights: 3,
  lights: 4,
  hidden: 5,
} as const;
export const EQUIPMENT_FLAG = {
  solar: 0x1,
  heatPump: 0x2,
  chlorinator: 0x4,
  intelliBrite: 0x8,
  firstPump: 0x10,
  intelliChem: 0x8000,
} as const;
export const ALARM_FLAG = {
  noFlow: 0x01,
  phHigh: 0x02,
  phLow: 0x04,
  orpHigh: 0x08,
  orpLow: 0x10,
  phTankEmpty: 0x20,
  orpTankEmpty: 0x40,
  probeFault: 0x80,
} as const;
export const DAY = { mon: 1, tue: 2, wed: 4, thu: 8, fri: 16, sat: 32, sun: 64, all: 127 } as const;
export const SCHEDULE_FLAG = { runOnce: 0x1, applySetpoint: 0x2 } as const;

/** A circuit id minus this offset is the circuit's number on the controller's bus. */
export const CIRCUIT_ID_OFFSET = 499;
/** A schedule id minus this offset is its slot, counted from 1. */
export const SCHEDULE_ID_OFFSET = 699;
export const DEFAULT_EGG_TIMER_MINUTES = 720;
export const ENDLESS_EGG_TIMER_MINUTES = 1620;

export interface SimulatedCircuit {
  id: number;
  name: string;
  nameEncoding: 'utf8' | 'utf16';
  functionCode: number;
  interfaceCode: number;
  eggTimerMinutes: number;
  hasFreezeProtection: boolean;
  isOn: boolean;
  /** The `Date.now()` at which the egg timer ends the run; null while off or run by a schedule. */
  switchOffAtMs: number | null;
  /** The switch that a valve or cool-down delay is postponing. */
  delay: { kind: 'valve' | 'coolDown'; isOn: boolean; endsAtMs: number } | null;
}

/** Temperatures are in `Equipment.unit`. */
export interface SimulatedBody {
  kind: BodyKind;
  circuitId: number;
  /** The true temperature, with its fraction. */
  waterTemp: number;
  /** The sensor's whole-degree reading, which is stale while the body does not circulate. */
  reading: number;
  targetTemp: number;
  heatMode: number;
  heatingRateFPerHour: number;
  coolingRateFPerHour: number;
  /** How long the body has circulated without interruption. */
  circulatedMs: number;
}

export interface ScheduleRecord {
  id: number;
  circuitId: number;
  startMinute: number;
  endMinute: number;
  /** A mask of DAY values. */
  days: number;
  /** A mask of SCHEDULE_FLAG values. */
  flags: number;
  heatMode: number;
  heatSetpoint: number;
}

export interface SimulatedPreset {
  /** A circuit id minus CIRCUIT_ID_OFFSET, or a condition from 128. */
  deviceId: number;
  value: number;
  unit: 'rpm' | 'gpm';
}

export interface Equipment {
  controllerType: number;
  hardwareType: number;
  equipmentFlags: number;
  /** The model as njsPC names it. */
  modelName: string;
  /** Shared by schedules and egg timers. */
  slotCount: number;
  unit: TemperatureUnit;
  /** Reported as they are, in either unit. */
  targetLimits: { min: number; max: number };
  /** The option that heats the spa whenever it is on, although its heat mode stays Off. */
  hasManualHeat: boolean;
  airTemp: number;
  /** The water left at the sensor by the body that circulated last. */
  pipeTemp: number;
  bodies: SimulatedBody[];
  circuits: SimulatedCircuit[];
  schedules: ScheduleRecord[];
  chlorinator: {
    saltPpm: number;
    poolOutputPercent: number;
    spaOutputPercent: number;
    superChlorinationEndsAtMs: number;
  };
  /** By pump index, then by preset index. */
  pumpPresets: SimulatedPreset[][];
  /** A mask of ALARM_FLAG values. */
  alarmFlags: number;
  chemistry: { ph: number; orpMillivolts: number };
  /** The latest light command. */
  lightCommand: number | null;
}

export function hasEquipmentFlag(equipment: Equipment, flag: number): boolean {
  return (equipment.equipmentFlags & flag) !== 0;
}

export function findSimulatedCircuit(equipment: Equipment, circuitId: number): SimulatedCircuit | undefined {
  return equipment.circuits.find((circuit) => circuit.id === circuitId);
}

export function findSimulatedBody(equipment: Equipment, kind: BodyKind): SimulatedBody | undefined {
  return equipment.bodies.find((body) => body.kind === kind);
}
