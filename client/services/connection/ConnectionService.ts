import { SerialQueue } from '@shared/async/SerialQueue';
import type { ServiceContext } from '@/services/ServiceContext';
import { updateConfig } from '@/stores/configStore';
import { cacheState } from '@/stores/stateCacheStore';
import { ControllerConnection } from '@shared/controller/ControllerConnection';
import { PASSWORD_ERROR_CODES, type ControllerError } from '@shared/controller/ControllerError';
import type { ConnectionStatus } from '@shared/controller/ReconnectingClient';
import type { ConnectionPath } from '@shared/domain/adapter';
import type { ControllerSnapshot, ControllerState } from '@shared/domain/controllerState';
import type { StateObservation } from '@shared/domain/observation';
import { ConfiguredClientOpener } from './ConfiguredClientOpener';
import { listPaths } from './selectPath';

const LOCAL_RETRY_INTERVAL_MS = 60_000;

/** Keeps the app's one connection open while a controller is configured and the app is in the foreground. */
export class ConnectionService {
  readonly controller: ControllerConnection;
  private readonly opener: ConfiguredClientOpener;
  private readonly reconfigurationQueue = new SerialQueue();
  /** Epoch milliseconds. The state cache's `fetchedAt` is exact only to the minute. */
  private lastStateAt: number | null = null;
  private localRetryTimer: ReturnType<typeof setInterval> | undefined;
  private localProbe: AbortController | null = null;

  constructor(private readonly context: ServiceContext) {
    this.opener = new ConfiguredClientOpener(context, () => this.controller.reconnectIfIdle());
    this.controller = new ControllerConnection({
      openClient: (signal) => this.opener.openClient(signal),
      shouldRetry: (error) => this.shouldRetry(error),
    });
  }

  /** Reads the state again and tries the local path, or when offline tries every path. Resolves when that has ended. */
  async refresh(): Promise<void> {
    if (this.controller.getStatus().phase === 'connected') {
      // A failed read starts a reconnection, whose result the connection store reports.
      await this.controller.reloadSnapshot().catch(() => undefined);
      await this.returnToLocalPath();
    } else {
      updateConfig(this.context.stores.config, { rejectedPaths: [] });
      this.reconnect();
    }
    await this.controller.waitForAttempt();
  }

  /**
   * Ends the connection and its commands, runs `changeConfig`, and connects with the resulting config, if any.
   * Calls run one at a time, so that a slow save cannot store a config after "Forget controller" has erased it.
   */
  reconfigure(changeConfig: () => Promise<void>): Promise<void> {
    return this.reconfigurationQueue.enqueue(() => this.runReconfiguration(changeConfig));
  }

  private async runReconfiguration(changeConfig: () => Promise<void>): Promise<void> {
    this.opener.cancelRediscovery();
    try {
      await this.controller.suspendDuring(changeConfig);
    } finally {
      this.applyAppState();
    }
  }

  /** Opens the connection in the foreground, and closes it, after its writes, in the background or without a config. */
  applyAppState(): void {
    const { platform, stores } = this.context;
    if (platform.appState.isForeground() && stores.config.getState().config) {
      this.controller.start();
    } else {
      this.controller.stopAfterWrites();
    }
  }

  reconnect(): void {
    this.opener.cancelRediscovery();
    this.controller.reconnect();
  }

  /** The remote connection stays in use until the adapter has answered locally. */
  private async returnToLocalPath(): Promise<void> {
    if (!isConnectedOn(this.controller.getStatus(), 'remote')) {
      return;
    }
    this.localProbe?.abort();
    this.localProbe = new AbortController();
    const { signal } = this.localProbe;
    if ((await this.opener.probeLocalPath(signal)) && !signal.aborted) {
      this.controller.reconnectIfIdle();
    }
  }

  private shouldRetry(error: ControllerError): boolean {
    const { config } = this.context.stores.config.getState();
    const hasUsablePath =
      config !== null && listPaths(config).some((path) => !config.rejectedPaths.includes(path));
    return PASSWORD_ERROR_CODES.includes(error.code) ? hasUsablePath : error.code !== 'unsupportedSystem';
  }

  handleStatus(status: ConnectionStatus): void {
    const controllerStatus = this.controller.getSnapshot()?.status ?? null;
    this.context.stores.connection.setState({ status, controllerStatus });
    clearInterval(this.localRetryTimer);
    this.localProbe?.abort();
    if (isConnectedOn(status, 'remote')) {
      this.localRetryTimer = setInterval(() => void this.returnToLocalPath(), LOCAL_RETRY_INTERVAL_MS);
    } else if (status.phase === 'connecting') {
      void this.checkLocalNetworkPermission();
    } else if (status.phase === 'closed') {
      this.opener.cancelRediscovery();
    }
  }

  /** Must precede `handleSnapshot`, which replaces the previous state. After a launch, that is the cached one. */
  createObservation(state: ControllerState): StateObservation {
    const { state: previousState, fetchedAt } = this.context.stores.stateCache.getState();
    const now = Date.now();
    const previousStateAt = previousState && (this.lastStateAt ?? fetchedAt);
    const gapMs = previousStateAt === null ? Infinity : now - previousStateAt;
    return { state, previousState, now, gapMs };
  }

  handleSnapshot(snapshot: ControllerSnapshot): void {
    const { stores } = this.context;
    if (snapshot.status === 'ready') {
      const { status: _status, ...state } = snapshot;
      this.lastStateAt = Date.now();
      // Values that may be stale are known only to be as recent as the cached ones.
      const cachedAt = stores.stateCache.getState().fetchedAt;
      cacheState(
        stores.stateCache,
        state,
        this.controller.hasHeardController() ? this.lastStateAt : cachedAt,
      );
    }
    if (stores.connection.getState().controllerStatus !== snapshot.status) {
      stores.connection.setState({ controllerStatus: snapshot.status });
    }
  }

  /** Runs beside the connection attempt, because iOS takes 5 s to report a denial. */
  private async checkLocalNetworkPermission(): Promise<void> {
    const { platform, stores } = this.context;
    const { config } = stores.config.getState();
    const usesLocalPath = config !== null && listPaths(config).includes('local');
    const isDenied = usesLocalPath && (await platform.checkLocalNetworkPermission()) === 'denied';
    const isConnectedLocally = isConnectedOn(this.controller.getStatus(), 'local');
    stores.connection.setState({ isLocalNetworkDenied: isDenied && !isConnectedLocally });
  }
}

function isConnectedOn(status: ConnectionStatus, path: ConnectionPath): boolean {
  return status.phase === 'connected' && status.path === path;
}
