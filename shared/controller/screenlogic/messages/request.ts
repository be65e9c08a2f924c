import { encodeUint32s } from '../payloadEncoding';
import type { PayloadReader } from '../PayloadReader';

/** Always 0. It is not the controller id 100 of the configuration, which adapters refuse here. */
const CONTROLLER_INDEX = 0;

/** A successful response has the id `messageId + 1`. */
export interface Request<Response> {
  messageId: number;
  payload: Uint8Array;
  decodeResponse(reader: PayloadReader): Response;
}

/** Creates a request whose response only acknowledges receipt. */
export function createAcknowledgedRequest(messageId: number, payload: Uint8Array): Request<void> {
  return { messageId, payload, decodeResponse: () => undefined };
}

/** Encodes the controller index followed by `fields`, each as a u32. */
export function encodeControllerPayload(...fields: number[]): Uint8Array {
  return encodeUint32s(CONTROLLER_INDEX, ...fields);
}
