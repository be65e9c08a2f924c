import type { OpenedClient } from '../ControllerClient';
import { ControllerError, toControllerError } from '../ControllerError';
import { addAbortListener, runWithTimeout, sleep } from '../../async/timeout';
import type { ConnectTcp, Endpoint } from '../transport';
import { CHALLENGE_REQUEST, createLoginRequest, PREAMBLE } from './messages/login';
import { createSubscribeRequest } from './messages/subscription';
import { createPasswordBlock } from './passwordBlock';
import { ScreenLogicClient } from './ScreenLogicClient';
import { Session } from './Session';

/** Some adapters may need a pause after the preamble, so the second attempt has one. */
const RETRY_PREAMBLE_DELAY_MS = 250;

export interface HandshakeOptions {
  connectTcp: ConnectTcp;
  endpoint: Endpoint;
  /** Empty when none is saved. Null sends no login: an adapter that answers gives 'passwordRejected'. */
  password: string | null;
  /** Null accepts any adapter. */
  expectedAdapterId: string | null;
  signal: AbortSignal;
  /** Called when the peer accepts the connection but does not answer the first challenge as an adapter does. */
  onChallengeFailure?: () => void;
}

/** Connects, logs in and reads the first status in four round trips. `timeoutMs` applies to each request. */
export async function performHandshake(options: HandshakeOptions, timeoutMs: number): Promise<OpenedClient> {
  const { signal } = options;
  const opened = await runSession(options, timeoutMs, async (session) => {
    session.writeRaw(PREAMBLE);
    const macAddress = await runWithTimeout(timeoutMs / 2, signal, () => readChallenge(session)).catch(
      (error: unknown) => handleChallengeFailure(error, options),
    );
    return macAddress === null ? null : logIn(session, macAddress, options);
  });
  return (
    opened ??
    runSession(options, timeoutMs, async (session) => {
      session.writeRaw(PREAMBLE);
      await sleep(RETRY_PREAMBLE_DELAY_MS);
      return logIn(session, await readChallenge(session), options);
    })
  );
}

/** Connects and runs `task`. Closes the session when `signal` aborts, and unless `task` returns a result. */
export async function runSession<T>(
  { connectTcp, endpoint, signal }: Pick<HandshakeOptions, 'connectTcp' | 'endpoint' | 'signal'>,
  requestTimeoutMs: number,
  task: (session: Session) => Promise<T>,
): Promise<T> {
  const session = new Session(requestTimeoutMs);
  const removeAbortListener = addAbortListener(signal, () => session.close());
  let result: T | null = null;
  try {
    await session.connect(connectTcp, endpoint, signal);
    result = await task(session);
    return result;
  } finally {
    removeAbortListener();
    if (result === null) {
      session.close();
    }
  }
}

/** Bytes that are not a challenge response come from another product, so they reject with 'requestRefused'. */
async function readChallenge(session: Session): Promise<string> {
  try {
    return await session.read(CHALLENGE_REQUEST);
  } catch (thrown) {
    const error = toControllerError(thrown, 'protocolError');
    const message = `The peer is not a ScreenLogic adapter: ${error.message}`;
    throw error.code === 'protocolError' ? new ControllerError('requestRefused', message) : error;
  }
}

/** Returns null when a second attempt may succeed, and throws otherwise. */
function handleChallengeFailure(thrown: unknown, options: HandshakeOptions): null {
  const error = toControllerError(thrown, 'connectionClosed');
  if (error.code === 'cancelled' || error.code === 'requestRefused') {
    throw error;
  }
  options.onChallengeFailure?.();
  return null;
}

async function logIn(
  session: Session,
  macAddress: string,
  { password, expectedAdapterId }: HandshakeOptions,
): Promise<OpenedClient> {
  if (expectedAdapterId !== null && macAddress !== expectedAdapterId) {
    throw new ControllerError(
      'adapterMismatch',
      'The MAC address of the adapter differs from expectedAdapterId',
    );
  }
  if (password === null) {
    throw new ControllerError('passwordRejected', 'The adapter answers, and password is null');
  }
  await session.write(createLoginRequest(createPasswordBlock(password, macAddress)));
  const client = new ScreenLogicClient(session, macAddress);
  const snapshot = client.reloadSnapshot();
  // Polling works without pushes, so the handshake neither waits for the subscription nor needs it.
  session.readOptional(createSubscribeRequest()).catch(() => undefined);
  return { client, snapshot: await snapshot };
}
