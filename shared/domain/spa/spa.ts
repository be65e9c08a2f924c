import { findBody, type Body, type ControllerState } from '../controllerState';

export type Spa = Body & { circuitId: number };

export type SpaWithTarget = Spa & { targetTemp: number };

/** With dual setpoints the body of kind 'spa' is the pool's high setpoint, not a spa. */
export function findSpa(state: ControllerState): Spa | null {
  const body = findBody(state, 'spa');
  return body && body.circuitId !== null && !state.hasDualSetpoints
    ? { ...body, circuitId: body.circuitId }
    : null;
}
