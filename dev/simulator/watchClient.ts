import { once } from 'node:events';
import type { WebSocket } from 'ws';
import type { RelayCommand, WatchCommand, WatchCommandReply } from '../../shared/domain/watch/watchCommand';
import type { WatchContext, WatchReply } from '../../shared/domain/watch/watchMessage';
import { WATCH_FORMAT_VERSION, type WatchState } from '../../shared/domain/watch/watchState';

const REQUEST_TIMEOUT_MS = 10_000;

export type WatchPath = 'phone' | 'relay';

interface RelayCredentials {
  relayUrl: string;
  relayToken: string;
}

/** Makes the watch's requests for the console: to the preview over a WebSocket, and to the dev server. */
export class WatchClient {
  private phoneSocket: WebSocket | null = null;
  private credentials: RelayCredentials | null = null;
  private requestCount = 0;

  constructor(private readonly serverHost: string) {}

  /** The preview that connected last is the phone. */
  setPhoneSocket(webSocket: WebSocket): void {
    this.phoneSocket = webSocket;
    webSocket.on('message', (data) => {
      const [, requestId, json] = /^(\d+) (.*)$/s.exec(String(data)) ?? [];
      webSocket.emit(`reply ${requestId}`, json);
    });
  }

  /** On the phone path, also completes a pending handover. */
  async readState(path: WatchPath): Promise<WatchState> {
    if (path === 'relay') {
      return this.requestRelay<WatchState>('state');
    }
    const { link, state } = await this.requestPhone<WatchContext>({ type: 'getContext' });
    if (link && !link.isHandedOver) {
      this.credentials = await this.requestPhone<RelayCredentials | null>({ type: 'getRelayCredentials' });
      await this.requestPhone({ type: 'acknowledgeHandover', linkId: link.linkId });
    }
    if (!state) {
      throw new Error('The phone has no controller. Set one up in the preview.');
    }
    return state;
  }

  sendCommand(path: WatchPath, command: WatchCommand): Promise<WatchCommandReply> {
    const sentAt = Date.now();
    return path === 'relay'
      ? this.requestRelay('command', { ...command, sentAt })
      : this.requestPhone({ type: 'command', sentAt, command });
  }

  private async requestPhone<Result>(request: object): Promise<Result> {
    const webSocket = this.phoneSocket;
    if (!webSocket || webSocket.readyState !== webSocket.OPEN) {
      throw new Error('The phone is unreachable. Open or reload the preview.');
    }
    this.requestCount += 1;
    webSocket.send(`${this.requestCount} ${JSON.stringify({ version: WATCH_FORMAT_VERSION, ...request })}`);
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const [json] = await once(webSocket, `reply ${this.requestCount}`, { signal });
    const reply = JSON.parse(json) as WatchReply<Result>;
    if ('error' in reply) {
      throw new Error(`The phone answered ${reply.error.code}: ${reply.error.message}`);
    }
    return reply.result;
  }

  private async requestRelay<Result>(route: 'state' | 'command', body?: RelayCommand): Promise<Result> {
    if (!this.credentials) {
      throw new Error(
        'The watch has no relay token. Enable Watch access in the preview, then select Phone once.',
      );
    }
    // Only the port is taken from relayUrl, so that a client of the console cannot direct a request to another host.
    const { port } = new URL(this.credentials.relayUrl);
    const response = await fetch(`http://${this.serverHost}:${port}/relay/${route}`, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${this.credentials.relayToken}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.status === 401) {
      throw new Error('Set up again: the relay has refused the token.');
    }
    if (!response.ok) {
      throw new Error(`The relay answered with status ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }
}
