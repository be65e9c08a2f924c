import type { SpaSequenceState } from '@/stores/spaSequenceStore';
import type { Command } from '@shared/domain/command';
import type { ControllerState } from '@shared/domain/controllerState';
import type { CommandService } from '@/services/CommandService';
import type { CommandOrigin, ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import type { CommandResult } from '@shared/controller/CommandQueue';
import { ControllerError } from '@shared/controller/ControllerError';
import { findSpa } from '@shared/domain/spa/spa';
import { updateHeatOverride } from '@shared/domain/spa/spaHeatOverride';
import { planSpaSequence, type SpaSequenceKind, type SpaStep } from '@shared/domain/spa/spaSequence';
import isEqual from 'fast-deep-equal';

/** No step is written later than this after the tap. */
const SEQUENCE_TIMEOUT_MS = 20_000;

/** Runs "Warm the spa" and "Done with the spa", one confirmed step at a time. */
export class SpaSequenceService {
  /** The app has left the foreground or lost its connection since the run started. */
  private isInterrupted = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly commands: CommandService,
  ) {}

  interruptSequence(): void {
    this.isInterrupted = true;
  }

  handleCommandResult(command: Command, { outcome }: CommandResult, origin: CommandOrigin): void {
    const isSpaHeatMode = command.type === 'setHeatMode' && command.body === 'spa';
    if (isSpaHeatMode && origin !== 'sequence' && outcome === 'confirmed') {
      replaceIfChanged(this.context.stores.spaHeatOverride, { override: null });
    }
  }

  /** Has no effect during another run. Never rejects: the spaSequence store reports a failure. */
  async runSequence(kind: SpaSequenceKind): Promise<void> {
    if (this.context.stores.spaSequence.getState().running) {
      return;
    }
    this.isInterrupted = false;
    const deadline = Date.now() + SEQUENCE_TIMEOUT_MS;
    const steps = this.planSteps(kind);
    let failure: SpaSequenceState['failure'] = null;
    for (const step of steps) {
      // The owner can change the heat mode or a circuit while an earlier step is pending.
      if (!this.planSteps(kind).some((plannedStep) => isEqual(plannedStep, step))) {
        continue;
      }
      this.context.stores.spaSequence.setState({ running: { kind, step }, failure: null });
      const result = await this.sendStep(step, deadline);
      if (result.outcome !== 'confirmed') {
        const errorCode = result.error.code;
        // Closing the app after the last write leaves nothing undone.
        const isComplete =
          step === steps.at(-1) && result.outcome === 'unconfirmed' && errorCode === 'cancelled';
        failure = isComplete || errorCode === 'superseded' ? null : { kind, step, errorCode };
        break;
      }
    }
    this.context.stores.spaSequence.setState({ running: null, failure });
  }

  dismissFailure(): void {
    this.context.stores.spaSequence.setState({ failure: null });
  }

  private planSteps(kind: SpaSequenceKind): SpaStep[] {
    const { stateCache, circuitSettings, connection } = this.context.stores;
    const { state } = stateCache.getState();
    if (!state) {
      return [];
    }
    return planSpaSequence(kind, {
      state,
      settings: circuitSettings.getState(),
      pendingCommands: connection.getState().pendingCommands,
      enabledHeatMode: this.context.stores.spaHeatOverride.getState().override?.heatMode ?? null,
    });
  }

  private sendStep({ name, command }: SpaStep, deadline: number): Promise<CommandResult> {
    const beforeWrite = async (): Promise<void> => {
      if (name === 'enableHeat' && command.type === 'setHeatMode') {
        const override = { heatMode: command.heatMode, requestedAt: Date.now(), isApplied: false };
        this.context.stores.spaHeatOverride.setState({ override });
        // 'storageWriteFailed' reports a rejection, and the override still holds until the app closes.
        await this.context.persistence.flush().catch(() => undefined);
      }
      if (this.isInterrupted) {
        throw new ControllerError('cancelled', `The sequence was interrupted before step ${name}`);
      }
      if (Date.now() > deadline) {
        throw new ControllerError('expired', `Step ${name} was not due within ${SEQUENCE_TIMEOUT_MS} ms`);
      }
    };
    return this.commands.sendCommand(command, 'sequence', { beforeWrite });
  }

  handleState(state: ControllerState): void {
    const { override } = this.context.stores.spaHeatOverride.getState();
    const spa = findSpa(state);
    replaceIfChanged(this.context.stores.spaHeatOverride, {
      override: override && spa && updateHeatOverride(override, spa.heatMode, Date.now()),
    });
    const { failure } = this.context.stores.spaSequence.getState();
    if (failure && this.planSteps(failure.kind).length === 0) {
      this.dismissFailure();
    }
  }
}
