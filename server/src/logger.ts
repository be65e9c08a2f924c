import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

interface LoggedError {
  type: string;
  code?: unknown;
  stack?: string;
  cause?: LoggedError;
}

/** Log an error under the key `error`, which omits the properties in which libraries attach request data. */
export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    // The message of a DrizzleQueryError, and so its stack, lists the query's parameters.
    stack: error instanceof DrizzleQueryError ? undefined : error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
