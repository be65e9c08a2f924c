import { z } from 'zod';
import { mayBeDelayed } from '../circuits/delays';
import type { PendingCommand } from '../command';
import { bodyKindSchema, findBody, type Body, type BodyKind, type ControllerState } from '../controllerState';
import { isContinuous, mayBeSameRun, type StateObservation } from '../observation';
import { THERMOSTAT_BAND } from '../spa/heatingRate';
import { findSpa } from '../spa/spa';
import { temperatureUnitSchema, type TemperatureUnit } from '../temperature';
import { MINUTE_MS } from '../time/timeUnits';

/** After a body starts, the controller repeats its previous reading, and then reads the water left in the pipes. */
export const PIPE_FLUSH_MS = 2 * MINUTE_MS;

/** A smaller change of the reading is taken for the other body's water only when it equals that body's reading. */
const MIN_PIPE_WATER_JUMP: Record<TemperatureUnit, number> = { F: 6, C: 3 };

/** A spa that stopped and restarted within this time is still about as warm as its stale reading. */
const MIN_COOLING_MS = 60 * MINUTE_MS;

const waterReadingSchema = z.object({
  temp: z.number(),
  /** Epoch milliseconds. Null while the body circulates, and when its run ended unobserved. */
  at: z.number().nullable(),
});
export type WaterReading = z.infer<typeof waterReadingSchema>;

const bodyWaterSchema = z.object({
  /** Epoch milliseconds until which the controller's reading is not the body's own; null once it is. */
  measuringUntil: z.number().nullable(),
  /** The latest reading that was the body's own. */
  lastReading: waterReadingSchema.nullable(),
});
export type BodyWater = z.infer<typeof bodyWaterSchema>;

export const waterReadingsSchema = z.object({
  unit: temperatureUnitSchema,
  bodies: z.record(bodyKindSchema, bodyWaterSchema),
});
export type WaterReadings = z.infer<typeof waterReadingsSchema>;

const NO_READING: BodyWater = { measuringUntil: null, lastReading: null };
export const NO_WATER_READINGS: WaterReadings = { unit: 'F', bodies: { pool: NO_READING, spa: NO_READING } };

/** Returns `readings` after `observation`. A start among `pendingCommands` counts as a start that the app saw. */
export function recordWaterReadings(
  readings: WaterReadings,
  observation: StateObservation,
  pendingCommands: PendingCommand[],
): WaterReadings {
  const { controllerUnits: unit, bodies } = observation.state;
  const waterByKind = { ...(readings.unit === unit ? readings : NO_WATER_READINGS).bodies };
  for (const body of bodies.filter(({ isCirculating }) => isCirculating !== null)) {
    const water = waterByKind[body.kind];
    const measuringUntil = isAboutToStart(water, body, observation.state, pendingCommands)
      ? observation.now + PIPE_FLUSH_MS
      : getMeasuringUntil(water, body, observation);
    const lastReading =
      body.currentTemp !== null && measuringUntil === null
        ? { temp: body.currentTemp, at: null }
        : getLastReading(water, body, observation);
    waterByKind[body.kind] = { measuringUntil, lastReading };
  }
  return { unit, bodies: waterByKind };
}

/** Sets the time of the last reading of `kind` to `runEndedAt`, unless it has a later time. */
export function dateLastReading(readings: WaterReadings, kind: BodyKind, runEndedAt: number): WaterReadings {
  const { measuringUntil, lastReading } = readings.bodies[kind];
  const datedReading = lastReading && {
    temp: lastReading.temp,
    at: Math.max(lastReading.at ?? 0, runEndedAt),
  };
  return {
    ...readings,
    bodies: { ...readings.bodies, [kind]: { measuringUntil, lastReading: datedReading } },
  };
}

/** True for an idle body whose start is pending, or was written and is held up by a valve delay. */
function isAboutToStart(
  water: BodyWater,
  body: Body,
  state: ControllerState,
  pendingCommands: PendingCommand[],
): boolean {
  const isStartPending = pendingCommands.some(
    ({ command }) => command.type === 'setCircuit' && command.circuitId === body.circuitId && command.isOn,
  );
  return !body.isCirculating && (isStartPending || (water.measuringUntil !== null && isDelayed(body, state)));
}

function isDelayed({ circuitId }: Body, state: ControllerState): boolean {
  return circuitId !== null && mayBeDelayed(state, circuitId);
}

