import type { ServiceContext } from '@/services/ServiceContext';
import { updateConfig, type ControllerConfig } from '@/stores/configStore';
import { ControllerError, toControllerError } from '@shared/controller/ControllerError';
import type { OpenedPath } from '@shared/controller/ReconnectingClient';
import { getElapsedMs } from '@shared/async/timeout';
import type { ConnectionPath } from '@shared/domain/adapter';
import { findMovedAdapter } from './findMovedAdapter';
import { openPath, type PathSettings } from './openPath';
import { readSavedPassword } from './readSavedPassword';
import { listPaths, openConcurrently, openInOrder } from './selectPath';

const REDISCOVERY_INTERVAL_MS = 60_000;

/** Makes connection attempts with the saved config, and keeps the config current with what they find. */
export class ConfiguredClientOpener {
  private rediscovery: AbortController | null = null;
  private lastRediscoveryAt = -Infinity;

  constructor(
    private readonly context: ServiceContext,
    private readonly onAdapterMoved: () => void,
  ) {}

  async openClient(signal: AbortSignal): Promise<OpenedPath> {
    const { platform, stores } = this.context;
    const { config } = stores.config.getState();
    if (!config) {
      throw new ControllerError('offline', 'No controller is configured');
    }
    const [networkType, password] = await Promise.all([
      platform.network.getType().catch(() => 'unknown'),
      // On its own subnet an adapter needs no password, and the next attempt reads the keychain again.
      readSavedPassword(this.context).catch(() => null),
    ]);
    const pathSettings: PathSettings = { ...config, password: password ?? '' };
    const openConfiguredPath = async (path: ConnectionPath, pathSignal: AbortSignal): Promise<OpenedPath> => {
      if (config.rejectedPaths.includes(path)) {
        throw new ControllerError('passwordRejected', `The ${path} path has rejected the saved password`);
      }
      if (password === null && path === 'remote') {
        throw new ControllerError(
          'offline',
          'The remote path needs the password, and the keychain is unreadable',
        );
      }
      try {
        return await openPath(this.context, path, pathSettings, pathSignal);
      } catch (thrown) {
        const error = toControllerError(thrown, 'offline');
        if (password === null && error.code === 'passwordRejected') {
          throw new ControllerError(
            'offline',
            'The local path needs the password, and the keychain is unreadable',
          );
        }
        if (!pathSignal.aborted) {
          this.handlePathFailure(path, error, pathSettings, networkType === 'lan');
        }
        throw error;
      }
    };
    // On cellular the local path works only through a VPN, so the remote path does not wait for its timeout.
    const isLocalUnlikely = networkType === 'cellular' || stores.connection.getState().isLocalNetworkDenied;
    const openFirstPath = isLocalUnlikely ? openConcurrently : openInOrder;
    const opened = await openFirstPath(listPaths(config), openConfiguredPath, signal);
    if (!signal.aborted) {
      this.recordConnection(opened);
    }
    return opened;
  }

  /** Ends a running search for the adapter's new address, and allows the next one at once. */
  cancelRediscovery(): void {
    this.rediscovery?.abort();
    this.lastRediscoveryAt = -Infinity;
  }

  private recordConnection({ client, path }: OpenedPath): void {
    const { stores } = this.context;
    updateConfig(stores.config, { adapter: client.adapter, lastPath: path, lastConnectedAt: Date.now() });
    if (path === 'local') {
      stores.connection.setState({ isLocalNetworkDenied: false });
    }
  }

  private handlePathFailure(
    path: ConnectionPath,
    error: ControllerError,
    pathSettings: PathSettings,
    isOnLan: boolean,
  ): void {
    const configStore = this.context.stores.config;
    if (error.code === 'passwordRejected') {
      const rejectedPaths: ControllerConfig['rejectedPaths'] =
        configStore.getState().config?.rejectedPaths ?? [];
      updateConfig(configStore, { rejectedPaths: [...rejectedPaths, path] });
    }
    const isAddressWrong = error.code === 'adapterNotFound' || error.code === 'adapterMismatch';
    // Without a permanent id, an identical installation on someone else's network would match.
    const isIdentifiable = configStore.getState().config?.adapter?.capabilities.hasPermanentId;
    if (path === 'local' && isAddressWrong && isOnLan && isIdentifiable) {
      void this.rediscoverAdapter(pathSettings);
    }
  }

  private async rediscoverAdapter(pathSettings: PathSettings): Promise<void> {
    if (getElapsedMs(this.lastRediscoveryAt) < REDISCOVERY_INTERVAL_MS) {
      return;
    }
    this.lastRediscoveryAt = Date.now();
    this.rediscovery = new AbortController();
    const { signal } = this.rediscovery;
    // A search that cannot open its socket has the same consequence as one that finds nothing.
    const endpoint = await findMovedAdapter(this.context, pathSettings, signal).catch(() => null);
    if (endpoint && !signal.aborted) {
      updateConfig(this.context.stores.config, { localHost: endpoint.host, localPort: endpoint.port });
      this.onAdapterMoved();
    }
  }
}
