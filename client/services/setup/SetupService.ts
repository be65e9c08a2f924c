import type { ConnectionService } from '@/services/connection/ConnectionService';
import type { ServiceContext } from '@/services/ServiceContext';
import type { ControllerConfig } from '@/stores/configStore';
import type { AdapterInfo } from '@shared/domain/adapter';
import { readSavedPassword } from '../connection/readSavedPassword';
import { testConnection, type ConnectionSettings, type PathResult, type TestOptions } from './testConnection';

export interface SaveOptions {
  /** The adapter that answered with these settings, or null when none did. */
  adapter: AdapterInfo | null;
  /** True only when the user has confirmed a change of adapter. Otherwise the saved identity stays. */
  isAdapterChange: boolean;
}

/** Tests, saves and erases the connection settings. */
export class SetupService {
  constructor(
    private readonly context: ServiceContext,
    private readonly connection: ConnectionService,
  ) {}

  readPassword(): Promise<string> {
    return readSavedPassword(this.context);
  }

  /** Returns null until a first connection has identified the adapter. */
  getSavedAdapterId(): string | null {
    return this.context.stores.config.getState().config?.adapter?.adapterId ?? null;
  }

  testConnection(settings: ConnectionSettings, options: TestOptions): Promise<PathResult[]> {
    return testConnection(this.context, settings, options);
  }

  /** Stores `settings` and connects with them. Rejects when a write fails, and then keeps the previous settings. */
  saveSettings(settings: ConnectionSettings, options: SaveOptions): Promise<void> {
    const { stores, hooks } = this.context;
    return this.connection.reconfigure(async () => {
      await this.writeSettings(this.buildConfig(settings, options), settings.password);
      if (options.isAdapterChange) {
        stores.stateCache.setState(stores.stateCache.getInitialState());
        await hooks.adapterChange.run();
      }
    });
  }

  /** Ends the connection and erases every stored value and secret. Rejects when one cannot be erased. */
  forgetController(): Promise<void> {
    const { persistence, stores, hooks } = this.context;
    return this.connection.reconfigure(async () => {
      try {
        await persistence.clear();
      } finally {
        // A failed storage write still leaves the stores reset, so the services must follow.
        if (stores.config.getState().config === null) {
          await hooks.forget.run();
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
      timeZone: savedConfig?.timeZone ?? platform.getDeviceLocale().timeZone,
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
    const { remotePassword } = this.context;
    return password === '' ? remotePassword.remove() : remotePassword.write(password);
  }
}
