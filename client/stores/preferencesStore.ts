import { languagePreferenceSchema } from '@shared/domain/language';
import { unitPreferenceSchema } from '@shared/domain/temperature';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

const preferencesSchema = z.object({ units: unitPreferenceSchema, language: languagePreferenceSchema });
export type Preferences = z.infer<typeof preferencesSchema>;

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(persistence: Persistence): PreferencesStore {
  return persistence.createStore({
    name: 'preferences',
    version: 1,
    schema: preferencesSchema,
    initialState: { units: 'controller', language: 'system' },
  });
}
