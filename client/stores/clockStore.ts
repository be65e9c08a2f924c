import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import { clockOffsetSchema } from '@shared/domain/time/clockOffset';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

const clockStateSchema = z.object({
  autoSync: z.boolean(),
  /** Epoch milliseconds of the latest automatic correction. */
  lastSyncedAt: z.number().nullable(),
  /** Null until the controller's clock has been read. */
  offset: clockOffsetSchema.nullable(),
  isSetByAdapter: z.boolean(),
});
export type ClockState = z.infer<typeof clockStateSchema>;

export type ClockStore = StoreApi<ClockState>;

export const INITIAL_CLOCK_STATE: ClockState = {
  autoSync: false,
  lastSyncedAt: null,
  offset: null,
  isSetByAdapter: false,
};

export function createClockStore(persistence: Persistence): ClockStore {
  return persistence.createStore({
    name: 'clock',
    version: 1,
    schema: clockStateSchema,
    initialState: INITIAL_CLOCK_STATE,
  });
}

interface ClockActivity {
  isWriting: boolean;
  /** Null unless the latest read or automatic correction failed. */
  failure: { operation: 'read' | 'sync'; errorCode: ControllerErrorCode } | null;
}

export type ClockActivityStore = StoreApi<ClockActivity>;

export function createClockActivityStore(): ClockActivityStore {
  return createStore<ClockActivity>(() => ({ isWriting: false, failure: null }));
}
