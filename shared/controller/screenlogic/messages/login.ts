import { concatBytes, encodeByteField, encodeLatin1, encodeString, encodeUint32s } from '../payloadEncoding';
import { createAcknowledgedRequest, type Request } from './request';

export const LOGIN_MESSAGE_ID = 27;
const SCHEMA_VERSION = 348;
const CONNECTION_TYPE = 0;
const LOGIN_TRAILER = 2;

/** The only client name known to work both with and without a password. */
const CLIENT_NAME = 'Android';

/** Precedes the first frame on a connection to an adapter, and has no response. */
export const PREAMBLE = encodeLatin1('CONNECTSERVERHOST\r\n\r\n');

/** The response is the adapter's MAC address, such as "00-C0-33-01-23-45". */
export const CHALLENGE_REQUEST: Request<string> = {
  messageId: 14,
  payload: new Uint8Array(0),
  decodeResponse: (reader) => reader.readString(),
};

export function createLoginRequest(passwordBlock: Uint8Array): Request<void> {
  const payload = concatBytes(
    encodeUint32s(SCHEMA_VERSION, CONNECTION_TYPE),
    encodeString(CLIENT_NAME),
    encodeByteField(passwordBlock),
    encodeUint32s(LOGIN_TRAILER),
  );
  return createAcknowledgedRequest(LOGIN_MESSAGE_ID, payload);
}
