import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import { clockOffsetSchema } from '@shared/domain/time/clockOffset';
import { z } from 'zod';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

const clockStateSchema = z.object({
  autoSync: z.boolean(),
  /** Epoch milliseconds of the latest automatic correction. */
  lastSyncedAt: z.number().nullable(),
  /** Null until the controller's clock has been read, and when the device does not know the stored time zone. */
  offset: clockOffsetSchema.nullable().catch(null),
  isSetByAdapter: z.boolean(),
  /** The owner has said that the pool is in the config's time zone, which setup only takes from the phone. */
  isZoneConfirmed: z.boolean().default(false),
});
export type ClockState = z.infer<typeof clockStateSchema>;

/** Auto sync is reset with the adapter too, so that the user confirms the first correction of another controller. */
export const CLOCK_STORE: PersistedStoreDefinition<ClockState> = {
  name: 'clock',
  scope: 'adapter',
  version: 1,
  schema: clockStateSchema,
  initialState: {
    autoSync: false,
    lastSyncedAt: null,
    offset: null,
    isSetByAdapter: false,
    isZoneConfirmed: false,
  },
};

/** `errorCode` is null unless the latest read failed. */
export const CLOCK_ACTIVITY_STORE: StoreDefinition<{ errorCode: ControllerErrorCode | null }> = {
  scope: 'adapter',
  initialState: { errorCode: null },
};
