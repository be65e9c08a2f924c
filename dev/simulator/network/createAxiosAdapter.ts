import axios, { AxiosError, CanceledError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Endpoint } from '../../../shared/controller/transport';

export interface HttpRequest {
  method: string;
  path: string;
  body: string;
}

export interface HttpResponse {
  status: number;
  contentType: string;
  body: string;
}

/** Rejects when the connection fails or `signal` aborts. */
export type SendHttpRequest = (
  endpoint: Endpoint,
  request: HttpRequest,
  signal: AbortSignal,
) => Promise<HttpResponse>;

/** Applies the `timeout` and `signal` of `config`, and rejects with the errors that axios uses. */
async function sendWithConfig(
  send: SendHttpRequest,
  config: InternalAxiosRequestConfig,
): Promise<HttpResponse> {
  const url = new URL(axios.getUri(config));
  const request = {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    body: typeof config.data === 'string' ? config.data : '',
  };
  const abortController = new AbortController();
  const abort = (): void => abortController.abort();
  const timer = config.timeout ? setTimeout(abort, config.timeout) : undefined;
  config.signal?.addEventListener?.('abort', abort);
  try {
    return await send({ host: url.hostname, port: Number(url.port || 80) }, request, abortController.signal);
  } catch {
    if (config.signal?.aborted) {
      throw new CanceledError();
    }
    throw abortController.signal.aborted
      ? new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config)
      : new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  } finally {
    clearTimeout(timer);
    config.signal?.removeEventListener?.('abort', abort);
  }
}

/** Like the adapter that axios uses on a phone, this reports progress and ignores `maxContentLength`. */
export function createAxiosAdapter(send: SendHttpRequest): AxiosAdapter {
  return async (config) => {
    const { status, contentType, body } = await sendWithConfig(send, config);
    config.onDownloadProgress?.({
      loaded: body.length,
      total: body.length,
      bytes: body.length,
      lengthComputable: true,
    });
    const response = { status, statusText: '', headers: { 'content-type': contentType }, data: body, config };
    if (config.validateStatus && !config.validateStatus(status)) {
      const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(`Request failed with status code ${status}`, code, config, undefined, response);
    }
    return response;
  };
}
