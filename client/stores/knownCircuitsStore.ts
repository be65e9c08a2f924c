import { circuitSchema } from '@shared/domain/controllerState';
import { z } from 'zod';
import type { PersistedStoreDefinition } from './StoreDefinition';

/** The adapter and the circuits that the circuit settings describe. Unlike the state cache, it outlives an adapter change. */
const knownCircuitsSchema = z.object({
  adapterId: z.string().nullable(),
  circuits: z.array(circuitSchema.pick({ controllerId: true, controllerName: true })),
});

export const KNOWN_CIRCUITS_STORE: PersistedStoreDefinition<z.infer<typeof knownCircuitsSchema>> = {
  name: 'knownCircuits',
  scope: 'app',
  version: 1,
  schema: knownCircuitsSchema,
  initialState: { adapterId: null, circuits: [] },
};
