import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import { pendingCreateSchema } from '@shared/controller/operations/pendingCreate';
import { scheduleListSchema, type ScheduleList } from '@shared/domain/schedules/schedule';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

/** `list` is null until the first load. Its identity, and each schedule's, changes only when a value does. */
export type ScheduleStore = StoreApi<{ list: ScheduleList | null }>;

export function createScheduleStore(persistence: Persistence): ScheduleStore {
  return persistence.createStore({
    name: 'schedules',
    version: 1,
    schema: z.object({ list: scheduleListSchema.nullable() }),
    initialState: { list: null },
  });
}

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
  /** How an interrupted create ended, until the user dismisses it. Null when it was completed. */
  notice: z.enum(['notCreated', 'needsReview']).nullable(),
});

export type ScheduleRecoveryStore = StoreApi<z.infer<typeof scheduleRecoverySchema>>;

export function createScheduleRecoveryStore(persistence: Persistence): ScheduleRecoveryStore {
  return persistence.createStore({
    name: 'scheduleRecovery',
    version: 1,
    schema: scheduleRecoverySchema,
    initialState: { pendingCreate: null, notice: null },
  });
}

/** `errorCode` is null unless the latest load failed. */
export type ScheduleLoadStore = StoreApi<{ errorCode: ControllerErrorCode | null }>;

export function createScheduleLoadStore(): ScheduleLoadStore {
  return createStore<{ errorCode: ControllerErrorCode | null }>(() => ({ errorCode: null }));
}
