import { selectCanControl, type ConnectionState } from '@/stores/connectionStore';
import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useConnection<Selection>(selector: (state: ConnectionState) => Selection): Selection {
  return useStore(useServices().stores.connection, selector);
}

/** True while the controller is connected and accepts commands. */
export function useCanControl(): boolean {
  return useConnection(selectCanControl);
}
