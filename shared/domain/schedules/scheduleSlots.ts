import type { ControllerState } from '../controllerState';
import type { Schedule, ScheduleList } from './schedule';

/** An EasyTouch counts a circuit's egg timer and run-once records among its programs. */
export const MAX_EASYTOUCH_CIRCUIT_PROGRAM_COUNT = 9;

/** The EasyTouch PL4 and PSL4. */
export function isLiteModel(model: string): boolean {
  return /PS?L4$/.test(model);
}

export function countEggTimers({ schedules }: ScheduleList): number {
  return schedules.filter(({ kind }) => kind === 'eggTimer').length;
}

export function hasFreeCircuitProgram(
  list: ScheduleList,
  circuitId: number,
  state: ControllerState,
): boolean {
  return countFreeCircuitPrograms(list, circuitId, state) > 0;
}

/** Returns how many more schedules, run-once records and egg timers the circuit can have. */
export function countFreeSlots(list: ScheduleList, circuitId: number, state: ControllerState): number {
  const freeCount = list.totalSlotCount - list.schedules.length;
  return Math.max(0, Math.min(freeCount, countFreeCircuitPrograms(list, circuitId, state)));
}

/** An adapter lists more records than the controller has slots. Those with the highest ids get none, and never run. */
export function listSurplusSchedules(list: ScheduleList): Schedule[] {
  return list.schedules
    .filter(({ kind }) => kind !== 'eggTimer')
    .sort((first, second) => first.controllerScheduleId - second.controllerScheduleId)
    .slice(Math.max(0, list.totalSlotCount - countEggTimers(list)));
}

function countFreeCircuitPrograms(list: ScheduleList, circuitId: number, state: ControllerState): number {
  const programCount = list.schedules.filter((schedule) => schedule.circuitId === circuitId).length;
  return state.model.startsWith('EasyTouch') ? MAX_EASYTOUCH_CIRCUIT_PROGRAM_COUNT - programCount : Infinity;
}

export function listRunnableSchedules(list: ScheduleList): Schedule[] {
  const surplusSchedules = listSurplusSchedules(list);
  return list.schedules.filter((schedule) => !surplusSchedules.includes(schedule));
}
