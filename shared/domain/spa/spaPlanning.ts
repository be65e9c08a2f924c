import { getEggTimerSlotChange, type EggTimer } from '../circuits/eggTimer';
import type { ControllerState } from '../controllerState';
import type { Schedule, ScheduleDefinition, ScheduleList } from '../schedules/schedule';
import { listOccurrences } from '../schedules/scheduleRuns';
import { countFreeSlots, isLiteModel } from '../schedules/scheduleSlots';
import { validateTarget } from '../target';
import type { TemperatureUnit } from '../temperature';
import { fromControllerWallClockMs, toControllerWallClockMs, type ClockOffset } from '../time/clockOffset';
import type { TimeInterval } from '../time/timeInterval';
import { floorToDay, HOUR_MS, MINUTE_MS, MINUTES_PER_DAY, roundToMinute } from '../time/timeUnits';
import { getWeekdayAt } from '../time/wallClockTime';
import type { Spa } from './spa';
import type { SpaPlan } from './spaPlan';
import { findWarmUpHeatMode } from './spaSequence';

// Every time in this module is controller wall-clock time, on the axis of `toWallClockMs`.

/** A record that arrives after its start waits a week, and adapters have taken 20 s for one write. */
const MIN_START_DELAY_MINUTES = 5;

/** With a clock this far off, the weekday that the owner picks is another day. */
const MAX_DRIFT_MS = 12 * HOUR_MS;

const MARGIN_FACTOR = 1.25;
const MARGIN_MINUTES = 5;
const START_STEP_MINUTES = 5;

/** What the owner chose. */
export interface SpaPlanDraft {
  /** Within seven days, counting today: a run-once record has a weekday and no date. */
  readyMs: number;
  targetTemp: number;
  unit: TemperatureUnit;
  eggTimer: EggTimer;
  /** The expected duration of the warm-up, without a margin. */
  warmUpMinutes: number;
}

interface SpaPlanContext {
  state: ControllerState;
  spa: Spa;
  list: ScheduleList;
  clockOffset: ClockOffset;
  controllerMs: number;
}

export type SpaPlanRefusal =
  | { cause: 'wrongClock' | 'noSlot' | 'noSlotForTimer' | 'endlessTimer' | 'timerTooShort' | 'invalidTarget' }
  | { cause: 'startTooSoon'; startMs: number }
  | { cause: 'overlap'; interval: TimeInterval };

/** The PL4 and PSL4 have no run-once programs. */
export function hasRunOnce({ model }: ControllerState): boolean {
  return !isLiteModel(model);
}

/** Returns the warm-up's duration with a margin, so that the spa is early rather than late. */
function getLeadMinutes(warmUpMinutes: number): number {
  const minutes = warmUpMinutes * MARGIN_FACTOR + MARGIN_MINUTES;
  return Math.ceil(minutes / START_STEP_MINUTES) * START_STEP_MINUTES;
}

export function getPlanStartMs({ readyMs, warmUpMinutes }: SpaPlanDraft, clockOffset: ClockOffset): number {
  return addElapsedMinutes(readyMs, -getLeadMinutes(warmUpMinutes), clockOffset);
}

/** Returns when `eggTimer` ends a run that starts at `startMs`, or null when it never does. */
export function getPlanEndMs(startMs: number, eggTimer: EggTimer, clockOffset: ClockOffset): number | null {
  return eggTimer === 'never' ? null : addElapsedMinutes(startMs, eggTimer, clockOffset);
}

/** Returns the plan to write for `draft`, or the reason why it must not be written. */
export function planSpaRun(
  draft: SpaPlanDraft,
  { state, spa, list, clockOffset, controllerMs }: SpaPlanContext,
): { plan: SpaPlan } | { refusal: SpaPlanRefusal } {
  if (Math.abs(clockOffset.driftMs) >= MAX_DRIFT_MS) {
    return { refusal: { cause: 'wrongClock' } };
  }
  const freeCount = countFreeSlots(list, spa.circuitId, state);
  if (1 + getEggTimerSlotChange(list, spa.circuitId, draft.eggTimer) > freeCount) {
    return { refusal: { cause: freeCount === 0 ? 'noSlot' : 'noSlotForTimer' } };
  }
  const startMs = getPlanStartMs(draft, clockOffset);
  if (startMs - controllerMs < MIN_START_DELAY_MINUTES * MINUTE_MS) {
    return { refusal: { cause: 'startTooSoon', startMs } };
  }
  const endMs = getPlanEndMs(startMs, draft.eggTimer, clockOffset);
  if (endMs === null || endMs <= draft.readyMs) {
    return { refusal: { cause: endMs === null ? 'endlessTimer' : 'timerTooShort' } };
  }
  const [interval] = list.schedules
    .filter(({ circuitId }) => circuitId === spa.circuitId)
    .flatMap((schedule) => listOccurrences(withRunEnd(schedule, endMs - startMs), { startMs, endMs }));
  if (interval) {
    return { refusal: { cause: 'overlap', interval } };
  }
  if (validateTarget(draft, spa, state.controllerUnits)) {
    return { refusal: { cause: 'invalidTarget' } };
  }
  const definition = buildDefinition({ startMs, endMs }, draft.targetTemp, spa);
  const enablesHeat = spa.heatMode === 'off';
  return {
    plan: { definition, startMs, readyMs: draft.readyMs, scheduleId: null, enablesHeat, isDiscarded: false },
  };
}

/**
 * Returns the run-once record of `run`. It names a heat mode even when the spa has it already, because the mode can
 * change before the start. The effect of its stop field is unknown, so that agrees with the egg timer.
 */
function buildDefinition(run: TimeInterval, targetTemp: number, spa: Spa): ScheduleDefinition {
  const heatMode = spa.heatMode === 'off' ? findWarmUpHeatMode(spa) : spa.heatMode;
  return {
    kind: 'runOnce',
    circuitId: spa.circuitId,
    days: [getWeekdayAt(run.startMs)],
    startMinute: getMinuteOfDay(run.startMs),
    endMinute: getMinuteOfDay(run.endMs),
    heatMode: heatMode === undefined || heatMode === 'other' ? null : heatMode,
    heatSetpoint: targetTemp,
  };
}

/** The egg timer, of `eggTimerMs`, ends a run-once record's run, whatever its stop field holds. */
function withRunEnd(schedule: Schedule, eggTimerMs: number): Schedule {
  const endMinute = (schedule.startMinute + eggTimerMs / MINUTE_MS) % MINUTES_PER_DAY;
  return schedule.kind === 'runOnce' ? { ...schedule, endMinute } : schedule;
}

/** Differs from a plain sum across a daylight saving transition, and never gives a time that the clock skips. */
function addElapsedMinutes(wallClockMs: number, minutes: number, clockOffset: ClockOffset): number {
  const epochMs = fromControllerWallClockMs(wallClockMs, clockOffset) + minutes * MINUTE_MS;
  return roundToMinute(toControllerWallClockMs(epochMs, clockOffset));
}

function getMinuteOfDay(wallClockMs: number): number {
  return (wallClockMs - floorToDay(wallClockMs)) / MINUTE_MS;
}
