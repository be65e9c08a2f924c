import { encodeFrame, FrameDecoder, type Frame } from '@shared/controller/screenlogic/framing';
import { ALARM_FLAGS_REQUEST } from '@shared/controller/screenlogic/messages/chemistry';
import { CHLORINATOR_STATUS_REQUEST } from '@shared/controller/screenlogic/messages/chlorinator';
import { CLOCK_REQUEST } from '@shared/controller/screenlogic/messages/clock';
import { CONFIG_REQUEST } from '@shared/controller/screenlogic/messages/controllerConfig';
import { createLookupRequest } from '@shared/controller/screenlogic/messages/dispatcherLookup';
import { CHALLENGE_REQUEST } from '@shared/controller/screenlogic/messages/login';
import { createPumpStatusRequest } from '@shared/controller/screenlogic/messages/pump';
import type { Request } from '@shared/controller/screenlogic/messages/request';
import { createListSchedulesRequest } from '@shared/controller/screenlogic/messages/schedule';
import { STATUS_REQUEST } from '@shared/controller/screenlogic/messages/status';
import { PayloadReader } from '@shared/controller/screenlogic/PayloadReader';
import fc from 'fast-check';
import { MESSAGE } from '../../../../dev/simulator/createSimulator';
import { PayloadWriter } from '../../../../dev/simulator/screenlogic/wire';
import { runUntilSettled } from '../driverHarness';
import { openInterceptedClient } from './interceptFrames';

const RUN_OPTIONS = { seed: 1, numRuns: 300 };

function decodePayload(request: Request<unknown>, payload: Uint8Array) {
  return request.decodeResponse(new PayloadReader(payload));
}

function getDecodeOutcome(request: Request<unknown>, payload: Uint8Array) {
  try {
    decodePayload(request, payload);
    return 'decoded';
  } catch (error) {
    return (error as { code?: string }).code;
  }
}

async function recordPayload(requestId: number) {
  const { client, replaceResponse } = await openInterceptedClient();
  let recordedPayload: Buffer = Buffer.alloc(0);
  replaceResponse(requestId, ({ payload, bytes }) => {
    recordedPayload = payload;
    return [bytes];
  });
  await runUntilSettled(client.reloadSnapshot());
  return recordedPayload;
}

it('reassembles any frames from any chunks', () => {
  const frames = fc.array(
    fc.record({ tag: fc.nat(0xffff), messageId: fc.nat(0xffff), payload: fc.uint8Array({ maxLength: 40 }) }),
  );
  const chunkLengths = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1 });
  const property = fc.property(frames, chunkLengths, (sentFrames, lengths) => {
    const stream = Buffer.concat(sentFrames.map(encodeFrame));
    const decoder = new FrameDecoder();
    const receivedFrames: Frame[] = [];
    for (let offset = 0, index = 0; offset < stream.length; index += 1) {
      const length = lengths[index % lengths.length];
      decoder.decodeChunk(stream.subarray(offset, offset + length), (frame) => receivedFrames.push(frame));
      offset += length;
    }
    expect(receivedFrames).toEqual(sentFrames);
  });

  fc.assert(property, RUN_OPTIONS);
});

it.each(['utf8', 'utf16'] as const)('reads any %s string and the field after it', (encoding) => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    const reader = new PayloadReader(
      new PayloadWriter().writeString(text, encoding).writeUint32(7).toBytes(),
    );
    expect([reader.readString(), reader.readUint32()]).toEqual([text, 7]);
  });

  fc.assert(property, RUN_OPTIONS);
});

it.each([
  CHALLENGE_REQUEST,
  CHLORINATOR_STATUS_REQUEST,
  ALARM_FLAGS_REQUEST,
  CLOCK_REQUEST,
  CONFIG_REQUEST,
  STATUS_REQUEST,
  createListSchedulesRequest('recurring'),
  createLookupRequest('Pentair: 01-23-45'),
  createPumpStatusRequest(0),
])('decodes arbitrary bytes for message $messageId or throws protocolError', (request) => {
  const property = fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (payload) => {
    expect(['decoded', 'protocolError']).toContain(getDecodeOutcome(request, payload));
  });

  fc.assert(property, RUN_OPTIONS);
});

describe.each([
  ['config', MESSAGE.config, CONFIG_REQUEST],
  ['status', MESSAGE.status, STATUS_REQUEST],
])('a %s payload', (_, requestId, request) => {
  it('throws protocolError when truncated at any length', async () => {
    const payload = await recordPayload(requestId);

    const outcomes = [...payload.keys()].map((length) =>
      getDecodeOutcome(request, payload.subarray(0, length)),
    );

    expect(new Set(outcomes)).toEqual(new Set(['protocolError']));
  });

  it('decodes the same with any trailing bytes', async () => {
    const payload = await recordPayload(requestId);
    const property = fc.property(fc.uint8Array(), (trailer) => {
      expect(decodePayload(request, Buffer.concat([payload, trailer]))).toEqual(
        decodePayload(request, payload),
      );
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('decodes or throws protocolError with any byte replaced', async () => {
    const payload = await recordPayload(requestId);
    const property = fc.property(fc.nat(payload.length - 1), fc.nat(255), (offset, value) => {
      const corrupted = Buffer.from(payload).fill(value, offset, offset + 1);
      expect(['decoded', 'protocolError']).toContain(getDecodeOutcome(request, corrupted));
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
