import { isPoolCirculation } from '../circuits/circulation';
import type { Control } from '../circuits/control';
import type { ControllerState } from '../controllerState';
import { mergeIntervals, type TimeInterval } from '../time/timeInterval';
import type { ControlForecast } from './upcomingChanges';

/**
 * Returns the controller wall-clock time at which the last circuit that runs the pump stops: `controllerMs` when none
 * is on, and Infinity when no stop is certain.
 */
export function getCirculationStopMs(
  forecasts: ControlForecast<Control>[],
  state: ControllerState,
  controllerMs: number,
): number {
  const runs = forecasts
    .filter(({ control }) => control.category === 'spa' || isPoolCirculation(control, state))
    .flatMap((forecast) => listRuns(forecast, controllerMs));
  return mergeIntervals(runs).find(({ startMs }) => startMs <= controllerMs)?.endMs ?? controllerMs;
}

/** A run whose stop `changes` omits has no end. */
function listRuns({ control, changes }: ControlForecast<Control>, controllerMs: number): TimeInterval[] {
  const switches = [{ isOn: control.isOn !== false, atMs: controllerMs }, ...changes];
  return switches.flatMap(({ isOn, atMs }, index) => {
    const nextSwitch = switches[index + 1];
    return isOn ? [{ startMs: atMs, endMs: nextSwitch?.isOn === false ? nextSwitch.atMs : Infinity }] : [];
  });
}
