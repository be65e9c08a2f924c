import { connectTcp } from '@/platform/tcp';
import { EventEmitter } from 'eventemitter3';
import TcpSockets from 'react-native-tcp-socket';

jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn() }));

function startConnection() {
  const nativeSocket = Object.assign(new EventEmitter(), {
    write: jest.fn(),
    destroy: jest.fn(),
    setNoDelay: jest.fn(),
  });
  (TcpSockets.createConnection as jest.Mock).mockImplementation((_options, onConnect) =>
    nativeSocket.once('connect', onConnect),
  );
  const handlers = { onData: jest.fn(), onClose: jest.fn() };
  const abortController = new AbortController();
  const connecting = connectTcp({ host: 'adapter.test', port: 80 }, handlers, abortController.signal);
  return { nativeSocket, handlers, abortController, connecting };
}

async function openConnection() {
  const connection = startConnection();
  connection.nativeSocket.emit('connect');
  return { ...connection, socket: await connection.connecting };
}

it("turns Nagle's algorithm off", async () => {
  const { nativeSocket } = await openConnection();

  expect(nativeSocket.setNoDelay).toHaveBeenCalledWith(true);
});

it('rejects without calling onClose when the connection fails', async () => {
  const { nativeSocket, handlers, connecting } = startConnection();

  nativeSocket.emit('error', new Error('Connection refused'));

  await expect(connecting).rejects.toThrow('adapter.test:80');
  expect(handlers.onClose).not.toHaveBeenCalled();
});

it('destroys the socket when the signal aborts before it connects', async () => {
  const { nativeSocket, abortController, connecting } = startConnection();

  abortController.abort();

  await expect(connecting).rejects.toThrow();
  expect(nativeSocket.destroy).toHaveBeenCalled();
});

it('opens no socket for a signal that has already aborted', async () => {
  const abortController = new AbortController();
  abortController.abort();
  (TcpSockets.createConnection as jest.Mock).mockClear();
  const handlers = { onData: jest.fn(), onClose: jest.fn() };

  const connecting = connectTcp({ host: 'adapter.test', port: 80 }, handlers, abortController.signal);

  await expect(connecting).rejects.toThrow('signal aborted');
  expect(TcpSockets.createConnection).not.toHaveBeenCalled();
});

it('ignores the signal once connected', async () => {
  const { nativeSocket, abortController } = await openConnection();

  abortController.abort();

  expect(nativeSocket.destroy).not.toHaveBeenCalled();
});

it('calls onClose once for the end, error and close events of one disconnection', async () => {
  const { nativeSocket, handlers } = await openConnection();

  ['end', 'error', 'close'].forEach((eventName) => nativeSocket.emit(eventName));

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

it('neither writes nor calls a handler after close', async () => {
  const { nativeSocket, handlers, socket } = await openConnection();

  socket.close();
  socket.write(Uint8Array.of(1));
  nativeSocket.emit('data', Uint8Array.of(2));
  nativeSocket.emit('close');

  expect(nativeSocket.write).not.toHaveBeenCalled();
  expect(handlers.onData).not.toHaveBeenCalled();
  expect(handlers.onClose).not.toHaveBeenCalled();
});
