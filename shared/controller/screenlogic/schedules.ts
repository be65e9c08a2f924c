import { DEFAULT_EGG_TIMER_MINUTES } from '../../domain/circuits/eggTimer';
import { isBodyFunction } from '../../domain/controllerState';
import type { Schedule, ScheduleDefinition, ScheduleList } from '../../domain/schedules/schedule';
import type { TemperatureUnit } from '../../domain/temperature';
import { buildEggTimerSchedule } from '../eggTimer';
import { toTemperature } from '../readingRange';
import { decodeDayMask, encodeDayMask, hasValidTiming, MONDAY_FIRST_BITS } from '../scheduleFields';
import { decodeHeatMode, HEAT_MODE_CODES } from './heatMode';
import type { ScheduleRecord } from './messages/schedule';
import type { Installation } from './snapshot';

const RUN_ONCE_FLAG = 0x1;
const APPLY_SETPOINT_FLAG = 0x2;
const KNOWN_FLAGS = RUN_ONCE_FLAG | APPLY_SETPOINT_FLAG;

/** Heat command 0 would switch the heat off. */
const UNCHANGED_HEAT_COMMAND = 4;

/** A record needs a valid setpoint even when APPLY_SETPOINT_FLAG is clear. */
const UNUSED_SETPOINTS: Record<TemperatureUnit, number> = { F: 70, C: 21 };

const DEFAULT_FIELDS = { circuitId: 505, startMinute: 480, heatCommand: UNCHANGED_HEAT_COMMAND };

/** A newly allocated record runs the pool from 08:00: daily until 17:00, or once on Monday. */
const DEFAULT_RECORDS: Partial<ScheduleRecord>[] = [
  { ...DEFAULT_FIELDS, endMinute: 1020, dayMask: 0x7f, flags: 0 },
  { ...DEFAULT_FIELDS, endMinute: 660, dayMask: 0x1, flags: RUN_ONCE_FLAG },
];

export function buildScheduleList(
  installation: Installation,
  recurringRecords: ScheduleRecord[],
  runOnceRecords: ScheduleRecord[],
): ScheduleList {
  const eggTimers = installation.config.circuits
    .filter(({ eggTimerMinutes }) => eggTimerMinutes !== DEFAULT_EGG_TIMER_MINUTES && eggTimerMinutes !== 0)
    .map(({ circuitId, eggTimerMinutes }) => buildEggTimerSchedule(circuitId, circuitId, eggTimerMinutes));
  const schedules = [
    ...recurringRecords.map((record) =>
      buildSchedule(record, (record.flags & RUN_ONCE_FLAG) !== 0, installation),
    ),
    ...runOnceRecords.map((record) => buildSchedule(record, true, installation)),
    ...eggTimers,
  ];
  return { schedules, totalSlotCount: installation.model.scheduleSlotCount };
}

export function buildScheduleRecord(
  scheduleId: number,
  { kind, circuitId, days, startMinute, endMinute, heatMode, heatSetpoint }: ScheduleDefinition,
  unit: TemperatureUnit,
): ScheduleRecord {
  return {
    scheduleId,
    circuitId,
    startMinute,
    endMinute,
    dayMask: encodeDayMask(days, MONDAY_FIRST_BITS),
    flags: (kind === 'runOnce' ? RUN_ONCE_FLAG : 0) | (heatSetpoint === null ? 0 : APPLY_SETPOINT_FLAG),
    heatCommand: heatMode === null ? UNCHANGED_HEAT_COMMAND : HEAT_MODE_CODES[heatMode],
    heatSetpoint: heatSetpoint ?? UNUSED_SETPOINTS[unit],
  };
}

function buildSchedule(record: ScheduleRecord, isRunOnce: boolean, installation: Installation): Schedule {
  const { circuitId, startMinute, endMinute, dayMask, flags, heatCommand } = record;
  const circuit = installation.circuits.find(({ controllerId }) => controllerId === circuitId);
  // Other circuits read back arbitrary heat fields.
  const isBodyCircuit = isBodyFunction(circuit?.function);
  const changesHeatMode = isBodyCircuit && heatCommand !== UNCHANGED_HEAT_COMMAND;
  const heatMode = changesHeatMode ? decodeHeatMode(heatCommand, installation.config) : null;
  const changesSetpoint = isBodyCircuit && (flags & APPLY_SETPOINT_FLAG) !== 0;
  const heatSetpoint = changesSetpoint
    ? toTemperature('target', record.heatSetpoint, installation.config.unit)
    : null;
  const isRepresentable =
    circuit !== undefined &&
    flags <= KNOWN_FLAGS &&
    heatMode !== 'other' &&
    (!changesSetpoint || heatSetpoint !== null) &&
    hasValidTiming(startMinute, endMinute, dayMask);
  const recurringKind = isRepresentable ? 'recurring' : 'unrecognized';
  const kind = isRunOnce ? 'runOnce' : recurringKind;
  return {
    controllerScheduleId: record.scheduleId,
    circuitId,
    days: decodeDayMask(dayMask, MONDAY_FIRST_BITS),
    startMinute,
    endMinute,
    heatMode: heatMode === 'other' ? null : heatMode,
    heatSetpoint,
    kind,
    isSpecial: kind !== 'recurring',
    readOnly: kind !== 'recurring',
    eggTimerMinutes: null,
    isDefaultRecord: DEFAULT_RECORDS.some((fields) => hasFields(record, fields)),
  };
}

function hasFields(record: ScheduleRecord, fields: Partial<ScheduleRecord>): boolean {
  const fieldNames = Object.keys(fields) as (keyof ScheduleRecord)[];
  return fieldNames.every((fieldName) => record[fieldName] === fields[fieldName]);
}
