import { Router } from 'express';
import { relayCommandSchema } from '../../../shared/domain/watch/watchCommand';
import { getBearerToken, parseInput } from '../http/request';
import type { Services } from '../services';

declare module 'express-serve-static-core' {
  interface Locals {
    /** `performance.now()` before the body was read. */
    receivedAt: number;
  }
}

export function createRelayRouter({ relay }: Services): Router {
  const router = Router();

  router.get('/relay/state', async (request, response) => {
    const link = await relay.authenticate(getBearerToken(request));
    response.json(await relay.readState(link, response.locals.receivedAt));
  });

  router.post('/relay/command', async (request, response) => {
    const link = await relay.authenticate(getBearerToken(request));
    const reply = await relay.executeCommand(link, {
      command: parseInput(relayCommandSchema, request.body),
      receivedAt: response.locals.receivedAt,
      isClientConnected: () => request.socket.writable,
    });
    response.json(reply);
  });

  return router;
}
