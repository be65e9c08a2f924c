import {
  circuitSettingsSchema,
  DEFAULT_CIRCUIT_SETTINGS,
  type CircuitSettings,
} from '@shared/domain/circuits/circuitSettings';
import type { PersistedStoreDefinition } from './StoreDefinition';

export const CIRCUIT_SETTINGS_STORE: PersistedStoreDefinition<CircuitSettings> = {
  name: 'circuitSettings',
  scope: 'app',
  version: 2,
  // Version 1 has no `roles`, which the schema reads as null. CircuitSettingsService fills it from the next state.
  migrateState: (state) => state,
  schema: circuitSettingsSchema,
  initialState: DEFAULT_CIRCUIT_SETTINGS,
};
