import { heatOverrideSchema, type HeatOverride } from '@shared/domain/spa/spaHeatOverride';
import { EMPTY_SPA_HISTORY, spaHistorySchema, type SpaHistory } from '@shared/domain/spa/spaHistory';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

export type HeatOverrideStore = StoreApi<{ override: HeatOverride | null }>;

export function createHeatOverrideStore(persistence: Persistence): HeatOverrideStore {
  return persistence.createStore({
    name: 'spaHeatOverride',
    version: 1,
    schema: z.object({ override: heatOverrideSchema.nullable() }),
    initialState: { override: null },
  });
}

export type SpaHistoryStore = StoreApi<SpaHistory>;

export function createSpaHistoryStore(persistence: Persistence): SpaHistoryStore {
  return persistence.createStore({
    name: 'spaHistory',
    version: 1,
    schema: spaHistorySchema,
    initialState: EMPTY_SPA_HISTORY,
  });
}

export type ReadyNotificationStore = StoreApi<{ isEnabled: boolean }>;

export function createReadyNotificationStore(persistence: Persistence): ReadyNotificationStore {
  return persistence.createStore({
    name: 'spaReadyNotification',
    version: 1,
    schema: z.object({ isEnabled: z.boolean() }),
    initialState: { isEnabled: false },
  });
}
