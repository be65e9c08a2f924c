import { findCircuit, type ControllerState } from './controllerState';
import { MINUTE_MS } from './time/timeUnits';

/** Three poll intervals. After a longer gap the equipment may have switched without the app seeing it. */
const MAX_CONTINUOUS_GAP_MS = 15_000;

/** One live state, with the one before it. */
export interface StateObservation {
  state: ControllerState;
  previousState: ControllerState | null;
  /** Epoch milliseconds. */
  now: number;
  /** The time since `previousState`; Infinity without one. */
  gapMs: number;
}

/** A negative `gapMs` means that the phone's clock was set back. */
export function isContinuous({ gapMs }: StateObservation): boolean {
  return gapMs >= 0 && gapMs <= MAX_CONTINUOUS_GAP_MS;
}

/** False when the circuit's egg timer must have ended any run that was in progress before the gap. */
export function mayBeSameRun(circuitId: number | null, { state, gapMs }: StateObservation): boolean {
  const circuit = circuitId === null ? undefined : findCircuit(state, circuitId);
  return gapMs >= 0 && gapMs < (circuit?.eggTimerMinutes ?? Infinity) * MINUTE_MS;
}
