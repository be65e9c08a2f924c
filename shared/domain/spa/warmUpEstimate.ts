import { findBody, type ControllerState, type HeatSource } from '../controllerState';
import { convertTemperature } from '../temperature';
import { HOUR_MS, MINUTE_MS } from '../time/timeUnits';
import type { WaterReadings } from '../water/waterReadings';
import { getDegreeMs } from './heatingRate';
import { findSpa, type Spa } from './spa';
import type { SpaHeating } from './spaHeating';

/** The heater ignites and warms the pipes before the water rises at its steady rate. */
const START_LAG_MS = 2 * MINUTE_MS;

/** A cold spa that shares the pool's equipment starts within these °F of the pool's last reading. */
const POOL_OFFSET_F = { min: -5, max: 1 };

/** An idle spa loses 63% of its heat above a cold spa's temperature in this time. */
const COOLING_TIME_CONSTANT_MS = 8 * HOUR_MS;

export interface WarmUpKnowledge {
  state: ControllerState;
  water: WaterReadings;
  heating: Pick<SpaHeating, 'rates' | 'usualStartTempF'>;
  /** Epoch milliseconds. */
  now: number;
}

export interface WarmUpRequest {
  /** In the controller's unit. */
  targetTemp: number;
  /** Epoch milliseconds. */
  startAt: number;
}

export interface WarmUpEstimate {
  /** A whole number in the controller's unit, or null when nothing indicates one. */
  startTemp: number | null;
  /** Null without a rate or a `startTemp`; 0 when the water should already be at the target. */
  minutes: number | null;
}

/** Estimates a warm-up for which the sensor has no reading yet. */
export function estimateWarmUp(
  { targetTemp, startAt }: WarmUpRequest,
  knowledge: WarmUpKnowledge,
): WarmUpEstimate {
  const { state, heating } = knowledge;
  const spa = findSpa(state);
  const startTemp = estimateStartTemp(startAt, knowledge);
  const rate =
    spa &&
    listLikelySources(spa)
      .map((source) => heating.rates[source])
      .find(Boolean);
  if (startTemp === null || !rate) {
    return { startTemp, minutes: null };
  }
  const heatingMs = (targetTemp - startTemp) * getDegreeMs(rate, state.controllerUnits);
  return { startTemp, minutes: heatingMs > 0 ? Math.round((START_LAG_MS + heatingMs) / MINUTE_MS) : 0 };
}

/** In order of likelihood. A warm-up changes the heat mode Off to Heater, where there is one. */
function listLikelySources({ heatSource, heatMode, supportedHeatModes }: Spa): HeatSource[] {
  if (heatSource) {
    return [heatSource];
  }
  if (heatMode === 'solar' || !supportedHeatModes.includes('heater')) {
    return ['solar'];
  }
  return heatMode === 'solarPreferred' ? ['solar', 'combined', 'heater'] : ['heater', 'combined'];
}

function estimateStartTemp(startAt: number, knowledge: WarmUpKnowledge): number | null {
  const { state, water } = knowledge;
  const { lastReading, measuringUntil } = water.bodies.spa;
  const isReadLive = findBody(state, 'spa')?.isCirculating === true && measuringUntil === null;
  const coldTemp = estimateColdTemp(knowledge);
  if (!lastReading || coldTemp === null) {
    return lastReading?.temp ?? (coldTemp === null ? null : Math.round(coldTemp));
  }
  const readAt = isReadLive ? knowledge.now : (lastReading.at ?? -Infinity);
  const remainingShare = Math.exp(-Math.max(0, startAt - readAt) / COOLING_TIME_CONSTANT_MS);
  return Math.round(coldTemp + (lastReading.temp - coldTemp) * remainingShare);
}

/** Returns the temperature of a spa that has been idle for days. */
function estimateColdTemp({ state, water, heating }: WarmUpKnowledge): number | null {
  const unit = state.controllerUnits;
  const fromFahrenheit = (tempF: number): number => convertTemperature(tempF, 'F', unit);
  const poolReading = state.hasSharedEquipment ? water.bodies.pool.lastReading : null;
  if (!poolReading) {
    return heating.usualStartTempF === null ? state.airTemp : fromFahrenheit(heating.usualStartTempF);
  }
  const poolTempF = convertTemperature(poolReading.temp, unit, 'F');
  const lowestF = poolTempF + POOL_OFFSET_F.min;
  const highestF = poolTempF + POOL_OFFSET_F.max;
  // The pool follows the season, so it bounds a usual temperature that may be months old.
  const usualTempF = heating.usualStartTempF ?? (lowestF + highestF) / 2;
  return fromFahrenheit(Math.min(highestF, Math.max(lowestF, usualTempF)));
}
