import type { ControllerState } from '../controllerState';
import type { Schedule, ScheduleList } from './schedule';

/** An EasyTouch counts a circuit's egg timer and run-once records among its programs. */
export const MAX_EASYTOUCH_CIRCUIT_PROGRAM_COUNT = 9;

export function countEggTimers({ schedules }: ScheduleList): number {
  return schedules.filter(({ kind }) => kind === 'eggTimer').length;
}

export function hasFreeCircuitProgram(
  list: ScheduleList,
  circuitId: number,
  state: ControllerState,
): boolean {
  const programCount = list.schedules.filter((schedule) => schedule.circuitId === circuitId).length;
  return !state.model.startsWith('EasyTouch') || programCount < MAX_EASYTOUCH_CIRCUIT_PROGRAM_COUNT;
}

/** An adapter lists more records than the controller has slots. Those with the highest ids get none, and never run. */
export function listSurplusSchedules(list: ScheduleList): Schedule[] {
  return list.schedules
    .filter(({ kind }) => kind !== 'eggTimer')
    .sort((first, second) => first.controllerScheduleId - second.controllerScheduleId)
    .slice(Math.max(0, list.totalSlotCount - countEggTimers(list)));
}
