import type { OpenedClient } from '../../../shared/controller/ControllerClient';
import type { ControllerErrorCode } from '../../../shared/controller/ControllerError';
import { openRemoteScreenLogic } from '../../../shared/controller/screenlogic/openScreenLogic';
import type { ConnectTcp, Endpoint } from '../../../shared/controller/transport';
import { ApiError } from '../http/ApiError';
import { limitReceiveRate } from '../net/limitReceiveRate';
import type { Credentials } from '../watch-link/schemas';

/** How the server reaches adapters. No request can supply an address. */
export interface AdapterNetwork {
  connectTcp: ConnectTcp;
  dispatcher: Endpoint;
  /** Decides on each address that the dispatcher returns, before any connection to it. */
  isAddressAllowed(host: string): boolean;
}

/** With an `adapterId`, another adapter receives no password. */
export type OpenAdapter = (
  credentials: Credentials & { adapterId: string | null },
  signal: AbortSignal,
) => Promise<OpenedClient>;

export function createAdapterOpener(network: AdapterNetwork): OpenAdapter {
  const connectTcp = limitReceiveRate(network.connectTcp);
  return ({ systemName, password, adapterId }, signal) =>
    openRemoteScreenLogic({
      ...network,
      connectTcp,
      systemName,
      password,
      expectedAdapterId: adapterId,
      signal,
    });
}

/** Takes only the code, because a ControllerError's message can name the pool's address. */
export function toAdapterApiError(code: ControllerErrorCode): ApiError {
  const message = `The adapter connection failed with ${code}`;
  switch (code) {
    case 'passwordRejected':
    case 'remoteNotConfigured':
    case 'adapterMismatch':
    case 'unsupportedSystem':
      return new ApiError(code, message);
    default:
      return new ApiError('adapterUnreachable', message);
  }
}
