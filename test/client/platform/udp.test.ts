import { openUdpSocket } from '@/platform/udp';
import { EventEmitter } from 'eventemitter3';
import UdpSockets from 'react-native-udp';

jest.mock('react-native-udp', () => ({ createSocket: jest.fn() }));

const PROBE = Uint8Array.of(1, 0, 0, 0);

function mockNextSocket(bindError?: Error) {
  const socket = Object.assign(new EventEmitter(), {
    bind: (_port: number, callback: (error?: Error) => void) => callback(bindError),
    setBroadcast: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
  });
  (UdpSockets.createSocket as jest.Mock).mockReturnValueOnce(socket);
  return socket;
}

it('sends broadcasts and unicast datagrams from separate sockets', async () => {
  const [unicastSocket, broadcastSocket] = [mockNextSocket(), mockNextSocket()];
  const socket = await openUdpSocket(jest.fn());

  socket.send(PROBE, { host: '255.255.255.255', port: 1444 });
  socket.send(PROBE, { host: '192.0.2.7', port: 1444 });

  expect(broadcastSocket.send.mock.calls).toEqual([[PROBE, 0, 4, 1444, '255.255.255.255']]);
  expect(unicastSocket.send.mock.calls).toEqual([[PROBE, 0, 4, 1444, '192.0.2.7']]);
});

it('reports a reply on either socket with its source', async () => {
  const nativeSockets = [mockNextSocket(), mockNextSocket()];
  const onDatagram = jest.fn();
  await openUdpSocket(onDatagram);

  nativeSockets.forEach((socket, index) => socket.emit('message', PROBE, { address: `192.0.2.${index}` }));

  expect(onDatagram.mock.calls).toEqual([
    [PROBE, '192.0.2.0'],
    [PROBE, '192.0.2.1'],
  ]);
});

it('closes both sockets when the second cannot bind', async () => {
  const nativeSockets = [mockNextSocket(), mockNextSocket(new Error('Too many open files'))];

  await expect(openUdpSocket(jest.fn())).rejects.toThrow('Too many open files');

  nativeSockets.forEach((socket) => expect(socket.close).toHaveBeenCalledTimes(1));
});
