import { CONTROLLER_ERROR_CODES } from '@shared/controller/ControllerError';
import { connectionPathSchema } from '@shared/domain/adapter';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { PersistedStoreDefinition } from './StoreDefinition';

const MAX_ENTRY_COUNT = 200;

const attemptEntrySchema = z.object({
  /** Epoch milliseconds. */
  startedAt: z.number(),
  path: connectionPathSchema,
  durationMs: z.number(),
  result: z.enum(['connected', ...CONTROLLER_ERROR_CODES]),
});
export type AttemptLogEntry = z.infer<typeof attemptEntrySchema>;

/** A stored value was invalid or had a newer version, so its store has started from its defaults. */
const rejectedValueEntrySchema = z.object({
  startedAt: z.number(),
  result: z.literal('storedValueRejected'),
  storeName: z.string(),
});

/** An entry holds no text of the user's, so the log can be shared without a password, system name or address. */
const connectionLogEntrySchema = z.union([attemptEntrySchema, rejectedValueEntrySchema]);
export type ConnectionLogEntry = z.infer<typeof connectionLogEntrySchema>;

/** `entries` is ordered newest first. */
export type ConnectionLogStore = StoreApi<{ entries: ConnectionLogEntry[] }>;

export const CONNECTION_LOG_STORE: PersistedStoreDefinition<{ entries: ConnectionLogEntry[] }> = {
  name: 'connectionLog',
  scope: 'app',
  version: 1,
  schema: z.object({ entries: z.array(connectionLogEntrySchema) }),
  initialState: { entries: [] },
};

export function addLogEntry(store: ConnectionLogStore, entry: ConnectionLogEntry): void {
  store.setState(({ entries }) => ({ entries: [entry, ...entries].slice(0, MAX_ENTRY_COUNT) }));
}
