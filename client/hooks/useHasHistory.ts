import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Only a ScreenLogic adapter records history. False until the first connection has shown the adapter's type. */
export function useHasHistory(): boolean {
  return useStore(
    useServices().stores.config,
    ({ config }) => config?.adapter?.adapterType === 'screenlogic',
  );
}
