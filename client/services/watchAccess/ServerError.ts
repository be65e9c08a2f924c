import type { components } from '@/lib/apiTypes.generated';
import { isAxiosError } from 'axios';

type ErrorBody = components['schemas']['ErrorBody'];

/** 'serverUnreachable' also covers a reply that is not from the server, such as a proxy's error page. */
export type ServerErrorCode = ErrorBody['error']['code'] | 'serverUnreachable';

/** Holds no part of the request, whose body and headers contain secrets. */
export class ServerError extends Error {
  override readonly name = 'ServerError';

  constructor(
    readonly code: ServerErrorCode,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

export function toServerError(thrown: unknown): ServerError {
  const response = isAxiosError<Partial<ErrorBody> | null>(thrown) ? thrown.response : undefined;
  const error = response?.data?.error;
  if (!response || !error?.code) {
    return new ServerError('serverUnreachable', thrown instanceof Error ? thrown.message : String(thrown));
  }
  return new ServerError(error.code, error.message, Number(response.headers['retry-after']) || null);
}

export function hasErrorCode(error: unknown, ...codes: ServerErrorCode[]): error is ServerError {
  return error instanceof ServerError && codes.includes(error.code);
}
