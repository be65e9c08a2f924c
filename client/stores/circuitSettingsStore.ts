import {
  circuitSettingsSchema,
  DEFAULT_CIRCUIT_SETTINGS,
  type CircuitSettings,
} from '@shared/domain/circuits/circuitSettings';
import type { StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

export type CircuitSettingsStore = StoreApi<CircuitSettings>;

export function createCircuitSettingsStore(persistence: Persistence): CircuitSettingsStore {
  return persistence.createStore({
    name: 'circuitSettings',
    version: 1,
    schema: circuitSettingsSchema,
    initialState: DEFAULT_CIRCUIT_SETTINGS,
  });
}
