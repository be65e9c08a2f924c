import { createSecrets, type Secrets } from '@/stores/createSecrets';
import { createStores, type Stores } from '@/stores/createStores';
import { Persistence } from '@/stores/Persistence';
import type { CommandResult } from '@shared/controller/CommandQueue';
import type { Command } from '@shared/domain/command';
import { EventEmitter } from 'eventemitter3';
import type { Platform } from './Platform';

/** 'control' is a tap on one control. The other origins report their own failures. */
export type CommandOrigin = 'control' | 'sequence' | 'watch';

/** What the screens report as it happens. No service listens to these. */
export interface AppEvents {
  commandSettled: [command: Command, result: CommandResult, origin: CommandOrigin];
  storageWriteFailed: [];
  notificationTapped: [];
}

/** What every service receives. */
export interface ServiceContext {
  platform: Platform;
  persistence: Persistence;
  stores: Stores;
  secrets: Secrets;
  events: EventEmitter<AppEvents>;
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
    stores: createStores(persistence),
    secrets: createSecrets(persistence),
  };
}
