import { findBody } from '@shared/domain/controllerState';
import { HEAT_MODE, MESSAGE } from '../../../../dev/simulator/createSimulator';
import { PayloadWriter } from '../../../../dev/simulator/screenlogic/wire';
import { reloadState, requireReady, runUntilSettled } from '../driverHarness';
import { openInterceptedClient, replacePayload } from './interceptFrames';

const ALL_MODES = ['off', 'heater', 'solarPreferred', 'solar'];
const HYBRID_WITH_SOLAR_FLAGS = 0x1_0001;

async function readSpa({ equipmentFlags = 0x1, heatMode = HEAT_MODE.heater as number, firmwareBuild = 738 }) {
  const { simulator, client, replaceResponse } = await openInterceptedClient();
  const version = new PayloadWriter().writeString(`POOL: 5.2 Build ${firmwareBuild}.0 Rel`).toBytes();
  replaceResponse(
    MESSAGE.firmwareVersion,
    replacePayload(() => version),
  );
  simulator.panel.updateEquipment({ equipmentFlags });
  simulator.panel.updateBody('spa', { heatMode });
  const state = await reloadState(client);
  return { ...findBody(state, 'spa'), hasHeatPump: state.hasHeatPump };
}

it.each([
  { equipmentFlags: 0x201f, hasHeatPump: true, supportedHeatModes: ALL_MODES },
  { equipmentFlags: 0x18, hasHeatPump: false, supportedHeatModes: ['off', 'heater'] },
  { equipmentFlags: 0xffff8039, hasHeatPump: false, supportedHeatModes: ALL_MODES },
  { equipmentFlags: HYBRID_WITH_SOLAR_FLAGS, hasHeatPump: false, supportedHeatModes: ['off', 'heater'] },
])('offers $supportedHeatModes for the flags $equipmentFlags', async ({ equipmentFlags, ...expected }) => {
  expect(await readSpa({ equipmentFlags })).toMatchObject(expected);
});

it('does not take the flags 0xFFFF8038 for a hybrid heater', async () => {
  const spa = await readSpa({ equipmentFlags: 0xffff8038, heatMode: HEAT_MODE.solarPreferred });

  expect(spa).toMatchObject({
    heatMode: 'solarPreferred',
    supportedHeatModes: ['off', 'heater', 'solarPreferred'],
  });
});

it('ignores the hybrid flag of firmware build 736', async () => {
  const spa = await readSpa({ equipmentFlags: HYBRID_WITH_SOLAR_FLAGS, firmwareBuild: 736 });

  expect(spa.supportedHeatModes).toEqual(ALL_MODES);
});

it.each([4, 5, 9, -1])('reports heat mode %i as other', async (heatMode) => {
  expect(await readSpa({ heatMode })).toMatchObject({ heatMode: 'other' });
});

it("reports a hybrid heater's gas-only mode as other", async () => {
  expect(await readSpa({ equipmentFlags: HYBRID_WITH_SOLAR_FLAGS, heatMode: 2 })).toMatchObject({
    heatMode: 'other',
  });
});

describe('a Celsius controller', () => {
  it('has its Fahrenheit limits converted inward', async () => {
    const { snapshot } = await openInterceptedClient({ scenario: 'celsius' });

    expect(findBody(requireReady(snapshot), 'pool')).toMatchObject({ minTarget: 5, maxTarget: 40 });
  });

  it('keeps limits that are already in Celsius', async () => {
    const { simulator, client } = await openInterceptedClient({ scenario: 'celsius' });
    simulator.panel.updateEquipment({ targetLimits: { min: 4, max: 40 } });

    expect(findBody(await reloadState(client), 'pool')).toMatchObject({ minTarget: 4, maxTarget: 40 });
  });

  it('keeps the target 28 when the mode changes', async () => {
    const { client } = await openInterceptedClient({ scenario: 'celsius', applyDelayMs: 0 });

    await runUntilSettled(client.writeCommand({ type: 'setHeatMode', body: 'pool', heatMode: 'heater' }));

    expect(findBody(await reloadState(client), 'pool')).toMatchObject({ heatMode: 'heater', targetTemp: 28 });
  });
});
