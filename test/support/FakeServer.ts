import { sleep } from '@shared/async/timeout';
import type { ApiSchemas } from '@/services/watchAccess/ServerApi';
import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

type ErrorCode = ApiSchemas['ErrorBody']['error']['code'];

export const EMAIL = 'owner@example.com';
export const SIGN_IN_CODE = '123456';
export const ACCOUNT_TOKEN = 'account-token';

interface Reply {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export function createErrorReply(status: number, code: ErrorCode, headers?: Reply['headers']): Reply {
  return { status, data: { error: { code, message: code } }, headers };
}

/** Stands in for the Warmside server's account calls, with the types of its OpenAPI file. */
export class FakeServer {
  link: ApiSchemas['Link'] | null = null;
  /** The account that has the link, and the one that signed in last. */
  linkEmail = EMAIL;
  sessionEmail = EMAIL;
  isReachable = true;
  /** The server executes the requests of this route, and its replies never arrive. */
  lostReplyRoute: string | null = null;
  isSessionValid = true;
  delayMs = 0;
  /** Replaces the reply to a route, such as 'PUT /watch/link'. */
  readonly replies = new Map<string, Reply>();
  readonly requests: { route: string; body: Record<string, unknown> }[] = [];
  private linkCount = 0;

  private readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = config.data ? JSON.parse(config.data) : { ...config.params };
    this.requests.push({ route, body });
    if (this.delayMs > 0) {
      await sleep(this.delayMs);
    }
    const { status, data, headers = {} } = this.replies.get(route) ?? this.buildReply(route, body, config);
    if (route === this.lostReplyRoute) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { status, statusText: '', data, headers, config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  readonly http = axios.create({ adapter: this.adapter });

  listBodies(route: string) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  createLink(): ApiSchemas['CreatedLink'] {
    this.linkCount += 1;
    const linkId = `link-${this.linkCount}`;
    this.linkEmail = this.sessionEmail;
    this.link = {
      linkId,
      linkedAt: new Date().toISOString(),
      lastContactAt: null,
      isPasswordRejected: false,
    };
    return { linkId, relayToken: `relay-token-${this.linkCount}` };
  }

  private buildReply(
    route: string,
    body: Record<string, unknown>,
    config: InternalAxiosRequestConfig,
  ): Reply {
    if (route === 'POST /auth/code') {
      return { status: 204 };
    }
    if (route.endsWith('/status')) {
      return { status: 200, data: { isActive: route === `GET /watch/link/${this.link?.linkId}/status` } };
    }
    if (route === 'POST /auth/verify') {
      this.sessionEmail = String(body.email);
      this.isSessionValid = body.code === SIGN_IN_CODE;
      return this.isSessionValid
        ? { status: 200, data: { accountToken: ACCOUNT_TOKEN, email: body.email } }
        : createErrorReply(400, 'wrongCode');
    }
    return this.isSessionValid && config.headers.Authorization === `Bearer ${ACCOUNT_TOKEN}`
      ? this.buildAuthorizedReply(route, body)
      : createErrorReply(401, 'unauthorized');
  }

  private buildAuthorizedReply(route: string, body: Record<string, unknown>): Reply {
    const link = this.linkEmail === this.sessionEmail ? this.link : null;
    const isForLink = link !== null && (body.linkId ?? link.linkId) === link.linkId;
    switch (route) {
      case 'GET /watch/link':
        return { status: 200, data: { link: link && { ...link } } };
      case 'POST /watch/link':
        return { status: 201, data: this.createLink() };
      case 'PUT /watch/link':
        if (!this.link || !isForLink) {
          return createErrorReply(404, 'linkNotFound');
        }
        this.link.isPasswordRejected &&= !body.credentials;
        return { status: 204 };
      case 'DELETE /watch/link':
        this.link = isForLink ? null : this.link;
        return { status: 204 };
      case 'DELETE /account':
        this.link = null;
        this.isSessionValid = false;
        return { status: 204 };
      case 'POST /auth/sign-out':
        this.isSessionValid = false;
        return { status: 204 };
      default:
        return createErrorReply(404, 'notFound');
    }
  }
}
