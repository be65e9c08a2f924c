import type { DiscoveredAdapter } from '../../domain/adapter';
import { addAbortListener } from '../../async/timeout';
import type { OpenUdpSocket } from '../transport';
import { encodeUint32s } from './payloadEncoding';
import { PayloadReader } from './PayloadReader';

const DISCOVERY_PORT = 1444;
const BROADCAST_HOST = '255.255.255.255';
const PROBE = encodeUint32s(1, 0);
const PROBE_DELAYS_MS = [0, 500, 1_000];
const LISTEN_DURATION_MS = 3_000;
const REPLY_TYPE = 2;
const NAME_OFFSET = 12;
const MAX_NAME_LENGTH = 28;
const SUBNET_HOST_COUNT = 254;
const PRIVATE_ADDRESS_PATTERN = /^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

export interface DiscoveryOptions {
  openUdpSocket: OpenUdpSocket;
  deviceIpAddress: string | null;
  /** Called once for each address that replies. */
  onFound(adapter: DiscoveredAdapter): void;
  signal: AbortSignal;
}

/** Resolves after 3 s, or as soon as `signal` aborts. Rejects only when `openUdpSocket` does. */
export async function discoverScreenLogicAdapters(options: DiscoveryOptions): Promise<void> {
  const { openUdpSocket, deviceIpAddress, onFound, signal } = options;
  const foundHosts = new Set<string>();
  const socket = await openUdpSocket((datagram, sourceHost) => {
    const adapter = decodeReply(datagram, sourceHost);
    if (adapter && !foundHosts.has(sourceHost) && !signal.aborted) {
      foundHosts.add(sourceHost);
      onFound(adapter);
    }
  });
  const hosts = [BROADCAST_HOST, ...listSubnetHosts(deviceIpAddress)];
  const sendProbes = (): void => hosts.forEach((host) => socket.send(PROBE, { host, port: DISCOVERY_PORT }));
  const timers = PROBE_DELAYS_MS.map((delayMs) => setTimeout(sendProbes, delayMs));
  let removeAbortListener: (() => void) | undefined;
  await new Promise<void>((resolve) => {
    timers.push(setTimeout(resolve, LISTEN_DURATION_MS));
    removeAbortListener = addAbortListener(signal, () => resolve());
  });
  removeAbortListener?.();
  timers.forEach((timer) => clearTimeout(timer));
  socket.close();
}

/** Lists the other hosts of a private /24. iOS sends a broadcast only with an entitlement; unicast needs none. */
function listSubnetHosts(deviceIpAddress: string | null): string[] {
  if (deviceIpAddress === null || !PRIVATE_ADDRESS_PATTERN.test(deviceIpAddress)) {
    return [];
  }
  const prefix = deviceIpAddress.replace(/\d+$/, '');
  const hosts = Array.from({ length: SUBNET_HOST_COUNT }, (_, index) => `${prefix}${index + 1}`);
  return hosts.filter((host) => host !== deviceIpAddress);
}

/** Uses `sourceHost`, which is known to be routable, instead of the address inside the reply. */
function decodeReply(datagram: Uint8Array, sourceHost: string): DiscoveredAdapter | null {
  if (datagram.length < NAME_OFFSET) {
    return null;
  }
  const reader = new PayloadReader(datagram);
  const replyType = reader.readUint32();
  reader.skipBytes(4);
  const port = reader.readUint16();
  if (replyType !== REPLY_TYPE || port === 0) {
    return null;
  }
  const paddedName = new TextDecoder().decode(datagram.subarray(NAME_OFFSET, NAME_OFFSET + MAX_NAME_LENGTH));
  const name = paddedName.split('\0')[0]?.trim() || null;
  return { adapterType: 'screenlogic', host: sourceHost, port, name };
}
