import { lightShowSchema, type LightShow } from '@shared/domain/lightShow';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

/** The controller does not report the running show, so `lastChosen` is only the app's latest choice. */
export type LightShowStore = StoreApi<{ lastChosen: LightShow | null }>;

export function createLightShowStore(persistence: Persistence): LightShowStore {
  return persistence.createStore({
    name: 'lightShow',
    version: 1,
    schema: z.object({ lastChosen: lightShowSchema.nullable() }),
    initialState: { lastChosen: null },
  });
}
