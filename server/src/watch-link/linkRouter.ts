import { Router, type Request } from 'express';
import { getBearerToken, getClientNetwork, parseInput } from '../http/request';
import type { Services } from '../services';
import type { Requester } from './LinkService';
import {
  createLinkRequestSchema,
  linkParamsSchema,
  revokeQuerySchema,
  updateLinkRequestSchema,
} from './schemas';

export function createLinkRouter({ accounts, linkService }: Services): Router {
  const router = Router();

  const authenticate = async (request: Request): Promise<Requester> => ({
    clientNetwork: getClientNetwork(request),
    ...(await accounts.authenticate(getBearerToken(request))),
  });

  router
    .route('/watch/link')
    .get(async (request, response) => {
      const { accountId } = await authenticate(request);
      response.json({ link: await linkService.getLink(accountId) });
    })
    .post(async (request, response) => {
      const requester = await authenticate(request);
      const link = await linkService.createLink(parseInput(createLinkRequestSchema, request.body), requester);
      response.status(201).json(link);
    })
    .put(async (request, response) => {
      const requester = await authenticate(request);
      await linkService.updateLink(parseInput(updateLinkRequestSchema, request.body), requester);
      response.status(204).end();
    })
    .delete(async (request, response) => {
      const { accountId } = await authenticate(request);
      await linkService.revokeLink(accountId, parseInput(revokeQuerySchema, request.query).linkId);
      response.status(204).end();
    });

  router.get('/watch/link/:linkId/status', async (request, response) => {
    const { linkId } = parseInput(linkParamsSchema, request.params);
    response.json({ isActive: await linkService.isLinkActive(linkId, getClientNetwork(request)) });
  });

  return router;
}
