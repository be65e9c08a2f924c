import type { OpenUdpSocket } from '@shared/controller/transport';
import UdpSockets from 'react-native-udp';

type NativeSocket = ReturnType<typeof UdpSockets.createSocket>;
type DatagramListener = Parameters<OpenUdpSocket>[0];

function bindSocket(onDatagram: DatagramListener): Promise<NativeSocket> {
  return new Promise((resolve, reject) => {
    const socket = UdpSockets.createSocket({ type: 'udp4' });
    socket.on('message', (bytes: Uint8Array, source: { address: string }) =>
      onDatagram(bytes, source.address),
    );
    // The library throws an 'error' event that has no listener. A failed send counts as a lost datagram.
    socket.on('error', () => undefined);
    socket.bind(0, (error?: Error) => {
      if (error) {
        socket.close();
        reject(error);
      } else {
        resolve(socket);
      }
    });
  });
}

/**
 * Broadcasts use a socket of their own: iOS refuses them without the multicast entitlement, and the native
 * library closes a socket whose send fails, which would lose the replies to the unicast probes.
 */
export const openUdpSocket: OpenUdpSocket = async (onDatagram) => {
  const unicastSocket = await bindSocket(onDatagram);
  const broadcastSocket = await bindSocket(onDatagram).catch((error: unknown) => {
    unicastSocket.close();
    throw error;
  });
  broadcastSocket.setBroadcast(true);
  let isClosed = false;
  return {
    send(bytes, { host, port }) {
      if (!isClosed) {
        const socket = host.endsWith('.255') ? broadcastSocket : unicastSocket;
        socket.send(bytes, 0, bytes.length, port, host);
      }
    },
    close() {
      if (!isClosed) {
        isClosed = true;
        unicastSocket.close();
        broadcastSocket.close();
      }
    },
  };
};
