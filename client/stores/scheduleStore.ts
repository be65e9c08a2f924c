import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import { pendingCreateSchema } from '@shared/controller/operations/pendingCreate';
import { scheduleListSchema, type ScheduleList } from '@shared/domain/schedules/schedule';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

/** `list` is null until the first load. Its identity, and each schedule's, changes only when a value does. */
export type ScheduleStore = StoreApi<{ list: ScheduleList | null }>;

export const SCHEDULES_STORE: PersistedStoreDefinition<{ list: ScheduleList | null }> = {
  name: 'schedules',
  scope: 'adapter',
  version: 1,
  schema: z.object({ list: scheduleListSchema.nullable() }),
  initialState: { list: null },
};

export function cacheScheduleList(store: ScheduleStore, list: ScheduleList): void {
  const cachedList = store.getState().list;
  if (!isEqual(cachedList, list)) {
    const schedules = list.schedules.map(
      (schedule) => cachedList?.schedules.find((cached) => isEqual(cached, schedule)) ?? schedule,
    );
    store.setState({ list: { ...list, schedules } });
  }
}

const scheduleRecoverySchema = z.object({
  pendingCreate: pendingCreateSchema.nullable(),
  /** Asks the user to check the list after an interrupted create. Only release 1.0.0 stored 'notCreated'. */
  notice: z.enum(['notCreated', 'needsReview']).nullable(),
});

export const SCHEDULE_RECOVERY_STORE: PersistedStoreDefinition<z.infer<typeof scheduleRecoverySchema>> = {
  name: 'scheduleRecovery',
  scope: 'adapter',
  version: 1,
  schema: scheduleRecoverySchema,
  initialState: { pendingCreate: null, notice: null },
};

/** `errorCode` is null unless the latest load failed. */
export const SCHEDULE_LOAD_STORE: StoreDefinition<{ errorCode: ControllerErrorCode | null }> = {
  scope: 'adapter',
  initialState: { errorCode: null },
};
