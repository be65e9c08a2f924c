import type { CircuitStarts } from '../circuits/circuitStarts';
import type { Control } from '../circuits/control';
import type { Circuit, ControllerState } from '../controllerState';
import { toControllerWallClockMs, type ClockOffset } from '../time/clockOffset';
import { mergeIntervals } from '../time/timeInterval';
import { MINUTE_MS, WEEK_MS } from '../time/timeUnits';
import type { Schedule, ScheduleList } from './schedule';
import { listOccurrences, listScheduleRuns } from './scheduleRuns';

/** A circuit that was seen to start this close to a schedule's start was started by that schedule. */
const SCHEDULED_START_TOLERANCE_MS = 90_000;

export interface ControlChange {
  isOn: boolean;
  /** Controller wall-clock time. */
  atMs: number;
}

export interface ForecastInput {
  /** A live state. */
  state: ControllerState;
  scheduleList: ScheduleList;
  starts: CircuitStarts;
  clockOffset: ClockOffset;
  /** The current minute, in controller wall-clock time. */
  controllerMs: number;
}

/** Lists the coming week's switches of `control`, in order. It omits those that are uncertain. */
export function listControlChanges(control: Control, input: ForecastInput): ControlChange[] {
  const { state, scheduleList, controllerMs } = input;
  const schedules = scheduleList.schedules.filter(
    ({ circuitId, kind }) => control.circuitIds.includes(circuitId) && kind !== 'eggTimer',
  );
  // Schedules beyond the controller's slots never run, and the list does not say which those are.
  const isOverfull = scheduleList.schedules.length > scheduleList.totalSlotCount;
  const hasSpecialSchedule = schedules.some(({ kind }) => kind !== 'recurring');
  if (control.isOn === null || hasSpecialSchedule || (isOverfull && schedules.length > 0)) {
    return [];
  }
  const circuits = state.circuits.filter(({ controllerId }) => control.circuitIds.includes(controllerId));
  const onCircuits = circuits.filter(({ isOn }) => isOn);
  const window = { startMs: controllerMs, endMs: controllerMs + WEEK_MS };
  const occurrences = schedules.flatMap((schedule) => listOccurrences(schedule, window));
  // A schedule does not restart a circuit that was switched off during its current occurrence.
  const runs = mergeIntervals(occurrences.filter(({ startMs }) => control.isOn || startMs > controllerMs));
  const stopTimes = onCircuits.map((circuit) => getStopMs(circuit, schedules, input));
  // A run with an uncertain stop has ended at the latest one whole egg timer from now.
  const latestStopTimes = onCircuits.map(
    ({ eggTimerMinutes }, index) =>
      stopTimes[index] ?? controllerMs + (eggTimerMinutes ?? Infinity) * MINUTE_MS,
  );
  const offSinceMs = Math.max(controllerMs, ...latestStopTimes);
  // Another circuit of a group can start before the last one stops.
  const isExtended = runs.some(({ startMs, endMs }) => startMs <= offSinceMs && endMs > offSinceMs);
  const hasKnownStop = control.isOn && !stopTimes.includes(null) && !isExtended;
  const scheduledChanges = runs
    .filter(({ startMs }) => startMs > offSinceMs)
    .flatMap(({ startMs, endMs }) => [
      { isOn: true, atMs: startMs },
      { isOn: false, atMs: endMs },
    ]);
  const changes = [...(hasKnownStop ? [{ isOn: false, atMs: offSinceMs }] : []), ...scheduledChanges].filter(
    ({ atMs }) => atMs < window.endMs,
  );
  // Freeze protection keeps equipment running past its stop time, and the status does not say which.
  const mayKeepRunning =
    state.isFreezeProtectionOn && circuits.some((circuit) => circuit.function !== 'light');
  return mayKeepRunning ? changes.slice(0, control.isOn ? 0 : 1) : changes;
}

/** Returns the change that ends the control's present state, when that one is certain. */
export function findNextChange({ control, changes }: ControlForecast<Control>): ControlChange | undefined {
  return changes[0]?.isOn === control.isOn ? undefined : changes[0];
}

export interface ControlForecast<Item extends Control> {
  control: Item;
  changes: ControlChange[];
}

/** Lists the soonest `maxCount` changes of all `forecasts`. A circuit of a group is represented by the group. */
export function listNextChanges<Item extends Control>(
  forecasts: ControlForecast<Item>[],
  maxCount: number,
): (ControlChange & { control: Item })[] {
  const groupedIds = forecasts.flatMap(({ control }) =>
    control.circuitIds.length > 1 ? control.circuitIds.map(String) : [],
  );
  return forecasts
    .filter(({ control }) => !groupedIds.includes(control.controlId))
    .flatMap(({ control, changes }) => changes.slice(0, maxCount).map((change) => ({ ...change, control })))
    .sort((first, second) => first.atMs - second.atMs)
    .slice(0, maxCount);
}

/** Returns when a circuit that is on will stop, or null when that is uncertain. */
function getStopMs(circuit: Circuit, schedules: Schedule[], input: ForecastInput): number | null {
  const { starts, clockOffset, controllerMs } = input;
  const [run] = listScheduleRuns(
    schedules.filter(({ circuitId }) => circuitId === circuit.controllerId),
    { startMs: controllerMs, endMs: controllerMs + WEEK_MS },
  );
  const scheduledStopMs = run && run.startMs <= controllerMs && !run.isEndless ? run.endMs : null;
  const startedAt = starts[circuit.controllerId];
  if (startedAt === undefined || circuit.eggTimerMinutes === null) {
    return scheduledStopMs;
  }
  const startMs = toControllerWallClockMs(startedAt, clockOffset);
  const eggTimerStopMs = toControllerWallClockMs(
    startedAt + circuit.eggTimerMinutes * MINUTE_MS,
    clockOffset,
  );
  if (!run || eggTimerStopMs < run.startMs) {
    return eggTimerStopMs >= controllerMs ? eggTimerStopMs : null;
  }
  // When a manual run's egg timer ends during a schedule, a controller setting decides which of them applies.
  const isStartedBySchedule = Math.abs(startMs - run.startMs) <= SCHEDULED_START_TOLERANCE_MS;
  return isStartedBySchedule || eggTimerStopMs >= run.endMs ? scheduledStopMs : null;
}
