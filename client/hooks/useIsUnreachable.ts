import { useConnection } from './useConnection';

/** True while the controller is offline or not ready, and false during a first connection attempt. */
export function useIsUnreachable(): boolean {
  return useConnection(
    ({ status, controllerStatus }) =>
      status.phase === 'offline' || (status.phase === 'connected' && controllerStatus !== 'ready'),
  );
}
