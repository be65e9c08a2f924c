import { ControllerError } from '../../ControllerError';
import type { Frame } from '../framing';
import { PayloadReader } from '../PayloadReader';
import { LOGIN_MESSAGE_ID } from './login';
import type { Request } from './request';

const LOGIN_REJECTED_ID = 13;

/** "Unknown request" and "bad parameter". Sources disagree on which is which. */
const REFUSAL_IDS = [30, 31];

/** Decodes the frame that carries the tag of `request`, or throws the error that it stands for. */
export function decodeResponseFrame<T>(request: Request<T>, frame: Frame): T {
  if (frame.messageId === request.messageId + 1) {
    return request.decodeResponse(new PayloadReader(frame.payload));
  }
  const message = `messageId ${request.messageId} was answered with messageId ${frame.messageId}`;
  if (request.messageId === LOGIN_MESSAGE_ID && frame.messageId === LOGIN_REJECTED_ID) {
    throw new ControllerError('passwordRejected', message);
  }
  throw new ControllerError(
    REFUSAL_IDS.includes(frame.messageId) ? 'requestRefused' : 'protocolError',
    message,
  );
}
