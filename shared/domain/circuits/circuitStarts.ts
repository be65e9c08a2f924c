import { findCircuit } from '../controllerState';
import { isContinuous, type StateObservation } from '../observation';

/** Epoch milliseconds by circuit id, for the circuits that the app saw start and has watched ever since. */
export type CircuitStarts = Partial<Record<number, number>>;

/** A gap discards every start, because a circuit that was switched off and on meanwhile has a new egg timer. */
export function recordCircuitStarts(starts: CircuitStarts, observation: StateObservation): CircuitStarts {
  const { state, previousState, now } = observation;
  const nextStarts: CircuitStarts = {};
  if (!previousState || !isContinuous(observation)) {
    return nextStarts;
  }
  for (const { controllerId, isOn } of state.circuits) {
    const wasOff = findCircuit(previousState, controllerId)?.isOn === false;
    const startedAt = wasOff ? now : starts[controllerId];
    if (isOn && startedAt !== undefined) {
      nextStarts[controllerId] = startedAt;
    }
  }
  return nextStarts;
}
