import { LOCAL_TIMEOUT_MS, REMOTE_TIMEOUT_MS, type OpenedClient } from '../ControllerClient';
import { ControllerError, toControllerError, type ControllerErrorCode } from '../ControllerError';
import { openWithTimeout } from '../openWithTimeout';
import type { Endpoint } from '../transport';
import { performHandshake, runSession, type HandshakeOptions } from './handshake';
import { createLookupRequest, type RemoteRoute } from './messages/dispatcherLookup';

export const SCREENLOGIC_DISPATCHER: Endpoint = { host: 'screenlogicserver.pentair.com', port: 500 };

export interface RemoteScreenLogicOptions extends Omit<HandshakeOptions, 'endpoint' | 'onChallengeFailure'> {
  dispatcher: Endpoint;
  /** In the form "Pentair: 01-23-45". */
  systemName: string;
  /** Checks the IPv4 address from the dispatcher, whose response is unauthenticated, before connecting to it. */
  isAddressAllowed?: (host: string) => boolean;
}

export function openLocalScreenLogic(options: HandshakeOptions): Promise<OpenedClient> {
  return openWithTimeout(
    LOCAL_TIMEOUT_MS,
    options.signal,
    () => 'adapterNotFound',
    (signal) => performHandshake({ ...options, signal }, LOCAL_TIMEOUT_MS),
  );
}

/** Looks the adapter up for every connection, because its public address and port can change. */
export function openRemoteScreenLogic(options: RemoteScreenLogicOptions): Promise<OpenedClient> {
  let failureCode: ControllerErrorCode = 'dispatcherUnreachable';
  return openWithTimeout(
    REMOTE_TIMEOUT_MS,
    options.signal,
    () => failureCode,
    async (signal) => {
      const { endpoint, isReportedReachable } = await lookUpRoute({ ...options, signal });
      failureCode = isReportedReachable ? 'remoteUnreachable' : 'remoteNotConfigured';
      if (options.isAddressAllowed?.(endpoint.host) === false) {
        throw new ControllerError('remoteUnreachable', `isAddressAllowed refused host ${endpoint.host}`);
      }
      return performHandshake({ ...options, endpoint, signal }, REMOTE_TIMEOUT_MS);
    },
  );
}

/** The dispatcher takes neither a preamble nor a login. */
async function lookUpRoute(options: RemoteScreenLogicOptions): Promise<RemoteRoute> {
  const route = await runSession({ ...options, endpoint: options.dispatcher }, REMOTE_TIMEOUT_MS, (session) =>
    session.read(createLookupRequest(options.systemName)).finally(() => session.close()),
  ).catch((thrown: unknown) => {
    const error = toControllerError(thrown, 'dispatcherUnreachable');
    throw new ControllerError('dispatcherUnreachable', error.message, { cause: error });
  });
  if (!route) {
    throw new ControllerError('remoteNotConfigured', 'The dispatcher has no address for systemName');
  }
  return route;
}
