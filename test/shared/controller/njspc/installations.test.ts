import { openLocalAdapter } from '@shared/controller/openLocalAdapter';
import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { buildControls } from '@shared/domain/circuits/control';
import { isCommandApplied, isCommandDelayed } from '@shared/domain/command';
import { findBody, findCircuit } from '@shared/domain/controllerState';
import { listScheduleWarnings } from '@shared/domain/schedules/scheduleWarnings';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { getErrorCode, openClient, reloadState, runUntilSettled } from '../driverHarness';
import { createInterceptedHost, openInterceptedHost } from './interceptHttp';

const STATE_PATH = '/state/all';
const OPTIONS_PATH = '/config/options/schedules';
const POOL_ON = { type: 'setCircuit', circuitId: 6, isOn: true } as const;
const SPA_HEATER = { type: 'setHeatMode', body: 'spa', heatMode: 'heater' } as const;

describe.each([null, undefined])('a field that is %s', (missingValue) => {
  it.each([true, false])('in isOn confirms no command for isOn %s', async (isOn) => {
    const { client, editJson } = await openInterceptedHost();
    editJson(STATE_PATH, ({ circuits }) => (circuits[1].isOn = missingValue));

    expect(isCommandApplied({ type: 'setCircuit', circuitId: 2, isOn }, await reloadState(client))).toBe(
      false,
    );
  });

  it.each([
    ['setPoint', { targetTemp: null }],
    ['heatMode', { heatMode: null }],
    ['heatStatus', { heating: null }],
    ['temp', { currentTemp: null }],
    ['type', { isCirculating: true }],
  ])('in %s keeps the body, with %j', async (field, expected) => {
    const { client, editJson } = await openInterceptedHost();
    editJson(STATE_PATH, ({ temps }) => (temps.bodies[0][field] = missingValue));

    expect(findBody(await reloadState(client), 'pool')).toMatchObject(expected);
  });

  it("in the spa's record keeps the spa, with unknown values", async () => {
    const { client, editJson } = await openInterceptedHost();
    editJson(STATE_PATH, ({ temps }) => (temps.bodies[1] = missingValue));

    expect(findBody(await reloadState(client), 'spa')).toMatchObject({ targetTemp: null, heatMode: null });
  });

  it('in the name of a circuit that is on keeps the circuit', async () => {
    const { simulator, client, editJson } = await openInterceptedHost();
    simulator.panel.setCircuit(CIRCUIT.jets, true);
    editJson(STATE_PATH, ({ circuits }) => (circuits[1].name = missingValue));

    expect(findCircuit(await reloadState(client), 2)).toMatchObject({ controllerName: '#2', isOn: true });
  });

  it("in the spa's isOn leaves the circulation of both bodies unknown", async () => {
    const { client, editJson } = await openInterceptedHost();
    editJson(STATE_PATH, ({ circuits }) => (circuits[0].isOn = missingValue));

    expect((await reloadState(client)).bodies).toMatchObject([
      { isCirculating: null },
      { isCirculating: null },
    ]);
  });

  it.each(['model', 'controllerType', 'mode', 'freeze', 'equipment'])(
    'in %s gives no values',
    async (field) => {
      const { client, editJson } = await openInterceptedHost();
      editJson(STATE_PATH, (state) => (state[field] = missingValue));

      expect(await runUntilSettled(client.readSnapshot())).toEqual({ status: 'synchronizing' });
    },
  );

  it.each(['setPoint', 'heatMode', 'id'])("in the pool's %s blocks a heat command", async (field) => {
    const { client, writes, editJson } = await openInterceptedHost({ scenario: 'celsius' });
    editJson(STATE_PATH, ({ temps }) => (temps.bodies[0][field] = missingValue));

    expect([await getErrorCode(client.writeCommand(SPA_HEATER)), writes]).toEqual(['notReady', []]);
  });

  it.each([
    ['setPoint', 'spaModeOn', ({ temps }) => (temps.bodies[1].setPoint = missingValue)],
    ['isOn', 'notReady', ({ circuits }) => (circuits[0].isOn = missingValue)],
  ])('in the %s of a running spa refuses "pool on" with %s', async (_, code, edit) => {
    const { simulator, client, writes, editJson } = await openInterceptedHost();
    simulator.panel.setCircuit(CIRCUIT.pool, false);
    simulator.panel.setCircuit(CIRCUIT.spa, true);
    editJson(STATE_PATH, edit);

    expect([await getErrorCode(client.writeCommand(POOL_ON)), writes]).toEqual([code, []]);
  });

  it.each(['circuit', 'startTime', 'scheduleDays', 'scheduleType'])(
    "in a schedule's %s leaves it listed and locked",
    async (field) => {
      const { client, editJson } = await openInterceptedHost();
      editJson(OPTIONS_PATH, ({ schedules }) => (schedules[0][field] = missingValue));

      const { schedules } = await runUntilSettled(client.listSchedules());

      expect(schedules[0]).toMatchObject({ controllerScheduleId: 1, kind: 'unrecognized' });
    },
  );
});

