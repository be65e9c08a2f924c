import { openLocalAdapter } from '@shared/controller/openLocalAdapter';
import { findBody } from '@shared/domain/controllerState';
import { inspect } from 'node:util';
import { getErrorCode, openClient, reloadState, runUntilSettled } from '../driverHarness';
import { createInterceptedHost, openInterceptedHost } from './interceptHttp';

const PORT_PATH = '/state/rs485Port/0';

describe('responses', () => {
  it.each(['njspcInitializing', 'njspcFalseReady'] as const)(
    'opens as synchronizing with the fault %s',
    async (fault) => {
      const { simulator, options } = createInterceptedHost();
      simulator.setFault(fault);

      expect((await openClient(options)).snapshot).toEqual({ status: 'synchronizing' });
    },
  );

  it('keeps the state when equipment records are invalid', async () => {
    const { client, snapshot, editJson } = await openInterceptedHost();
    editJson('/state/all', (state) => {
      state.pumps = [null, { id: 2, rpm: 'fast', watts: -5 }];
      state.chlorinators = 'none';
    });

    expect(await reloadState(client)).toEqual(snapshot);
    expect(await runUntilSettled(client.readEquipment())).toMatchObject({
      pumps: [{ pumpNumber: 2, speedRpm: null, powerWatts: null }],
      chlorinator: null,
    });
  });

  it('reads the levels of a chemistry controller', async () => {
    const { client, editJson } = await openInterceptedHost();
    editJson('/state/all', (state) => (state.chemControllers = [{ ph: { level: 7.4 }, orp: { level: 0 } }]));

    expect((await runUntilSettled(client.readEquipment())).chemistry).toEqual({
      ph: 7.4,
      orpMillivolts: null,
    });
  });

  it('reports a missing air sensor as null', async () => {
    const { client, editJson } = await openInterceptedHost();
    editJson('/state/all', (state) => delete state.temps.air);

    expect((await reloadState(client)).airTemp).toBeNull();
  });

  it('reads an air temperature below zero from its unsigned byte', async () => {
    const { client, editJson } = await openInterceptedHost({ scenario: 'celsius' });
    editJson('/state/all', (state) => (state.temps.air = 251));

    expect((await reloadState(client)).airTemp).toBe(-5);
  });

  it('hides a Fahrenheit reading that remains after a change to Celsius', async () => {
    const { client, editJson } = await openInterceptedHost({ scenario: 'celsius' });
    editJson('/state/all', (state) => (state.temps.bodies[1].temp = 78));

    expect(findBody(await reloadState(client), 'spa')?.lastTemp).toBeNull();
  });

  it("reports a hybrid heater's mixed mode as other", async () => {
    const { client, editJson } = await openInterceptedHost();
    editJson('/state/all', (state) => (state.temps.bodies[1].heatMode = { val: 3, name: 'hybhybrid' }));

    expect(findBody(await reloadState(client), 'spa')?.heatMode).toBe('other');
  });

  it.each([
    ['JSON from another product', { data: '{"status":"ok"}' }],
    ['a sign-in prompt', { status: 401 }],
    ['a redirect', { status: 302 }],
    ['a redirect that the phone followed', { request: { responseURL: 'http://portal.test/state/all' } }],
  ])('treats %s as adapterNotFound', async (_, values) => {
    const { options, editResponse } = createInterceptedHost();
    editResponse('/state/all', (response) => Object.assign(response, values));

    expect(await getErrorCode(openLocalAdapter(options))).toBe('adapterNotFound');
  });

  it('keeps the port response, which holds a password, out of errors', async () => {
    const { simulator, options, editResponse } = createInterceptedHost({ password: 'hunter2' });
    simulator.setFault('njspcScreenLogicLink');
    editResponse(PORT_PATH, (response) => (response.data = response.data.replace('"hunter2"', 'hunter2')));

    const error = await runUntilSettled(openLocalAdapter(options)).catch((thrown) => thrown);

    expect(error.code).toBe('adapterNotFound');
    expect(inspect(error, { depth: null })).not.toContain('hunter2');
  });

  it('reports a clock that the host sets', async () => {
    const { simulator, client } = await openInterceptedHost();
    simulator.setFault('njspcServerClock');

    expect(await runUntilSettled(client.readClock())).toMatchObject({
      hasSeconds: false,
      isSetByAdapter: true,
    });
  });

  it('has no clock before njsPC reports a time', async () => {
    const { client, editJson } = await openInterceptedHost();
    editJson('/state/all', (state) => (state.time = ''));

    expect(await getErrorCode(client.readClock())).toBe('notReady');
  });
});

