import { z } from 'zod';
import { getListedEggTimer } from '../circuits/eggTimer';
import { findCircuit, type ControllerState } from '../controllerState';
import { scheduleDefinitionSchema, type Schedule, type ScheduleList } from '../schedules/schedule';
import { hasDefinition } from '../schedules/scheduleComparison';
import { getDurationMinutes } from '../schedules/scheduleRuns';
import { floorToDay, MINUTE_MS, MINUTES_PER_DAY } from '../time/timeUnits';
import { isSpaStopped } from './spa';

// Every time in this module is controller wall-clock time, on the axis of `toWallClockMs`.

/** Identifies the plan's create among the schedule creates. */
export const SPA_PLAN_DRAFT_ID = 'spaPlan';

/** Bounds the difference between the computed start and the moment at which the controller acts on it. */
export const START_TOLERANCE_MS = 2 * MINUTE_MS;

/** The one run-once record that the app has written, or has tried to write. */
export const spaPlanSchema = z.object({
  definition: scheduleDefinitionSchema,
  startMs: z.number(),
  readyMs: z.number(),
  /** Null while the controller does not list the record. It stays from the start on, when the record is erased. */
  scheduleId: z.int().nullable(),
  /** The run will change the heat mode from the owner's Off, and no heat override records that yet. */
  enablesHeat: z.boolean(),
  /** The plan is cancelled or its run is over: only the deletion of its record remains. */
  isDiscarded: z.boolean(),
});
export type SpaPlan = z.infer<typeof spaPlanSchema>;

/** 'pending' is not known yet, and 'missing' was never written or was deleted elsewhere. */
export type SpaPlanStatus = 'pending' | 'planned' | 'started' | 'missing' | 'discarded';

export function getPlanStatus(plan: SpaPlan, isCreating: boolean, controllerMs: number): SpaPlanStatus {
  if (plan.isDiscarded) {
    return 'discarded';
  }
  if (plan.scheduleId === null) {
    return isCreating ? 'pending' : 'missing';
  }
  return controllerMs < plan.startMs ? 'planned' : 'started';
}

/** Ids are reused slots, so a record is the plan's only when every field matches. */
export function findPlanRecord(plan: SpaPlan, list: ScheduleList): Schedule | undefined {
  return list.schedules.find(
    (record) =>
      hasDefinition(record, plan.definition) &&
      (plan.scheduleId === null || plan.scheduleId === record.controllerScheduleId),
  );
}

export function mayHaveStarted(plan: SpaPlan, controllerMs: number): boolean {
  return controllerMs >= plan.startMs - START_TOLERANCE_MS;
}

export function isPastStart(plan: SpaPlan, controllerMs: number): boolean {
  return controllerMs >= plan.startMs + START_TOLERANCE_MS;
}

/** Returns `plan` with the `scheduleId` that a newly read `list` shows. */
export function applyScheduleList(plan: SpaPlan, list: ScheduleList, controllerMs: number): SpaPlan {
  const erasedId = mayHaveStarted(plan, controllerMs) ? plan.scheduleId : null;
  return { ...plan, scheduleId: findPlanRecord(plan, list)?.controllerScheduleId ?? erasedId };
}

/** True once the run has ended or was missed. A record that is still listed then would run the next week. */
export function isPlanOver(plan: SpaPlan, state: ControllerState, controllerMs: number): boolean {
  const isStopped = isPastStart(plan, controllerMs) && isSpaStopped(plan.definition.circuitId, state);
  return plan.scheduleId !== null && (isStopped || hasPlannedRunEnded(plan, controllerMs));
}

/**
 * True once there is nothing to report about a plan that the controller does not list. A running spa may be the plan's
 * own run, whose record was erased before the app had read it back.
 */
export function isMissingPlanObsolete(plan: SpaPlan, state: ControllerState, controllerMs: number): boolean {
  const isSpaOn = findCircuit(state, plan.definition.circuitId)?.isOn === true;
  return (isSpaOn && mayHaveStarted(plan, controllerMs)) || hasPlannedRunEnded(plan, controllerMs);
}

function hasPlannedRunEnded({ startMs, definition }: SpaPlan, controllerMs: number): boolean {
  return controllerMs >= startMs + getDurationMinutes(definition) * MINUTE_MS + START_TOLERANCE_MS;
}

/**
 * Returns `list` with the plan's record dated, so that forecasts include its run, also once the controller has erased
 * it. The run lasts as long as the spa's present egg timer.
 */
export function includePlanRun(list: ScheduleList, plan: SpaPlan | null): ScheduleList {
  if (!plan || plan.scheduleId === null) {
    return list;
  }
  const { definition, scheduleId, startMs } = plan;
  const eggTimer = getListedEggTimer(list, definition.circuitId);
  if (eggTimer === 'never') {
    return list;
  }
  const datedRecord: Schedule = {
    ...definition,
    kind: 'runOnce',
    endMinute: (definition.startMinute + eggTimer) % MINUTES_PER_DAY,
    runDayMs: floorToDay(startMs),
    controllerScheduleId: scheduleId,
    isSpecial: true,
    readOnly: true,
    eggTimerMinutes: null,
    isDefaultRecord: false,
  };
  const record = findPlanRecord(plan, list);
  return { ...list, schedules: [...list.schedules.filter((other) => other !== record), datedRecord] };
}
