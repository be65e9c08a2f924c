import { connect } from 'node:net';
import type { ConnectTcp } from '../../../shared/controller/transport';

/** Opens a TCP connection with node:net. The relay, the CLI, the tests and the benchmarks share it. */
export const connectNodeTcp: ConnectTcp = ({ host, port }, handlers, signal) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const socket = connect({ host, port, noDelay: true });
    const abortConnect = (): void => void socket.destroy(new Error('signal aborted before the connection'));
    const handleClose = (): void => handlers.onClose();
    signal.addEventListener('abort', abortConnect);
    // After 'connect', an error is followed by 'close', and `reject` has no effect.
    socket.on('error', (error) => {
      signal.removeEventListener('abort', abortConnect);
      reject(error);
    });
    socket.once('connect', () => {
      signal.removeEventListener('abort', abortConnect);
      socket.on('data', (bytes) => handlers.onData(bytes));
      socket.once('close', handleClose);
      resolve({
        write: (bytes) => {
          if (socket.writable) {
            socket.write(bytes);
          }
        },
        close: () => void socket.off('close', handleClose).destroy(),
      });
    });
  });
