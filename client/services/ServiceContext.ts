import { createSecrets, type Secrets } from '@/stores/createSecrets';
import { createStores, type Stores } from '@/stores/createStores';
import { Persistence } from '@/stores/Persistence';
import type { Write } from '@shared/domain/writes/write';
import { EventEmitter } from 'eventemitter3';
import type { Platform } from './Platform';

/** 'control' is a tap on one control. The watch reports its own outcomes. */
export type CommandOrigin = 'control' | 'sequence' | 'watch';

/** What the screens report as it happens. */
export interface AppEvents {
  writeConfirmed: [write: Write];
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
