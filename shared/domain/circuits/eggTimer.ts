import { z } from 'zod';
import type { Circuit, ControllerState } from '../controllerState';
import type { ScheduleList } from '../schedules/schedule';
import { countFreeSlots } from '../schedules/scheduleSlots';
import { MINUTES_PER_DAY } from '../time/timeUnits';

/** Every circuit has this egg timer until the owner changes it. It occupies no schedule slot. */
export const DEFAULT_EGG_TIMER_MINUTES = 720;
export const MAX_EGG_TIMER_MINUTES = MINUTES_PER_DAY - 1;

/** The minutes after which the controller switches off a manual or run-once run of a circuit. */
export const eggTimerSchema = z.union([z.int().min(1).max(MAX_EGG_TIMER_MINUTES), z.literal('never')]);
export type EggTimer = z.infer<typeof eggTimerSchema>;

export function getListedEggTimer(list: ScheduleList, circuitId: number): EggTimer {
  const record = list.schedules.find(
    (schedule) => schedule.kind === 'eggTimer' && schedule.circuitId === circuitId,
  );
  return record ? (record.eggTimerMinutes ?? 'never') : DEFAULT_EGG_TIMER_MINUTES;
}

/** Returns null when it is unknown. Only `list` tells 'never' from unknown: `circuit` has null for both. */
export function findEggTimer(circuit: Circuit, list: ScheduleList | null): EggTimer | null {
  const isNever = list !== null && getListedEggTimer(list, circuit.controllerId) === 'never';
  return circuit.eggTimerMinutes ?? (isNever ? 'never' : null);
}

/** Returns how many more slots are used once the circuit has `eggTimer`: -1, 0 or 1. */
export function getEggTimerSlotChange(list: ScheduleList, circuitId: number, eggTimer: EggTimer): number {
  const countSlots = (value: EggTimer): number => (value === DEFAULT_EGG_TIMER_MINUTES ? 0 : 1);
  return countSlots(eggTimer) - countSlots(getListedEggTimer(list, circuitId));
}

export function hasSlotForEggTimer(
  list: ScheduleList,
  circuitId: number,
  eggTimer: EggTimer,
  state: ControllerState,
): boolean {
  return getEggTimerSlotChange(list, circuitId, eggTimer) <= countFreeSlots(list, circuitId, state);
}
