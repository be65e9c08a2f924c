import type { StoreDefinition } from './StoreDefinition';

/** `hasReadFailed` is true once the launch has had to wait for a stored value that could not be read. */
export const STORAGE_STATUS_STORE: StoreDefinition<{ hasReadFailed: boolean }> = {
  scope: 'device',
  initialState: { hasReadFailed: false },
};
