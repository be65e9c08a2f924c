import { findBody, findCircuit } from '@shared/domain/controllerState';
import type { ScheduleDefinition } from '@shared/domain/schedules/schedule';
import { CIRCUIT, type SimulatorOptions } from '../../../../dev/simulator/createSimulator';
import { getErrorCode, openClient, reloadState, runUntilSettled } from '../driverHarness';
import { createInterceptedHost, openInterceptedHost } from './interceptHttp';

const OPTIONS_PATH = '/config/options/schedules';
const POOL_ON = { type: 'setCircuit', circuitId: 6, isOn: true } as const;
const TIME = { year: 2027, month: 3, day: 31, hour: 14, minute: 5, second: 0 };
const DEFINITION: ScheduleDefinition = {
  circuitId: 6,
  days: ['Mon'],
  startMinute: 480,
  endMinute: 600,
  heatMode: null,
  heatSetpoint: null,
};

describe('commands', () => {
  it('refuses "pool on" when the spa has come on since the last poll', async () => {
    const { simulator, client, writes } = await openInterceptedHost();
    simulator.panel.setCircuit(CIRCUIT.pool, false);
    simulator.panel.setCircuit(CIRCUIT.spa, true);

    expect(await getErrorCode(client.writeCommand(POOL_ON))).toBe('spaModeOn');
    expect(writes).toEqual([]);
  });

  it('leaves the spa on when the pool is on already', async () => {
    const { simulator, client, writes } = await openInterceptedHost();
    simulator.panel.setCircuit(CIRCUIT.spa, true);

    expect(await getErrorCode(client.writeCommand(POOL_ON))).toBeNull();
    expect(writes).toEqual([]);
  });

  it('switches the pool on while the spa is off', async () => {
    const { simulator, client } = await openInterceptedHost();
    simulator.panel.setCircuit(CIRCUIT.pool, false);

    await runUntilSettled(client.writeCommand(POOL_ON));

    expect(simulator.panel.getCircuit(CIRCUIT.pool).isOn).toBe(true);
  });

  it('reports a failed read before a write as not written', async () => {
    const { simulator, client } = await openInterceptedHost();
    simulator.setFault('timeout');

    expect(await getErrorCode(client.writeCommand(POOL_ON))).toBe('offline');
  });

  it.each([
    ['unknownCircuit', { type: 'setCircuit', circuitId: 77, isOn: true }],
    ['targetOutOfRange', { type: 'setTarget', body: 'spa', targetTemp: 90, unit: 'C' }],
    ['unitMismatch', { type: 'setTarget', body: 'spa', targetTemp: 40, unit: 'F' }],
  ] as const)('rejects with %s what njsPC would forward unchecked', async (code, command) => {
    const { client, writes } = await openInterceptedHost({ scenario: 'celsius' });

    expect([await getErrorCode(client.writeCommand(command)), writes]).toEqual([code, []]);
  });

  it("sends only a heat mode from the body's list", async () => {
    const { simulator, client, writes } = await openInterceptedHost();
    simulator.panel.updateEquipment({ equipmentFlags: 0 });
    await reloadState(client);

    const write = client.writeCommand({ type: 'setHeatMode', body: 'pool', heatMode: 'solar' });

    expect([await getErrorCode(write), writes]).toEqual(['unsupportedHeatMode', []]);
  });

  it('treats status 200 with the old setpoint as a refusal', async () => {
    const { client, editJson } = await openInterceptedHost();
    editJson('/state/body/setPoint', (body) => (body.setPoint = 102));

    const write = client.writeCommand({ type: 'setTarget', body: 'spa', targetTemp: 99, unit: 'F' });

    expect(await getErrorCode(write)).toBe('requestRefused');
  });

  it("waits for njsPC's retries, and reports a missing acknowledgement as ambiguous", async () => {
    const { simulator, client } = await openInterceptedHost();
    simulator.setFault('njspcStaleData');
    const startedAt = Date.now();

    expect([await getErrorCode(client.cancelDelays()), Date.now() - startedAt]).toEqual(['timeout', 4_200]);
  });

  it.each([
    [400, 'requestRefused'],
    [500, 'protocolError'],
  ])('maps status %i to %s', async (status, code) => {
    const { client, editResponse } = await openInterceptedHost();
    editResponse('/state/cancelDelay', (response) => (response.status = status));

    expect(await getErrorCode(client.cancelDelays())).toBe(code);
  });
});

describe('cached setpoints, which njsPC writes with every heat command', () => {
  const SPA_HEATER = { type: 'setHeatMode', body: 'spa', heatMode: 'heater' } as const;
  const SPA_TARGET = { type: 'setTarget', body: 'spa', targetTemp: 37, unit: 'C' } as const;

  async function openWithSetpoints(setpoints: number[], simulatorOptions?: SimulatorOptions) {
    const host = await openInterceptedHost(simulatorOptions);
    host.editJson('/state/all', ({ temps }) =>
      setpoints.forEach((setPoint, index) => (temps.bodies[index].setPoint = setPoint)),
    );
    return host;
  }

  it.each([
    ['in °F on a Celsius controller', [82, 100], { scenario: 'celsius' }],
    ['in °C on a Fahrenheit controller', [28, 38], {}],
    ['0', [0, 100], {}],
  ] as [string, number[], SimulatorOptions][])(
    'block a heat mode when %s',
    async (_, setpoints, simulatorOptions) => {
      const { client, writes } = await openWithSetpoints(setpoints, simulatorOptions);

      expect([await getErrorCode(client.writeCommand(SPA_HEATER)), writes]).toEqual(['notReady', []]);
    },
  );

  it("block a target when the other body's is in another unit", async () => {
    const { client, writes } = await openWithSetpoints([82, 100], { scenario: 'celsius' });
    await reloadState(client);

    expect([await getErrorCode(client.writeCommand(SPA_TARGET)), writes]).toEqual(['notReady', []]);
  });

  it('do not block the target that replaces the implausible one', async () => {
    const { client } = await openWithSetpoints([28, 100], { scenario: 'celsius' });
    await reloadState(client);

    expect(await getErrorCode(client.writeCommand(SPA_TARGET))).toBeNull();
  });
});

