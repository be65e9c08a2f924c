import type { AdapterCapabilities } from '@shared/domain/adapter';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns one capability of the saved adapter. True before the first connection, when none is ruled out. */
export function useAdapterCapability(name: keyof AdapterCapabilities): boolean {
  return useStore(useServices().stores.config, ({ config }) => config?.adapter?.capabilities[name] ?? true);
}
