import type { CommandService } from '@/services/CommandService';
import type { CommandOrigin } from '@/services/ServiceContext';
import type { Stores } from '@/stores/createStores';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import type { WriteResult } from '@shared/controller/writeResult';
import type { Command } from '@shared/domain/command';
import type { ControllerState } from '@shared/domain/controllerState';
import { findSpa, isSpaHeatMode, type Spa } from '@shared/domain/spa/spa';
import { isEndedByTimer, updateHeatOverride } from '@shared/domain/spa/spaHeatOverride';
import {
  planFinish,
  planSwitchOff,
  planWarmUp,
  type SpaSequenceInput,
  type SpaSequenceKind,
  type SpaStep,
  type WarmUpChoices,
} from '@shared/domain/spa/spaSequence';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import type { Write } from '@shared/domain/writes/write';

/** A heat mode that could not be set back is tried again after this long. */
const RESTORE_INTERVAL_MS = 10 * MINUTE_MS;

/** Runs "Warm the spa", "Done with the spa" and "Turn off". Each resolves with the results of its writes. */
export class SpaSequenceService {
  /** The steps of the latest run. A later run supersedes the writes that it shares with an earlier one. */
  private latestSteps: SpaStep[] = [];
  /** Epoch milliseconds. */
  private nextRestoreAt = 0;

  constructor(
    private readonly stores: Stores,
    private readonly commands: CommandService,
  ) {}

  /** Has no effect during another warm-up. */
  async warmSpa(choices?: WarmUpChoices): Promise<WriteResult[]> {
    if (this.stores.spaSequence.getState().running?.kind === 'warmUp') {
      return [];
    }
    const steps = this.planSteps((input) => planWarmUp(input, choices));
    const heatWrite = steps.find(({ name }) => name === 'enableHeat')?.write;
    if (heatWrite?.type === 'setHeatMode') {
      const wasSpaOn = !steps.some(({ name }) => name === 'startSpa');
      const override = { heatMode: heatWrite.heatMode, requestedAt: Date.now(), isApplied: false, wasSpaOn };
      this.stores.spaHeatOverride.setState({ override });
    }
    return this.sendSteps('warmUp', steps);
  }

  /** Later warm-ups do not ask about the spa's egg timer. */
  acceptEggTimer(): void {
    replaceIfChanged(this.stores.spaTimer, { isAccepted: true });
  }

  handleWriteConfirmed(write: Write): void {
    const { state } = this.stores.stateCache.getState();
    if (write.type === 'setEggTimer' && state && write.circuitId === findSpa(state)?.circuitId) {
      this.acceptEggTimer();
    }
  }

  /** Lists what `finishSpa` would write with `keepsSpaMode`. */
  listPartialFinishSteps(): SpaStep[] {
    return this.planSteps((input) => planFinish(input, true));
  }

  /** `keepsSpaMode` leaves the water circulating, for freeze protection. */
  finishSpa({ keepsSpaMode = false } = {}): Promise<WriteResult[]> {
    return this.sendSteps(
      'finish',
      this.planSteps((input) => planFinish(input, keepsSpaMode)),
    );
  }

  /** When `circuitIds` includes Spa Mode, the spa ends as with `finishSpa`. */
  switchOffCircuits(circuitIds: number[]): Promise<WriteResult[]> {
    const steps = this.planSteps((input) => planSwitchOff(input, circuitIds));
    const writes = steps.map(({ write }) => write);
    return steps.some(({ name }) => name === 'stopSpa')
      ? this.sendSteps('finish', steps)
      : Promise.all(this.commands.sendAction({ writes, onFailure: 'continue' }, 'sequence'));
  }

  /** A heat mode that the owner has chosen is the owner's, even when it equals that of the warm-up. */
  handleCommandResult(command: Command, { outcome }: WriteResult, origin: CommandOrigin): void {
    if (isSpaHeatMode(command) && origin !== 'sequence' && outcome === 'confirmed') {
      replaceIfChanged(this.stores.spaHeatOverride, { override: null });
    }
  }

  handleState(state: ControllerState): void {
    const { spaHeatOverride, connection } = this.stores;
    // Between two pending heat modes, the status shows one that nobody has chosen.
    if (connection.getState().pendingCommands.some(({ command }) => isSpaHeatMode(command))) {
      return;
    }
    const { override } = spaHeatOverride.getState();
    const spa = findSpa(state);
    replaceIfChanged(spaHeatOverride, {
      override: override && spa && updateHeatOverride(override, spa.heatMode, Date.now()),
    });
    if (spa) {
      this.restoreHeatAfterTimer(spa, state);
    }
  }

  /** Does what Done would have done to the heat mode, for a run that the egg timer has ended. */
  private restoreHeatAfterTimer(spa: Spa, state: ControllerState): void {
    const { override } = this.stores.spaHeatOverride.getState();
    const isIdle = this.stores.connection.getState().pendingCommands.length === 0;
    const now = Date.now();
    if (override && isIdle && now >= this.nextRestoreAt && isEndedByTimer(override, spa, state, now)) {
      this.nextRestoreAt = now + RESTORE_INTERVAL_MS;
      void this.commands.sendCommand({ type: 'setHeatMode', body: 'spa', heatMode: 'off' }, 'sequence');
    }
  }

  private planSteps(plan: (input: SpaSequenceInput) => SpaStep[]): SpaStep[] {
    const { stateCache, circuitSettings, connection, spaHeatOverride } = this.stores;
    const { state } = stateCache.getState();
    if (!state) {
      return [];
    }
    return plan({
      state,
      settings: circuitSettings.getState(),
      pendingCommands: connection.getState().pendingCommands,
      enabledHeatMode: spaHeatOverride.getState().override?.heatMode ?? null,
    });
  }

  /** Queues every step at once, and publishes the first one that is still pending. */
  private async sendSteps(kind: SpaSequenceKind, steps: SpaStep[]): Promise<WriteResult[]> {
    const onFailure = kind === 'warmUp' ? 'cancelRest' : 'continue';
    const writes = steps.map(({ write }) => write);
    const results = this.commands.sendAction({ writes, onFailure }, 'sequence');
    const publishStep = (step: SpaStep | null): void => {
      if (this.latestSteps === steps) {
        this.stores.spaSequence.setState({ running: step && { kind, step } });
      }
    };
    this.latestSteps = steps;
    for (const [index, step] of steps.entries()) {
      publishStep(step);
      await results[index];
    }
    publishStep(null);
    return Promise.all(results);
  }
}
