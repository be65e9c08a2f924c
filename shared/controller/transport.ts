export interface Endpoint {
  host: string;
  port: number;
}

export interface TcpSocket {
  /** Sends `bytes` in one write call, with Nagle's algorithm off. Does nothing after the socket has closed. */
  write(bytes: Uint8Array): void;
  /** Destroys the socket without calling `onClose`. Idempotent. */
  close(): void;
}

export interface TcpSocketHandlers {
  onData(bytes: Uint8Array): void;
  /** Called at most once, when the peer or the network closes an established connection. */
  onClose(): void;
}

/** Rejects when the connection fails or `signal` aborts first. `signal` has no effect once it has resolved. */
export type ConnectTcp = (
  endpoint: Endpoint,
  handlers: TcpSocketHandlers,
  signal: AbortSignal,
) => Promise<TcpSocket>;

export interface UdpSocket {
  /** Sends one datagram. A send error is ignored, like a lost datagram. */
  send(bytes: Uint8Array, destination: Endpoint): void;
  close(): void;
}

/** Binds an ephemeral port. */
export type OpenUdpSocket = (
  onDatagram: (bytes: Uint8Array, sourceHost: string) => void,
) => Promise<UdpSocket>;
