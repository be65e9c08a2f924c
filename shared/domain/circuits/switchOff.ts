import type { ControllerState } from '../controllerState';
import type { Schedule } from '../schedules/schedule';
import { isScheduleRunning } from '../schedules/scheduleRuns';
import { isPoolCirculation } from './circulation';
import type { Control } from './control';

interface SwitchOffInput {
  state: ControllerState;
  /** Null while the schedules are unknown. */
  schedules: Schedule[] | null;
  /** The controller's wall-clock time. */
  controllerMs: number;
}

/** Lists the controls, hidden ones included, that an owner would switch off at the end of an evening. */
export function listSwitchOffControls<Item extends Control>(
  controls: Item[],
  { state, schedules, controllerMs }: SwitchOffInput,
): Item[] {
  const mainCircuitIds = controls.flatMap(({ role, circuitIds }) => (role ? circuitIds : []));
  const isInMainControl = ({ role, circuitIds }: Control): boolean =>
    !role && circuitIds.some((circuitId) => mainCircuitIds.includes(circuitId));
  const mayBeWithinSchedule = ({ circuitIds }: Control): boolean =>
    schedules === null ||
    schedules.some(
      (schedule) =>
        schedule.kind === 'recurring' &&
        circuitIds.includes(schedule.circuitId) &&
        isScheduleRunning(schedule, controllerMs),
    );
  const isSpared = (control: Control): boolean =>
    control.category !== 'light' &&
    (state.isFreezeProtectionOn || isPoolCirculation(control, state) || mayBeWithinSchedule(control));
  // No status says in which direction a delay ends, so it counts as a start.
  const mayRun = ({ isOn, isDelayed }: Control): boolean => isOn === true || isDelayed;
  return controls.filter((control) => mayRun(control) && !isInMainControl(control) && !isSpared(control));
}
