import type { CommandOptions, CommandResult } from '@shared/controller/CommandQueue';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { waitWithTimeout } from '@shared/async/timeout';
import { buildSwitchCommands, type Control } from '@shared/domain/circuits/control';
import { applyPendingCommands, type Command } from '@shared/domain/command';
import { findBody, type BodyKind, type HeatMode } from '@shared/domain/controllerState';
import { stepTarget } from '@shared/domain/target';
import { resolveDisplayUnit } from '@shared/domain/temperature';
import type { CommandOrigin, ServiceContext } from './ServiceContext';

/** Stepper taps closer together than this produce one write. */
const TARGET_DEBOUNCE_MS = 600;

/** A notifier or a storage that does not answer delays a write by this long, and does not prevent it. */
const PREPARATION_TIMEOUT_MS = 3_000;

interface CommandListener {
  /** `command` is pending, and its write waits for the result. */
  onBeforeWrite(command: Command): Promise<void>;
  onResult(command: Command, result: CommandResult, origin: CommandOrigin): void;
}

/** The one way in which the app sends a Command. */
export class CommandService {
  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
    private readonly listener: CommandListener,
  ) {}

  /** Never rejects. `options.beforeWrite` runs after `listener.onBeforeWrite`, immediately before the write. */
  async sendCommand(
    command: Command,
    origin: CommandOrigin,
    options: CommandOptions = {},
  ): Promise<CommandResult> {
    const beforeWrite = async (): Promise<void> => {
      await waitWithTimeout(this.listener.onBeforeWrite(command), PREPARATION_TIMEOUT_MS);
      await options.beforeWrite?.();
    };
    const result = await this.controller.sendCommand(command, { ...options, beforeWrite });
    this.listener.onResult(command, result, origin);
    return result;
  }

  switchControl(control: Control, isOn: boolean): Promise<CommandResult[]> {
    return Promise.all(
      buildSwitchCommands(control, isOn).map((command) => this.sendCommand(command, 'control')),
    );
  }

  setHeatMode(body: BodyKind, heatMode: HeatMode): Promise<CommandResult> {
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
      await this.sendCommand(command, 'control', { debounceMs: TARGET_DEBOUNCE_MS });
    }
  }
}
