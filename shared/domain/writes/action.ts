import type { Command } from '../command';
import type { OperationRequest } from './operationRequest';

export type QueuedWrite = Command | OperationRequest;

/** The writes of one tap, in order. All are queued at once, and none waits for the confirmation of another. */
export interface Action {
  writes: QueuedWrite[];
  /** What becomes of the later writes when the adapter has not acknowledged one. */
  onFailure: 'cancelRest' | 'continue';
}

const COMMAND_TYPES: Record<Command['type'], true> = { setCircuit: true, setTarget: true, setHeatMode: true };

export function isCommand(write: { type: string }): write is Command {
  return write.type in COMMAND_TYPES;
}
