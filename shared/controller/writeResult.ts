import { ControllerError, toControllerError } from './ControllerError';

export type WriteResult =
  | { outcome: 'confirmed' }
  /** Not known yet: it was sent, and only a later read can show whether it took effect. */
  | { outcome: 'unconfirmed'; error: ControllerError }
  /** Never sent, or refused by the adapter: it has no effect. */
  | { outcome: 'notWritten'; error: ControllerError };

/** The rejection of an operation that has sent a write. Any other rejection means that the controller is unchanged. */
export class UnconfirmedWriteError extends ControllerError {}

/** Converts the settlement of a VerifiedOperation of several steps, such as a schedule save. Never rejects. */
export async function toWriteResult(operation: Promise<unknown>): Promise<WriteResult> {
  try {
    await operation;
    return { outcome: 'confirmed' };
  } catch (thrown) {
    const error = toControllerError(thrown, 'cancelled');
    return { outcome: error instanceof UnconfirmedWriteError ? 'unconfirmed' : 'notWritten', error };
  }
}

/** Throws the error of any result but 'confirmed'. */
export function assertConfirmed(result: WriteResult): void {
  if (result.outcome !== 'confirmed') {
    throw result.error;
  }
}
