import { mayBeDelayed } from '../circuits/delays';
import type { Command } from '../command';
import { findBody, findCircuit, type Body, type ControllerState } from '../controllerState';

export type Spa = Body & { circuitId: number };

/** With dual setpoints the body of kind 'spa' is the pool's high setpoint, not a spa. */
export function findSpa(state: ControllerState): Spa | null {
  const body = findBody(state, 'spa');
  return body && body.circuitId !== null && !state.hasDualSetpoints
    ? { ...body, circuitId: body.circuitId }
    : null;
}

/** True when the spa's circuit is known to be off, and no delay is about to start it. */
export function isSpaStopped(circuitId: number, state: ControllerState): boolean {
  return findCircuit(state, circuitId)?.isOn === false && !mayBeDelayed(state, circuitId);
}

export function isSpaHeatMode(command: Command): command is Command & { type: 'setHeatMode'; body: 'spa' } {
  return command.type === 'setHeatMode' && command.body === 'spa';
}
