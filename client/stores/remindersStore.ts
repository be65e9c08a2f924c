import { DEFAULT_REMINDERS, remindersSchema, type Reminders } from '@shared/domain/reminders/reminder';
import type { StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

export type RemindersStore = StoreApi<Reminders>;

export function createRemindersStore(persistence: Persistence): RemindersStore {
  return persistence.createStore({
    name: 'reminders',
    version: 1,
    schema: remindersSchema,
    initialState: DEFAULT_REMINDERS,
  });
}
