import {
  NO_WATER_READINGS,
  waterReadingsSchema,
  type WaterReadings,
} from '@shared/domain/water/waterReadings';
import type { PersistedStoreDefinition } from './StoreDefinition';

export const WATER_STORE: PersistedStoreDefinition<WaterReadings> = {
  name: 'water',
  scope: 'adapter',
  version: 1,
  schema: waterReadingsSchema,
  initialState: NO_WATER_READINGS,
};