describe('identity', () => {
  it('refuses a poll that another installation answers', async () => {
    const { simulator, client } = await openInterceptedHost();
    simulator.setScenario('poolOnly');

    expect(await getErrorCode(client.readSnapshot())).toBe('adapterMismatch');
  });

  it('keeps the expected id while njsPC is loading', async () => {
    const { simulator, client, options } = await openInterceptedHost();
    const expectedAdapterId = client.adapter.adapterId;
    simulator.setFault('njspcFalseReady');

    expect((await openClient({ ...options, expectedAdapterId })).client.adapter.adapterId).toBe(
      expectedAdapterId,
    );
  });

  it('replaces the provisional id of a first contact while loading', async () => {
    const { simulator, options } = createInterceptedHost();
    simulator.setFault('njspcInitializing');
    const { client } = await openClient(options);
    simulator.clearFault('njspcInitializing');

    expect(await getErrorCode(client.readSnapshot())).toBe('connectionClosed');
    const reopened = await openClient({ ...options, expectedAdapterId: client.adapter.adapterId });
    expect(reopened.client.adapter.adapterId).toBe('njspc:EasyTouch2 8:1,2,3,4,5,6,7,8');
  });
});

describe('stale data', () => {
  async function pollEvery5Seconds(client: { readSnapshot(): Promise<unknown> }, pollCount: number) {
    const errorCodes = [];
    for (let index = 0; index < pollCount; index += 1) {
      await jest.advanceTimersByTimeAsync(5_000);
      errorCodes.push(await getErrorCode(client.readSnapshot()));
    }
    return errorCodes;
  }

  async function openSilentHost() {
    const host = await openInterceptedHost();
    await jest.advanceTimersByTimeAsync(1_000);
    host.simulator.setFault('njspcStaleData');
    return host;
  }

  it('fails the third poll with an unchanged message counter', async () => {
    const { client } = await openSilentHost();

    expect(await pollEvery5Seconds(client, 3)).toEqual([null, null, 'controllerSilent']);
  });

  it('refuses the first connection when the RS-485 port is closed', async () => {
    const { options, editJson } = createInterceptedHost();
    editJson(PORT_PATH, (port) => (port.isOpen = false));

    expect(await getErrorCode(openLocalAdapter(options))).toBe('controllerSilent');
  });

  it('does not count a burst of reads as silence', async () => {
    const { client } = await openInterceptedHost();

    expect(await getErrorCode(Promise.all([1, 2, 3, 4].map(() => client.readSnapshot())))).toBeNull();
  });

  it('refuses new connections until the controller is heard again', async () => {
    const { simulator, client, options } = await openSilentHost();
    await pollEvery5Seconds(client, 3);

    expect(await getErrorCode(openLocalAdapter(options))).toBe('controllerSilent');
    simulator.clearFault('njspcStaleData');
    expect(await getErrorCode(openLocalAdapter(options))).toBeNull();
  });

  it('waits for 3 minutes of unchanged time without a counter', async () => {
    const { simulator, options, editJson } = createInterceptedHost();
    editJson(PORT_PATH, (port) => delete port.received);
    simulator.setFault('njspcStaleData');
    const { client } = await openClient(options);

    expect((await pollEvery5Seconds(client, 36)).indexOf('controllerSilent')).toBe(35);
  });
});
