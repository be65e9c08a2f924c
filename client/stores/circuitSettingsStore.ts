import {
  circuitSettingsSchema,
  DEFAULT_CIRCUIT_SETTINGS,
  type CircuitSettings,
} from '@shared/domain/circuits/circuitSettings';
import type { PersistedStoreDefinition } from './StoreDefinition';

export const CIRCUIT_SETTINGS_STORE: PersistedStoreDefinition<CircuitSettings> = {
  name: 'circuitSettings',
  scope: 'app',
  version: 1,
  schema: circuitSettingsSchema,
  initialState: DEFAULT_CIRCUIT_SETTINGS,
};
