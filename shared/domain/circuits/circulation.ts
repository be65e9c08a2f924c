import { findBody, type ControllerState } from '../controllerState';
import type { Control } from './control';

/** True for a pool circuit that is on while the spa has taken the pump that both share. */
export function isPausedForSpa(control: Control, state: ControllerState): boolean {
  const hasSpaTakenPump =
    findBody(state, 'spa')?.isCirculating === true && findBody(state, 'pool')?.isCirculating === false;
  return (
    control.role === 'poolCirculation' && control.isOn === true && !state.hasDualSetpoints && hasSpaTakenPump
  );
}
