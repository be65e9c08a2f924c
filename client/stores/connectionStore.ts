import type { ConnectionStatus } from '@shared/controller/ReconnectingClient';
import type { PendingCommand } from '@shared/domain/command';
import type { ControllerStatus } from '@shared/domain/controllerState';
import type { StoreDefinition } from './StoreDefinition';

export interface ConnectionState {
  /** Phase 'closed' occurs before the first attempt and in the background; screens show it as connecting. */
  status: ConnectionStatus;
  /** Null unless connected. */
  controllerStatus: ControllerStatus | null;
  pendingCommands: PendingCommand[];
  isLocalNetworkDenied: boolean;
}

export const CONNECTION_STORE: StoreDefinition<ConnectionState> = {
  scope: 'device',
  initialState: {
    status: { phase: 'closed' },
    controllerStatus: null,
    pendingCommands: [],
    isLocalNetworkDenied: false,
  },
};

export function selectCanControl({ status, controllerStatus }: ConnectionState): boolean {
  return status.phase === 'connected' && controllerStatus === 'ready';
}
