import type { OpenedClient } from './ControllerClient';
import { ControllerError, toControllerError, type ControllerErrorCode } from './ControllerError';
import { runWithTimeout } from '../async/timeout';

/** Failures that say only that the peer did not complete a handshake. */
const TRANSPORT_ERROR_CODES: ControllerErrorCode[] = [
  'timeout',
  'connectionClosed',
  'offline',
  'requestRefused',
];

/**
 * Runs `open` within `timeoutMs`. A timeout or transport failure rejects with the code from `getFailureCode`, and an
 * abort with 'cancelled'. A client that opens after the rejection is closed.
 */
export async function openWithTimeout(
  timeoutMs: number,
  parentSignal: AbortSignal,
  getFailureCode: () => ControllerErrorCode,
  open: (signal: AbortSignal) => Promise<OpenedClient>,
): Promise<OpenedClient> {
  let opening: Promise<OpenedClient> | undefined;
  try {
    return await runWithTimeout(timeoutMs, parentSignal, (signal) => (opening = open(signal)));
  } catch (thrown) {
    closeWhenOpened(opening);
    const error = toControllerError(thrown, 'connectionClosed');
    const isTransportError = TRANSPORT_ERROR_CODES.includes(error.code);
    throw isTransportError ? new ControllerError(getFailureCode(), error.message, { cause: error }) : error;
  }
}

/** Discards the result of an abandoned attempt. */
export function closeWhenOpened(opening: Promise<OpenedClient> | undefined): void {
  void opening?.then(
    ({ client }) => client.close(),
    () => undefined,
  );
}
