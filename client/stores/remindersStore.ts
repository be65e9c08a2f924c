import { DEFAULT_REMINDERS, remindersSchema, type Reminders } from '@shared/domain/reminders/reminder';
import type { PersistedStoreDefinition } from './StoreDefinition';

export const REMINDERS_STORE: PersistedStoreDefinition<Reminders> = {
  name: 'reminders',
  scope: 'app',
  version: 1,
  schema: remindersSchema,
  initialState: DEFAULT_REMINDERS,
};
