import type { ControllerState } from './controllerState';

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
