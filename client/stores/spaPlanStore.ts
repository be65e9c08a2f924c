import { spaPlanSchema } from '@shared/domain/spa/spaPlan';
import { z } from 'zod';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

const spaPlanStateSchema = z.object({
  plan: spaPlanSchema.nullable(),
  /** The owner's answer to how long a warm-up takes, asked while no heating rate is known. */
  usualWarmUpMinutes: z.number().nullable(),
});

export const SPA_PLAN_STORE: PersistedStoreDefinition<z.infer<typeof spaPlanStateSchema>> = {
  name: 'spaPlan',
  scope: 'adapter',
  version: 1,
  schema: spaPlanStateSchema,
  initialState: { plan: null, usualWarmUpMinutes: null },
};

export const SPA_PLAN_ACTIVITY_STORE: StoreDefinition<{ isCreating: boolean; isDeleting: boolean }> = {
  scope: 'adapter',
  initialState: { isCreating: false, isDeleting: false },
};

/** `isAccepted` is true once the owner has chosen the spa's egg timer, or has kept it when asked. */
export const SPA_TIMER_STORE: PersistedStoreDefinition<{ isAccepted: boolean }> = {
  name: 'spaTimer',
  scope: 'adapter',
  version: 1,
  schema: z.object({ isAccepted: z.boolean() }),
  initialState: { isAccepted: false },
};
