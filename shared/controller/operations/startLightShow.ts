import type { LightShow } from '../../domain/lightShow';
import { ControllerError } from '../ControllerError';
import { CONFIRMATION_TIMEOUT_MS } from '../PendingWrite';
import type { OperationSteps } from './operationSteps';
import type { VerifiedOperation } from './VerifiedOperation';

/** No status holds the show. A progress push confirms it; an adapter without pushes confirms only the receipt. */
export function createLightShowSteps(
  lightShow: LightShow,
  { connection, adapter }: VerifiedOperation,
): OperationSteps {
  if (!connection.getReadyState().hasLightShows) {
    throw new ControllerError('notSupportedByAdapter', 'The controller reports no IntelliBrite lights');
  }
  let sentAt = Infinity;
  let isAcknowledged = false;
  return {
    send: async (writer) => {
      sentAt = Date.now();
      await writer.startLightShow(lightShow);
      isAcknowledged = true;
    },
    isApplied: async () =>
      adapter.capabilities.reportsLightShowProgress
        ? connection.lightShowProgressAt > sentAt
        : isAcknowledged,
    timeoutMs: CONFIRMATION_TIMEOUT_MS,
  };
}
