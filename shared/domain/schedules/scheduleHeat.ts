import type { Body } from '../controllerState';
import type { ScheduleDefinition } from './schedule';

/** True when `definition` sets a target and runs with the heat mode Off: its own, or the one that `body` has now. */
export function hasTargetWithoutHeat(
  { heatMode, heatSetpoint }: Pick<ScheduleDefinition, 'heatMode' | 'heatSetpoint'>,
  body: Body,
): boolean {
  return heatSetpoint !== null && (heatMode ?? body.heatMode) === 'off';
}
