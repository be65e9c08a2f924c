import { NO_SPA_HEATING, spaHeatingSchema, type SpaHeating } from '@shared/domain/spa/spaHeating';
import type { SpaReadiness } from '@shared/domain/spa/spaReadiness';
import type { SpaStop } from '@shared/domain/spa/spaStop';
import { z } from 'zod';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

export const SPA_HEATING_STORE: PersistedStoreDefinition<SpaHeating> = {
  // Release 1.0.0 stored the rates under this name.
  name: 'spaHistory',
  scope: 'adapter',
  version: 1,
  schema: spaHeatingSchema,
  initialState: NO_SPA_HEATING,
};

/** Both describe the latest live state, and are null without one. */
export const SPA_READINESS_STORE: StoreDefinition<{ readiness: SpaReadiness | null; stop: SpaStop | null }> =
  {
    scope: 'adapter',
    initialState: { readiness: null, stop: null },
  };

/** `hasChosen`: the owner has answered the offer or used the switch. */
export const SPA_READY_NOTIFICATION_STORE: PersistedStoreDefinition<{
  isEnabled: boolean;
  hasChosen: boolean;
}> = {
  name: 'spaReadyNotification',
  scope: 'app',
  version: 1,
  schema: z.object({ isEnabled: z.boolean(), hasChosen: z.boolean().default(false) }),
  initialState: { isEnabled: false, hasChosen: false },
};

const spaReadyTimeSchema = z.object({
  /** Epoch milliseconds. A time in the past records that this warm-up has had its notification. */
  fireAt: z.number().nullable(),
  /** The `startMs` of the plan whose ready time `fireAt` has replaced. */
  replacedPlanStartMs: z.number().nullable(),
});

export const SPA_READY_TIME_STORE: PersistedStoreDefinition<z.infer<typeof spaReadyTimeSchema>> = {
  name: 'spaReadyTime',
  scope: 'adapter',
  version: 1,
  schema: spaReadyTimeSchema,
  initialState: { fireAt: null, replacedPlanStartMs: null },
};
