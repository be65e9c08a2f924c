import type { Body, BodyKind } from './controllerState';
import { convertForDisplay, type TemperatureUnit } from './temperature';

/** The highest water temperature that the app sends, whatever the controller allows. */
const MAX_SAFE_TARGET: Record<TemperatureUnit, number> = { F: 104, C: 40 };

/** Offered in place of a target that is unknown. */
const USUAL_TARGETS: Record<BodyKind, Record<TemperatureUnit, number>> = {
  pool: { F: 80, C: 27 },
  spa: { F: 100, C: 38 },
};

export type TargetLimits = Pick<Body, 'minTarget' | 'maxTarget'>;
type BodyTarget = TargetLimits & Pick<Body, 'kind' | 'targetTemp'>;

export interface TargetViolation {
  code: 'targetOutOfRange' | 'unitMismatch';
  message: string;
}

export function getTargetLimits(body: TargetLimits, controllerUnit: TemperatureUnit): TargetLimits {
  return { minTarget: body.minTarget, maxTarget: Math.min(body.maxTarget, MAX_SAFE_TARGET[controllerUnit]) };
}

/** Returns the body's target, or a usual one when that is unknown, moved into the limits that the app may send. */
export function clampTarget(body: BodyTarget, controllerUnit: TemperatureUnit): number {
  const { minTarget, maxTarget } = getTargetLimits(body, controllerUnit);
  const targetTemp = body.targetTemp ?? USUAL_TARGETS[body.kind][controllerUnit];
  return Math.min(Math.max(targetTemp, minTarget), maxTarget);
}

export function validateTarget(
  { targetTemp, unit }: { targetTemp: number; unit: TemperatureUnit },
  body: TargetLimits,
  controllerUnit: TemperatureUnit,
): TargetViolation | null {
  if (unit !== controllerUnit) {
    return { code: 'unitMismatch', message: `unit ${unit} differs from controllerUnits ${controllerUnit}` };
  }
  const { minTarget, maxTarget } = getTargetLimits(body, controllerUnit);
  if (!Number.isInteger(targetTemp) || targetTemp < minTarget || targetTemp > maxTarget) {
    const message = `targetTemp ${targetTemp} is not a whole number in ${minTarget}..${maxTarget} °${unit}`;
    return { code: 'targetOutOfRange', message };
  }
  return null;
}

export interface TargetOption {
  /** The value to send, in the controller's unit. */
  targetTemp: number;
  displayTemp: number;
}

/** Lists the selectable targets in ascending order. Neighbours differ in both `targetTemp` and `displayTemp`. */
export function listTargetOptions(
  body: TargetLimits,
  controllerUnit: TemperatureUnit,
  displayUnit: TemperatureUnit,
): TargetOption[] {
  const { minTarget, maxTarget } = getTargetLimits(body, controllerUnit);
  const options: TargetOption[] = [];
  for (let targetTemp = minTarget; targetTemp <= maxTarget; targetTemp += 1) {
    const displayTemp = convertForDisplay(targetTemp, controllerUnit, displayUnit);
    // Up to two °F values display as one °C value; keep the one that converts back to itself.
    if (convertForDisplay(displayTemp, displayUnit, controllerUnit) === targetTemp) {
      options.push({ targetTemp, displayTemp });
    }
  }
  return options;
}

/** Returns the selectable target that is nearest to `temperature`. Both are in the controller's unit. */
export function findNearestTarget(
  body: TargetLimits,
  temperature: number,
  controllerUnit: TemperatureUnit,
  displayUnit: TemperatureUnit,
): number | null {
  const getDistance = ({ targetTemp }: TargetOption): number => Math.abs(targetTemp - temperature);
  const options = listTargetOptions(body, controllerUnit, displayUnit);
  return options.sort((first, second) => getDistance(first) - getDistance(second))[0]?.targetTemp ?? null;
}

/** Returns the target one step above (1) or below (-1) `targetTemp` in the controller's unit, or null at a limit. */
export function stepTarget(
  body: BodyTarget,
  direction: 1 | -1,
  controllerUnit: TemperatureUnit,
  displayUnit: TemperatureUnit,
): number | null {
  if (body.targetTemp === null) {
    return clampTarget(body, controllerUnit);
  }
  const options = listTargetOptions(body, controllerUnit, displayUnit);
  const displayTemp = convertForDisplay(body.targetTemp, controllerUnit, displayUnit);
  const nextOption =
    direction === 1
      ? options.find((option) => option.displayTemp > displayTemp)
      : options.reverse().find((option) => option.displayTemp < displayTemp);
  return nextOption?.targetTemp ?? null;
}
