import type { AxiosInstance, AxiosResponse } from 'axios';
import { z } from 'zod';
import { DeadlineTimers } from '../../async/DeadlineTimers';
import { LOCAL_TIMEOUT_MS } from '../ControllerClient';
import { ControllerError, toControllerError, type ControllerErrorCode } from '../ControllerError';
import { addAbortListener, runWithTimeout } from '../../async/timeout';
import type { Endpoint } from '../transport';

const MAX_RESPONSE_LENGTH = 2 * 1024 * 1024;

/** njsPC answers a write only after its own retries, which take 4.2 s when the controller is silent. */
const WRITE_TIMEOUT_MS = 6_000;

/** njsPC sent the command and received no acknowledgement, so the controller may have applied it. */
const unacknowledgedErrorSchema = z.object({ name: z.literal('OutboundMessageError') });

interface HttpRequest {
  method: 'GET' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
}

/**
 * Exchanges JSON with one njsPC host. No error holds any part of a response body, because one response contains
 * the password of a ScreenLogic adapter.
 */
export class HttpSession {
  private readonly lifetime = new AbortController();
  private readonly timers = new DeadlineTimers();

  constructor(
    private readonly http: AxiosInstance,
    private readonly endpoint: Endpoint,
  ) {}

  read<T>(path: string, schema: z.ZodType<T>): Promise<T> {
    return this.exchange({ method: 'GET', path }, schema, LOCAL_TIMEOUT_MS);
  }

  /** Like `read`, but resolves with null when njsPC refuses the request, as a version without `path` does. */
  async readOptional<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
    try {
      return await this.read(path, schema);
    } catch (error) {
      if (toControllerError(error, 'protocolError').code !== 'requestRefused') {
        throw error;
      }
      return null;
    }
  }

  write<T>(method: 'PUT' | 'DELETE', path: string, body: object, schema: z.ZodType<T>): Promise<T> {
    return this.exchange({ method, path, body }, schema, WRITE_TIMEOUT_MS);
  }

  /** Resolves after `durationMs`, or as soon as the session closes. */
  wait(durationMs: number): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = this.timers.schedule(durationMs, () => {
        removeAbortListener();
        resolve();
      });
      const removeAbortListener = addAbortListener(this.lifetime.signal, () => {
        cancelTimer();
        resolve();
      });
    });
  }

  close(): void {
    this.lifetime.abort();
  }

  private async exchange<T>(request: HttpRequest, schema: z.ZodType<T>, timeoutMs: number): Promise<T> {
    if (this.lifetime.signal.aborted) {
      throw createError('offline', request, 'was not sent, because the client is closed');
    }
    const response = await runWithTimeout(timeoutMs, this.lifetime.signal, (signal) =>
      this.send(request, signal),
    ).catch((thrown: unknown) => {
      const { code, message } = toControllerError(thrown, 'connectionClosed');
      throw createError(code === 'cancelled' ? 'connectionClosed' : code, request, `failed: ${message}`);
    });
    this.timers.fireDue();
    const json = parseJson(response.data);
    if (unacknowledgedErrorSchema.safeParse(json).success) {
      throw createError('timeout', request, 'was not acknowledged by the controller');
    }
    if (response.status !== 200) {
      throw createError(classifyStatus(response.status), request, `returned status ${response.status}`);
    }
    const result = schema.safeParse(json);
    if (!result.success) {
      throw createError('protocolError', request, 'returned a body that is not the expected JSON');
    }
    return result.data;
  }

  /** On a phone, axios ignores `maxContentLength` and `maxRedirects`, so both limits are also checked here. */
  private async send(
    { method, path, body }: HttpRequest,
    signal: AbortSignal,
  ): Promise<AxiosResponse<string>> {
    const { host, port } = this.endpoint;
    const download = new AbortController();
    addAbortListener(signal, () => download.abort());
    let isOversized = false;
    const response = await this.http
      .request<string>({
        method,
        url: `http://${host}:${port}${path}`,
        data: body,
        headers: { 'Cache-Control': 'no-cache' },
        responseType: 'text',
        validateStatus: null,
        maxRedirects: 0,
        maxContentLength: MAX_RESPONSE_LENGTH,
        signal: download.signal,
        onDownloadProgress: ({ loaded, total = 0 }) => {
          if (Math.max(loaded, total) > MAX_RESPONSE_LENGTH) {
            isOversized = true;
            download.abort();
          }
        },
      })
      .catch((error: unknown) => (isOversized ? null : Promise.reject(error)));
    if (!response || response.data.length > MAX_RESPONSE_LENGTH) {
      throw new ControllerError('protocolError', `The response exceeds ${MAX_RESPONSE_LENGTH} bytes`);
    }
    const finalUrl: string | undefined = response.request?.responseURL;
    if (finalUrl && /^\w+:\/\/([^/:]+)/.exec(finalUrl)?.[1] !== host) {
      throw new ControllerError('protocolError', `The response was redirected away from host ${host}`);
    }
    return response;
  }
}

/** Only a 4xx status proves that a write had no effect. */
function classifyStatus(status: number): ControllerErrorCode {
  return status >= 400 && status < 500 ? 'requestRefused' : 'protocolError';
}

/** Returns undefined for invalid JSON. The SyntaxError is discarded because it quotes `text`. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createError(
  code: ControllerErrorCode,
  { method, path }: HttpRequest,
  detail: string,
): ControllerError {
  return new ControllerError(code, `${method} ${path} ${detail}`);
}
