import { EMPTY_SPA_HISTORY, spaHistorySchema, type SpaHistory } from '@shared/domain/spa/spaHistory';
import type { SpaReadiness } from '@shared/domain/spa/spaReadiness';
import { z } from 'zod';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

export const SPA_HISTORY_STORE: PersistedStoreDefinition<SpaHistory> = {
  name: 'spaHistory',
  scope: 'adapter',
  version: 1,
  schema: spaHistorySchema,
  initialState: EMPTY_SPA_HISTORY,
};

export const SPA_READY_NOTIFICATION_STORE: PersistedStoreDefinition<{ isEnabled: boolean }> = {
  name: 'spaReadyNotification',
  scope: 'app',
  version: 1,
  schema: z.object({ isEnabled: z.boolean() }),
  initialState: { isEnabled: false },
};

/** `readiness` is that of the latest live state, and null before the first. */
export const SPA_READINESS_STORE: StoreDefinition<{ readiness: SpaReadiness | null }> = {
  scope: 'adapter',
  initialState: { readiness: null },
};
