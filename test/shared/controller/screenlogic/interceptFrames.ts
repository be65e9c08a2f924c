import type { ConnectTcp } from '@shared/controller/transport';
import { createSimulator, type SimulatorOptions } from '../../../../dev/simulator/createSimulator';
import { buildFrame } from '../../../../dev/simulator/screenlogic/wire';
import { createLocalOptions, openClient } from '../driverHarness';

export interface ResponseFrame {
  tag: number;
  messageId: number;
  payload: Buffer;
  bytes: Buffer;
}

/** Returns the chunks that the client receives in place of a frame. */
export type Replacer = (frame: ResponseFrame) => Uint8Array[];

export const dropResponse: Replacer = () => [];
export const refuseRequest: Replacer = ({ tag }) => [buildFrame(tag, 31)];

export function replacePayload(getPayload: (payload: Buffer) => Uint8Array): Replacer {
  return ({ tag, messageId, payload }) => [buildFrame(tag, messageId, getPayload(payload))];
}

/** Wraps the simulator's `connectTcp`, which delivers one frame in each chunk. */
function interceptFrames(simulatorConnectTcp: ConnectTcp) {
  const replacers = new Map<number, Replacer>();
  const writtenChunks: Buffer[] = [];
  const connectTcp: ConnectTcp = async (endpoint, handlers, signal) => {
    const onData = (chunk: Uint8Array) => {
      const bytes = Buffer.from(chunk);
      const frame = {
        tag: bytes.readUInt16LE(0),
        messageId: bytes.readUInt16LE(2),
        payload: bytes.subarray(8),
        bytes,
      };
      (replacers.get(frame.messageId - 1)?.(frame) ?? [bytes]).forEach(handlers.onData);
    };
    const socket = await simulatorConnectTcp(endpoint, { ...handlers, onData }, signal);
    const write = (bytes: Uint8Array) => {
      writtenChunks.push(Buffer.from(bytes));
      socket.write(bytes);
    };
    return { write, close: () => socket.close() };
  };
  const replaceResponse = (requestId: number, replacer: Replacer) => replacers.set(requestId, replacer);
  return { connectTcp, writtenChunks, replaceResponse };
}

export function createInterceptedAdapter(simulatorOptions?: SimulatorOptions) {
  const simulator = createSimulator(simulatorOptions);
  const { connectTcp, ...interceptor } = interceptFrames(simulator.connectTcp);
  return { simulator, options: createLocalOptions(simulator, 'screenlogic', { connectTcp }), ...interceptor };
}

export async function openInterceptedClient(simulatorOptions?: SimulatorOptions) {
  const adapter = createInterceptedAdapter(simulatorOptions);
  return { ...adapter, ...(await openClient(adapter.options)) };
}
