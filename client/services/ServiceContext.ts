import { createCircuitSettingsStore, type CircuitSettingsStore } from '@/stores/circuitSettingsStore';
import { createConfigStore, type ConfigStore } from '@/stores/configStore';
import { createConnectionLogStore, type ConnectionLogStore } from '@/stores/connectionLogStore';
import { createConnectionStore, type ConnectionStore } from '@/stores/connectionStore';
import { Persistence, type Secret } from '@/stores/Persistence';
import { createPreferencesStore, type PreferencesStore } from '@/stores/preferencesStore';
import { createStateCacheStore, type StateCacheStore } from '@/stores/stateCacheStore';
import type { CommandResult } from '@shared/controller/CommandQueue';
import type { Command } from '@shared/domain/command';
import { EventEmitter } from 'eventemitter3';
import { HookList } from './HookList';
import type { Platform } from './Platform';

export interface Stores {
  config: ConfigStore;
  connection: ConnectionStore;
  connectionLog: ConnectionLogStore;
  stateCache: StateCacheStore;
  preferences: PreferencesStore;
  circuitSettings: CircuitSettingsStore;
}

/** 'control' is a tap on one control. The other origins report their own failures. */
export type CommandOrigin = 'control' | 'sequence' | 'watch';

export interface AppEvents {
  commandSettled: [command: Command, result: CommandResult, origin: CommandOrigin];
  storageWriteFailed: [];
}

export interface Hooks {
  /** Every persisted store has loaded. A service subscribes and starts its work here. */
  start: HookList;
  /** The command is pending, and its write waits for these hooks. */
  beforeCommandWrite: HookList<[command: Command]>;
  /** The user has pointed the app at another adapter: discard what described the previous one. */
  adapterChange: HookList;
  /** "Forget controller" has erased every persisted store and secret: discard any other state. */
  forget: HookList;
  /** Releases subscriptions and timers. */
  dispose: HookList;
}

/** What every service receives. */
export interface ServiceContext {
  platform: Platform;
  persistence: Persistence;
  stores: Stores;
  remotePassword: Secret;
  events: EventEmitter<AppEvents>;
  hooks: Hooks;
}

export function createServiceContext(platform: Platform): ServiceContext {
  const events = new EventEmitter<AppEvents>();
  const persistence = new Persistence(platform.storage, platform.secureStorage, () =>
    events.emit('storageWriteFailed'),
  );
  return {
    platform,
    persistence,
    events,
    remotePassword: persistence.createSecret('remotePassword'),
    stores: {
      config: createConfigStore(persistence),
      connection: createConnectionStore(),
      connectionLog: createConnectionLogStore(persistence),
      stateCache: createStateCacheStore(persistence),
      preferences: createPreferencesStore(persistence),
      circuitSettings: createCircuitSettingsStore(persistence),
    },
    hooks: {
      start: new HookList(),
      beforeCommandWrite: new HookList(),
      adapterChange: new HookList(),
      forget: new HookList(),
      dispose: new HookList(),
    },
  };
}
