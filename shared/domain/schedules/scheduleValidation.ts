import type { Control } from '../circuits/control';
import { validateHeatMode } from '../command';
import { findCircuit, findCircuitBody, type ControllerState } from '../controllerState';
import { validateTarget } from '../target';
import type { TemperatureUnit } from '../temperature';
import { isMinuteOfDay, MINUTES_PER_DAY } from '../time/timeUnits';
import type { ScheduleDefinition, ScheduleList } from './schedule';

/** A definition to write, with the unit of its `heatSetpoint`. */
export interface ScheduleRequest {
  definition: ScheduleDefinition;
  unit: TemperatureUnit;
  /** Epoch milliseconds. A slot that is still unfilled then is deleted. */
  fillBefore?: number;
}

export interface ScheduleViolation {
  field: keyof ScheduleDefinition;
  cause:
    | 'unknownCircuit'
    | 'noDays'
    | 'invalidTime'
    | 'equalTimes'
    | 'heatWithoutBody'
    | 'unsupportedHeatMode'
    | 'targetOutOfRange'
    | 'unitMismatch';
  message: string;
}

/** Lists every reason why `request` must not be written to a controller in `state`. */
export function listScheduleViolations(
  request: ScheduleRequest,
  state: ControllerState,
): ScheduleViolation[] {
  const { circuitId, days, startMinute, endMinute } = request.definition;
  const violations: ScheduleViolation[] = [];
  if (!findCircuit(state, circuitId)) {
    const message = `circuitId ${circuitId} is not on this controller`;
    violations.push({ field: 'circuitId', cause: 'unknownCircuit', message });
  }
  if (days.length === 0) {
    violations.push({ field: 'days', cause: 'noDays', message: 'days is empty' });
  }
  for (const field of ['startMinute', 'endMinute'] as const) {
    const minute = request.definition[field];
    if (!isMinuteOfDay(minute)) {
      const message = `${field} ${minute} is not a whole number in 0..${MINUTES_PER_DAY - 1}`;
      violations.push({ field, cause: 'invalidTime', message });
    }
  }
  if (startMinute === endMinute) {
    const message = `endMinute equals startMinute ${startMinute}`;
    violations.push({ field: 'endMinute', cause: 'equalTimes', message });
  }
  return [...violations, ...listHeatViolations(request, state)];
}

/** A schedule drives one circuit, so a control that groups several is eligible only through its members. */
export function listSchedulableCircuitIds(controls: Control[]): number[] {
  return controls.flatMap(({ circuitIds }) => (circuitIds.length === 1 ? circuitIds : []));
}

export function hasFreeSlot({ schedules, totalSlotCount }: ScheduleList): boolean {
  return schedules.length < totalSlotCount;
}

function listHeatViolations(
  { definition, unit }: ScheduleRequest,
  state: ControllerState,
): ScheduleViolation[] {
  const { circuitId, heatMode, heatSetpoint } = definition;
  const body = findCircuitBody(state, circuitId);
  if (!body) {
    const message = `circuitId ${circuitId} is not a body circuit, so heatMode and heatSetpoint must be null`;
    const hasHeat = heatMode !== null || heatSetpoint !== null;
    return hasHeat ? [{ field: 'heatMode', cause: 'heatWithoutBody', message }] : [];
  }
  const violations: ScheduleViolation[] = [];
  const modeViolation = heatMode !== null && validateHeatMode(heatMode, body);
  if (modeViolation) {
    violations.push({ field: 'heatMode', cause: 'unsupportedHeatMode', message: modeViolation.message });
  }
  const targetViolation =
    heatSetpoint !== null && validateTarget({ targetTemp: heatSetpoint, unit }, body, state.controllerUnits);
  if (targetViolation) {
    violations.push({ field: 'heatSetpoint', cause: targetViolation.code, message: targetViolation.message });
  }
  return violations;
}
