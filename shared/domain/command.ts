import { mayBeDelayed } from './circuits/delays';
import {
  findBody,
  findCircuit,
  type Body,
  type BodyKind,
  type ControllerState,
  type HeatMode,
} from './controllerState';
import { validateTarget } from './target';
import type { TemperatureUnit } from './temperature';

/** A command carries an absolute value, never a toggle or a step. */
export type Command =
  | { type: 'setCircuit'; circuitId: number; isOn: boolean }
  | { type: 'setTarget'; body: BodyKind; targetTemp: number; unit: TemperatureUnit }
  | { type: 'setHeatMode'; body: BodyKind; heatMode: HeatMode };

export interface PendingCommand {
  command: Command;
  /** 'delayed': written, and the controller reports a valve or cool-down delay for the circuit. */
  stage: 'queued' | 'written' | 'delayed';
}

export interface CommandViolation {
  code: 'unknownCircuit' | 'unknownBody' | 'unsupportedHeatMode' | 'targetOutOfRange' | 'unitMismatch';
  message: string;
}

/** Commands with the same key set the same value, so a later one supersedes an earlier one. */
export function getCommandKey(command: Command): string {
  return `${command.type}:${command.type === 'setCircuit' ? command.circuitId : command.body}`;
}

export function isCommandApplied(command: Command, state: ControllerState): boolean {
  switch (command.type) {
    case 'setCircuit':
      return findCircuit(state, command.circuitId)?.isOn === command.isOn;
    case 'setTarget':
      return (
        state.controllerUnits === command.unit &&
        findBody(state, command.body)?.targetTemp === command.targetTemp
      );
    case 'setHeatMode':
      return findBody(state, command.body)?.heatMode === command.heatMode;
  }
}

export function isCommandDelayed(command: Command, state: ControllerState): boolean {
  return command.type === 'setCircuit' && mayBeDelayed(state, command.circuitId);
}

/** Returns `body` with the target and heat mode that `pendingCommands` request. */
export function applyPendingCommands(body: Body, pendingCommands: PendingCommand[]): Body {
  let { targetTemp, heatMode } = body;
  for (const { command } of pendingCommands) {
    if (command.type === 'setTarget' && command.body === body.kind) {
      targetTemp = command.targetTemp;
    } else if (command.type === 'setHeatMode' && command.body === body.kind) {
      heatMode = command.heatMode;
    }
  }
  return { ...body, targetTemp, heatMode };
}

/** Returns the reason why `command` must not be written to a controller in `state`, or null. */
export function validateCommand(command: Command, state: ControllerState): CommandViolation | null {
  if (command.type === 'setCircuit') {
    return findCircuit(state, command.circuitId)
      ? null
      : { code: 'unknownCircuit', message: `circuitId ${command.circuitId} is not on this controller` };
  }
  const body = findBody(state, command.body);
  if (!body) {
    return { code: 'unknownBody', message: `body ${command.body} is not on this controller` };
  }
  return command.type === 'setTarget'
    ? validateTarget(command, body, state.controllerUnits)
    : validateHeatMode(command.heatMode, body);
}

export function validateHeatMode(heatMode: HeatMode, body: Body): CommandViolation | null {
  if (body.supportedHeatModes.includes(heatMode)) {
    return null;
  }
  const message = `heatMode ${heatMode} is not one of ${body.supportedHeatModes.join(', ')}`;
  return { code: 'unsupportedHeatMode', message };
}
