import { addAbortListener } from '@shared/async/timeout';
import type { ConnectTcp } from '@shared/controller/transport';
import TcpSockets from 'react-native-tcp-socket';

/**
 * Android runs `connect` and `destroy` on one pool of two threads, so two unanswered connections cannot be aborted
 * and would block every other socket. This limit frees the threads, and still allows three SYN segments.
 */
const CONNECT_TIMEOUT_MS = 4_000;

export const connectTcp: ConnectTcp = ({ host, port }, handlers, signal) =>
  new Promise((resolve, reject) => {
    // On Android an immediate `destroy` can overtake `connect`, which leaves a socket that nothing can close.
    if (signal.aborted) {
      throw new Error(`signal aborted before the TCP connection to ${host}:${port} was started`);
    }
    let phase: 'connecting' | 'open' | 'closed' = 'connecting';
    const close = (): void => {
      phase = 'closed';
      socket.destroy();
    };
    const handleEnd = (cause?: unknown): void => {
      const wasOpen = phase === 'open';
      close();
      if (wasOpen) {
        handlers.onClose();
      } else {
        reject(new Error(`The TCP connection to ${host}:${port} ended before it was established`, { cause }));
      }
    };
    const write = (bytes: Uint8Array): void => {
      if (phase === 'open') {
        socket.write(bytes);
      }
    };
    const socket = TcpSockets.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, () => {
      removeAbortListener();
      if (phase === 'connecting') {
        phase = 'open';
        socket.setNoDelay(true);
        resolve({ write, close });
      }
    });
    socket.on('data', (bytes) => {
      // The library emits a string only after `setEncoding`.
      if (phase === 'open' && typeof bytes !== 'string') {
        handlers.onData(bytes);
      }
    });
    socket.on('error', handleEnd);
    socket.on('end', handleEnd);
    socket.on('close', () => handleEnd());
    const removeAbortListener = addAbortListener(signal, handleEnd);
  });
