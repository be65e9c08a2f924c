import type { components } from '@/lib/apiTypes.generated';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { ServerError, toServerError } from './ServerError';

export type ApiSchemas = components['schemas'];

const TIMEOUT_MS = 10_000;

/** The server answers these requests after an SMTP delivery or a remote login, each of up to 10 s. */
const UPSTREAM_TIMEOUT_MS = 20_000;

/** The account calls of the Warmside server. Every method rejects with a ServerError. */
export class ServerApi {
  readonly baseUrl: string;

  constructor(
    private readonly http: AxiosInstance,
    serverUrl: string,
  ) {
    this.baseUrl = serverUrl.replace(/\/+$/, '');
  }

  requestCode(data: ApiSchemas['CodeRequest']): Promise<void> {
    return this.send(204, { method: 'POST', url: '/auth/code', data, timeout: UPSTREAM_TIMEOUT_MS });
  }

  verifyCode(data: ApiSchemas['VerifyRequest']): Promise<ApiSchemas['Session']> {
    return this.send(200, { method: 'POST', url: '/auth/verify', data });
  }

  signOut(token: string): Promise<void> {
    return this.send(204, { method: 'POST', url: '/auth/sign-out' }, token);
  }

  deleteAccount(token: string): Promise<void> {
    return this.send(204, { method: 'DELETE', url: '/account' }, token);
  }

  getLink(token: string): Promise<ApiSchemas['LinkLookup']> {
    return this.send(200, { method: 'GET', url: '/watch/link' }, token);
  }

  getLinkStatus(linkId: string): Promise<ApiSchemas['LinkStatus']> {
    return this.send(200, { method: 'GET', url: `/watch/link/${linkId}/status` });
  }

  createLink(token: string, data: ApiSchemas['CreateLinkRequest']): Promise<ApiSchemas['CreatedLink']> {
    return this.send(201, { method: 'POST', url: '/watch/link', data, timeout: UPSTREAM_TIMEOUT_MS }, token);
  }

  updateLink(token: string, data: ApiSchemas['UpdateLinkRequest']): Promise<void> {
    return this.send(204, { method: 'PUT', url: '/watch/link', data, timeout: UPSTREAM_TIMEOUT_MS }, token);
  }

  /** Without `linkId`, revokes whichever link the account has. With the id of another account's link, does nothing. */
  revokeLink(token: string, linkId?: string): Promise<void> {
    return this.send(204, { method: 'DELETE', url: '/watch/link', params: { linkId } }, token);
  }

  private async send<Body>(
    expectedStatus: number,
    request: AxiosRequestConfig,
    token?: string,
  ): Promise<Body> {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await this.http
      .request<Body>({ baseURL: this.baseUrl, timeout: TIMEOUT_MS, headers, ...request })
      .catch((thrown: unknown) => Promise.reject(toServerError(thrown)));
    if (response.status !== expectedStatus) {
      throw new ServerError('serverUnreachable', `Expected status ${expectedStatus}, got ${response.status}`);
    }
    // A captive portal answers any GET with status 200 and its page, which must not read as "no link".
    if (response.status !== 204 && typeof response.data !== 'object') {
      throw new ServerError('serverUnreachable', `The reply with status ${response.status} is not JSON`);
    }
    return response.data;
  }
}
