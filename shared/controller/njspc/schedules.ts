import type { ReportedHeatMode } from '../../domain/controllerState';
import type { Schedule, ScheduleDefinition, ScheduleList } from '../../domain/schedules/schedule';
import { isLiteModel } from '../../domain/schedules/scheduleSlots';
import { validateTarget } from '../../domain/target';
import type { TemperatureUnit } from '../../domain/temperature';
import { ControllerError } from '../ControllerError';
import { buildEggTimerSchedule } from '../eggTimer';
import { STANDARD_TARGET_LIMITS, toTemperature } from '../readingRange';
import {
  decodeDayMask,
  encodeDayMask,
  hasValidTiming,
  SLOT_COUNTS,
  SUNDAY_FIRST_BITS,
} from '../scheduleFields';
import { decodeHeatMode, getHeatOption } from './heatMode';
import type { NjspcSchedule, NjspcScheduleOptions } from './responses';

const RECURRING_TYPE = 0;
const RUN_ONCE_TYPE = 26;
const FIXED_TIME_TYPE = 0;
const UNCHANGED_HEAT_SOURCE = 32;

/** Does not filter on `isActive`, which njsPC reports as false for a live schedule that starts at 00:00. */
export function buildScheduleList(
  options: NjspcScheduleOptions,
  model: string,
  unit: TemperatureUnit,
): ScheduleList {
  const schedules = [
    ...options.schedules.map((record) => buildSchedule(record, options, unit)),
    ...options.eggTimers.map(({ id, circuit, runTime }) => buildEggTimerSchedule(id, circuit, runTime)),
  ];
  // njsPC reports 12 slots for the lite models too.
  return { schedules, totalSlotCount: isLiteModel(model) ? SLOT_COUNTS.easyTouchLite : options.maxSchedules };
}

/**
 * Validates every field, because njsPC drops a schedule from its list when it rejects an update, although the
 * controller keeps running it.
 */
export function buildScheduleBody(
  { circuitId, days, startMinute, endMinute, heatMode, heatSetpoint }: ScheduleDefinition,
  options: NjspcScheduleOptions,
  unit: TemperatureUnit,
): object {
  const scheduleDays = encodeDayMask(days, SUNDAY_FIRST_BITS);
  if (!options.circuits.some(({ id }) => id === circuitId)) {
    throw new ControllerError('unknownCircuit', `circuitId ${circuitId} cannot be scheduled`);
  }
  if (!hasValidTiming(startMinute, endMinute, scheduleDays)) {
    const message = `startMinute ${startMinute}, endMinute ${endMinute} or days [${days.join()}] is invalid`;
    throw new ControllerError('invalidSchedule', message);
  }
  const violation =
    heatSetpoint !== null &&
    validateTarget({ targetTemp: heatSetpoint, unit }, STANDARD_TARGET_LIMITS[unit], unit);
  if (violation) {
    throw new ControllerError(violation.code, violation.message);
  }
  const heatSources = options.bodies.find(({ circuit }) => circuit === circuitId)?.heatSources ?? [];
  return {
    circuit: circuitId,
    startTime: startMinute,
    endTime: endMinute,
    scheduleDays,
    scheduleType: RECURRING_TYPE,
    heatSource: heatMode === null ? UNCHANGED_HEAT_SOURCE : getHeatOption(heatSources, heatMode).val,
    heatSetpoint: heatSetpoint ?? undefined,
    changeHeatSetpoint: heatSetpoint !== null,
  };
}

function buildSchedule(
  record: NjspcSchedule,
  options: NjspcScheduleOptions,
  unit: TemperatureUnit,
): Schedule {
  const { startTime = NaN, endTime = NaN, scheduleDays, scheduleType } = record;
  const heatSources = options.bodies.find(({ circuit }) => circuit === record.circuit)?.heatSources;
  const heatSource = record.heatSource ?? UNCHANGED_HEAT_SOURCE;
  const heatMode: ReportedHeatMode | null =
    heatSources && heatSource !== UNCHANGED_HEAT_SOURCE
      ? decodeHeatMode(heatSources.find(({ val }) => val === heatSource)?.name)
      : null;
  const changesSetpoint = heatSources !== undefined && record.changeHeatSetpoint;
  const heatSetpoint = changesSetpoint ? toTemperature('target', record.heatSetpoint, unit) : null;
  const isRepresentable =
    scheduleType === RECURRING_TYPE &&
    record.startTimeType === FIXED_TIME_TYPE &&
    record.endTimeType === FIXED_TIME_TYPE &&
    heatMode !== 'other' &&
    (!changesSetpoint || heatSetpoint !== null) &&
    options.circuits.some(({ id }) => id === record.circuit) &&
    hasValidTiming(startTime, endTime, scheduleDays);
  const isRunOnce = scheduleType === RUN_ONCE_TYPE && record.startTime !== undefined;
  const specialKind = isRunOnce ? 'runOnce' : 'unrecognized';
  return {
    controllerScheduleId: record.id,
    circuitId: record.circuit,
    days: decodeDayMask(scheduleDays, SUNDAY_FIRST_BITS),
    startMinute: record.startTime ?? 0,
    endMinute: record.endTime ?? 0,
    heatMode: heatMode === 'other' ? null : heatMode,
    heatSetpoint,
    kind: isRepresentable ? 'recurring' : specialKind,
    isSpecial: !isRepresentable,
    readOnly: !isRepresentable,
    eggTimerMinutes: null,
    isDefaultRecord: false,
  };
}
