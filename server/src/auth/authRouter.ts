import { Router } from 'express';
import { getBearerToken, getClientNetwork, parseInput } from '../http/request';
import type { Services } from '../services';
import { codeRequestSchema, verifyRequestSchema, type Session } from './schemas';

export function createAuthRouter({ signInCodes, accounts, linkService }: Services): Router {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const { email, language = 'en' } = parseInput(codeRequestSchema, request.body);
    await signInCodes.sendCode(email, language, getClientNetwork(request));
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = parseInput(verifyRequestSchema, request.body);
    await signInCodes.redeemCode(email, code, getClientNetwork(request));
    response.json({ accountToken: await accounts.createSession(email), email } satisfies Session);
  });

  router.post('/auth/sign-out', async (request, response) => {
    await accounts.deleteSession(getBearerToken(request));
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    const { accountId } = await accounts.authenticate(getBearerToken(request));
    await linkService.revokeLink(accountId);
    await accounts.deleteAccount(accountId);
    response.status(204).end();
  });

  return router;
}
