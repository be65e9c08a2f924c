import type { WatchPairing } from '@/services/watch/WatchSession';
import type { StoreDefinition } from './StoreDefinition';

export const WATCH_PAIRING_STORE: StoreDefinition<WatchPairing> = {
  scope: 'device',
  initialState: { isPaired: false, isAppInstalled: false },
};