function getMeasuringUntil(water: BodyWater, body: Body, observation: StateObservation): number | null {
  const { now } = observation;
  if (!body.isCirculating) {
    return null;
  }
  if (isJustStarted(water, body, observation) || mayBeStale(water, body, observation)) {
    return now + PIPE_FLUSH_MS;
  }
  if (water.measuringUntil !== null && mayBeSameRun(body.circuitId, observation)) {
    return now < water.measuringUntil ? water.measuringUntil : null;
  }
  return isOtherBodyWater(water, body, observation.state) ? now + PIPE_FLUSH_MS : null;
}

/** The flush counts from the end of a valve delay. A start that the app wrote keeps its time across a gap. */
function isJustStarted(water: BodyWater, body: Body, observation: StateObservation): boolean {
  const { state, previousState, gapMs } = observation;
  const isMeasuring = water.measuringUntil !== null;
  const wasIdle = previousState !== null && findBody(previousState, body.kind)?.isCirculating === false;
  const isRecent = isMeasuring ? isContinuous(observation) : gapMs >= 0 && gapMs < PIPE_FLUSH_MS;
  return (wasIdle && isRecent) || (isDelayed(body, state) && (wasIdle || isMeasuring));
}

/**
 * True for a spa that heats, after a gap, with the kind of reading that a previous run leaves behind. A pool's
 * temperature changes too little between runs for that to matter.
 */
function mayBeStale(water: BodyWater, body: Body, observation: StateObservation): boolean {
  const { state, previousState } = observation;
  const { currentTemp, targetTemp } = body;
  const isSpaHeating = body.kind === findSpa(state)?.kind && body.heating === true;
  if (!isSpaHeating || currentTemp === null || targetTemp === null || isContinuous(observation)) {
    return false;
  }
  const previousBody = previousState && findBody(previousState, body.kind);
  const previousTemp = previousBody?.currentTemp ?? null;
  const wasWarming = water.measuringUntil !== null || (previousTemp !== null && previousTemp < targetTemp);
  const hasHadTimeToCool = observation.gapMs >= MIN_COOLING_MS;
  const wasJustRead = previousTemp !== null && !hasHadTimeToCool;
  if ((wasWarming || wasJustRead) && mayBeSameRun(body.circuitId, observation)) {
    // Only a fast heater is still on when the reading passes the target, and its warm-up is short.
    return hasHadTimeToCool && currentTemp > targetTemp;
  }
  const isNearTarget = currentTemp >= targetTemp - THERMOSTAT_BAND[state.controllerUnits];
  return isNearTarget || currentTemp === previousBody?.lastTemp;
}

/** True when the controller's reading has jumped from the body's own towards that of the body that shares its pipes. */
function isOtherBodyWater({ lastReading }: BodyWater, body: Body, state: ControllerState): boolean {
  const otherTemp = state.bodies.find(({ kind }) => kind !== body.kind)?.lastTemp ?? null;
  if (!state.hasSharedEquipment || !lastReading || body.lastTemp === null || otherTemp === null) {
    return false;
  }
  const jump = Math.abs(body.lastTemp - lastReading.temp);
  const distance = Math.abs(body.lastTemp - otherTemp);
  const unit = state.controllerUnits;
  return distance === 0 ? jump > THERMOSTAT_BAND[unit] : jump >= MIN_PIPE_WATER_JUMP[unit] && distance < jump;
}

/** Returns the last reading of a body that is idle or being measured. */
function getLastReading(water: BodyWater, body: Body, observation: StateObservation): WaterReading | null {
  const { state, previousState, now, gapMs } = observation;
  const { lastReading } = water;
  const previousBody = previousState && findBody(previousState, body.kind);
  const hasRunUnobserved = !isContinuous(observation) && body.lastTemp !== previousBody?.lastTemp;
  const hasNewerReading = !lastReading || (hasRunUnobserved && !isOtherBodyWater(water, body, state));
  if (!body.isCirculating && body.lastTemp !== null && hasNewerReading) {
    return { temp: body.lastTemp, at: null };
  }
  const wasReadLive = typeof previousBody?.currentTemp === 'number' && water.measuringUntil === null;
  return lastReading && wasReadLive ? { temp: lastReading.temp, at: now - gapMs } : lastReading;
}
