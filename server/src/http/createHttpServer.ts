import type { Express } from 'express';
import { createServer, IncomingMessage, ServerResponse, type Server } from 'node:http';

/** Longer than the 60 s after which common proxies drop an idle connection, so a proxy never reuses a closed one. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/**
 * Creates each request and response with the prototype that Express would otherwise assign afterwards. That late
 * assignment makes V8 allocate hidden classes for every request, which dominates the heap under load.
 */
export function createHttpServer(app: Express): Server {
  class AppRequest extends IncomingMessage {}
  class AppResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
  Object.assign(app, {
    request: Object.setPrototypeOf(AppRequest.prototype, app.request),
    response: Object.setPrototypeOf(AppResponse.prototype, app.response),
  });
  return createServer(
    { IncomingMessage: AppRequest, ServerResponse: AppResponse, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
}
