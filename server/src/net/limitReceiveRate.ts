import type { ConnectTcp, TcpSocket } from '../../../shared/controller/transport';

const WINDOW_MS = 1_000;

/** A status is about 300 bytes and a configuration about 2 KB, so no working adapter comes near this. */
const MAX_WINDOW_BYTE_COUNT = 32 * 1024;

/** Closes a connection that floods, before its data is decoded, because all links share one event loop. */
export function limitReceiveRate(connectTcp: ConnectTcp): ConnectTcp {
  return async (endpoint, handlers, signal) => {
    let windowStart = performance.now();
    let byteCount = 0;
    const onData = (bytes: Uint8Array): void => {
      if (performance.now() - windowStart >= WINDOW_MS) {
        windowStart = performance.now();
        byteCount = 0;
      }
      byteCount += bytes.length;
      if (byteCount <= MAX_WINDOW_BYTE_COUNT) {
        handlers.onData(bytes);
      } else {
        socket.close();
        handlers.onClose();
      }
    };
    const socket: TcpSocket = await connectTcp(endpoint, { ...handlers, onData }, signal);
    return socket;
  };
}
