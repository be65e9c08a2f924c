import { z } from 'zod';
import { mayBeDelayed } from './circuits/delays';
import {
  bodyKindSchema,
  findBody,
  findCircuit,
  heatModeSchema,
  type Body,
  type BodyKind,
  type ControllerState,
  type HeatMode,
} from './controllerState';
import { validateTarget } from './target';
import { temperatureUnitSchema } from './temperature';

/** A command carries an absolute value, never a toggle or a step. */
export const commandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setCircuit'), circuitId: z.number().int(), isOn: z.boolean() }),
  z.object({
    type: z.literal('setTarget'),
    body: bodyKindSchema,
    targetTemp: z.number(),
    unit: temperatureUnitSchema,
  }),
  z.object({ type: z.literal('setHeatMode'), body: bodyKindSchema, heatMode: heatModeSchema }),
]);
export type Command = z.infer<typeof commandSchema>;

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

/** True when `state` reports the value that `command` sets as unknown. */
export function isCommandValueUnknown(command: Command, state: ControllerState): boolean {
  switch (command.type) {
    case 'setCircuit':
      return findCircuit(state, command.circuitId)?.isOn === null;
    case 'setTarget':
      return findBody(state, command.body)?.targetTemp === null;
    case 'setHeatMode':
      return findBody(state, command.body)?.heatMode === null;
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
  switch (command.type) {
    case 'setCircuit':
      return findCircuit(state, command.circuitId)
        ? null
        : { code: 'unknownCircuit', message: `circuitId ${command.circuitId} is not on this controller` };
    case 'setTarget':
      return validateForBody(command.body, state, (body) =>
        validateTarget(command, body, state.controllerUnits),
      );
    case 'setHeatMode':
      return validateForBody(command.body, state, (body) => validateHeatMode(command.heatMode, body));
  }
}

function validateForBody(
  kind: BodyKind,
  state: ControllerState,
  validateValue: (body: Body) => CommandViolation | null,
): CommandViolation | null {
  const body = findBody(state, kind);
  return body
    ? validateValue(body)
    : { code: 'unknownBody', message: `body ${kind} is not on this controller` };
}

export function validateHeatMode(heatMode: HeatMode, body: Body): CommandViolation | null {
  if (body.supportedHeatModes.includes(heatMode)) {
    return null;
  }
  const message = `heatMode ${heatMode} is not one of ${body.supportedHeatModes.join(', ')}`;
  return { code: 'unsupportedHeatMode', message };
}
