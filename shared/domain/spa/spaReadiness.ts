import { isHeatEnabled } from '../bodyActivity';
import { mayBeDelayed } from '../circuits/delays';
import type { Command } from '../command';
import type { ControllerState } from '../controllerState';
import { floorToMinute, MINUTE_MS, roundToMinute } from '../time/timeUnits';
import { hasStalled, predictReadyAt } from './heatingRate';
import { findSpa } from './spa';
import { PIPE_FLUSH_MS, type SpaSession } from './spaHistory';

/** A scheduled notification moves only when the ready time differs from it by this much. */
const NOTIFICATION_TOLERANCE_MS = 2 * MINUTE_MS;

/** `progress` is 0..1. `readyAt` is a whole minute in epoch milliseconds. */
export type SpaReadiness =
  | { phase: 'off' | 'delayed' | 'noSensor' | 'noTarget' | 'heatOff' | 'ready' }
  /** 'heaterIdle': the water is below the target and the controller is not heating it. */
  | { phase: 'estimating' | 'heaterIdle' | 'stalled'; progress: number }
  | { phase: 'warming'; progress: number; readyAt: number; remainingMinutes: number };

/** `session` must include the observation of `state`. */
export function getSpaReadiness(
  session: SpaSession | null,
  state: ControllerState,
  now: number,
): SpaReadiness {
  const spa = findSpa(state);
  if (!spa?.isCirculating) {
    return { phase: 'off' };
  }
  if (mayBeDelayed(state, spa.circuitId)) {
    return { phase: 'delayed' };
  }
  if (spa.currentTemp === null) {
    return { phase: 'noSensor' };
  }
  if (!session || spa.targetTemp === null) {
    return { phase: 'noTarget' };
  }
  if (!isHeatEnabled(spa)) {
    return { phase: 'heatOff' };
  }
  if (session.reachedTarget !== null) {
    return { phase: 'ready' };
  }
  const { run, lowestTemp } = session;
  if (lowestTemp === null || now - session.startedAt < PIPE_FLUSH_MS) {
    return { phase: 'estimating', progress: 0 };
  }
  const progress = (spa.currentTemp - lowestTemp) / (spa.targetTemp - lowestTemp);
  if (!run || hasStalled(run, spa.currentTemp, now)) {
    return { phase: run ? 'stalled' : 'heaterIdle', progress };
  }
  const predictedAt = predictReadyAt(run, spa.targetTemp, now);
  if (predictedAt === null) {
    return { phase: 'estimating', progress };
  }
  const currentMinute = floorToMinute(now);
  const readyAt = Math.max(roundToMinute(predictedAt), currentMinute + MINUTE_MS);
  return { phase: 'warming', progress, readyAt, remainingMinutes: (readyAt - currentMinute) / MINUTE_MS };
}

/** Returns when the "should be ready" notification fires, given that it was due at `fireAt`, or null for never. */
export function getReadyNotificationTime(
  fireAt: number | null,
  readiness: SpaReadiness,
  now: number,
): number | null {
  const isCloseTo = (time: number): boolean =>
    fireAt !== null && Math.abs(time - fireAt) < NOTIFICATION_TOLERANCE_MS;
  if (readiness.phase === 'warming') {
    return isCloseTo(readiness.readyAt) ? fireAt : readiness.readyAt;
  }
  return readiness.phase === 'ready' && isCloseTo(now) ? fireAt : null;
}

export function isCommandStoppingWarmUp(command: Command, state: ControllerState): boolean {
  return command.type === 'setCircuit'
    ? !command.isOn && command.circuitId === findSpa(state)?.circuitId
    : command.type === 'setHeatMode' && command.body === 'spa' && command.heatMode === 'off';
}
