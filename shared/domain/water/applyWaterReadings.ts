import type { Body } from '../controllerState';
import type { BodyWater } from './waterReadings';

/** Returns `body` with its own readings in place of the controller's. */
export function applyWaterReadings(body: Body, { measuringUntil, lastReading }: BodyWater): Body {
  const isMeasuring = measuringUntil !== null;
  return {
    ...body,
    currentTemp: isMeasuring ? null : body.currentTemp,
    // A state that release 1.0.0 cached has no `lastReading` until the first status.
    lastTemp: lastReading?.temp ?? (isMeasuring ? null : body.lastTemp),
  };
}
