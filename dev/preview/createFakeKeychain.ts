import type { KeyValueStorage } from '@/services/Platform';

const KEY_PREFIX = 'keychain.';

/** Stands in for the keychain, unencrypted, under keys of its own in `storage`. */
export function createFakeKeychain(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(KEY_PREFIX + key),
    setItem: (key, value) => storage.setItem(KEY_PREFIX + key, value),
    removeItem: (key) => storage.removeItem(KEY_PREFIX + key),
  };
}
