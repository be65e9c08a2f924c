import { ControllerError, toControllerError } from '../ControllerError';
import type { ConnectTcp, Endpoint, TcpSocket } from '../transport';
import { encodeFrame, FrameDecoder, type Frame } from './framing';
import { PING_REQUEST } from './messages/ping';
import type { Request } from './messages/request';
import { decodeResponseFrame } from './messages/response';
import { decodePush, type Push } from './messages/subscription';

const MAX_OUTSTANDING_REQUEST_COUNT = 4;
const PING_INTERVAL_MS = 30_000;

/** Tags run from 1 to this value: unsolicited frames use 32767, a subscriber id above it, or possibly 0. */
const MAX_TAG = 32_766;

export interface SessionListener {
  onPush(push: Push): void;
  /** The connection ended by itself. Not called after `close()`. */
  onFailure(error: ControllerError): void;
}

interface Exchange {
  request: Request<unknown>;
  /** A timeout or a malformed response fails this exchange only, and leaves the connection open. */
  isIsolated: boolean;
  timer?: ReturnType<typeof setTimeout>;
  resolveWith(frame: Frame): void;
  reject(error: ControllerError): void;
}

/** One TCP connection: matches responses to requests by tag, routes pushes and pings while idle. */
export class Session {
  listener: SessionListener | null = null;
  private readonly frameDecoder = new FrameDecoder();
  private readonly exchangesByTag = new Map<number, Exchange>();
  private readonly queuedReads: Exchange[] = [];
  private socket: TcpSocket | null = null;
  private closeError: ControllerError | null = null;
  private pingTimer: ReturnType<typeof setTimeout> | undefined;
  private lastTag = 0;

  constructor(private readonly requestTimeoutMs: number) {}

  async connect(connectTcp: ConnectTcp, endpoint: Endpoint, signal: AbortSignal): Promise<void> {
    const handlers = {
      onData: (chunk: Uint8Array) => this.handleChunk(chunk),
      onClose: () => this.fail(new ControllerError('connectionClosed', 'The peer closed the connection')),
    };
    this.socket = await connectTcp(endpoint, handlers, signal);
    if (this.closeError) {
      this.socket.close();
      throw this.closeError;
    }
  }

  /** Sends `bytes` without a frame header. */
  writeRaw(bytes: Uint8Array): void {
    this.socket?.write(bytes);
  }

  /** Sends `request` as soon as fewer than MAX_OUTSTANDING_REQUEST_COUNT requests are outstanding. */
  read<T>(request: Request<T>): Promise<T> {
    return this.startExchange(request, false, (exchange) => this.enqueueRead(exchange));
  }

  /** Like `read`, but a malformed or missing response leaves the connection open. */
  readIsolated<T>(request: Request<T>): Promise<T> {
    return this.startExchange(request, true, (exchange) => this.enqueueRead(exchange));
  }

  /** Like `readIsolated`, but resolves with null when the response is refused, malformed or missing. */
  async readOptional<T>(request: Request<T>): Promise<T | null> {
    try {
      return await this.readIsolated(request);
    } catch (error) {
      if (this.closeError) {
        throw error;
      }
      return null;
    }
  }

  /** Sends `request` at once, ahead of queued reads. */
  write<T>(request: Request<T>): Promise<T> {
    return this.startExchange(request, false, (exchange) => this.send(exchange));
  }

  close(): void {
    this.listener = null;
    this.fail(new ControllerError('connectionClosed', 'The client closed the connection'));
  }

  private startExchange<T>(
    request: Request<T>,
    isIsolated: boolean,
    start: (exchange: Exchange) => void,
  ): Promise<T> {
    if (this.closeError) {
      // 'offline', unlike 'connectionClosed', tells the caller that the request had no effect.
      const message = `messageId ${request.messageId} was not sent: ${this.closeError.message}`;
      return Promise.reject(new ControllerError('offline', message));
    }
    return new Promise((resolve, reject) => {
      start({
        request,
        isIsolated,
        reject,
        resolveWith: (frame) => resolve(decodeResponseFrame(request, frame)),
      });
    });
  }

  private enqueueRead(exchange: Exchange): void {
    this.queuedReads.push(exchange);
    this.sendQueuedReads();
  }

  private sendQueuedReads(): void {
    while (this.exchangesByTag.size < MAX_OUTSTANDING_REQUEST_COUNT) {
      const exchange = this.queuedReads.shift();
      if (!exchange) {
        return;
      }
      this.send(exchange);
    }
  }

  private send(exchange: Exchange): void {
    const { messageId, payload } = exchange.request;
    const tag = (this.lastTag % MAX_TAG) + 1;
    this.lastTag = tag;
    this.exchangesByTag.set(tag, exchange);
    exchange.timer = setTimeout(() => {
      const message = `No response to messageId ${messageId} within ${this.requestTimeoutMs} ms`;
      this.exchangesByTag.delete(tag);
      this.rejectExchange(exchange, new ControllerError('timeout', message));
      this.sendQueuedReads();
    }, this.requestTimeoutMs);
    clearTimeout(this.pingTimer);
    // A ping that fails the connection is reported through `listener.onFailure`.
    this.pingTimer = setTimeout(() => void this.read(PING_REQUEST).catch(() => undefined), PING_INTERVAL_MS);
    this.writeRaw(encodeFrame({ tag, messageId, payload }));
  }

  private handleChunk(chunk: Uint8Array): void {
    try {
      this.frameDecoder.decodeChunk(chunk, (frame) => this.handleFrame(frame));
    } catch (error) {
      this.fail(toControllerError(error, 'protocolError'));
    }
  }

  /** Routes by message id first, because a push can carry any tag. A frame with an unknown tag is skipped. */
  private handleFrame(frame: Frame): void {
    const push = decodePush(frame);
    if (push) {
      this.listener?.onPush(push);
      return;
    }
    const exchange = this.exchangesByTag.get(frame.tag);
    if (!exchange) {
      return;
    }
    this.exchangesByTag.delete(frame.tag);
    clearTimeout(exchange.timer);
    try {
      exchange.resolveWith(frame);
    } catch (error) {
      this.rejectExchange(exchange, toControllerError(error, 'protocolError'));
    }
    this.sendQueuedReads();
  }

  private rejectExchange(exchange: Exchange, error: ControllerError): void {
    exchange.reject(error);
    if (!exchange.isIsolated && error.code !== 'requestRefused') {
      this.fail(error);
    }
  }

  private fail(error: ControllerError): void {
    if (this.closeError) {
      return;
    }
    const { listener } = this;
    this.listener = null;
    this.closeError = error;
    clearTimeout(this.pingTimer);
    this.socket?.close();
    for (const exchange of [...this.exchangesByTag.values(), ...this.queuedReads.splice(0)]) {
      clearTimeout(exchange.timer);
      exchange.reject(error);
    }
    this.exchangesByTag.clear();
    listener?.onFailure(error);
  }
}
