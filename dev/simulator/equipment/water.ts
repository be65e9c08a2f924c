import type { TemperatureUnit } from '../../../shared/domain/temperature';
import { HOUR_MS, MINUTE_MS } from '../../../shared/domain/time/timeUnits';
import type { Fault } from '../faults';
import {
  findSimulatedBody,
  findSimulatedCircuit,
  HEAT_MODE,
  HEAT_STATUS,
  type Equipment,
  type SimulatedBody,
} from './Equipment';

/** After circulation starts, the body's previous reading stays for this long. */
const STALE_READING_MS = 61_000;
/** The sensor then reads the water left in the pipes, until this long after the start. */
export const PIPE_FLUSH_MS = 120_000;
/** With the fault 'heaterSlowsDown', a body heats at `rateFactor` of its rate once it has circulated for `afterMs`. */
const SLOWDOWN = { afterMs: 12 * MINUTE_MS, rateFactor: 0.25 };
export const SHORTED_SENSOR_READING = 255;
/** IntelliTouch i10+3D, the only model with a pump for each body. */
const DUAL_EQUIPMENT_CONTROLLER_TYPE = 5;

export function hasSharedPump(equipment: Equipment): boolean {
  return equipment.controllerType !== DUAL_EQUIPMENT_CONTROLLER_TYPE && equipment.bodies.length > 1;
}

export function isBodyOn(equipment: Equipment, body: SimulatedBody | undefined): boolean {
  return body !== undefined && findSimulatedCircuit(equipment, body.circuitId)?.isOn === true;
}

/** Spa Mode takes a shared pump, although the pool circuit stays on. */
export function isCirculating(equipment: Equipment, body: SimulatedBody): boolean {
  const isPumpTaken =
    body.kind === 'pool' &&
    hasSharedPump(equipment) &&
    isBodyOn(equipment, findSimulatedBody(equipment, 'spa'));
  return isBodyOn(equipment, body) && !isPumpTaken;
}

function isHeatEnabled(equipment: Equipment, body: SimulatedBody): boolean {
  const isManualHeat = body.kind === 'spa' && equipment.hasManualHeat;
  return (body.heatMode !== HEAT_MODE.off || isManualHeat) && isCirculating(equipment, body);
}

export function getHeatStatus(equipment: Equipment, body: SimulatedBody): number {
  if (!isHeatEnabled(equipment, body) || body.waterTemp >= body.targetTemp) {
    return HEAT_STATUS.idle;
  }
  const usesSolar = body.heatMode === HEAT_MODE.solar || body.heatMode === HEAT_MODE.solarPreferred;
  return usesSolar ? HEAT_STATUS.solar : HEAT_STATUS.heater;
}

function moveToward(value: number, limit: number, step: number): number {
  return value < limit ? Math.min(limit, value + step) : Math.max(limit, value - step);
}

/** Heated water settles at its target, and other water at the air temperature. */
function getNextWaterTemp(
  equipment: Equipment,
  body: SimulatedBody,
  elapsedMs: number,
  faults: Set<Fault>,
): number {
  const degreeHours = (elapsedMs / HOUR_MS) * (equipment.unit === 'C' ? 5 / 9 : 1);
  if (getHeatStatus(equipment, body) !== HEAT_STATUS.idle) {
    const hasSlowed = faults.has('heaterSlowsDown') && body.circulatedMs >= SLOWDOWN.afterMs;
    const rateFPerHour = body.heatingRateFPerHour * (hasSlowed ? SLOWDOWN.rateFactor : 1);
    return moveToward(body.waterTemp, body.targetTemp, rateFPerHour * degreeHours);
  }
  const restingTemp = isHeatEnabled(equipment, body)
    ? Math.max(body.targetTemp, equipment.airTemp)
    : equipment.airTemp;
  return moveToward(body.waterTemp, restingTemp, body.coolingRateFPerHour * degreeHours);
}

/** Advances every body by `elapsedMs`, during which no circuit switches. */
export function advanceWater(equipment: Equipment, elapsedMs: number, faults: Set<Fault>): void {
  for (const body of equipment.bodies) {
    body.waterTemp = getNextWaterTemp(equipment, body, elapsedMs, faults);
    if (!isCirculating(equipment, body)) {
      body.circulatedMs = 0;
      continue;
    }
    body.circulatedMs += elapsedMs;
    if (body.circulatedMs >= PIPE_FLUSH_MS) {
      equipment.pipeTemp = body.waterTemp;
    }
    if (body.circulatedMs >= STALE_READING_MS) {
      body.reading = Math.round(equipment.pipeTemp);
    }
  }
}

export function convertEquipmentUnit(equipment: Equipment, unit: TemperatureUnit): void {
  if (equipment.unit === unit) {
    return;
  }
  const convertValue = (value: number): number =>
    unit === 'C' ? ((value - 32) * 5) / 9 : (value * 9) / 5 + 32;
  equipment.unit = unit;
  equipment.airTemp = Math.round(convertValue(equipment.airTemp));
  equipment.pipeTemp = convertValue(equipment.pipeTemp);
  for (const body of equipment.bodies) {
    body.waterTemp = convertValue(body.waterTemp);
    body.reading = Math.round(convertValue(body.reading));
    body.targetTemp = Math.round(convertValue(body.targetTemp));
  }
  for (const record of equipment.schedules) {
    record.heatSetpoint = Math.round(convertValue(record.heatSetpoint));
  }
}
