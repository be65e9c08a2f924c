import { z } from 'zod';
import { watchCommandSchema } from './watchCommand';
import { WATCH_FORMAT_VERSION, watchStateSchema } from './watchState';

const MAX_REQUEST_LENGTH = 4_096;

const version = z.literal(WATCH_FORMAT_VERSION);

/** What the watch sends to the phone. */
const watchRequestSchema = z.discriminatedUnion('type', [
  z.object({ version, type: z.literal('getContext') }),
  /** `sentAt` is in epoch milliseconds. */
  z.object({ version, type: z.literal('command'), sentAt: z.number(), command: watchCommandSchema }),
  z.object({ version, type: z.literal('getRelayCredentials') }),
  z.object({ version, type: z.literal('acknowledgeHandover'), linkId: z.string() }),
]);
export type WatchRequest = z.infer<typeof watchRequestSchema>;

/** What the phone tells the watch, as a reply and as the application context. It holds no secret. */
export const watchContextSchema = z.object({
  /** Epoch milliseconds. The watch ignores an application context older than one that it has applied. */
  createdAt: z.number().int(),
  /** Null without independent access. */
  link: z.object({ linkId: z.string(), isHandedOver: z.boolean() }).nullable(),
  /** Null while the phone has no controller. */
  state: watchStateSchema.nullable(),
});
export type WatchContext = z.infer<typeof watchContextSchema>;

/** A request that gets an error has changed nothing. */
export interface WatchRequestError {
  code: 'invalidRequest' | 'payloadTooLarge' | 'unsupportedVersion' | 'expired' | 'internalError';
  message: string;
}

export type WatchReply<Result = unknown> = { result: Result } | { error: WatchRequestError };

export function parseWatchRequest(json: unknown): { request: WatchRequest } | { error: WatchRequestError } {
  if (typeof json !== 'string') {
    return {
      error: { code: 'invalidRequest', message: `The request is of type ${typeof json}, not string` },
    };
  }
  if (json.length > MAX_REQUEST_LENGTH) {
    const message = `The request's length ${json.length} exceeds ${MAX_REQUEST_LENGTH}`;
    return { error: { code: 'payloadTooLarge', message } };
  }
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { error: { code: 'invalidRequest', message: 'The request is not JSON' } };
  }
  const requestVersion = z.object({ version: z.number() }).safeParse(value).data?.version;
  if (requestVersion !== undefined && requestVersion !== WATCH_FORMAT_VERSION) {
    const message = `version ${requestVersion} differs from ${WATCH_FORMAT_VERSION}`;
    return { error: { code: 'unsupportedVersion', message } };
  }
  const { data, error } = watchRequestSchema.safeParse(value);
  return data ? { request: data } : { error: { code: 'invalidRequest', message: z.prettifyError(error) } };
}
