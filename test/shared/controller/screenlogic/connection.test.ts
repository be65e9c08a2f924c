import { openLocalAdapter } from '@shared/controller/openLocalAdapter';
import { CIRCUIT, MESSAGE } from '../../../../dev/simulator/createSimulator';
import { getErrorCode, openClient, runUntilSettled } from '../driverHarness';
import {
  createInterceptedAdapter,
  dropResponse,
  openInterceptedClient,
  refuseRequest,
} from './interceptFrames';

describe('handshake', () => {
  it('reaches the first state in four round trips', async () => {
    const startedAt = Date.now();

    await openInterceptedClient({ roundTripMs: 80 });

    expect(Date.now() - startedAt).toBe(4 * 80);
  });

  it('writes the preamble, the challenge and the login separately', async () => {
    const { writtenChunks } = await openInterceptedClient();
    const [preamble, challenge, login] = writtenChunks;

    expect(preamble.toString()).toBe('CONNECTSERVERHOST\r\n\r\n');
    expect(challenge.toString('hex', 2)).toBe('0e0000000000');
    expect(login.toString('hex', 2)).toBe(
      `1b002c0000005c0100000000000007000000416e64726f69640010000000${'00'.repeat(16)}02000000`,
    );
  });

  it('sends the saved password on the local path', async () => {
    const { simulator, options } = createInterceptedAdapter();
    simulator.setFault('localPasswordRequired');

    const opening = openLocalAdapter({ ...options, password: simulator.settings.password });

    expect(await getErrorCode(opening)).toBeNull();
  });

  it('sends no login to another adapter', async () => {
    const { simulator, options } = createInterceptedAdapter();

    await getErrorCode(
      openLocalAdapter({ ...options, password: 'secret', expectedAdapterId: '00-C0-33-AA-BB-CC' }),
    );

    expect([simulator.log.logins, simulator.network.openSocketCount]).toEqual([[], 0]);
  });

  it('does not repeat a rejected login', async () => {
    const { simulator, options } = createInterceptedAdapter();
    simulator.setFault('localPasswordRequired');

    expect(await getErrorCode(openLocalAdapter(options))).toBe('passwordRejected');
    expect(simulator.log.logins).toHaveLength(1);
  });

  it('tries once more, with a pause after the preamble, when the adapter closes the connection', async () => {
    const { simulator, options } = createInterceptedAdapter();
    simulator.reboot(1);
    const startedAt = Date.now();

    await openClient(options);

    expect([simulator.network.connectionAttempts.length, Date.now() - startedAt]).toEqual([2, 250]);
  });

  it.each(['booting', 'localLoginTimeout'] as const)(
    'reports adapterNotFound for the fault %s',
    async (fault) => {
      const { simulator, options } = createInterceptedAdapter();
      simulator.setFault(fault);

      expect(await getErrorCode(openLocalAdapter(options))).toBe('adapterNotFound');
    },
  );

  it.each([
    ['refused', refuseRequest],
    ['never answered', dropResponse],
  ])('works when the subscription is %s', async (_, replacer) => {
    const { options, replaceResponse } = createInterceptedAdapter();
    replaceResponse(MESSAGE.subscribe, replacer);
    const { client } = await openClient(options);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await getErrorCode(client.readSnapshot())).toBeNull();
  });
});

describe('session', () => {
  it('keeps at most four reads outstanding', async () => {
    const { client, writtenChunks } = await openInterceptedClient({ roundTripMs: 80 });
    await jest.advanceTimersByTimeAsync(80);
    writtenChunks.length = 0;

    const reads = Promise.all(Array.from({ length: 9 }, () => client.readClock()));

    expect(writtenChunks).toHaveLength(4);
    expect(await runUntilSettled(reads)).toHaveLength(9);
  });

  it('sends a write ahead of queued reads', async () => {
    const { client, writtenChunks } = await openInterceptedClient({ roundTripMs: 80 });
    const reads = Array.from({ length: 9 }, () => client.readClock());

    const write = client.cancelDelays();

    expect(writtenChunks.at(-1)?.readUInt16LE(2)).toBe(MESSAGE.cancelDelays);
    await runUntilSettled(Promise.all([write, ...reads]));
  });

  it('pings after 30 s without a request', async () => {
    const { simulator, client } = await openInterceptedClient();
    await jest.advanceTimersByTimeAsync(29_000);
    await runUntilSettled(client.readSnapshot());

    await jest.advanceTimersByTimeAsync(29_000);
    expect(simulator.log.requestCounts.get(MESSAGE.ping)).toBeUndefined();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(simulator.log.requestCounts.get(MESSAGE.ping)).toBe(1);
  });

  it('closes with timeout when an idle connection goes silent', async () => {
    const { simulator, events } = await openInterceptedClient();
    simulator.silenceConnections();

    await jest.advanceTimersByTimeAsync(33_000);

    expect(events).toMatchObject([{ type: 'closed', error: { code: 'timeout' } }]);
  });

  it('reports a dropped connection once', async () => {
    const { simulator, events } = await openInterceptedClient();

    simulator.dropConnections();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(events).toMatchObject([{ type: 'closed', error: { code: 'connectionClosed' } }]);
  });
});

describe('pushes', () => {
  it('emits a change made at the panel', async () => {
    const { simulator, events } = await openInterceptedClient();

    simulator.panel.updateEquipment({ airTemp: 64 });
    await jest.advanceTimersByTimeAsync(0);

    expect(events).toMatchObject([{ type: 'snapshot', snapshot: { airTemp: 64 } }]);
  });

  it('emits schedulesChanged for a schedule and for an egg timer', async () => {
    const { simulator, events } = await openInterceptedClient();

    simulator.panel.deleteSchedule(700);
    simulator.panel.updateCircuit(CIRCUIT.aux3, { eggTimerMinutes: 45 });
    await jest.advanceTimersByTimeAsync(0);

    expect(events.filter(({ type }) => type === 'schedulesChanged')).toHaveLength(2);
  });

  it('emits light show progress that ends at 1', async () => {
    const { client, events } = await openInterceptedClient();

    await runUntilSettled(client.startLightShow('party'));
    await jest.advanceTimersByTimeAsync(25_000);

    const fractions = events.flatMap((event) => (event.type === 'lightShowProgress' ? [event.fraction] : []));
    expect(fractions[0]).toBeLessThan(0.2);
    expect(fractions.at(-1)).toBe(1);
  });
});
