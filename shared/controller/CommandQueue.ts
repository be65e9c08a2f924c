import { getElapsedMs } from '../async/timeout';
import {
  getCommandKey,
  isCommandApplied,
  isCommandDelayed,
  validateCommand,
  type Command,
  type PendingCommand,
} from '../domain/command';
import type { ControllerState } from '../domain/controllerState';
import { ControllerError } from './ControllerError';
import type { PendingWrite } from './PendingWrite';
import type { QueueOptions, WriteQueue, WriteSteps } from './WriteQueue';

/** The controller has applied an earlier write, or ignored it, by this long after a later one. */
const APPLY_TIMEOUT_MS = 3_000;

export interface CommandWriter {
  /** Throws 'offline' or 'notReady' unless the controller accepts commands. */
  getReadyState(): ControllerState;
  /** Reads the configuration and the status again. */
  reloadSnapshot(): Promise<void>;
  writeCommand(command: Command): Promise<void>;
}

interface Entry {
  command: Command;
  write: PendingWrite;
  /** An earlier change of the same value may still take effect: an unconfirmed command, or a delay. */
  isReversal: boolean;
  /** A status since the tap has shown another value than the command's. */
  hasSeenOtherValue: boolean;
  /** Epoch milliseconds; null while queued. */
  writtenAt: number | null;
}

/** Validates the commands that it adds to `writeQueue`, and confirms them against later statuses. */
export class CommandQueue {
  private entries: Entry[] = [];

  constructor(
    private readonly writer: CommandWriter,
    private readonly writeQueue: WriteQueue,
  ) {}

  listPendingCommands(): PendingCommand[] {
    return this.listPendingEntries().map(({ command, write }) => ({ command, stage: write.stage }));
  }

  add(command: Command, options: QueueOptions): PendingWrite {
    return this.writeQueue.add(getCommandKey(command), (write) => this.createSteps(command, write), options);
  }

  /** Confirms the written commands that `state` reflects, and extends the timeout of delayed ones. */
  confirmAgainst(state: ControllerState): void {
    for (const entry of this.listPendingEntries()) {
      const { command, write } = entry;
      entry.hasSeenOtherValue ||= !isCommandApplied(command, state);
      if (isConfirmedBy(state, entry)) {
        write.settle({ outcome: 'confirmed' });
      } else if (write.stage !== 'queued' && isCommandDelayed(command, state)) {
        write.awaitConfirmation('delayed');
      } else if (write.stage === 'delayed') {
        write.awaitConfirmation('written');
      }
    }
  }

  private listPendingEntries(): Entry[] {
    return this.entries.filter(({ write }) => !write.isSettled);
  }

  private createSteps(command: Command, write: PendingWrite): WriteSteps {
    const isReversal = this.isChangeUnderWay(command);
    const entry: Entry = { command, write, isReversal, hasSeenOtherValue: false, writtenAt: null };
    this.entries = [...this.listPendingEntries(), entry];
    return {
      assertValid: () => assertValidCommand(command, this.writer.getReadyState()),
      // A status omits the controller's unit, so a °F value could reach a controller now set to °C.
      preflight: command.type === 'setTarget' ? () => this.writer.reloadSnapshot() : undefined,
      send: () => {
        entry.writtenAt = Date.now();
        return this.writer.writeCommand(command);
      },
    };
  }

  private isChangeUnderWay(command: Command): boolean {
    const key = getCommandKey(command);
    const previous = this.listPendingEntries().find(({ write }) => write.key === key);
    const isPreviousUnderWay = previous !== undefined && (previous.writtenAt !== null || previous.isReversal);
    return isPreviousUnderWay || isCommandDelayed(command, this.writer.getReadyState());
  }
}

function isConfirmedBy(state: ControllerState, entry: Entry): boolean {
  const { command, isReversal, hasSeenOtherValue, writtenAt } = entry;
  if (writtenAt === null || !isCommandApplied(command, state)) {
    return false;
  }
  // A reversal also matches the status from before both changes, until the earlier change is over.
  const isEarlierChangeOver =
    !isCommandDelayed(command, state) && (hasSeenOtherValue || getElapsedMs(writtenAt) >= APPLY_TIMEOUT_MS);
  return !isReversal || isEarlierChangeOver;
}

function assertValidCommand(command: Command, state: ControllerState): void {
  const violation = validateCommand(command, state);
  if (violation) {
    throw new ControllerError(violation.code, violation.message);
  }
}
