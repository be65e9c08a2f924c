import type { ControllerState } from '@shared/domain/controllerState';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns the latest known state, which may be cached, or null before the first one. */
export function useControllerState(): ControllerState | null {
  return useStore(useServices().stores.stateCache, ({ state }) => state);
}
