import { z } from 'zod';
import type { DiscoveredAdapter } from '../../../shared/domain/adapter';
import type { HttpResponse } from '../network/createAxiosAdapter';

export const BRIDGE_PATH = '/bridge';

const endpointSchema = z.object({ host: z.string(), port: z.number() });
const bytesSchema = z.array(z.number());

/** Each WebSocket carries one TCP socket, UDP socket, HTTP request or browse, chosen by its first message. */
export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('connectTcp'), endpoint: endpointSchema }),
  z.object({ type: z.literal('write'), bytes: bytesSchema }),
  z.object({ type: z.literal('openUdp') }),
  z.object({ type: z.literal('sendDatagram'), bytes: bytesSchema, destination: endpointSchema }),
  z.object({
    type: z.literal('httpRequest'),
    endpoint: endpointSchema,
    request: z.object({ method: z.string(), path: z.string(), body: z.string() }),
  }),
  z.object({ type: z.literal('browse') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export type ServerMessage =
  | { type: 'opened' }
  | { type: 'data'; bytes: number[] }
  | { type: 'datagram'; bytes: number[]; sourceHost: string }
  | { type: 'httpResponse'; response: HttpResponse }
  | { type: 'found'; adapter: DiscoveredAdapter };
