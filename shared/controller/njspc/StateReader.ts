import type { ControllerSnapshot } from '../../domain/controllerState';
import { ControllerError, toControllerError } from '../ControllerError';
import { getElapsedMs } from '../../async/timeout';
import { QUEUE_TIMEOUT_MS } from '../PendingWrite';
import type { HttpSession } from './HttpSession';
import { assertSupported, identifyAdapter, isLoaded } from './identity';
import type { LivenessMonitor } from './LivenessMonitor';
import {
  heatOptionsSchema,
  portSchema,
  scheduleOptionsSchema,
  stateSchema,
  type NjspcHeatOptions,
  type NjspcPort,
  type NjspcScheduleOptions,
  type NjspcState,
} from './responses';
import { buildSnapshot, type NjspcConfig } from './snapshot';

const SCHEDULE_OPTIONS_PATH = '/config/options/schedules';
const MESSAGE_POLL_INTERVAL_MS = 250;
const MESSAGE_TIMEOUT_MS = 3_000;

export interface Poll {
  state: NjspcState;
  adapterId: string;
}

/** Reads njsPC's state. HTTP has no connection to identify the peer, so every read checks the fingerprint. */
export class StateReader {
  private config: NjspcConfig | null = null;
  private firstAdapterId: string | null = null;
  private latestState: NjspcState | null = null;

  constructor(
    private readonly session: HttpSession,
    private readonly liveness: LivenessMonitor,
    private readonly expectedAdapterId: string | null,
  ) {}

  async poll(): Promise<Poll> {
    const [state, port] = await Promise.all([this.session.read('/state/all', stateSchema), this.readPort()]);
    if (port?.usesScreenLogic) {
      const message = 'njsPC writes to the wrong body through a ScreenLogic adapter; connect to that adapter';
      throw new ControllerError('njspcOnScreenLogic', message);
    }
    const knownAdapterId = this.firstAdapterId ?? this.expectedAdapterId;
    assertSupported(state, knownAdapterId !== null);
    const adapterId = identifyAdapter(state, knownAdapterId);
    this.firstAdapterId ??= adapterId;
    if (adapterId !== this.firstAdapterId) {
      throw new ControllerError('connectionClosed', 'The adapter id changed; reconnect');
    }
    if (isLoaded(state) && port?.isClosed) {
      throw new ControllerError('controllerSilent', "njsPC's RS-485 port is closed");
    }
    this.liveness.recordIndicator(port?.receivedCount ?? state.time);
    this.latestState = state;
    if (!isLoaded(state)) {
      this.config = null;
    }
    return { state, adapterId };
  }

  hasHeardController(): boolean {
    return this.liveness.hasHeardController();
  }

  /** Rejects with 'notReady' while njsPC is loading, and with 'controllerSilent' when its values are stale. */
  async readLoadedState(): Promise<NjspcState> {
    const { state } = await this.poll();
    if (!isLoaded(state)) {
      throw new ControllerError(
        'notReady',
        `njsPC has not loaded the controller; status is ${state.status.name}`,
      );
    }
    this.liveness.assertLive();
    return state;
  }

  /** Resolves when njsPC's RS-485 message counter advances, or at once when it has none. */
  async waitForNextMessage(): Promise<void> {
    const readCount = async (): Promise<number | null> => (await this.readPort())?.receivedCount ?? null;
    const startedAtMs = Date.now();
    const initialCount = await readCount();
    for (let count = initialCount; count !== null && count === initialCount; count = await readCount()) {
      if (getElapsedMs(startedAtMs) >= MESSAGE_TIMEOUT_MS) {
        throw new ControllerError(
          'controllerSilent',
          `njsPC has received nothing from the controller for ${MESSAGE_TIMEOUT_MS} ms`,
        );
      }
      await this.session.wait(MESSAGE_POLL_INTERVAL_MS);
    }
  }

  /** Returns the state of the latest read, without a request. */
  getLatestState(): NjspcState {
    if (!this.latestState || !isLoaded(this.latestState)) {
      throw new ControllerError('notReady', 'njsPC has not loaded the controller');
    }
    return this.latestState;
  }

  getHeatModes(bodyId: number): NjspcHeatOptions {
    return this.config?.heatModesByBodyId.get(bodyId) ?? [];
  }

  /** Also updates the egg timers of later snapshots, since njsPC announces no change. */
  async readScheduleOptions(): Promise<NjspcScheduleOptions> {
    const options = await this.session.read(SCHEDULE_OPTIONS_PATH, scheduleOptionsSchema);
    this.config &&= { ...this.config, eggTimers: options.eggTimers };
    return options;
  }

  /** Reads the configuration when `shouldReloadConfig` is true or none is cached. */
  async buildSnapshot(state: NjspcState, shouldReloadConfig: boolean): Promise<ControllerSnapshot> {
    if (!isLoaded(state)) {
      return { status: 'synchronizing' };
    }
    const config = this.config && !shouldReloadConfig ? this.config : await this.readConfig(state);
    this.config = config;
    return buildSnapshot(state, config);
  }

  private readPort(): Promise<NjspcPort | null> {
    return this.session.readOptional('/state/rs485Port/0', portSchema);
  }

  private async readConfig(state: NjspcState): Promise<NjspcConfig> {
    const readHeatModes = async (bodyId: number): Promise<[number, NjspcHeatOptions]> => [
      bodyId,
      (await this.session.readOptional(`/config/body/${bodyId}/heatModes`, heatOptionsSchema)) ?? [],
    ];
    const [heatModes, scheduleOptions] = await Promise.all([
      Promise.all(state.temps.bodies.map(({ id }) => readHeatModes(id))),
      // Egg timers only annotate circuits, so the state does not depend on this read.
      this.readScheduleOptions().catch(() => null),
    ]);
    return { heatModesByBodyId: new Map(heatModes), eggTimers: scheduleOptions?.eggTimers ?? null };
  }
}

/** Awaits a read that precedes a write. Each rejection has a code that means that nothing was written. */
export async function awaitPreflight<T>(read: Promise<T>): Promise<T> {
  const startedAt = Date.now();
  const result = await read.catch((thrown: unknown) => {
    const error = toControllerError(thrown, 'offline');
    throw error.code === 'notReady' ? error : new ControllerError('offline', `Not written: ${error.message}`);
  });
  // When a suspended process resumes, the response can come before the read's overdue timeout.
  if (getElapsedMs(startedAt) >= QUEUE_TIMEOUT_MS) {
    throw new ControllerError('expired', `Not written: the preceding read took over ${QUEUE_TIMEOUT_MS} ms`);
  }
  return result;
}
