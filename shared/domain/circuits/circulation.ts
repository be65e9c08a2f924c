import { findBody, type ControllerState } from '../controllerState';
import { hasAnyWord } from './circuitName';
import type { Control } from './control';

/** A variable-speed pump is often run by generic circuits such as "Pool High" or "Low Speed". */
const PUMP_WORDS = ['pool', 'pump', 'filter', 'speed', 'filtration', 'pompe', 'bomba', 'filtro'];

/** With dual setpoints, the spa circuit is the pool's high setpoint. */
export function isPoolCirculation(control: Control, state: ControllerState): boolean {
  switch (control.category) {
    case 'pool':
      return true;
    case 'spa':
      return state.hasDualSetpoints;
    default:
      return (
        control.category === 'generic' &&
        hasAnyWord(`${control.alias ?? ''} ${control.controllerName}`, PUMP_WORDS)
      );
  }
}

/** True for a pool circuit that is on while the spa has taken the pump that both share. */
export function isPausedForSpa(control: Control, state: ControllerState): boolean {
  const hasSpaTakenPump =
    findBody(state, 'spa')?.isCirculating === true && findBody(state, 'pool')?.isCirculating === false;
  return (
    control.role === 'poolCirculation' && control.isOn === true && !state.hasDualSetpoints && hasSpaTakenPump
  );
}
