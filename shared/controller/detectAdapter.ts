import { LOCAL_TIMEOUT_MS, type OpenedClient } from './ControllerClient';
import { toControllerError } from './ControllerError';
import { openNjspc, type NjspcOptions } from './njspc/openNjspc';
import { closeWhenOpened, openWithTimeout } from './openWithTimeout';
import type { HandshakeOptions } from './screenlogic/handshake';
import { openLocalScreenLogic } from './screenlogic/openScreenLogic';
import { addAbortListener } from '../async/timeout';

export type DetectionOptions = Omit<HandshakeOptions, 'onChallengeFailure'> & NjspcOptions;

/**
 * Opens whichever adapter type answers at `options.endpoint`, within one local timeout. A ScreenLogic adapter reads
 * any bytes as frames and serves only four clients, so HTTP is tried only after the challenge has failed. An HTTP
 * server rejects the preamble at once, which delays njsPC by two round trips.
 */
export function detectAdapter(options: DetectionOptions): Promise<OpenedClient> {
  return openWithTimeout(
    LOCAL_TIMEOUT_MS,
    options.signal,
    () => 'adapterNotFound',
    async (parentSignal) => {
      const race = new AbortController();
      addAbortListener(parentSignal, () => race.abort());
      try {
        return await raceDrivers({ ...options, signal: race.signal });
      } finally {
        race.abort();
      }
    },
  );
}

/** Settles like the first driver that recognizes the peer, or rejects when neither does. */
async function raceDrivers(options: DetectionOptions): Promise<OpenedClient> {
  let startNjspc: () => void;
  const njspc = new Promise<void>((resolve) => (startNjspc = resolve)).then(() => openNjspc(options));
  const screenLogic = openLocalScreenLogic({ ...options, onChallengeFailure: () => startNjspc() });
  const deferTo = (otherAttempt: Promise<OpenedClient>, error: unknown): Promise<OpenedClient> => {
    if (toControllerError(error, 'offline').code !== 'adapterNotFound') {
      throw error;
    }
    startNjspc();
    return otherAttempt;
  };
  const opened = await Promise.race([
    screenLogic.catch((error: unknown) => deferTo(njspc, error)),
    njspc.catch((error: unknown) => deferTo(screenLogic, error)),
  ]);
  closeWhenOpened(opened.client.adapter.adapterType === 'njspc' ? screenLogic : njspc);
  return opened;
}
