import { CONTROLLER_ERROR_CODES } from '@shared/controller/ControllerError';
import { connectionPathSchema } from '@shared/domain/adapter';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

const MAX_ENTRY_COUNT = 200;

/** An entry holds no free text, so the log can be shared without a password, system name or address. */
const connectionLogEntrySchema = z.object({
  /** Epoch milliseconds. */
  startedAt: z.number(),
  path: connectionPathSchema,
  durationMs: z.number(),
  result: z.enum(['connected', ...CONTROLLER_ERROR_CODES]),
});
export type ConnectionLogEntry = z.infer<typeof connectionLogEntrySchema>;

/** `entries` is ordered newest first. */
export type ConnectionLogStore = StoreApi<{ entries: ConnectionLogEntry[] }>;

export function createConnectionLogStore(persistence: Persistence): ConnectionLogStore {
  return persistence.createStore({
    name: 'connectionLog',
    version: 1,
    schema: z.object({ entries: z.array(connectionLogEntrySchema) }),
    initialState: { entries: [] },
  });
}

export function addLogEntry(store: ConnectionLogStore, entry: ConnectionLogEntry): void {
  store.setState(({ entries }) => ({ entries: [entry, ...entries].slice(0, MAX_ENTRY_COUNT) }));
}
