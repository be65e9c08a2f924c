import { HISTORY_PUSH_ID, type Frame } from '../framing';
import { PayloadReader } from '../PayloadReader';
import { createAcknowledgedRequest, encodeControllerPayload, type Request } from './request';
import { decodeStatus, type Status } from './status';

/** A status push carries the subscriber id as its tag, so the id lies above every request tag. */
const MIN_SUBSCRIBER_ID = 32_768;

/** Chemistry (12505, 12506), schedule write (8300) and weather (9806) notifications. */
const IGNORED_PUSH_IDS = [12505, 12506, 8300, 9806];

export type Push =
  | { type: 'status'; status: Status }
  | { type: 'history'; payload: Uint8Array }
  | { type: 'schedulesChanged' | 'eggTimerChanged' | 'ignored' }
  | { type: 'lightShowProgress'; fraction: number };

export function createSubscribeRequest(): Request<void> {
  const subscriberId = MIN_SUBSCRIBER_ID + Math.floor(Math.random() * MIN_SUBSCRIBER_ID);
  return createAcknowledgedRequest(12522, encodeControllerPayload(subscriberId));
}

/** Returns null when `messageId` is not that of an unsolicited message. */
export function decodePush({ messageId, payload }: Frame): Push | null {
  switch (messageId) {
    case 12500:
      return { type: 'status', status: decodeStatus(new PayloadReader(payload)) };
    case 12501:
      return { type: 'schedulesChanged' };
    case HISTORY_PUSH_ID:
      // Decoded by its reader, so that a malformed payload fails one request and not the connection.
      return { type: 'history', payload };
    case 12503:
      return { type: 'eggTimerChanged' };
    case 12504:
      return { type: 'lightShowProgress', fraction: decodeLightShowFraction(new PayloadReader(payload)) };
    default:
      return IGNORED_PUSH_IDS.includes(messageId) ? { type: 'ignored' } : null;
  }
}

function decodeLightShowFraction(reader: PayloadReader): number {
  const command = reader.readUint32();
  const progress = reader.readUint32();
  const limit = reader.readUint32();
  const hasEnded = command === 0 && progress === 0;
  return hasEnded || progress >= limit ? 1 : progress / limit;
}
