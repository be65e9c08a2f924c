import { buildControls } from '@shared/domain/circuits/control';
import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { findBody, findCircuit } from '@shared/domain/controllerState';
import { CIRCUIT, HEAT_MODE, MESSAGE } from '../../../../dev/simulator/createSimulator';
import { reloadState, runUntilSettled } from '../driverHarness';
import { openInterceptedClient, replacePayload } from './interceptFrames';

const POOL_HEAT_STATUS_OFFSET = 28;
const SPA_CIRCUIT_ID_OFFSET = 72;
const SPA_CIRCUIT_STATE_OFFSET = 76;

async function readStateWith(offset: number, value: number) {
  const { client, replaceResponse } = await openInterceptedClient();
  replaceResponse(
    MESSAGE.status,
    replacePayload((payload) => {
      payload.writeInt32LE(value, offset);
      return payload;
    }),
  );
  return reloadState(client);
}

describe.each([255, -1])('the impossible value %i', (value) => {
  it('as a heat status is unknown', async () => {
    const state = await readStateWith(POOL_HEAT_STATUS_OFFSET, value);

    expect(findBody(state, 'pool')).toMatchObject({ heating: null, heatSource: null });
  });

  it('as a circuit state is unknown', async () => {
    const state = await readStateWith(SPA_CIRCUIT_STATE_OFFSET, value);

    expect(findCircuit(state, CIRCUIT.spa)?.isOn).toBeNull();
  });
});

it('keeps a circuit that the status lacks, with an unknown state', async () => {
  const state = await readStateWith(SPA_CIRCUIT_ID_OFFSET, 999);

  expect(findBody(state, 'spa')).toMatchObject({ circuitId: CIRCUIT.spa, isCirculating: null });
});

describe('heat status 1', () => {
  it.each([
    { equipmentFlags: 0x201f, waterTemp: 92, expected: { heating: false, cooling: true, heatSource: null } },
    { equipmentFlags: 0x201f, waterTemp: 78, expected: { heating: true, cooling: false } },
    { equipmentFlags: 0x201f, waterTemp: 255, expected: { heating: null, cooling: false } },
    { equipmentFlags: 0x1f, waterTemp: 92, expected: { heating: true, cooling: false } },
  ])('with flags $equipmentFlags, water $waterTemp and target 78 is $expected', async (row) => {
    const { simulator, client, replaceResponse } = await openInterceptedClient();
    simulator.panel.updateEquipment({ equipmentFlags: row.equipmentFlags });
    simulator.panel.updateBody('pool', { targetTemp: 78 });
    simulator.panel.setWaterTemp('pool', row.waterTemp);
    replaceResponse(
      MESSAGE.status,
      replacePayload((payload) => payload.fill(1, POOL_HEAT_STATUS_OFFSET, POOL_HEAT_STATUS_OFFSET + 1)),
    );

    expect(findBody(await reloadState(client), 'pool')).toMatchObject(row.expected);
  });
});

describe('a single-body EasyTouch', () => {
  async function openSingleBody(isHighSetpointOn: boolean) {
    const opened = await openInterceptedClient({ applyDelayMs: 0 });
    const { panel } = opened.simulator;
    panel.updateEquipment({ hardwareType: 1 });
    panel.setCircuit(CIRCUIT.pool, false);
    panel.setCircuit(CIRCUIT.spa, isHighSetpointOn);
    panel.updateBody('spa', { targetTemp: 95, heatMode: HEAT_MODE.heater });
    const state = await reloadState(opened.client);
    const controls = buildControls(state, DEFAULT_CIRCUIT_SETTINGS);
    return { ...opened, state, control: controls.find(({ controlId }) => controlId === '500') };
  }

  it('circulates and heats on its high setpoint', async () => {
    const { state } = await openSingleBody(true);

    expect(state.bodies).toMatchObject([
      { kind: 'pool', isCirculating: true, heating: true, targetTemp: 95 },
    ]);
  });

  it.each([true, false])('has the high setpoint on the dashboard only while it is on (%s)', async (isOn) => {
    const { control } = await openSingleBody(isOn);

    expect(control).toMatchObject({ role: null, isOn, showOnDashboard: isOn });
  });

  it.each([
    [true, [82, 90]],
    [false, [90, 95]],
  ])(
    'writes a target to the setpoint that it shows (high setpoint on: %s)',
    async (isOn, expectedTargets) => {
      const { simulator, client } = await openSingleBody(isOn);

      await runUntilSettled(
        client.writeCommand({ type: 'setTarget', body: 'pool', targetTemp: 90, unit: 'F' }),
      );

      expect(simulator.panel.getEquipment().bodies.map(({ targetTemp }) => targetTemp)).toEqual(
        expectedTargets,
      );
    },
  );
});

it.each([4, 12, 22])(
  'gives an EasyTouch with the unlisted hardware type %i four slots',
  async (hardwareType) => {
    const { simulator, client } = await openInterceptedClient();
    simulator.panel.updateEquipment({ hardwareType });

    expect((await runUntilSettled(client.listSchedules())).totalSlotCount).toBe(4);
  },
);

it.each([
  { min: 0, max: 0 },
  { min: 40, max: 255 },
  { min: 104, max: 40 },
])('replaces the impossible limits $min..$max', async (targetLimits) => {
  const { simulator, client } = await openInterceptedClient();
  simulator.panel.updateEquipment({ targetLimits });

  expect(findBody(await reloadState(client), 'spa')).toMatchObject({ minTarget: 40, maxTarget: 104 });
});

it.each([
  ['year', 0, 0],
  ['month', 2, 65535],
  ['month', 2, 0],
  ['day', 6, 32],
  ['hour', 8, 24],
  ['minute', 10, 60],
])('has no time when the %s at offset %i is %i', async (_, offset, value) => {
  const { client, replaceResponse } = await openInterceptedClient();
  replaceResponse(
    MESSAGE.getClock,
    replacePayload((payload) => {
      payload.writeUInt16LE(value, offset);
      return payload;
    }),
  );

  expect(await runUntilSettled(client.readClock())).toMatchObject({ time: null, adjustsForDst: true });
});
