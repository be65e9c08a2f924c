import { DAY_MS } from '@shared/domain/time/timeUnits';
import { MESSAGE } from '../../../../dev/simulator/createSimulator';
import type { SimulatedHistory } from '../../../../dev/simulator/history/SimulatedHistory';
import { buildFrame, PayloadWriter, PUSH_TAG } from '../../../../dev/simulator/screenlogic/wire';
import { createInterval, parseWallClock } from '../../../support/historyExamples';
import { getErrorCode, openSimulatedClient, runUntilSettled } from '../driverHarness';
import { openInterceptedClient, refuseRequest } from './interceptFrames';

const MONDAY = createInterval('2026-07-06', '2026-07-07');
const TUESDAY = createInterval('2026-07-07', '2026-07-08');
const BOTH_DAYS = createInterval('2026-07-06', '2026-07-08');
const MONDAY_NOON_MS = parseWallClock('2026-07-06T12:00');
const TUESDAY_NOON_MS = MONDAY_NOON_MS + DAY_MS;
const TWO_DAYS: SimulatedHistory = {
  samples: {
    air: [
      [MONDAY_NOON_MS, 70],
      [TUESDAY_NOON_MS, 80],
    ],
  },
  runs: {},
};

async function openWithHistory(history = TWO_DAYS, scenario?: 'celsius') {
  const adapter = await openInterceptedClient({ scenario, roundTripMs: 80 });
  adapter.simulator.setHistory(history);
  const readAirTemps = async (range = MONDAY) =>
    (await runUntilSettled(adapter.client.readHistory(range))).samples.air.map(({ temp }) => temp);
  return { ...adapter, readAirTemps };
}

describe('decoding', () => {
  it('assigns each list to its sensor or equipment', async () => {
    const createRun = (minuteCount: number) => ({
      startMs: MONDAY_NOON_MS,
      endMs: MONDAY_NOON_MS + minuteCount * 60_000,
    });
    const runs = {
      pool: createRun(1),
      spa: createRun(2),
      solar: createRun(3),
      heater: createRun(4),
      lights: createRun(5),
    };
    const { client } = await openWithHistory({
      samples: {
        air: [[MONDAY_NOON_MS, -4]],
        pool: [[MONDAY_NOON_MS, 79]],
        poolSetpoint: [[MONDAY_NOON_MS, 82]],
        spa: [[MONDAY_NOON_MS, 99]],
        spaSetpoint: [[MONDAY_NOON_MS, 102]],
      },
      runs: Object.fromEntries(
        Object.entries(runs).map(([list, { startMs, endMs }]) => [list, [[startMs, endMs]]]),
      ),
    });

    expect(await runUntilSettled(client.readHistory(MONDAY))).toEqual({
      unit: 'F',
      samples: {
        air: [{ timeMs: MONDAY_NOON_MS, temp: -4 }],
        pool: [{ timeMs: MONDAY_NOON_MS, temp: 79 }],
        spa: [{ timeMs: MONDAY_NOON_MS, temp: 99 }],
      },
      runs: {
        pool: [runs.pool],
        spa: [runs.spa],
        solar: [runs.solar],
        heater: [runs.heater],
        lights: [runs.lights],
      },
    });
  });

  it('gives null for a temperature that is impossible in the present unit', async () => {
    const air = [21, 71, 255].map((temp): [number, number] => [MONDAY_NOON_MS, temp]);
    const { readAirTemps } = await openWithHistory({ samples: { air }, runs: {} }, 'celsius');

    expect(await readAirTemps()).toEqual([21, null, null]);
  });

  it('drops a sample with an impossible date', async () => {
    const { simulator, readAirTemps } = await openWithHistory();
    simulator.setFault('missingHistory');
    const payload = new PayloadWriter()
      .writeUint32(2)
      .writeUint16(2026, 13, 0, 45, 0, 0, 0, 0)
      .writeUint32(60)
      .writeDateTime(MONDAY_NOON_MS)
      .writeUint32(70, ...new Array(9).fill(0));
    setTimeout(
      () => simulator.injectBytes(buildFrame(PUSH_TAG, MESSAGE.historyPush, payload.toBytes())),
      1_000,
    );

    expect(await readAirTemps()).toEqual([70]);
  });

  it('accepts a response above the 64 KB of other messages', async () => {
    const air = Array.from({ length: 5_000 }, (_, index): [number, number] => [
      MONDAY.startMs + index * 1_000,
      70,
    ]);
    const { readAirTemps } = await openWithHistory({ samples: { air }, runs: {} });

    expect(await readAirTemps()).toHaveLength(5_000);
  });
});