describe('a value that njsPC reports on acknowledgement', () => {
  const JETS_ON = { type: 'setCircuit', circuitId: 2, isOn: true } as const;

  it('is withheld for a circuit until the next status broadcast is due', async () => {
    const { client } = await openInterceptedHost();
    const isJetsOn = async () => findCircuit(await reloadState(client), JETS_ON.circuitId)?.isOn;
    await runUntilSettled(client.writeCommand(JETS_ON));

    await jest.advanceTimersByTimeAsync(1_000);
    expect(await isJetsOn()).toBe(false);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await isJetsOn()).toBe(true);
  });

  it('is withheld for a heat mode', async () => {
    const { client } = await openInterceptedHost();

    await runUntilSettled(client.writeCommand({ type: 'setHeatMode', body: 'spa', heatMode: 'off' }));

    expect(findBody(await reloadState(client), 'spa')?.heatMode).toBe('heater');
  });
});

describe('clock', () => {
  it('sends a two-digit year and the weekday bit, without dst or clockSource', async () => {
    const { client, writes } = await openInterceptedHost();

    await runUntilSettled(client.writeClock({ time: TIME, adjustsForDst: true }));

    expect(writes.map(({ body }) => body)).toEqual([
      { year: 27, month: 3, date: 31, hour: 14, min: 5, dow: 8 },
    ]);
  });

  it('repeats the request once when njsPC reports another day', async () => {
    const { client, writes, editJson } = await openInterceptedHost();
    editJson('/config/dateTime', (body) => (body.time = '2027-03-03T14:05:10.000-0800'));

    await runUntilSettled(client.writeClock({ time: TIME, adjustsForDst: true }));

    expect(writes).toHaveLength(2);
  });
});

describe('schedules', () => {
  it.each([
    ['unknownCircuit', { circuitId: 192 }],
    ['invalidSchedule', { days: [] }],
    ['invalidSchedule', { endMinute: 1440 }],
    ['targetOutOfRange', { heatSetpoint: 105 }],
    ['unsupportedHeatMode', { circuitId: 2, heatMode: 'heater' }],
  ] as [string, Partial<ScheduleDefinition>][])('rejects an update with %s for %j', async (code, values) => {
    const { client, writes } = await openInterceptedHost();

    expect([await getErrorCode(client.updateSchedule(1, { ...DEFINITION, ...values })), writes]).toEqual([
      code,
      [],
    ]);
  });

  it.each([
    ["an egg timer's", 4, 'scheduleReadOnly'],
    ['an empty', 9, 'scheduleNotFound'],
  ])('does not write to %s slot', async (_, scheduleId, code) => {
    const { client, writes, editJson } = await openInterceptedHost();
    editJson(OPTIONS_PATH, (options) => (options.eggTimers[0].id = 4));

    expect([await getErrorCode(client.updateSchedule(scheduleId, DEFINITION)), writes]).toEqual([code, []]);
  });

  it('counts 4 slots on a PSL4, for which njsPC reports 12', async () => {
    const { options, editJson } = createInterceptedHost();
    editJson('/state/all', (state) => (state.model = 'EasyTouch PSL4'));
    const { client } = await openClient(options);

    expect(await getErrorCode(client.addSchedule(DEFINITION))).toBe('scheduleSlotsFull');
  });

  it('locks a schedule that starts at sunrise', async () => {
    const { client, editJson } = await openInterceptedHost();
    editJson(OPTIONS_PATH, (options) => (options.schedules[0].startTimeType = 1));

    expect((await runUntilSettled(client.listSchedules())).schedules[0]).toMatchObject({ readOnly: true });
  });

  it('lists 2 s after a write', async () => {
    const { client } = await openInterceptedHost();
    await runUntilSettled(client.deleteSchedule(1));
    const writtenAt = Date.now();

    await runUntilSettled(client.listSchedules());

    expect(Date.now() - writtenAt).toBe(2_000);
  });

  it('sends no schedule write while the controller is silent', async () => {
    const { simulator, client, writes } = await openInterceptedHost();
    simulator.setFault('njspcStaleData');

    expect([await getErrorCode(client.addSchedule(DEFINITION)), writes]).toEqual(['offline', []]);
  });

  it('does not list a write after which the controller fell silent', async () => {
    const { simulator, client, editResponse } = await openInterceptedHost();
    editResponse(OPTIONS_PATH, () => simulator.setFault('njspcStaleData'));
    await runUntilSettled(client.addSchedule(DEFINITION));

    expect(await getErrorCode(client.listSchedules())).toBe('timeout');
  });
});
