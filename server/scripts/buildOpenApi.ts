import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { relayCommandSchema, watchCommandReplySchema } from '../../shared/domain/watch/watchCommand';
import { watchStateSchema } from '../../shared/domain/watch/watchState';
import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '../src/auth/schemas';
import { errorBodySchema } from '../src/http/ApiError';
import {
  createdLinkSchema,
  createLinkRequestSchema,
  linkLookupSchema,
  linkParamsSchema,
  linkStatusSchema,
  revokeQuerySchema,
  updateLinkRequestSchema,
} from '../src/watch-link/schemas';

const TOKEN_TYPES = ['accountToken', 'relayToken'] as const;

interface Operation extends Pick<RouteConfig, 'method' | 'path'> {
  summary: string;
  token?: (typeof TOKEN_TYPES)[number];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  status: number;
  reply?: z.ZodType;
}

const OPERATIONS: Record<string, Operation> = {
  requestCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    body: codeRequestSchema,
    status: 204,
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for an account token',
    body: verifyRequestSchema,
    status: 200,
    reply: sessionSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Delete the account token',
    token: 'accountToken',
    status: 204,
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account with its sessions and link',
    token: 'accountToken',
    status: 204,
  },
  getLink: {
    method: 'get',
    path: '/watch/link',
    summary: "Read the account's link",
    token: 'accountToken',
    status: 200,
    reply: linkLookupSchema,
  },
  getLinkStatus: {
    method: 'get',
    path: '/watch/link/{linkId}/status',
    summary: 'Check whether a link still exists',
    params: linkParamsSchema,
    status: 200,
    reply: linkStatusSchema,
  },
  createLink: {
    method: 'post',
    path: '/watch/link',
    summary: "Verify the remote login, then create or replace the account's link",
    token: 'accountToken',
    body: createLinkRequestSchema,
    status: 201,
    reply: createdLinkSchema,
  },
  updateLink: {
    method: 'put',
    path: '/watch/link',
    summary: 'Replace the settings or credentials of an existing link',
    token: 'accountToken',
    body: updateLinkRequestSchema,
    status: 204,
  },
  revokeLink: {
    method: 'delete',
    path: '/watch/link',
    summary: 'Delete the link with its relay token and credentials',
    token: 'accountToken',
    query: revokeQuerySchema,
    status: 204,
  },
  readState: {
    method: 'get',
    path: '/relay/state',
    summary: "Read the controller's current state",
    token: 'relayToken',
    status: 200,
    reply: watchStateSchema,
  },
  executeCommand: {
    method: 'post',
    path: '/relay/command',
    summary: 'Write one command and wait for its confirmation',
    token: 'relayToken',
    body: relayCommandSchema,
    status: 200,
    reply: watchCommandReplySchema,
  },
  checkHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check the server and its database',
    status: 200,
    reply: z.object({ status: z.literal('ok') }),
  },
};

export function buildOpenApi(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  for (const tokenType of TOKEN_TYPES) {
    registry.registerComponent('securitySchemes', tokenType, { type: 'http', scheme: 'bearer' });
  }
  for (const [operationId, operation] of Object.entries(OPERATIONS)) {
    registry.registerPath({ operationId, ...toRouteConfig(operation) });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Warmside server', version: '1.1.0' },
  });
}

function toRouteConfig({ token, params, query, body, status, reply, ...route }: Operation): RouteConfig {
  return {
    ...route,
    security: token ? [{ [token]: [] }] : [],
    request: { params, query, body: body && { required: true, content: toJsonContent(body) } },
    responses: {
      [status]: { description: 'Success', content: reply && toJsonContent(reply) },
      default: {
        description: "An error. 'rateLimited' and 'overloaded' have a Retry-After header, in seconds.",
        content: toJsonContent(errorBodySchema),
      },
    },
  };
}

function toJsonContent(schema: z.ZodType): Record<string, { schema: z.ZodType }> {
  return { 'application/json': { schema } };
}
