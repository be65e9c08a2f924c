import { circuitSchema } from '@shared/domain/controllerState';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

/** The adapter and the circuits that the circuit settings describe. Unlike the state cache, it outlives an adapter change. */
const knownCircuitsSchema = z.object({
  adapterId: z.string().nullable(),
  circuits: z.array(circuitSchema.pick({ controllerId: true, controllerName: true })),
});

export type KnownCircuitsStore = StoreApi<z.infer<typeof knownCircuitsSchema>>;

export function createKnownCircuitsStore(persistence: Persistence): KnownCircuitsStore {
  return persistence.createStore({
    name: 'knownCircuits',
    version: 1,
    schema: knownCircuitsSchema,
    initialState: { adapterId: null, circuits: [] },
  });
}
