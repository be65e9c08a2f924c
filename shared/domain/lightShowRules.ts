import type { Control } from './circuits/control';
import { findCircuit, type ControllerState } from './controllerState';

/** Returns the first of `controls` that switches a colour light, when the controller can run shows. */
export function findLightShowControl(controls: Control[], state: ControllerState): Control | undefined {
  const hasColorLight = ({ circuitIds }: Control): boolean =>
    circuitIds.some((circuitId) => findCircuit(state, circuitId)?.isColorLight);
  return state.hasLightShows ? controls.find(hasColorLight) : undefined;
}
