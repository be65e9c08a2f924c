import { z } from 'zod';
import { isDatabaseOutage } from '../db/database';

export const ERROR_STATUSES = {
  invalidRequest: 400,
  wrongCode: 400,
  codeExpired: 400,
  unauthorized: 401,
  notFound: 404,
  linkNotFound: 404,
  linkCancelled: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  passwordRejected: 502,
  remoteNotConfigured: 502,
  adapterMismatch: 502,
  unsupportedSystem: 502,
  adapterUnreachable: 502,
  databaseUnavailable: 503,
  mailUnavailable: 503,
  overloaded: 503,
} as const;

export type ApiErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES) as ApiErrorCode[]),
      message: z.string(),
      field: z.string().optional().meta({ description: 'With status 400, the path of the invalid field' }),
    }),
  })
  .meta({ id: 'ErrorBody' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

interface ApiErrorDetails extends ErrorOptions {
  field?: string;
  retryAfterSeconds?: number;
}

/** `message` is sent to the client, so it never repeats a secret. `details.cause` is only logged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message, details);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function createDatabaseOutageError(cause: unknown): ApiError {
  return new ApiError('databaseUnavailable', 'The database did not answer', { cause });
}

export function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof ApiError) {
    return thrown;
  }
  if (thrown instanceof URIError) {
    return new ApiError('invalidRequest', 'path: Expected percent-encoded UTF-8', { field: 'path' });
  }
  return isDatabaseOutage(thrown)
    ? createDatabaseOutageError(thrown)
    : new ApiError('internalError', 'The request failed unexpectedly', { cause: thrown });
}
