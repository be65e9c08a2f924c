import type { CircuitSettings } from '../domain/circuits/circuitSettings';
import { buildSwitchCommands } from '../domain/circuits/control';
import type { Command } from '../domain/command';
import type { ControllerState } from '../domain/controllerState';
import {
  WATCH_COMMAND_EXPIRY_MS,
  type WatchCommand,
  type WatchCommandReply,
} from '../domain/watch/watchCommand';
import { listWatchControls } from '../domain/watch/watchState';
import type { ControllerConnection } from './ControllerConnection';
import { ControllerError, toControllerError, type ControllerErrorCode } from './ControllerError';
import { getElapsedMs, waitWithDeadline } from '../async/timeout';
import type { WriteOptions } from './WriteQueue';
import type { WriteResult } from './writeResult';

/** The watch expects its reply within 8 s. The remaining 500 ms are for building and sending it. */
const RESULT_TIMEOUT_MS = 7_500;

export interface WatchCommandOptions {
  /** The caller keeps it open until the result. */
  connection: ControllerConnection;
  circuitSettings: CircuitSettings;
  /** The watch's time when it sent the command, in epoch milliseconds. */
  sentAt: number;
  /** The value of `performance.now()` when the command arrived. */
  receivedAt: number;
  /** Defaults to `connection.sendCommand`. Must pass `options` on. */
  sendCommand?: (command: Command, options: WriteOptions) => Promise<WriteResult>;
  /** Runs before `command` is queued, where it replaces a waiting one, and before its write. A rejection drops it. */
  checkCommand?: (command: Command) => Promise<void>;
}

export interface WatchCommandResult {
  outcome: WatchCommandReply['outcome'];
  errorCode: ControllerErrorCode | null;
}

/** Executes `watchCommand` at most once, and resolves within RESULT_TIMEOUT_MS of `receivedAt`. Never rejects. */
export async function executeWatchCommand(
  watchCommand: WatchCommand,
  options: WatchCommandOptions,
): Promise<WatchCommandResult> {
  const { connection, circuitSettings, receivedAt } = options;
  let commands: Command[];
  try {
    assertNotExpired(options);
    const status = await waitWithDeadline(receivedAt + WATCH_COMMAND_EXPIRY_MS, connection.waitForAttempt());
    if (status === null) {
      return { outcome: 'notWritten', errorCode: 'expired' };
    }
    if (status.phase === 'offline') {
      return { outcome: 'notWritten', errorCode: status.error.code };
    }
    commands = buildCommands(watchCommand, connection.getReadyState(), circuitSettings);
  } catch (error) {
    return { outcome: 'notWritten', errorCode: toControllerError(error, 'offline').code };
  }
  return combineResults(await Promise.all(commands.map((command) => sendBeforeExpiry(command, options))));
}

function buildCommands(
  watchCommand: WatchCommand,
  state: ControllerState,
  circuitSettings: CircuitSettings,
): Command[] {
  if (watchCommand.type !== 'setControl') {
    const { version: _version, ...command } = watchCommand;
    return [command];
  }
  const { controlId, isOn } = watchCommand;
  const control = listWatchControls(state, circuitSettings).find((item) => item.controlId === controlId);
  if (!control) {
    throw new ControllerError('unknownCircuit', `controlId ${controlId} is not selected for the watch`);
  }
  return buildSwitchCommands(control, isOn);
}

async function sendBeforeExpiry(command: Command, options: WatchCommandOptions): Promise<WatchCommandResult> {
  const { connection, receivedAt, sendCommand = connection.sendCommand.bind(connection) } = options;
  let hasWriteStarted = false;
  const assertWritable = async (): Promise<void> => {
    await options.checkCommand?.(command);
    // checkCommand may take any time, so the expiry is checked after it.
    assertNotExpired(options);
  };
  const beforeWrite = async (): Promise<void> => {
    await assertWritable();
    hasWriteStarted = true;
  };
  const sending = assertWritable().then(
    () => sendCommand(command, { beforeWrite }),
    (error: unknown): WriteResult => ({
      outcome: 'notWritten',
      error: toControllerError(error, 'cancelled'),
    }),
  );
  const result = await waitWithDeadline(receivedAt + RESULT_TIMEOUT_MS, sending);
  if (result) {
    return { outcome: result.outcome, errorCode: result.outcome === 'confirmed' ? null : result.error.code };
  }
  return hasWriteStarted
    ? { outcome: 'unconfirmed', errorCode: 'notConfirmed' }
    : { outcome: 'notWritten', errorCode: 'expired' };
}

/**
 * `sentAt` covers the time in transit and the time for which this process was paused. `receivedAt` bounds the wait
 * when the watch's clock is ahead.
 */
function assertNotExpired({ sentAt, receivedAt }: WatchCommandOptions): void {
  const ageMs = Math.max(getElapsedMs(sentAt), performance.now() - receivedAt);
  if (ageMs >= WATCH_COMMAND_EXPIRY_MS) {
    throw new ControllerError('expired', `ageMs ${ageMs} has reached ${WATCH_COMMAND_EXPIRY_MS}`);
  }
}

/** A group of circuits that changed only in part is 'unconfirmed'. */
function combineResults(results: WatchCommandResult[]): WatchCommandResult {
  const failure = results.find(({ outcome }) => outcome !== 'confirmed');
  if (!failure) {
    return { outcome: 'confirmed', errorCode: null };
  }
  const isAnyWritten = results.some(({ outcome }) => outcome !== 'notWritten');
  return { outcome: isAnyWritten ? 'unconfirmed' : 'notWritten', errorCode: failure.errorCode };
}