it('refuses 20,000 bodies without a request for any', async () => {
  const { options, editJson } = createInterceptedHost();
  const urls: string[] = [];
  options.http.interceptors.request.use((request) => (urls.push(request.url), request));
  editJson(STATE_PATH, ({ temps }) => (temps.bodies = Array.from({ length: 20_000 }, (_, id) => ({ id }))));

  expect(await getErrorCode(openLocalAdapter(options))).toBe('adapterNotFound');
  expect(urls).toHaveLength(2);
});

it("selects a hybrid heater's gas mode for Heater", async () => {
  const { options, writes, editJson } = createInterceptedHost();
  const names = ['off', 'hybheatpump', 'hybheat', 'hybhybrid', 'hybdual'];
  editJson('/config/body/2/heatModes', (modes) =>
    modes.splice(0, Infinity, ...names.map((name, val) => ({ name, val }))),
  );
  const { client } = await openClient(options);

  await getErrorCode(client.writeCommand(SPA_HEATER));

  expect(writes).toEqual([{ path: '/state/body/heatMode', body: { id: 2, mode: 'hybheat' } }]);
});

it('reads a cooling heat pump', async () => {
  const { client, editJson } = await openInterceptedHost();
  editJson(STATE_PATH, ({ temps }) => (temps.bodies[0].heatStatus = { val: 2, name: 'cooling' }));

  expect(findBody(await reloadState(client), 'pool')).toMatchObject({ heating: false, cooling: true });
});

it('attributes a delay to no circuit, and still lets a command wait for it', async () => {
  const { client, editJson } = await openInterceptedHost();
  editJson(STATE_PATH, (state) => (state.delay = { val: 36, name: 'valvedelay' }));

  const state = await reloadState(client);

  expect(state.circuits.filter(({ isDelayed }) => isDelayed)).toEqual([]);
  expect(isCommandDelayed(POOL_ON, state)).toBe(true);
});

it('warns of no missing circulation when the pool runs until sunset', async () => {
  const { client, editJson } = await openInterceptedHost();
  editJson(OPTIONS_PATH, ({ schedules }) => (schedules[0].endTimeType = 2));
  const state = await reloadState(client);

  const { schedules } = await runUntilSettled(client.listSchedules());

  expect(listScheduleWarnings(schedules, buildControls(state, DEFAULT_CIRCUIT_SETTINGS), state)).toEqual([]);
});

it('has no time for 30 February', async () => {
  const { client, editJson } = await openInterceptedHost();
  editJson(STATE_PATH, (state) => (state.time = '2027-02-30T14:05:10.000-0800'));

  expect((await runUntilSettled(client.readClock())).time).toBeNull();
});

it.each([
  ['7.1.1', undefined, 'njspcTooOld'],
  ['6.5.2', undefined, 'njspcTooOld'],
  [undefined, undefined, 'njspcTooOld'],
  ['7.2.0', 'easytouch', null],
  ['10.1.0', 'easytouch', null],
])('opens version %s with controllerType %s with the error %s', async (appVersion, controllerType, code) => {
  const { options, editJson } = createInterceptedHost();
  editJson(STATE_PATH, (state) => Object.assign(state, { appVersion, controllerType }));

  expect(await getErrorCode(openLocalAdapter(options))).toBe(code);
});

it('writes nothing once njsPC has moved to a ScreenLogic adapter', async () => {
  const { simulator, client, writes } = await openInterceptedHost();
  simulator.setFault('njspcScreenLogicLink');

  expect(await getErrorCode(client.reloadSnapshot())).toBe('njspcOnScreenLogic');
  expect([await getErrorCode(client.writeCommand(SPA_HEATER)), writes]).toEqual(['offline', []]);
});
