import { adapterInfoSchema, connectionPathSchema } from '@shared/domain/adapter';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Persistence } from './Persistence';

export const connectionModeSchema = z.enum(['auto', 'local', 'remote']);

const controllerConfigSchema = z.object({
  id: z.string(),
  mode: connectionModeSchema,
  /** Empty when the local path is not set up. */
  localHost: z.string(),
  localPort: z.number().int(),
  /** Empty when the remote path is not set up. */
  systemName: z.string(),
  /** The password itself is only in the keychain. */
  hasRemotePassword: z.boolean(),
  /** The adapter's type, identity and capabilities. Null until the first connection. */
  adapter: adapterInfoSchema.nullable(),
  /** The IANA name of the pool's time zone. */
  timeZone: z.string(),
  lastPath: z.enum([...connectionPathSchema.options, 'none']),
  /** Epoch milliseconds. */
  lastConnectedAt: z.number().nullable(),
  /** The paths that rejected the saved password. They are skipped until it changes or the user retries. */
  rejectedPaths: z.array(connectionPathSchema),
});
export type ControllerConfig = z.infer<typeof controllerConfigSchema>;

export type ConfigStore = StoreApi<{ config: ControllerConfig | null }>;

export function createConfigStore(persistence: Persistence): ConfigStore {
  return persistence.createStore({
    name: 'config',
    version: 1,
    schema: z.object({ config: controllerConfigSchema.nullable() }),
    initialState: { config: null },
  });
}

/** Has no effect without a config. */
export function updateConfig(store: ConfigStore, changes: Partial<ControllerConfig>): void {
  const { config } = store.getState();
  if (config) {
    store.setState({ config: { ...config, ...changes } });
  }
}
