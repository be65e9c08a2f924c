import type { Control } from './circuits/control';
import { findCircuit, type ControllerState } from './controllerState';

/** A change takes 15 to 20 s. */
const TYPICAL_CHANGE_MS = 18_000;
/** Ends a change whose progress reports have stopped. */
const MAX_CHANGE_MS = 30_000;

/** Returns the first of `controls` that switches a colour light, when the controller can run shows. */
export function findLightShowControl(controls: Control[], state: ControllerState): Control | undefined {
  const hasColorLight = ({ circuitIds }: Control): boolean =>
    circuitIds.some((circuitId) => findCircuit(state, circuitId)?.isColorLight);
  return state.hasLightShows ? controls.find(hasColorLight) : undefined;
}

/** Returns 0..1, where 1 ends the change. `reportedFraction` is null while the adapter has reported no progress. */
export function getLightShowProgress(elapsedMs: number, reportedFraction: number | null): number {
  if (elapsedMs >= MAX_CHANGE_MS) {
    return 1;
  }
  return reportedFraction ?? Math.min(1, elapsedMs / TYPICAL_CHANGE_MS);
}
