import type { Endpoint } from '../../../shared/controller/transport';
import { getSystemName, isLocalPathDown, type SimulatorContext } from '../SimulatorContext';
import { PayloadWriter } from './wire';

export const DISCOVERY_PORT = 1444;
const PROBE = '1,0,0,0,0,0,0,0';
const REPLY_LENGTH = 40;

/** Returns the reply that advertises `endpoint`, or null when `datagram` gets none. */
export function answerDiscoveryProbe(
  context: SimulatorContext,
  datagram: Uint8Array,
  endpoint: Endpoint,
): Uint8Array | null {
  if (datagram.join() !== PROBE || isLocalPathDown(context)) {
    return null;
  }
  const fields = new PayloadWriter()
    .writeUint32(2)
    .writeUint8(...endpoint.host.split('.').map(Number))
    .writeUint16(endpoint.port)
    .writeUint8(2, 12, ...new TextEncoder().encode(getSystemName(context)));
  const reply = new Uint8Array(REPLY_LENGTH);
  reply.set(fields.toBytes());
  return reply;
}
