import type { AxiosInstance } from 'axios';
import { LOCAL_TIMEOUT_MS, type OpenedClient } from '../ControllerClient';
import { ControllerError, toControllerError } from '../ControllerError';
import { openWithTimeout } from '../openWithTimeout';
import { addAbortListener } from '../../async/timeout';
import type { Endpoint } from '../transport';
import { HttpSession } from './HttpSession';
import { getLivenessMonitor } from './LivenessMonitor';
import { NjspcClient } from './NjspcClient';
import { StateReader } from './StateReader';

export interface NjspcOptions {
  http: AxiosInstance;
  endpoint: Endpoint;
  /** Null accepts any supported controller. */
  expectedAdapterId: string | null;
  signal: AbortSignal;
}

/** Rejects with 'controllerSilent' when njsPC answers with values that earlier polls have shown to be stale. */
export function openNjspc(options: NjspcOptions): Promise<OpenedClient> {
  return openWithTimeout(
    LOCAL_TIMEOUT_MS,
    options.signal,
    () => 'adapterNotFound',
    (signal) => readFirstState({ ...options, signal }),
  );
}

async function readFirstState({
  http,
  endpoint,
  expectedAdapterId,
  signal,
}: NjspcOptions): Promise<OpenedClient> {
  const liveness = getLivenessMonitor(http, endpoint);
  const session = new HttpSession(http, endpoint);
  const reader = new StateReader(session, liveness, expectedAdapterId);
  const removeAbortListener = addAbortListener(signal, () => session.close());
  try {
    const poll = await reader.poll();
    liveness.assertLive();
    const snapshot = await reader.buildSnapshot(poll.state, true);
    return { client: new NjspcClient(session, reader, liveness, poll), snapshot };
  } catch (thrown) {
    session.close();
    // Any web server can answer at the address, so an unexpected response means that this is not njsPC.
    const error = toControllerError(thrown, 'protocolError');
    throw error.code === 'protocolError' ? new ControllerError('adapterNotFound', error.message) : error;
  } finally {
    removeAbortListener();
  }
}
