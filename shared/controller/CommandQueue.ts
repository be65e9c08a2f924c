import {
  getCommandKey,
  isCommandApplied,
  isCommandDelayed,
  validateCommand,
  type Command,
  type PendingCommand,
} from '../domain/command';
import type { ControllerState } from '../domain/controllerState';
import { ControllerError, isAmbiguousWriteError, toControllerError } from './ControllerError';
import { getElapsedMs, waitWithTimeout } from '../async/timeout';
import type { WriteQueue } from './WriteQueue';

export const CONFIRMATION_TIMEOUT_MS = 8_000;

/** A command that has waited this long for its write is dropped, so that nothing switches unexpectedly late. */
export const QUEUE_TIMEOUT_MS = 10_000;

/**
 * A command that reverses an unconfirmed one matches the status from before both writes, so a status confirms it
 * only after another has shown the first write's value, or after this delay.
 */
const REVERSAL_CONFIRMATION_DELAY_MS = 3_000;

export type CommandResult =
  | { outcome: 'confirmed' }
  /** Written, and it may still take effect. */
  | { outcome: 'unconfirmed'; error: ControllerError }
  /** Never sent, or refused by the adapter: it has no effect. */
  | { outcome: 'notWritten'; error: ControllerError };

export interface CommandOptions {
  /** Delays the write, so that a burst of commands for one value produces only the last write. */
  debounceMs?: number;
  /** Runs immediately before the write. A rejection drops the command. */
  beforeWrite?: () => Promise<void>;
}

export interface CommandWriter {
  /** Throws 'offline' or 'notReady' unless the controller accepts commands. */
  getReadyState(): ControllerState;
  /** Reads the configuration and the status again. */
  reloadSnapshot(): Promise<void>;
  writeCommand(command: Command): Promise<void>;
}

interface Entry extends PendingCommand {
  /** Epoch milliseconds. */
  queuedAt: number;
  /** It replaces a command that was written and is not confirmed. */
  isReversal: boolean;
  /** False while a status that matches a reversal may precede both writes. */
  isConfirmable: boolean;
  /** The debounce timer before the write, the reversal delay timer after it. */
  delayTimer?: ReturnType<typeof setTimeout>;
  timeoutTimer?: ReturnType<typeof setTimeout>;
  resolve(result: CommandResult): void;
}

