import { findCircuit } from '../controllerState';
import { findNextChange, listControlChanges, type ForecastInput } from '../schedules/upcomingChanges';
import { fromControllerWallClockMs } from '../time/clockOffset';
import { MINUTE_MS } from '../time/timeUnits';
import { findSpa } from './spa';
import type { SpaSession } from './spaHeating';
import type { SpaReadiness } from './spaReadiness';

/** When the controller will switch the spa off. */
export interface SpaStop {
  /** Epoch milliseconds. */
  at: number;
  /** 'likely': unless the spa was restarted while the app was away. 'latest': it may stop earlier. */
  certainty: 'exact' | 'likely' | 'latest';
  /** 'replacedEggTimer': the one with which the spa started, since a longer one may apply only to the next run. */
  cause: 'schedule' | 'eggTimer' | 'replacedEggTimer';
}

/** Returns null when the spa never stops, or nothing says when. A `session` that is about to start counts as on. */
export function findSpaStop(session: SpaSession, input: ForecastInput): SpaStop | null {
  const { state, clockOffset } = input;
  const spa = findSpa(state);
  const circuit = spa && findCircuit(state, spa.circuitId);
  if (!circuit) {
    return null;
  }
  const isTimerChanged = session.eggTimerMinutes !== circuit.eggTimerMinutes;
  const isTimerLengthened = (session.eggTimerMinutes ?? Infinity) < (circuit.eggTimerMinutes ?? Infinity);
  const eggTimerMinutes = isTimerLengthened ? session.eggTimerMinutes : circuit.eggTimerMinutes;
  const control = { circuitIds: [circuit.controllerId], isOn: true };
  const [change] = listControlChanges(control, {
    ...input,
    state: { ...state, circuits: [{ ...circuit, isOn: true, eggTimerMinutes }] },
    starts: { [circuit.controllerId]: session.startedAt },
  });
  if (!change || change.isOn) {
    return null;
  }
  const at = fromControllerWallClockMs(change.atMs, clockOffset);
  const isExact = circuit.isOn && findNextChange({ control, changes: listControlChanges(control, input) });
  const isLikely = session.isStartSeen && !isTimerChanged && !change.mayStopEarlier;
  const eggTimerEndAt = session.startedAt + (eggTimerMinutes ?? Infinity) * MINUTE_MS;
  const eggTimerCause = isTimerLengthened ? 'replacedEggTimer' : 'eggTimer';
  return {
    at,
    certainty: isExact ? 'exact' : isLikely ? 'likely' : 'latest',
    cause: Math.abs(at - eggTimerEndAt) < MINUTE_MS ? eggTimerCause : 'schedule',
  };
}

export function isStoppingBeforeReady(readiness: SpaReadiness, stop: SpaStop | null): boolean {
  return readiness.phase === 'warming' && stop !== null && stop.at < readiness.readyAt;
}
