import type { KeyValueStorage } from '@/services/Platform';
import type { ControllerConfig } from '@/stores/configStore';
import { createSecrets } from '@/stores/createSecrets';
import { createStores } from '@/stores/createStores';
import { Persistence } from '@/stores/Persistence';
import type { Preferences } from '@/stores/preferencesStore';
import type { CircuitSettings } from '@shared/domain/circuits/circuitSettings';
import type { Simulator } from '../../dev/simulator/createSimulator';
import { TIME_ZONE } from './fixedTime';

export interface SeedOptions {
  /** Changes to a config for the simulator's ScreenLogic adapter in Automatic mode. Null is a fresh install. */
  config?: Partial<ControllerConfig> | null;
  /** The password in the keychain; the simulator's by default. */
  password?: string;
  preferences?: Partial<Preferences>;
  circuitSettings?: Partial<CircuitSettings>;
}

/** Writes what an earlier run of the app would have stored. */
export async function seedStorage(
  { storage, secureStorage }: { storage: KeyValueStorage; secureStorage: KeyValueStorage },
  simulator: Simulator,
  { config = {}, password = simulator.settings.password, preferences, circuitSettings }: SeedOptions,
) {
  const persistence = new Persistence(storage, secureStorage, () => undefined);
  const stores = createStores(persistence);
  await persistence.load(() => undefined);
  if (config) {
    await createSecrets(persistence).remotePassword.write(password);
    stores.config.setState({
      config: {
        id: 'test-controller',
        mode: 'auto',
        localHost: simulator.settings.localEndpoint.host,
        localPort: simulator.settings.localEndpoint.port,
        systemName: simulator.systemName,
        hasRemotePassword: password !== '',
        adapter: null,
        timeZone: TIME_ZONE,
        lastPath: 'none',
        lastConnectedAt: null,
        rejectedPaths: [],
        ...config,
      },
    });
  }
  if (preferences) {
    stores.preferences.setState(preferences);
  }
  if (circuitSettings) {
    stores.circuitSettings.setState(circuitSettings);
  }
  await persistence.flush();
}

/** The config changes that select the simulator's nodejs-poolController. */
export const NJSPC_CONFIG = {
  mode: 'local',
  localHost: '192.168.1.60',
  localPort: 4200,
  systemName: '',
} as const;
