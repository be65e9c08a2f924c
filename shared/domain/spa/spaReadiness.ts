import { isHeatEnabled } from '../bodyActivity';
import { mayBeDelayed } from '../circuits/delays';
import type { Command } from '../command';
import type { ControllerState } from '../controllerState';
import { floorToMinute, MINUTE_MS, roundToMinute } from '../time/timeUnits';
import { PIPE_FLUSH_MS } from '../water/waterReadings';
import { hasStalled, predictReadyAt, THERMOSTAT_BAND } from './heatingRate';
import { findSpa } from './spa';
import type { SpaHeating } from './spaHeating';
import { estimateWarmUp, type WarmUpKnowledge } from './warmUpEstimate';

/** A heat source that has not started after this long is not about to. */
const HEAT_START_TIMEOUT_MS = 2 * MINUTE_MS;

/** `progress` is 0..1. `readyAt` is a whole minute in epoch milliseconds. */
export type SpaReadiness =
  | { phase: 'off' | 'noSensor' | 'noTarget' | 'heatOff' | 'ready' }
  /** The reading is at the target, and is either a thermostat cycle or stale after a start that the app did not see. */
  | { phase: 'measuring' }
  /** A valve or cool-down delay. Unless `isStarting`, it probably precedes a stop. */
  | { phase: 'delayed'; isStarting: boolean }
  /** 'estimating': no rate is known. 'heaterIdle': the water is below the target and nothing heats it. */
  | { phase: 'estimating' | 'heaterIdle' | 'stalled'; progress: number }
  | { phase: 'warming'; progress: number; readyAt: number; remainingMinutes: number };

/** `water` and `heating` must include the observation of `state`. */
export function getSpaReadiness(knowledge: WarmUpKnowledge & { heating: SpaHeating }): SpaReadiness {
  const { state, water, heating, now } = knowledge;
  const { session } = heating;
  const spa = findSpa(state);
  if (!spa || !session) {
    return { phase: 'off' };
  }
  const { currentTemp, targetTemp } = spa;
  const isMeasuring = water.bodies.spa.measuringUntil !== null;
  if (mayBeDelayed(state, spa.circuitId)) {
    return { phase: 'delayed', isStarting: isMeasuring };
  }
  if (isHeatEnabled(spa) === false) {
    return { phase: 'heatOff' };
  }
  if (targetTemp === null) {
    return { phase: 'noTarget' };
  }
  if (spa.isCirculating !== false && currentTemp === null) {
    return { phase: 'noSensor' };
  }
  const isNearTarget = (currentTemp ?? -Infinity) >= targetTemp - THERMOSTAT_BAND[state.controllerUnits];
  if (isMeasuring && isNearTarget && !session.isStartSeen) {
    return { phase: 'measuring' };
  }
  if (isMeasuring || currentTemp === null) {
    return describeWarming(guessReadyAt(targetTemp, session.startedAt, knowledge), 0, now);
  }
  const { run, lowestTemp, heatAwaitedSince } = session;
  if (lowestTemp === null) {
    return { phase: 'ready' };
  }
  const progress = (currentTemp - lowestTemp) / (targetTemp - lowestTemp);
  if (run) {
    // With the cover off and the jets on, the last degrees can take any time.
    return !isNearTarget && hasStalled(run, currentTemp, now)
      ? { phase: 'stalled', progress }
      : describeWarming(predictReadyAt(run, targetTemp, now), progress, now);
  }
  return heatAwaitedSince !== null && now - heatAwaitedSince < HEAT_START_TIMEOUT_MS
    ? describeWarming(guessReadyAt(targetTemp, heatAwaitedSince, knowledge), progress, now)
    : { phase: 'heaterIdle', progress };
}

/** True for a command that switches the spa, or sets its target or heat mode. */
export function isCommandForWarmUp(command: Command, state: ControllerState): boolean {
  switch (command.type) {
    case 'setCircuit':
      return command.circuitId === findSpa(state)?.circuitId;
    case 'setTarget':
    case 'setHeatMode':
      return command.body === 'spa';
  }
}

/** Water that should already be warm is ready once the sensor has confirmed it. */
function guessReadyAt(targetTemp: number, startAt: number, knowledge: WarmUpKnowledge): number | null {
  const { minutes } = estimateWarmUp({ targetTemp, startAt }, knowledge);
  return minutes === null ? null : startAt + Math.max(minutes * MINUTE_MS, PIPE_FLUSH_MS);
}

function describeWarming(predictedAt: number | null, progress: number, now: number): SpaReadiness {
  if (predictedAt === null) {
    return { phase: 'estimating', progress };
  }
  const currentMinute = floorToMinute(now);
  const readyAt = Math.max(roundToMinute(predictedAt), currentMinute + MINUTE_MS);
  return { phase: 'warming', progress, readyAt, remainingMinutes: (readyAt - currentMinute) / MINUTE_MS };
}
