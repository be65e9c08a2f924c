import type { z } from 'zod';

/**
 * 'app' is reset by "Forget controller", and 'adapter' also by a change of adapter. 'device' mirrors the phone or
 * the open connection, and is never reset.
 */
export type StoreScope = 'app' | 'adapter' | 'device';

/** A store that ends with the process. */
export interface StoreDefinition<State> {
  scope: StoreScope;
  initialState: State;
}

/** A schema change that rejects or misreads an older value needs a new `version`, and so a `migrateState`. */
type StoreFormat =
  | { version: 1; migrateState?: never }
  | {
      version: number;
      /** Converts `state`, stored at the older `storedVersion`, to a value for `schema`. May throw. */
      migrateState(state: unknown, storedVersion: number): unknown;
    };

export type StoredValueDefinition<State> = StoreFormat & {
  name: string;
  scope: 'app' | 'adapter';
  schema: z.ZodType<State>;
};

/** A store that outlives the process, under the storage key "warmside.<name>". */
export type PersistedStoreDefinition<State> = StoreDefinition<State> & StoredValueDefinition<State>;

/** A cache of up to `slotCount` values, which are not loaded at launch. */
export type SlotsDefinition<Value> = StoredValueDefinition<Value> & { slotCount: number };
