import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import type { WriteOptions } from '@shared/controller/WriteQueue';
import type { WriteResult } from '@shared/controller/writeResult';
import { buildSwitchCommands, type Control } from '@shared/domain/circuits/control';
import { applyPendingCommands, type Command } from '@shared/domain/command';
import { findBody, type BodyKind, type HeatMode } from '@shared/domain/controllerState';
import { stepTarget } from '@shared/domain/target';
import { resolveDisplayUnit } from '@shared/domain/temperature';
import { isCommand, type Action, type QueuedWrite } from '@shared/domain/writes/action';
import type { OperationRequest } from '@shared/domain/writes/operationRequest';
import type { CommandOrigin, ServiceContext } from './ServiceContext';
import type { WriteTracker } from './writes/WriteTracker';

/** Stepper taps closer together than this produce one write. */
export const STEPPER_DEBOUNCE_MS = 600;

/** A notifier or a storage that does not answer delays each write by this long, which an action's expiry allows. */
const PREPARATION_TIMEOUT_MS = 1_000;

export interface CommandListener {
  /** `command` is pending, and its write waits for the result. */
  onBeforeWrite(command: Command): Promise<void>;
  onResult(command: Command, result: WriteResult, origin: CommandOrigin): void;
}

/** The one way in which the app queues a write. No method rejects: `tracker` reports each outcome. */
export class CommandService {
  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
    private readonly tracker: WriteTracker,
    private readonly listener: CommandListener,
  ) {}

  /** `options.beforeWrite` runs after `listener.onBeforeWrite`, immediately before the write. */
  sendCommand(command: Command, origin: CommandOrigin, options?: WriteOptions): Promise<WriteResult> {
    return this.sendWrite(command, origin, options);
  }

  sendOperation(request: OperationRequest, options?: WriteOptions): Promise<WriteResult> {
    return this.sendWrite(request, 'control', options);
  }

  /** Returns the result of each of `action.writes`, in their order. */
  sendAction(action: Action, origin: CommandOrigin): Promise<WriteResult>[] {
    action.writes.forEach((write) => this.tracker.recordQueued(write));
    const results = this.controller.sendAction(action, (write) => this.prepareWrite(write));
    return [...results].map(([write, result]) => this.reportResult(write, result, origin));
  }

  switchControl(control: Control, isOn: boolean): Promise<WriteResult[]> {
    const writes = buildSwitchCommands(control, isOn);
    return Promise.all(this.sendAction({ writes, onFailure: 'continue' }, 'control'));
  }

  setHeatMode(body: BodyKind, heatMode: HeatMode): Promise<WriteResult> {
    return this.sendCommand({ type: 'setHeatMode', body, heatMode }, 'control');
  }

  /** Moves the pending target, or else the confirmed one, by one displayed step. Has no effect at a limit. */
  async stepTarget(bodyKind: BodyKind, direction: 1 | -1): Promise<void> {
    const { stateCache, preferences, connection } = this.context.stores;
    const { state } = stateCache.getState();
    const confirmedBody = state && findBody(state, bodyKind);
    if (!state || !confirmedBody) {
      return;
    }
    const unit = state.controllerUnits;
    const body = applyPendingCommands(confirmedBody, connection.getState().pendingCommands);
    const targetTemp = stepTarget(
      body,
      direction,
      unit,
      resolveDisplayUnit(preferences.getState().units, unit),
    );
    if (targetTemp !== null) {
      const command: Command = { type: 'setTarget', body: bodyKind, targetTemp, unit };
      await this.sendCommand(command, 'control', { debounceMs: STEPPER_DEBOUNCE_MS });
    }
  }

  private sendWrite(write: QueuedWrite, origin: CommandOrigin, options?: WriteOptions): Promise<WriteResult> {
    if (origin !== 'watch') {
      this.tracker.recordQueued(write);
    }
    const beforeWrite = async (): Promise<void> => {
      await this.prepareWrite(write);
      await options?.beforeWrite?.();
    };
    const result = isCommand(write)
      ? this.controller.sendCommand(write, { ...options, beforeWrite })
      : this.controller.sendOperation(write, { ...options, beforeWrite });
    return this.reportResult(write, result, origin);
  }

  private async prepareWrite(write: QueuedWrite): Promise<void> {
    const preparation = Promise.all([
      this.tracker.recordSending(write),
      isCommand(write) && this.listener.onBeforeWrite(write),
    ]);
    await this.controller.timers.waitWithTimeout(preparation, PREPARATION_TIMEOUT_MS);
  }

  private async reportResult(
    write: QueuedWrite,
    pendingResult: Promise<WriteResult>,
    origin: CommandOrigin,
  ): Promise<WriteResult> {
    const result = await pendingResult;
    this.tracker.recordResult(write, result);
    if (isCommand(write)) {
      this.listener.onResult(write, result, origin);
    }
    return result;
  }
}
