import { findCircuit } from '../controllerState';
import { isContinuous, type StateObservation } from '../observation';

/** Epoch milliseconds by circuit id, for the circuits that the app saw start and has watched ever since. */
export type CircuitStarts = Partial<Record<number, number>>;

/**
 * A gap discards every start, because a circuit that was switched off and on meanwhile has a new egg timer. A change of
 * the egg timer discards its circuit's start, because the controller may apply either value to the run in progress.
 */
export function recordCircuitStarts(starts: CircuitStarts, observation: StateObservation): CircuitStarts {
  const { state, previousState, now } = observation;
  const nextStarts: CircuitStarts = {};
  if (!previousState || !isContinuous(observation)) {
    return nextStarts;
  }
  for (const { controllerId, isOn, eggTimerMinutes } of state.circuits) {
    const previousCircuit = findCircuit(previousState, controllerId);
    const earlierStart =
      previousCircuit?.eggTimerMinutes === eggTimerMinutes ? starts[controllerId] : undefined;
    const startedAt = previousCircuit?.isOn === false ? now : earlierStart;
    if (isOn && startedAt !== undefined) {
      nextStarts[controllerId] = startedAt;
    }
  }
  return nextStarts;
}
