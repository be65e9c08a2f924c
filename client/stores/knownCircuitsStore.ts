import { installationSchema } from '@shared/domain/circuits/transferSettings';
import { z } from 'zod';
import type { PersistedStoreDefinition } from './StoreDefinition';

/** The adapter and the circuits that the circuit settings describe. Unlike the state cache, it outlives an adapter change. */
const knownCircuitsSchema = installationSchema.extend({ adapterId: z.string().nullable() });

export const KNOWN_CIRCUITS_STORE: PersistedStoreDefinition<z.infer<typeof knownCircuitsSchema>> = {
  name: 'knownCircuits',
  scope: 'app',
  version: 1,
  schema: knownCircuitsSchema,
  initialState: { adapterId: null, model: null, host: null, circuits: [] },
};
