import type { Command } from '../command';
import type { ControllerState } from '../controllerState';
import { MINUTE_MS } from '../time/timeUnits';
import { findSpa, isSpaHeatMode } from './spa';
import type { SpaReadiness } from './spaReadiness';
import { isStoppingBeforeReady, type SpaStop } from './spaStop';

/** A scheduled notification moves only when the ready time differs from it by this much. */
const TOLERANCE_MS = 2 * MINUTE_MS;

/** A warm-up gets a second notification only when the first came this much too early. */
const MIN_REPEAT_MS = 10 * MINUTE_MS;

/**
 * Returns when the "should be ready" notification fires, given that it was due at `fireAt`, or null for never. A time
 * in the past stays until the warm-up ends.
 */
export function getReadyNotificationTime(
  fireAt: number | null,
  readiness: SpaReadiness,
  stop: SpaStop | null,
  now: number,
): number | null {
  const readyAt =
    readiness.phase === 'warming' && !isStoppingBeforeReady(readiness, stop) ? readiness.readyAt : null;
  if (fireAt === null) {
    return readyAt;
  }
  if (fireAt <= now) {
    const hasEnded = readiness.phase === 'off' || readiness.phase === 'ready';
    const isFarFromReady = readyAt !== null && readyAt - now >= MIN_REPEAT_MS;
    return hasEnded || isFarFromReady ? readyAt : fireAt;
  }
  const expectedAt = readiness.phase === 'ready' ? now : readyAt;
  const isCloseEnough = expectedAt !== null && Math.abs(expectedAt - fireAt) < TOLERANCE_MS;
  const isStartDelayed = readiness.phase === 'delayed' && readiness.isStarting;
  return isCloseEnough || isStartDelayed || readiness.phase === 'measuring' ? fireAt : readyAt;
}

/** False while `readiness` says neither when the spa will be ready nor that it will not be. */
export function replacesPlannedTime({ phase }: SpaReadiness): boolean {
  return phase !== 'off' && phase !== 'delayed' && phase !== 'measuring' && phase !== 'estimating';
}

export function isCommandStoppingWarmUp(command: Command, state: ControllerState): boolean {
  return isSpaHeatMode(command)
    ? command.heatMode === 'off'
    : command.type === 'setCircuit' && !command.isOn && command.circuitId === findSpa(state)?.circuitId;
}
