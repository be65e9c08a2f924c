import { lightShowSchema, type LightShow } from '@shared/domain/lightShow';
import { z } from 'zod';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

/** The controller does not report the running show, so `lastChosen` is only the app's latest choice. */
export const LIGHT_SHOW_STORE: PersistedStoreDefinition<{ lastChosen: LightShow | null }> = {
  name: 'lightShow',
  scope: 'adapter',
  version: 1,
  schema: z.object({ lastChosen: lightShowSchema.nullable() }),
  initialState: { lastChosen: null },
};

interface LightShowActivity {
  /** `progress` is 0..1, and null until the adapter reports it. */
  change: { lightShow: LightShow; progress: number | null } | null;
}

export const LIGHT_SHOW_ACTIVITY_STORE: StoreDefinition<LightShowActivity> = {
  scope: 'adapter',
  initialState: { change: null },
};
