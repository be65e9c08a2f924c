import type { AxiosInstance } from 'axios';
import type { AdapterType } from '../domain/adapter';
import { NJSPC_PORT, SCREENLOGIC_PORT } from '../domain/address';
import type { OpenedClient } from './ControllerClient';
import { toControllerError } from './ControllerError';
import type { HandshakeOptions } from './screenlogic/handshake';
import { openLocalScreenLogic } from './screenlogic/openScreenLogic';
import type { Endpoint } from './transport';

export interface LocalAdapterOptions extends Omit<HandshakeOptions, 'onChallengeFailure'> {
  http: AxiosInstance;
  /** Null detects the type. */
  adapterType: AdapterType | null;
}

export function openLocalAdapter(options: LocalAdapterOptions): Promise<OpenedClient> {
  return openLocalScreenLogic(options);
}

/** Runs `open` on `port`, and on njsPC's port too when `port` is the default and nothing is found there. */
export async function openWithPortFallback<T>(
  port: Endpoint['port'],
  open: (port: number) => Promise<T>,
): Promise<T & { port: number }> {
  try {
    return { ...(await open(port)), port };
  } catch (error) {
    if (port !== SCREENLOGIC_PORT || toControllerError(error, 'offline').code !== 'adapterNotFound') {
      throw error;
    }
    return { ...(await open(NJSPC_PORT)), port: NJSPC_PORT };
  }
}
