import type { AdapterInfo } from '../../domain/adapter';
import type { ControllerReader, ControllerWriter } from '../ControllerClient';
import type { ControllerConnection } from '../ControllerConnection';
import {
  ControllerError,
  isAmbiguousWriteError,
  toControllerError,
  type ControllerErrorCode,
} from '../ControllerError';
import { getElapsedMs } from '../../async/timeout';
import { UnconfirmedWriteError } from '../writeResult';

/** Adapters have taken 20 s to show a schedule write. */
export const VERIFICATION_TIMEOUT_MS = 30_000;
const FIRST_READ_BACK_DELAY_MS = 250;
const MAX_READ_BACK_DELAY_MS = 1_000;

/** A later attempt can succeed after these errors. */
const TRANSIENT_ERROR_CODES: ControllerErrorCode[] = [
  'expired',
  'offline',
  'notReady',
  'timeout',
  'connectionClosed',
  'protocolError',
  'controllerSilent',
];

/** The reads and writes of one operation. They all reach the same adapter, across reconnections, by one deadline. */
export class VerifiedOperation {
  readonly adapter: AdapterInfo;
  private readonly startedAt = Date.now();

  /** Throws 'offline' or 'notReady' unless `connection` accepts writes. */
  constructor(readonly connection: ControllerConnection) {
    const status = connection.getStatus();
    if (status.phase !== 'connected') {
      throw new ControllerError('offline', `Connection phase is ${status.phase}`);
    }
    connection.assertReady();
    this.adapter = status.adapter;
  }

  /** Rejects with 'notReady' unless the controller is ready before and after: a restarting one lists nothing. */
  read<T>(operation: (reader: ControllerReader) => Promise<T>): Promise<T> {
    return this.connection.read(async (reader, adapter) => {
      this.assertSameAdapter(adapter);
      this.connection.assertReady();
      const requestedAt = Date.now();
      const result = await operation(reader);
      assertNotExpired(requestedAt, 'The read');
      this.connection.assertReady();
      return result;
    });
  }

  /**
   * Sends one write. Resolves with null when it was sent but not acknowledged, so that only a read can tell its
   * effect. Rejects only when it certainly had none.
   */
  async write<T>(operation: (writer: ControllerWriter) => Promise<T>): Promise<{ result: T } | null> {
    try {
      const result = await this.connection.write((writer, adapter) => {
        this.assertSameAdapter(adapter);
        assertNotExpired(this.startedAt, 'The operation');
        return operation(writer);
      });
      return { result };
    } catch (error) {
      if (isAmbiguousWriteError(error)) {
        return null;
      }
      throw error;
    }
  }

  /**
   * Reads a write back: repeats `check` through transient errors until it returns a value. Rejects with an
   * UnconfirmedWriteError, whose code is 'notConfirmed' at the deadline.
   */
  async waitUntil<T>(description: string, check: () => Promise<T | undefined>): Promise<T> {
    let lastError: unknown;
    let delayMs = FIRST_READ_BACK_DELAY_MS;
    for (;;) {
      try {
        const result = await check();
        if (result !== undefined) {
          return result;
        }
      } catch (error) {
        if (!isTransientError(error)) {
          const { code, message } = toControllerError(error, 'cancelled');
          throw new UnconfirmedWriteError(code, message, { cause: error });
        }
        lastError = error;
      }
      if (this.connection.getStatus().phase === 'closed') {
        throw new UnconfirmedWriteError('cancelled', `The connection was closed before ${description}`);
      }
      if (getElapsedMs(this.startedAt) + delayMs > VERIFICATION_TIMEOUT_MS) {
        const message = `No read within ${VERIFICATION_TIMEOUT_MS} ms showed ${description}`;
        throw new UnconfirmedWriteError('notConfirmed', message, { cause: lastError });
      }
      await this.connection.timers.sleep(delayMs);
      delayMs = Math.min(delayMs * 2, MAX_READ_BACK_DELAY_MS);
    }
  }

  private assertSameAdapter({ adapterId }: AdapterInfo): void {
    if (adapterId !== this.adapter.adapterId) {
      const message = `adapterId changed from ${this.adapter.adapterId} to ${adapterId} during the operation`;
      throw new ControllerError('adapterMismatch', message);
    }
  }
}

/** A suspended process can resume hours later, with a write that is no longer expected or an outdated response. */
function assertNotExpired(startedAt: number, description: string): void {
  if (getElapsedMs(startedAt) > VERIFICATION_TIMEOUT_MS) {
    throw new ControllerError('expired', `${description} started over ${VERIFICATION_TIMEOUT_MS} ms ago`);
  }
}

export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(toControllerError(error, 'cancelled').code);
}
