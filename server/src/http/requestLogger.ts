import type { Logger } from 'pino';
import { pinoHttp, type HttpLogger } from 'pino-http';

export function createRequestLogger(logger: Logger): HttpLogger {
  return pinoHttp({
    logger,
    // The default serializers log the headers, which hold the token, and the client's address.
    serializers: {
      req: ({ id, method, url }) => ({ id, method, path: url.split('?')[0] }),
      res: ({ statusCode }) => ({ statusCode }),
      // handleError has logged the cause of a 5xx; pino-http would add a placeholder error.
      err: () => undefined,
    },
  });
}
