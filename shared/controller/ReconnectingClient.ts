import type { AdapterInfo, ConnectionPath } from '../domain/adapter';
import { getBackoffDelayMs } from '../async/backoff';
import type { ControllerClient, ControllerEvent, OpenedClient } from './ControllerClient';
import { toControllerError, type ControllerError } from './ControllerError';

export type ConnectionStatus =
  | { phase: 'closed' }
  /** The first attempt after opening, a drop or `restart()`. Later retries keep the phase 'offline'. */
  | { phase: 'connecting' }
  | { phase: 'connected'; path: ConnectionPath; adapter: AdapterInfo }
  | { phase: 'offline'; error: ControllerError };

export interface OpenedPath extends OpenedClient {
  path: ConnectionPath;
}

export interface ReconnectOptions {
  /** Performs one connection attempt. Rejects within a bounded time. */
  openClient(signal: AbortSignal): Promise<OpenedPath>;
  /** Decides whether a failed attempt is retried after a backoff delay. */
  shouldRetry(error: ControllerError): boolean;
}

interface ReconnectListener {
  /** For phase 'connected', `opened` holds the first snapshot. */
  onStatusChange(status: ConnectionStatus, opened?: OpenedPath): void;
  onEvent(event: Exclude<ControllerEvent, { type: 'closed' }>): void;
}

/** Keeps at most one ControllerClient open, and replaces it when it drops. */
export class ReconnectingClient {
  status: ConnectionStatus = { phase: 'closed' };
  client: ControllerClient | null = null;
  private attempt: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly options: ReconnectOptions,
    private readonly listener: ReconnectListener,
  ) {}

  /** Abandons the current client or attempt, and connects at once. */
  restart(): void {
    this.failureCount = 0;
    this.connectNow();
  }

  close(): void {
    this.release();
    this.setStatus({ phase: 'closed' });
  }

  /** Resets the backoff. A handshake alone does not, so an adapter that drops after each login is not flooded. */
  reportHealthy(): void {
    this.failureCount = 0;
  }

  /** Replaces `client`, unless another has already taken over. */
  reportFailure(client: ControllerClient, error: ControllerError): void {
    if (client !== this.client) {
      return;
    }
    if (this.failureCount === 0) {
      this.failureCount = 1;
      this.connectNow();
    } else {
      this.goOffline(error);
    }
  }

  private connectNow(): void {
    this.release();
    void this.connect();
    this.setStatus({ phase: 'connecting' });
  }

  private async connect(): Promise<void> {
    const attempt = new AbortController();
    this.attempt = attempt;
    let opened: OpenedPath;
    try {
      opened = await this.options.openClient(attempt.signal);
    } catch (error) {
      if (!attempt.signal.aborted) {
        this.goOffline(toControllerError(error, 'offline'));
      }
      return;
    }
    if (attempt.signal.aborted) {
      opened.client.close();
    } else {
      this.attachClient(opened);
    }
  }

  private attachClient(opened: OpenedPath): void {
    const { client, path } = opened;
    this.attempt = null;
    this.client = client;
    client.setEventListener((event) => {
      if (event.type === 'closed') {
        this.reportFailure(client, event.error);
      } else if (client === this.client) {
        this.listener.onEvent(event);
      }
    });
    this.setStatus({ phase: 'connected', path, adapter: client.adapter }, opened);
  }

  private goOffline(error: ControllerError): void {
    this.release();
    if (this.options.shouldRetry(error)) {
      this.retryTimer = setTimeout(() => void this.connect(), getBackoffDelayMs(this.failureCount));
    }
    this.failureCount += 1;
    this.setStatus({ phase: 'offline', error });
  }

  private release(): void {
    clearTimeout(this.retryTimer);
    this.attempt?.abort();
    this.attempt = null;
    this.client?.close();
    this.client = null;
  }

  private setStatus(status: ConnectionStatus, opened?: OpenedPath): void {
    this.status = status;
    this.listener.onStatusChange(status, opened);
  }
}
