import type { NetworkType } from '@/services/Platform';
import type { ServiceContext } from '@/services/ServiceContext';
import { updateConfig, type ControllerConfig } from '@/stores/configStore';
import { ControllerError, PASSWORD_ERROR_CODES, toControllerError } from '@shared/controller/ControllerError';
import type { OpenedPath } from '@shared/controller/ReconnectingClient';
import { getElapsedMs } from '@shared/async/timeout';
import { connectionPathSchema, type ConnectionPath } from '@shared/domain/adapter';
import { detectOtherAdapterType, findMovedAdapter } from './findMovedAdapter';
import { openPath, type PathSettings } from './openPath';
import { readSavedPassword } from './readSavedPassword';
import { listPaths, openConcurrently, openInOrder } from './selectPath';

const REDISCOVERY_INTERVAL_MS = 60_000;

/** What one attempt reads when it starts. */
interface Attempt {
  config: ControllerConfig;
  pathSettings: PathSettings;
  networkType: NetworkType;
  isKeychainReadable: boolean;
}

/** Makes connection attempts with the saved config, and keeps the config current with what they find. */
export class ConfiguredClientOpener {
  private rediscovery: AbortController | null = null;
  private lastRediscoveryAt = -Infinity;
  /** The latest search has found an adapter of the other type at the saved host. */
  private hasOtherAdapterType = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly onAdapterMoved: () => void,
  ) {}

  async openClient(signal: AbortSignal): Promise<OpenedPath> {
    const attempt = await this.prepareAttempt();
    const { isLocalNetworkDenied } = this.context.stores.connection.getState();
    // On cellular the local path works only through a VPN, so the remote path does not wait for its timeout.
    const isLocalUnlikely = attempt.networkType === 'cellular' || isLocalNetworkDenied;
    const openFirstPath = isLocalUnlikely ? openConcurrently : openInOrder;
    const opened = await openFirstPath(
      listPaths(attempt.config),
      (path, pathSignal) => this.openConfiguredPath(attempt, path, pathSignal),
      signal,
    );
    if (!signal.aborted) {
      this.recordConnection(opened);
    }
    return opened;
  }

  /** Resolves with true when the device is on Wi-Fi and the local path connects. Closes that connection again. */
  async probeLocalPath(signal: AbortSignal): Promise<boolean> {
    const attempt = await this.prepareAttempt();
    if (attempt.networkType !== 'lan' || !listPaths(attempt.config).includes('local')) {
      return false;
    }
    const opened = await this.openConfiguredPath(attempt, 'local', signal).catch(() => null);
    opened?.client.close();
    return opened !== null;
  }

  /** Ends a running search for the adapter's new address, and allows the next one at once. */
  cancelRediscovery(): void {
    this.rediscovery?.abort();
    this.lastRediscoveryAt = -Infinity;
    this.hasOtherAdapterType = false;
  }

  private async prepareAttempt(): Promise<Attempt> {
    const { platform, stores } = this.context;
    const { config } = stores.config.getState();
    if (!config) {
      throw new ControllerError('offline', 'No controller is configured');
    }
    const [networkType, password] = await Promise.all([
      platform.network.getType().catch((): NetworkType => 'unknown'),
      // On its own subnet an adapter needs no password, and the next attempt reads the keychain again.
      readSavedPassword(this.context).catch(() => null),
    ]);
    const isKeychainReadable = password !== null;
    const rejectedPaths = isKeychainReadable ? config.rejectedPaths : connectionPathSchema.options;
    const pathSettings = { ...config, password: password ?? '', rejectedPaths };
    return { config, pathSettings, networkType, isKeychainReadable };
  }

  private async openConfiguredPath(
    attempt: Attempt,
    path: ConnectionPath,
    signal: AbortSignal,
  ): Promise<OpenedPath> {
    try {
      return await openPath(this.context, path, attempt.pathSettings, signal);
    } catch (thrown) {
      const error = toControllerError(thrown, 'offline');
      if (!attempt.isKeychainReadable && PASSWORD_ERROR_CODES.includes(error.code)) {
        throw new ControllerError(
          'offline',
          `The ${path} path needs the password, and the keychain is unreadable`,
        );
      }
      if (!signal.aborted) {
        this.handlePathFailure(attempt, path, error);
      }
      if (error.code === 'adapterNotFound' && this.hasOtherAdapterType) {
        throw new ControllerError('adapterMismatch', 'An adapter of the other type answers at localHost');
      }
      throw error;
    }
  }

  private recordConnection({ client, path }: OpenedPath): void {
    const { stores } = this.context;
    updateConfig(stores.config, { adapter: client.adapter, lastPath: path, lastConnectedAt: Date.now() });
    if (path === 'local') {
      stores.connection.setState({ isLocalNetworkDenied: false });
    }
  }

  private handlePathFailure(attempt: Attempt, path: ConnectionPath, { code }: ControllerError): void {
    const configStore = this.context.stores.config;
    const rejectedPaths = configStore.getState().config?.rejectedPaths ?? [];
    if (PASSWORD_ERROR_CODES.includes(code) && !rejectedPaths.includes(path)) {
      updateConfig(configStore, { rejectedPaths: [...rejectedPaths, path] });
    }
    if (path === 'local' && (code === 'adapterNotFound' || code === 'adapterMismatch')) {
      void this.rediscoverAdapter(attempt);
    }
  }

  private async rediscoverAdapter({ config, pathSettings, networkType }: Attempt): Promise<void> {
    if (getElapsedMs(this.lastRediscoveryAt) < REDISCOVERY_INTERVAL_MS) {
      return;
    }
    this.lastRediscoveryAt = Date.now();
    this.rediscovery = new AbortController();
    const { signal } = this.rediscovery;
    // Without a permanent id, an identical installation on someone else's network would match.
    const isIdentifiable = config.adapter?.capabilities.hasPermanentId ?? false;
    const searchesNetwork = networkType === 'lan' && isIdentifiable;
    const endpoint = await findMovedAdapter(this.context, pathSettings, { searchesNetwork, signal });
    const hasOtherAdapterType =
      !endpoint && (await detectOtherAdapterType(this.context, pathSettings, signal));
    if (signal.aborted) {
      return;
    }
    this.hasOtherAdapterType = hasOtherAdapterType;
    if (endpoint) {
      updateConfig(this.context.stores.config, { localHost: endpoint.host, localPort: endpoint.port });
      this.onAdapterMoved();
    }
  }
}
