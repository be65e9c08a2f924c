import type { Control } from './control';
import { findBody, type ControllerState } from './controllerState';

/** True for a pool circuit that is on while the spa has taken the pump that both share. */
export function isPausedForSpa(control: Control, state: ControllerState): boolean {
  const hasSpaTakenPump =
    findBody(state, 'spa')?.isCirculating === true && findBody(state, 'pool')?.isCirculating === false;
  return control.role === 'poolCirculation' && control.isOn && !state.hasDualSetpoints && hasSpaTakenPump;
}
