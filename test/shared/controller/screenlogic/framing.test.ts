import { MESSAGE } from '../../../../dev/simulator/createSimulator';
import { buildFrame } from '../../../../dev/simulator/screenlogic/wire';
import { getErrorCode, runUntilSettled } from '../driverHarness';
import { openInterceptedClient, replacePayload, type Replacer } from './interceptFrames';

const AIR_TEMP_OFFSET = 12;
const BODY_COUNT_OFFSET = 16;
const UNSOLICITED_TAG = 32_767;

function replaceUint32(bytes: Buffer, offset: number, value: number) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(value, offset);
  return copy;
}

it('decodes the same state from a response split at any byte', async () => {
  const { client, snapshot, replaceResponse } = await openInterceptedClient();
  let frameLength = Infinity;

  for (let offset = 1; offset < frameLength; offset += 1) {
    replaceResponse(MESSAGE.status, ({ bytes }) => {
      frameLength = bytes.length;
      return [bytes.subarray(0, offset), bytes.subarray(offset)];
    });
    expect(await client.readSnapshot()).toEqual(snapshot);
  }
});

it('does not take a push that carries the pending tag as the response', async () => {
  const { client, snapshot, replaceResponse } = await openInterceptedClient();
  replaceResponse(MESSAGE.status, ({ tag, bytes }) => [
    Buffer.concat([buildFrame(tag, MESSAGE.scheduleWriteNotice), bytes]),
  ]);

  expect(await runUntilSettled(client.readSnapshot())).toEqual(snapshot);
});

it('keeps the newer values of a push that follows the response in one chunk', async () => {
  const { client, replaceResponse } = await openInterceptedClient();
  replaceResponse(MESSAGE.status, ({ payload, bytes }) => [
    Buffer.concat([
      bytes,
      buildFrame(40_000, MESSAGE.statusPush, replaceUint32(payload, AIR_TEMP_OFFSET, 55)),
    ]),
  ]);

  expect(await runUntilSettled(client.readSnapshot())).toMatchObject({ airTemp: 55 });
});

it('skips a frame with an unknown message id', async () => {
  const { simulator, client, snapshot, events } = await openInterceptedClient();

  simulator.injectBytes(buildFrame(UNSOLICITED_TAG, 4242, Uint8Array.of(1, 2, 3)));

  expect(await runUntilSettled(client.readSnapshot())).toEqual(snapshot);
  expect(events).toEqual([]);
});

it.each([
  ['a truncated payload', replacePayload((payload) => payload.subarray(0, 30))],
  ['an oversized count', replacePayload((payload) => replaceUint32(payload, BODY_COUNT_OFFSET, 0xffffffff))],
  ['an oversized length', ({ bytes }) => [replaceUint32(bytes, 4, 65_537)]],
  ['an unexpected id on the pending tag', ({ tag }) => [buildFrame(tag, 4242)]],
] as [string, Replacer][])('closes with protocolError after %s', async (_, replacer) => {
  const { simulator, client, events, replaceResponse } = await openInterceptedClient();
  replaceResponse(MESSAGE.status, replacer);

  expect(await getErrorCode(client.readSnapshot())).toBe('protocolError');
  expect(events).toMatchObject([{ type: 'closed', error: { code: 'protocolError' } }]);
  expect(simulator.network.openSocketCount).toBe(0);
});

it('closes with protocolError after a truncated push', async () => {
  const { simulator, events } = await openInterceptedClient();

  simulator.injectBytes(buildFrame(40_000, MESSAGE.statusPush, Uint8Array.of(1, 0, 0, 0)));
  await jest.advanceTimersByTimeAsync(0);

  expect(events).toMatchObject([{ type: 'closed', error: { code: 'protocolError' } }]);
});

it('times out on a frame that never ends', async () => {
  const { client, replaceResponse } = await openInterceptedClient();
  replaceResponse(MESSAGE.status, ({ bytes }) => [bytes.subarray(0, -1)]);

  expect(await getErrorCode(client.readSnapshot())).toBe('timeout');
});

it.each([30, 31])('rejects only the request that error %i answers', async (errorId) => {
  const { client, replaceResponse } = await openInterceptedClient();
  replaceResponse(MESSAGE.getClock, ({ tag }) => [buildFrame(tag, errorId)]);

  expect(await getErrorCode(client.readClock())).toBe('requestRefused');
  expect(await getErrorCode(client.readSnapshot())).toBeNull();
});
