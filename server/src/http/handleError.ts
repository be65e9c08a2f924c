import type { ErrorRequestHandler } from 'express';
import { ERROR_STATUSES, toApiError, type ErrorBody } from './ApiError';

export const handleError: ErrorRequestHandler = (thrown: unknown, request, response, _next) => {
  const { code, message, details } = toApiError(thrown);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    request.log.error({ code, error: details.cause }, message);
  }
  if (details.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  if (code === 'unauthorized') {
    response.set('WWW-Authenticate', 'Bearer realm="warmside"');
  }
  response.status(status).json({ error: { code, message, field: details.field } } satisfies ErrorBody);
};