describe('a failed request', () => {
  it('is a protocol error for an absurd count, and keeps the connection', async () => {
    const { simulator, client, events } = await openWithHistory();
    simulator.setFault('missingHistory');
    const payload = new PayloadWriter().writeUint32(0xffffffff).toBytes();
    setTimeout(() => simulator.injectBytes(buildFrame(PUSH_TAG, MESSAGE.historyPush, payload)), 1_000);

    expect(await getErrorCode(client.readHistory(MONDAY))).toBe('protocolError');
    expect(events).toEqual([]);
  });

  it('times out after 30 s, and keeps the connection', async () => {
    const { simulator, client, events } = await openWithHistory();
    simulator.setFault('missingHistory');
    const startedAt = Date.now();

    expect(await getErrorCode(client.readHistory(MONDAY))).toBe('timeout');
    expect(Date.now() - startedAt).toBe(30_000);
    expect(events).toEqual([]);
  });

  it('reports a refusal', async () => {
    const { client, simulator, replaceResponse } = await openWithHistory();
    simulator.setFault('missingHistory');
    replaceResponse(MESSAGE.history, refuseRequest);

    expect(await getErrorCode(client.readHistory(MONDAY))).toBe('requestRefused');
  });

  it.each(['the adapter', 'the client'])('ends at once when %s closes the connection', async (side) => {
    const { simulator, client } = await openWithHistory();
    simulator.setFault('missingHistory');
    setTimeout(() => (side === 'the adapter' ? simulator.dropConnections() : client.close()), 1_000);

    expect(await getErrorCode(client.readHistory(MONDAY))).toBe('connectionClosed');
  });

  it('is not supported by njsPC', async () => {
    const { client } = await openSimulatedClient('njspc');

    expect(await getErrorCode(client.readHistory(MONDAY))).toBe('notSupportedByAdapter');
  });
});

describe('matching responses', () => {
  it('keeps one request outstanding', async () => {
    const { simulator, client } = await openWithHistory();
    simulator.setFault('slowHistory');

    const reads = Promise.all([client.readHistory(TUESDAY), client.readHistory(MONDAY)]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(simulator.log.requestCounts.get(MESSAGE.history)).toBe(1);
    expect((await runUntilSettled(reads)).map(({ samples }) => samples.air[0]?.temp)).toEqual([80, 70]);
  });

  it.each([
    ['another day', MONDAY, [70]],
    ['a longer range', BOTH_DAYS, [70, 80]],
  ])('does not take a late response for that of %s', async (_, range, expectedTemps) => {
    const { simulator, client, readAirTemps } = await openWithHistory();
    simulator.setFault('lateHistory');
    await getErrorCode(client.readHistory(TUESDAY));
    simulator.clearFault('lateHistory');
    simulator.setFault('slowHistory');

    expect(await readAirTemps(range)).toEqual(expectedTemps);
  });

  it('gives a late response to the retry of its range', async () => {
    const { simulator, client, readAirTemps } = await openWithHistory();
    simulator.setFault('lateHistory');
    await getErrorCode(client.readHistory(MONDAY));

    expect(await readAirTemps(MONDAY)).toEqual([70]);
  });

  it('reads another range after a response that never came', async () => {
    const { simulator, client, readAirTemps } = await openWithHistory();
    simulator.setFault('missingHistory');
    await getErrorCode(client.readHistory(TUESDAY));
    simulator.clearFault('missingHistory');

    expect(await readAirTemps(MONDAY)).toEqual([70]);
  });

  it('reads empty ranges after a response that never came', async () => {
    const { simulator, client, readAirTemps } = await openWithHistory({ samples: {}, runs: {} });
    simulator.setFault('missingHistory');
    await getErrorCode(client.readHistory(createInterval('2026-07-08', '2026-07-09')));
    simulator.clearFault('missingHistory');

    expect([await readAirTemps(TUESDAY), await readAirTemps(MONDAY)]).toEqual([[], []]);
  });

  it('does not take a late, empty response for that of the next range', async () => {
    const { simulator, client, readAirTemps } = await openWithHistory();
    simulator.setFault('lateHistory');
    await getErrorCode(client.readHistory(createInterval('2026-07-09', '2026-07-10')));
    simulator.clearFault('lateHistory');
    simulator.setFault('slowHistory');

    expect(await readAirTemps(MONDAY)).toEqual([70]);
  });

  it('does not take a repeated response for that of the next range', async () => {
    const { simulator, readAirTemps, replaceResponse } = await openWithHistory();
    replaceResponse(MESSAGE.historyPush - 1, ({ bytes }) => {
      replaceResponse(MESSAGE.historyPush - 1, (frame) => [frame.bytes]);
      setTimeout(() => simulator.injectBytes(bytes), 1_000);
      return [bytes];
    });
    await readAirTemps(TUESDAY);
    simulator.setFault('slowHistory');

    expect(await readAirTemps(MONDAY)).toEqual([70]);
  });
});
