import type { ControllerState } from '@shared/domain/controllerState';
import type { CommandService } from '@/services/CommandService';
import type { ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { createHeatOverrideStore, type HeatOverrideStore } from '@/stores/spaStore';
import type { CommandResult } from '@shared/controller/CommandQueue';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { ControllerError, type ControllerErrorCode } from '@shared/controller/ControllerError';
import { findSpa } from '@shared/domain/spa/spa';
import { updateHeatOverride } from '@shared/domain/spa/spaHeatOverride';
import { planSpaSequence, type SpaSequenceKind, type SpaStep } from '@shared/domain/spa/spaSequence';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

/** No step is written later than this after the tap. */
const SEQUENCE_TIMEOUT_MS = 20_000;

export interface SpaSequenceState {
  running: { kind: SpaSequenceKind; step: SpaStep } | null;
  /** The step at which the latest run stopped, until it is dismissed or nothing remains to be done. */
  failure: { kind: SpaSequenceKind; step: SpaStep; errorCode: ControllerErrorCode } | null;
}

/** Runs "Warm the spa" and "Done with the spa", one confirmed step at a time. */
export class SpaSequenceService {
  readonly store = createStore<SpaSequenceState>(() => ({ running: null, failure: null }));
  readonly overrideStore: HeatOverrideStore;
  /** The app has left the foreground or lost its connection since the run started. */
  private isInterrupted = false;

  constructor(
    private readonly context: ServiceContext,
    controller: Pick<ControllerConnection, 'events'>,
    private readonly commands: CommandService,
  ) {
    const { platform, persistence, events, hooks } = context;
    this.overrideStore = createHeatOverrideStore(persistence);
    const interrupt = (): void => {
      this.isInterrupted = true;
    };
    controller.events.on('status', interrupt);
    controller.events.on('snapshot', (snapshot) => {
      if (snapshot.status === 'ready') {
        this.handleState(snapshot);
      }
    });
    events.on('commandSettled', (command, { outcome }, origin) => {
      const isSpaHeatMode = command.type === 'setHeatMode' && command.body === 'spa';
      if (isSpaHeatMode && origin !== 'sequence' && outcome === 'confirmed') {
        this.discardOverride();
      }
    });
    hooks.start.add(() => hooks.dispose.add(platform.appState.subscribe(interrupt)));
    hooks.forget.add(() => this.dismissFailure());
    hooks.adapterChange.add(() => {
      this.discardOverride();
      this.dismissFailure();
    });
  }

  /** Has no effect during another run. Never rejects: `store` reports a failure. */
  async runSequence(kind: SpaSequenceKind): Promise<void> {
    if (this.store.getState().running) {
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
      this.store.setState({ running: { kind, step }, failure: null });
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
    this.store.setState({ running: null, failure });
  }

  dismissFailure(): void {
    this.store.setState({ failure: null });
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
      enabledHeatMode: this.overrideStore.getState().override?.heatMode ?? null,
    });
  }

  private sendStep({ name, command }: SpaStep, deadline: number): Promise<CommandResult> {
    const beforeWrite = async (): Promise<void> => {
      if (name === 'enableHeat' && command.type === 'setHeatMode') {
        const override = { heatMode: command.heatMode, requestedAt: Date.now(), isApplied: false };
        this.overrideStore.setState({ override });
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

  private handleState(state: ControllerState): void {
    const { override } = this.overrideStore.getState();
    const spa = findSpa(state);
    replaceIfChanged(this.overrideStore, {
      override: override && spa && updateHeatOverride(override, spa.heatMode, Date.now()),
    });
    const { failure } = this.store.getState();
    if (failure && this.planSteps(failure.kind).length === 0) {
      this.dismissFailure();
    }
  }

  private discardOverride(): void {
    replaceIfChanged(this.overrideStore, { override: null });
  }
}
