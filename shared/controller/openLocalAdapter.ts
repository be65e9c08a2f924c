import type { AdapterType } from '../domain/adapter';
import { NJSPC_PORT, SCREENLOGIC_PORT } from '../domain/input/address';
import type { OpenedClient } from './ControllerClient';
import { toControllerError } from './ControllerError';
import { detectAdapter, type DetectionOptions } from './detectAdapter';
import { openNjspc } from './njspc/openNjspc';
import { openLocalScreenLogic } from './screenlogic/openScreenLogic';

export interface LocalAdapterOptions extends DetectionOptions {
  /** Null detects the type. */
  adapterType: AdapterType | null;
}

export function openLocalAdapter(options: LocalAdapterOptions): Promise<OpenedClient> {
  switch (options.adapterType) {
    case 'screenlogic':
      return openLocalScreenLogic(options);
    case 'njspc':
      return openNjspc(options);
    case null:
      return detectAdapter(options);
  }
}

/** Returns the default port of the other adapter type, or null when `port` is the default of neither. */
export function getFallbackPort(port: number): number | null {
  if (port === SCREENLOGIC_PORT) {
    return NJSPC_PORT;
  }
  return port === NJSPC_PORT ? SCREENLOGIC_PORT : null;
}

/** Runs `open` on `port`, and on its fallback port when nothing is found there. */
export async function openWithPortFallback<T>(
  port: number,
  open: (port: number) => Promise<T>,
): Promise<T & { port: number }> {
  try {
    return { ...(await open(port)), port };
  } catch (error) {
    const fallbackPort = getFallbackPort(port);
    if (fallbackPort === null || toControllerError(error, 'offline').code !== 'adapterNotFound') {
      throw error;
    }
    return { ...(await open(fallbackPort)), port: fallbackPort };
  }
}
