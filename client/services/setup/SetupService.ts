import type { ConnectionService } from '@/services/connection/ConnectionService';
import { discoverAdapters } from '@/services/connection/discoverAdapters';
import type { LocalNetworkPermission } from '@/services/Platform';
import type { ServiceContext } from '@/services/ServiceContext';
import type { ControllerConfig } from '@/stores/configStore';
import type { AdapterInfo, DiscoveredAdapter } from '@shared/domain/adapter';
import { readSavedPassword } from '../connection/readSavedPassword';
import { testConnection, type ConnectionSettings, type PathResult, type TestOptions } from './testConnection';

export interface SaveOptions {
  /** The adapter that answered with these settings, or null when none did. */
  adapter: AdapterInfo | null;
  /** True only when the user has confirmed a change of adapter. Otherwise the saved identity stays. */
  isAdapterChange: boolean;
}

export interface SetupListener {
  /** The new settings are stored, and the connection is closed until the result resolves. */
  onAdapterChange(): Promise<void>;
  /** Every store is reset, and the connection is closed. */
  onForget(): Promise<void>;
}

/** Tests, saves and erases the connection settings. */
export class SetupService {
  constructor(
    private readonly context: ServiceContext,
    private readonly connection: ConnectionService,
    private readonly listener: SetupListener,
  ) {}

  readPassword(): Promise<string> {
    return readSavedPassword(this.context);
  }

  /** Returns null until a first connection has identified the adapter. */
  getSavedAdapter(): AdapterInfo | null {
    return this.context.stores.config.getState().config?.adapter ?? null;
  }

  /** Resolves with the local network permission when the search has ended. Never rejects. */
  async searchNetwork(
    onFound: (adapter: DiscoveredAdapter) => void,
    signal: AbortSignal,
  ): Promise<LocalNetworkPermission> {
    const { platform } = this.context;
    // iOS drops every datagram until the user has answered its prompt, which this call shows.
    const permission = await platform.checkLocalNetworkPermission();
    // A search that cannot open its socket gets the same help as one without replies.
    await discoverAdapters(platform, onFound, signal).catch(() => undefined);
    return permission;
  }

  testConnection(settings: ConnectionSettings, options: TestOptions): Promise<PathResult[]> {
    return testConnection(this.context, settings, options);
  }

  /** Stores `settings` and connects with them. Rejects when a write fails, and then keeps the previous settings. */
  saveSettings(settings: ConnectionSettings, options: SaveOptions): Promise<void> {
    return this.connection.reconfigure(async () => {
      await this.writeSettings(this.buildConfig(settings, options), settings.password);
      if (options.isAdapterChange) {
        await this.listener.onAdapterChange();
      }
    });
  }

  /** Ends the connection and erases every stored value and secret. Rejects when one cannot be erased. */
  forgetController(): Promise<void> {
    const { persistence, stores } = this.context;
    return this.connection.reconfigure(async () => {
      try {
        await persistence.clear();
      } finally {
        // A failed storage write still leaves the stores reset, so the notifications must go too.
        if (stores.config.getState().config === null) {
          await this.listener.onForget();
        }
      }
    });
  }

  private buildConfig(
    { password, ...addresses }: ConnectionSettings,
    { adapter, isAdapterChange }: SaveOptions,
  ): ControllerConfig {
    const { platform, stores } = this.context;
    const { config: savedConfig } = stores.config.getState();
    const keptConfig = isAdapterChange ? null : savedConfig;
    return {
      ...addresses,
      id: keptConfig?.id ?? platform.createUuid(),
      hasRemotePassword: password !== '',
      adapter: keptConfig?.adapter ?? adapter,
      timeZone: savedConfig ? savedConfig.timeZone : platform.getDeviceLocale().timeZone,
      lastPath: keptConfig?.lastPath ?? 'none',
      lastConnectedAt: keptConfig?.lastConnectedAt ?? null,
      rejectedPaths: [],
    };
  }

  private async writeSettings(config: ControllerConfig, password: string): Promise<void> {
    const { stores, persistence } = this.context;
    const previousState = stores.config.getState();
    // An unreadable password is as good as none, and must not prevent saving a new one.
    const previousPassword = await this.readPassword().catch(() => '');
    await this.writePassword(password);
    stores.config.setState({ config });
    try {
      await persistence.flush();
    } catch (error) {
      stores.config.setState(previousState);
      await this.writePassword(previousPassword);
      throw error;
    }
  }

  private writePassword(password: string): Promise<void> {
    const { remotePassword } = this.context.secrets;
    return password === '' ? remotePassword.remove() : remotePassword.write(password);
  }
}
