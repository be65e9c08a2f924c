import { languagePreferenceSchema } from '@shared/domain/language';
import { unitPreferenceSchema } from '@shared/domain/temperature';
import { z } from 'zod';
import type { PersistedStoreDefinition } from './StoreDefinition';

const preferencesSchema = z.object({ units: unitPreferenceSchema, language: languagePreferenceSchema });
export type Preferences = z.infer<typeof preferencesSchema>;

export const PREFERENCES_STORE: PersistedStoreDefinition<Preferences> = {
  name: 'preferences',
  scope: 'app',
  version: 1,
  schema: preferencesSchema,
  initialState: { units: 'controller', language: 'system' },
};
