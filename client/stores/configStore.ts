import { adapterInfoSchema, connectionPathSchema } from '@shared/domain/adapter';
import { timeZoneSchema } from '@shared/domain/time/clockZone';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { PersistedStoreDefinition } from './StoreDefinition';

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
  /** The pool's time zone. Null when the device does not know the stored one, as after a restore to an older system. */
  timeZone: timeZoneSchema.nullable().catch(null),
  lastPath: z.enum([...connectionPathSchema.options, 'none']),
  /** Epoch milliseconds. */
  lastConnectedAt: z.number().nullable(),
  /** The paths that rejected the saved password. They are skipped until it changes or the user retries. */
  rejectedPaths: z.array(connectionPathSchema),
});
export type ControllerConfig = z.infer<typeof controllerConfigSchema>;

export type ConfigStore = StoreApi<{ config: ControllerConfig | null }>;

export const CONFIG_STORE: PersistedStoreDefinition<{ config: ControllerConfig | null }> = {
  name: 'config',
  scope: 'app',
  version: 1,
  schema: z.object({ config: controllerConfigSchema.nullable() }),
  initialState: { config: null },
};

/** Has no effect without a config. */
export function updateConfig(store: ConfigStore, changes: Partial<ControllerConfig>): void {
  const { config } = store.getState();
  if (config) {
    store.setState({ config: { ...config, ...changes } });
  }
}