/** Validates commands, writes each at most once and confirms it against later statuses. */
export class CommandQueue {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly writer: CommandWriter,
    private readonly writeQueue: WriteQueue,
    private readonly onChange: (pendingCommands: PendingCommand[]) => void,
  ) {}

  /** Never rejects. */
  send(command: Command, options: CommandOptions = {}): Promise<CommandResult> {
    try {
      this.assertValid(command);
    } catch (error) {
      return Promise.resolve({ outcome: 'notWritten', error: toControllerError(error, 'offline') });
    }
    return new Promise((resolve) => {
      const key = getCommandKey(command);
      const previousEntry = this.entries.get(key);
      const isReversal = !!previousEntry && (previousEntry.stage !== 'queued' || previousEntry.isReversal);
      const entry: Entry = {
        command,
        stage: 'queued',
        queuedAt: Date.now(),
        isReversal,
        isConfirmable: !isReversal,
        resolve,
      };
      this.entries.set(key, entry);
      if (previousEntry) {
        this.fail(previousEntry, new ControllerError('superseded', `A later command replaced ${key}`));
      }
      this.restartTimeout(entry, QUEUE_TIMEOUT_MS, 'expired');
      if (options.debounceMs) {
        entry.delayTimer = setTimeout(() => void this.write(entry, options), options.debounceMs);
      } else {
        void this.write(entry, options);
      }
      this.emitChange();
    });
  }

  /** Confirms the written commands that `state` reflects, and extends the timeout of delayed ones. */
  confirmAgainst(state: ControllerState): void {
    for (const entry of [...this.entries.values()]) {
      const isApplied = isCommandApplied(entry.command, state);
      entry.isConfirmable ||= !isApplied;
      if (entry.stage === 'queued') {
        continue;
      }
      const isDelayed = isCommandDelayed(entry.command, state);
      // During a delay, a reversal matches the status although the command that it replaced may still take effect.
      if (isApplied && entry.isConfirmable && !(entry.isReversal && isDelayed)) {
        this.settle(entry, { outcome: 'confirmed' });
      } else if (isDelayed) {
        this.restartTimeout(entry, CONFIRMATION_TIMEOUT_MS, 'notConfirmed');
        this.setStage(entry, 'delayed');
      } else {
        this.setStage(entry, 'written');
      }
    }
  }

  dropUnwritten(error: ControllerError): void {
    [...this.entries.values()]
      .filter((entry) => entry.stage === 'queued')
      .forEach((entry) => this.fail(entry, error));
  }

  dropAll(error: ControllerError): void {
    [...this.entries.values()].forEach((entry) => this.fail(entry, error));
  }

  private async write(entry: Entry, options: CommandOptions): Promise<void> {
    const prepare = async (): Promise<void> => {
      this.assertWritable(entry);
      if (entry.command.type === 'setTarget') {
        // A status omits the controller's unit, so a °F value could reach a controller now set to °C.
        await this.writer.reloadSnapshot();
        this.assertWritable(entry);
      }
      if (options.beforeWrite) {
        // The command expires before this timeout, which only releases the write queue.
        await waitWithTimeout(options.beforeWrite(), QUEUE_TIMEOUT_MS);
      }
    };
    const write = (): Promise<void> => {
      this.assertWritable(entry);
      this.markWritten(entry);
      return this.writer.writeCommand(entry.command);
    };
    try {
      await this.writeQueue.enqueue(prepare, write);
    } catch (thrown) {
      const error = toControllerError(thrown, 'cancelled');
      if (entry.stage === 'queued' || !isAmbiguousWriteError(error)) {
        this.settle(entry, { outcome: 'notWritten', error });
      }
    }
  }

  private markWritten(entry: Entry): void {
    if (entry.isReversal) {
      entry.delayTimer = setTimeout(() => (entry.isConfirmable = true), REVERSAL_CONFIRMATION_DELAY_MS);
    }
    this.restartTimeout(entry, CONFIRMATION_TIMEOUT_MS, 'notConfirmed');
    this.setStage(entry, 'written');
  }

  private assertValid(command: Command): void {
    const violation = validateCommand(command, this.writer.getReadyState());
    if (violation) {
      throw new ControllerError(violation.code, violation.message);
    }
  }

  private assertWritable(entry: Entry): void {
    const key = getCommandKey(entry.command);
    if (!this.isPending(entry)) {
      throw new ControllerError('cancelled', `${key} was dropped before its write`);
    }
    // When a suspended process resumes, the write can run before the overdue timeoutTimer.
    if (getElapsedMs(entry.queuedAt) >= QUEUE_TIMEOUT_MS) {
      throw new ControllerError('expired', `${key} was still queued after ${QUEUE_TIMEOUT_MS} ms`);
    }
    this.assertValid(entry.command);
  }

  private isPending(entry: Entry): boolean {
    return this.entries.get(getCommandKey(entry.command)) === entry;
  }

  private restartTimeout(entry: Entry, timeoutMs: number, code: 'expired' | 'notConfirmed'): void {
    clearTimeout(entry.timeoutTimer);
    entry.timeoutTimer = setTimeout(() => {
      const message = `${getCommandKey(entry.command)} was still ${entry.stage} after ${timeoutMs} ms`;
      this.fail(entry, new ControllerError(code, message));
    }, timeoutMs);
  }

  private setStage(entry: Entry, stage: PendingCommand['stage']): void {
    if (entry.stage !== stage) {
      entry.stage = stage;
      this.emitChange();
    }
  }

  private fail(entry: Entry, error: ControllerError): void {
    this.settle(entry, { outcome: entry.stage === 'queued' ? 'notWritten' : 'unconfirmed', error });
  }

  private settle(entry: Entry, result: CommandResult): void {
    clearTimeout(entry.delayTimer);
    clearTimeout(entry.timeoutTimer);
    if (this.isPending(entry)) {
      this.entries.delete(getCommandKey(entry.command));
      this.emitChange();
    }
    entry.resolve(result);
  }

  private emitChange(): void {
    this.onChange([...this.entries.values()].map(({ command, stage }) => ({ command, stage })));
  }
}
