import type { CircuitStarts } from '../circuits/circuitStarts';
import { getLatestStopMs } from '../circuits/circuitStop';
import type { Control } from '../circuits/control';
import { mayBeDelayed } from '../circuits/delays';
import type { Circuit, ControllerState } from '../controllerState';
import { toControllerWallClockMs, type ClockOffset } from '../time/clockOffset';
import { mergeIntervals, type TimeInterval } from '../time/timeInterval';
import { MINUTE_MS, WEEK_MS } from '../time/timeUnits';
import type { Schedule, ScheduleList } from './schedule';
import { hasKnownRuns, listOccurrences, listScheduleRuns } from './scheduleRuns';

/** A circuit that was seen to start this close to a schedule's start was started by that schedule. */
const SCHEDULED_START_TOLERANCE_MS = 90_000;

type ControlState = Pick<Control, 'circuitIds' | 'isOn'>;

export interface ControlChange {
  isOn: boolean;
  /** Controller wall-clock time. */
  atMs: number;
  /** A schedule makes this change, but an egg timer may switch the control off before it. */
  mayStopEarlier?: boolean;
}

/** A circuit that is on will have stopped by `atMs`, in controller wall-clock time. */
interface CircuitStop {
  atMs: number;
  isExact: boolean;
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
export function listControlChanges(control: ControlState, input: ForecastInput): ControlChange[] {
  const { state, scheduleList, controllerMs } = input;
  const schedules = scheduleList.schedules.filter(
    ({ circuitId, kind }) => control.circuitIds.includes(circuitId) && kind !== 'eggTimer',
  );
  // Schedules beyond the controller's slots never run, and the list does not say which those are.
  const isOverfull = scheduleList.schedules.length > scheduleList.totalSlotCount;
  const hasSpecialSchedule = !schedules.every(hasKnownRuns);
  if (control.isOn === null || hasSpecialSchedule || (isOverfull && schedules.length > 0)) {
    return [];
  }
  const circuits = state.circuits.filter(({ controllerId }) => control.circuitIds.includes(controllerId));
  const window = { startMs: controllerMs, endMs: controllerMs + WEEK_MS };
  const occurrences = schedules.flatMap((schedule) => listOccurrences(schedule, window));
  // A schedule does not restart a circuit that was switched off during its current occurrence.
  const runs = mergeIntervals(occurrences.filter(({ startMs }) => control.isOn || startMs > controllerMs));
  const stops = circuits.filter(({ isOn }) => isOn).map((circuit) => getStop(circuit, schedules, input));
  const changes = listChanges(stops, runs, controllerMs).filter(({ atMs }) => atMs < window.endMs);
  // Freeze protection keeps equipment running past its stop time, and the status does not say which.
  const mayKeepRunning =
    state.isFreezeProtectionOn && circuits.some((circuit) => circuit.function !== 'light');
  return mayKeepRunning ? changes.slice(0, control.isOn ? 0 : 1) : changes;
}

/** Returns the change that ends the control's present state, when that one is certain. */
export function findNextChange({
  control,
  changes,
}: ControlForecast<ControlState>): ControlChange | undefined {
  const [change] = changes;
  return change?.isOn === control.isOn || change?.mayStopEarlier ? undefined : change;
}

export interface ControlForecast<Item extends ControlState> {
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

/** Lists the end of the present run, whose circuits have `stops`, and the scheduled `runs` that follow it. */
function listChanges(stops: CircuitStop[], runs: TimeInterval[], controllerMs: number): ControlChange[] {
  const lastStopMs = Math.max(controllerMs, ...stops.map(({ atMs }) => atMs));
  // The schedule of another circuit of a group can start before the last one stops.
  const endingRun = runs.find(({ startMs, endMs }) => startMs <= lastStopMs && lastStopMs <= endMs);
  const offMs = endingRun?.endMs ?? lastStopMs;
  const isExact = offMs === lastStopMs && stops.every((stop) => stop.isExact);
  const laterChanges = runs
    .filter(({ startMs }) => startMs > offMs)
    .flatMap(({ startMs, endMs }) => [
      { isOn: true, atMs: startMs },
      { isOn: false, atMs: endMs },
    ]);
  return stops.length > 0 && (isExact || endingRun)
    ? [{ isOn: false, atMs: offMs, mayStopEarlier: !isExact }, ...laterChanges]
    : laterChanges;
}

function getStop(circuit: Circuit, schedules: Schedule[], input: ForecastInput): CircuitStop {
  const { state, starts, clockOffset, controllerMs } = input;
  const { controllerId, eggTimerMinutes } = circuit;
  const [run] = listScheduleRuns(
    schedules.filter(({ circuitId }) => circuitId === controllerId),
    { startMs: controllerMs, endMs: controllerMs + WEEK_MS },
  );
  const eggTimerMs = (eggTimerMinutes ?? Infinity) * MINUTE_MS;
  // A circuit whose start is unknown has at most one whole egg timer left.
  const latestStopMs = run?.isEndless ? Infinity : getLatestStopMs(controllerMs + eggTimerMs, run);
  const startedAt = starts[controllerId];
  if (run?.isEndless || mayBeDelayed(state, controllerId)) {
    return { atMs: latestStopMs, isExact: false };
  }
  const isRunInProgress = run !== undefined && run.startMs <= controllerMs;
  if (startedAt === undefined || eggTimerMinutes === null) {
    return { atMs: latestStopMs, isExact: isRunInProgress };
  }
  const eggTimerEndMs = toControllerWallClockMs(startedAt + eggTimerMs, clockOffset);
  if (!run || eggTimerEndMs < run.startMs) {
    const isOverdue = eggTimerEndMs < controllerMs;
    return { atMs: isOverdue ? latestStopMs : eggTimerEndMs, isExact: !isOverdue };
  }
  const startMs = toControllerWallClockMs(startedAt, clockOffset);
  const isStartedBySchedule = Math.abs(startMs - run.startMs) <= SCHEDULED_START_TOLERANCE_MS;
  return { atMs: run.endMs, isExact: isStartedBySchedule || eggTimerEndMs >= run.endMs };
}
