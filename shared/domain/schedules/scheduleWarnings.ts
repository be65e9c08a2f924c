import { isPoolCirculation } from '../circuits/circulation';
import type { Control } from '../circuits/control';
import { findBody, type ControllerState } from '../controllerState';
import { isOverlapping, mergeIntervals, type TimeInterval } from '../time/timeInterval';
import { DAY_MS, WEEK_MS } from '../time/timeUnits';
import { UNKNOWN_CIRCUIT_ID, WEEKDAYS, type Schedule, type Weekday } from './schedule';
import { listOccurrences, listScheduleRuns } from './scheduleRuns';

export type ScheduleWarning =
  | { type: 'noCirculation'; days: Weekday[] }
  /** `days` are the start days of the cleaner's runs that circulation does not cover in full. */
  | { type: 'cleanerWithoutCirculation'; circuitId: number; days: Weekday[] };

/** Recurring schedules repeat weekly, so any week that begins on a Monday gives the same warnings. */
const MONDAY_MS = Date.UTC(2024, 0, 1);

/**
 * Returns no warning without a recurring schedule, because such a pool may run from the pump's own timer, nor when an
 * unrecognized record, such as one that ends at sunset, may run the circulation.
 */
export function listScheduleWarnings(
  schedules: Schedule[],
  controls: Control[],
  state: ControllerState,
): ScheduleWarning[] {
  const recurringSchedules = schedules.filter((schedule) => schedule.kind === 'recurring');
  const circulationControls = controls.filter(
    (control) =>
      isPoolCirculation(control, state) || (control.category === 'spa' && !findBody(state, 'pool')),
  );
  const possibleCircuitIds = [
    UNKNOWN_CIRCUIT_ID,
    ...circulationControls.flatMap(({ circuitIds }) => circuitIds),
  ];
  const hasUnknownCirculation = schedules.some(
    ({ kind, circuitId }) => kind === 'unrecognized' && possibleCircuitIds.includes(circuitId),
  );
  if (recurringSchedules.length === 0 || hasUnknownCirculation) {
    return [];
  }
  const selectSchedules = (control: Control): Schedule[] =>
    recurringSchedules.filter((schedule) => control.circuitIds.includes(schedule.circuitId));
  const circulationSchedules = circulationControls.flatMap(selectSchedules);
  const circulation = mergeIntervals(
    listScheduleRuns(circulationSchedules, { startMs: MONDAY_MS, endMs: MONDAY_MS + WEEK_MS + DAY_MS }),
  );
  const isCovered = ({ startMs, endMs }: TimeInterval): boolean =>
    circulation.some((interval) => interval.startMs <= startMs && endMs <= interval.endMs);

  const idleDays = filterDays((day) => !circulation.some((interval) => isOverlapping(interval, day)));
  const cleanerWarnings = controls
    .filter((control) => control.category === 'cleaner')
    .map((control): ScheduleWarning => {
      const cleanerSchedules = selectSchedules(control);
      const days = filterDays((day) =>
        cleanerSchedules
          .flatMap((schedule) => listOccurrences(schedule, day))
          .some((occurrence) => occurrence.startMs >= day.startMs && !isCovered(occurrence)),
      );
      return { type: 'cleanerWithoutCirculation', circuitId: Number(control.controlId), days };
    });
  const warnings: ScheduleWarning[] = [{ type: 'noCirculation', days: idleDays }, ...cleanerWarnings];
  return warnings.filter(({ days }) => days.length > 0);
}

function filterDays(predicate: (day: TimeInterval) => boolean): Weekday[] {
  return WEEKDAYS.filter((_weekday, index) => {
    const startMs = MONDAY_MS + index * DAY_MS;
    return predicate({ startMs, endMs: startMs + DAY_MS });
  });
}
