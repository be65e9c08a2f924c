import { findCircuit, isBodyFunction, type ControllerState } from '../controllerState';

export function hasActiveDelay(state: ControllerState): boolean {
  return state.unattributedDelay !== null || state.circuits.some((circuit) => circuit.isDelayed);
}

/** True when the circuit has a delay, or is of a kind that `state.unattributedDelay` can postpone. */
export function mayBeDelayed(state: ControllerState, circuitId: number): boolean {
  const circuit = findCircuit(state, circuitId);
  if (!circuit || state.unattributedDelay === null) {
    return circuit?.isDelayed ?? false;
  }
  return isBodyFunction(circuit.function) || (circuit.isCleaner && state.unattributedDelay === 'valve');
}
