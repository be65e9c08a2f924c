import { sql } from 'drizzle-orm';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { createAuthRouter } from './auth/authRouter';
import { ApiError } from './http/ApiError';
import { handleError } from './http/handleError';
import { parseJsonBody } from './http/request';
import { createRequestLogger } from './http/requestLogger';
import { createRelayRouter } from './relay/relayRouter';
import type { Services } from './services';
import { createLinkRouter } from './watch-link/linkRouter';

export function createApp(
  services: Services,
  trustedProxyCount: number,
  middleware: RequestHandler[],
): Express {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);

  app.use((_request, response, next) => {
    response.locals.receivedAt = performance.now();
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRequestLogger(services.logger), helmet(), ...middleware, parseJsonBody);

  app.get('/health', async (_request, response) => {
    await services.db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
  app.use(createRelayRouter(services), createAuthRouter(services), createLinkRouter(services));
  app.use((request) => {
    throw new ApiError('notFound', `No ${request.method} route has this path`);
  });
  app.use(handleError);
  return app;
}
