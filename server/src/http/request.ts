import express, { type Request, type RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { z } from 'zod';
import { ApiError } from './ApiError';

const MAX_BODY_BYTES = 32 * 1024;

/** A provider commonly gives one subscriber a /56, any address of which the subscriber can use. */
const IPV6_PREFIX_LENGTH = 56;

/** Some proxies report "192.0.2.1:4711" or "[2001:db8::1]:4711". */
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/;

const parseJson = express.json({ limit: MAX_BODY_BYTES, type: () => true });

/** Replaces the parser's errors, which quote the body and so may hold a password. */
export const parseJsonBody: RequestHandler = (request, response, next) => {
  parseJson(request, response, (error?: { status?: number }) => {
    if (!error) {
      next();
    } else if (error.status === 413) {
      next(new ApiError('payloadTooLarge', `The body exceeds ${MAX_BODY_BYTES} bytes`));
    } else {
      next(new ApiError('invalidRequest', 'body: Expected JSON in UTF-8', { field: 'body' }));
    }
  });
};

/** Throws 'invalidRequest' with the path of the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'body';
  throw new ApiError('invalidRequest', `${field}: ${issue?.message}`, { field });
}

export function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'The Authorization header holds no bearer token');
  }
  return token;
}

/** Returns the client's IPv4 address or IPv6 prefix, for rate limits. */
export function getClientNetwork(request: Request): string {
  const ip = (request.ip ?? '').replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/${IPV6_PREFIX_LENGTH}`).toString();
}
