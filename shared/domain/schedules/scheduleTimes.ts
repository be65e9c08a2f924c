import type { Control, ControlCategory } from '../circuits/control';
import { findCircuitBody, type ControllerState } from '../controllerState';
import { MINUTES_PER_DAY } from '../time/timeUnits';
import type { ScheduleDefinition } from './schedule';
import { getDurationMinutes } from './scheduleRuns';

export type DailyTimes = Pick<ScheduleDefinition, 'startMinute' | 'endMinute'>;

export const DAYTIME_TIMES: DailyTimes = { startMinute: 9 * 60, endMinute: 17 * 60 };

const EVENING_TIMES: Partial<Record<ControlCategory, DailyTimes>> = {
  spa: { startMinute: 18 * 60, endMinute: 20 * 60 },
  jets: { startMinute: 19 * 60, endMinute: 20 * 60 },
  light: { startMinute: 19 * 60, endMinute: 23 * 60 },
};

const MAX_USUAL_SPA_MINUTES = 4 * 60;

/** Returns the times that a new schedule for `control` starts from. */
export function getDefaultTimes(control: Control | undefined, state: ControllerState): DailyTimes {
  // With dual setpoints, the spa circuit circulates the pool.
  const isPoolSetpoint = control?.category === 'spa' && state.hasDualSetpoints;
  return (control && !isPoolSetpoint && EVENING_TIMES[control.category]) || DAYTIME_TIMES;
}

/** Returns the end that keeps the duration of `times` from `startMinute`. Equal times are invalid, so their end stays. */
export function getShiftedEndMinute(times: DailyTimes, startMinute: number): number {
  return times.startMinute === times.endMinute
    ? times.endMinute
    : (startMinute + getDurationMinutes(times)) % MINUTES_PER_DAY;
}

/** The spa can heat for the whole run, even when `definition` leaves its heat mode unchanged. */
export function isLongSpaRun(definition: ScheduleDefinition, state: ControllerState): boolean {
  const isSpa = findCircuitBody(state, definition.circuitId)?.kind === 'spa' && !state.hasDualSetpoints;
  return isSpa && getDurationMinutes(definition) > MAX_USUAL_SPA_MINUTES;
}
