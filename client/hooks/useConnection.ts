import { selectCanControl, type ConnectionState } from '@/stores/connectionStore';
import type { BodyKind } from '@shared/domain/controllerState';
import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useConnection<Selection>(selector: (state: ConnectionState) => Selection): Selection {
  return useStore(useServices().stores.connection, selector);
}

/** True while the controller is connected and accepts commands. */
export function useCanControl(): boolean {
  return useConnection(selectCanControl);
}

/** True until a connection attempt has succeeded or failed. */
export function useIsConnecting(): boolean {
  return useConnection(({ status }) => status.phase === 'connecting' || status.phase === 'closed');
}

export function useIsCommandPending(type: 'setTarget' | 'setHeatMode', body: BodyKind): boolean {
  return useConnection(({ pendingCommands }) =>
    pendingCommands.some(({ command }) => command.type === type && command.body === body),
  );
}
