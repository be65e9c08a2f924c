import { controllerStateSchema, type ControllerState } from '@shared/domain/controllerState';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { floorToMinute } from '@shared/domain/time/timeUnits';
import type { PersistedStoreDefinition } from './StoreDefinition';

const stateCacheSchema = z.object({
  /** The latest state with status 'ready'. Its identity changes only when a value does. */
  state: controllerStateSchema.nullable(),
  /** Epoch milliseconds, exact to the minute. Null while the age of `state` is unknown. */
  fetchedAt: z.number().nullable(),
});

export type StateCacheStore = StoreApi<z.infer<typeof stateCacheSchema>>;

export const STATE_CACHE_STORE: PersistedStoreDefinition<z.infer<typeof stateCacheSchema>> = {
  name: 'stateCache',
  scope: 'adapter',
  version: 1,
  schema: stateCacheSchema,
  initialState: { state: null, fetchedAt: null },
};

/** An unchanged `state` updates the store, and so the storage, at most once a minute. */
export function cacheState(store: StateCacheStore, state: ControllerState, fetchedAt: number | null): void {
  const cache = store.getState();
  if (!isEqual(cache.state, state)) {
    store.setState({ state, fetchedAt });
  } else if (floorToMinute(cache.fetchedAt ?? 0) !== floorToMinute(fetchedAt ?? 0)) {
    store.setState({ fetchedAt });
  }
}
