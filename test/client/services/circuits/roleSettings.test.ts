import { buildControls } from '@shared/domain/circuits/control';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, startServices } from '../../../support/startServices';

const BOTH_LIGHTS = [CIRCUIT.poolLight, CIRCUIT.spaLight];

const VERSION_1_VALUE = JSON.stringify({
  version: 1,
  state: {
    controls: { [CIRCUIT.poolLight]: { alias: 'Glow', showOnWatch: false } },
    spaJetsCircuitIds: null,
    poolLightsCircuitIds: null,
  },
});

function findMainControl({ stores }, role) {
  const controls = buildControls(stores.stateCache.getState().state, stores.circuitSettings.getState());
  return controls.find((control) => control.role === role);
}

it('keeps the name and visibility of Pool lights when it gains a circuit', async () => {
  const { services } = await startServices();
  services.circuitSettings.renameControl(String(CIRCUIT.poolLight), 'Glow');
  services.circuitSettings.setVisibility(String(CIRCUIT.poolLight), { showOnWatch: false });

  services.circuitSettings.assignCircuits('poolLights', BOTH_LIGHTS);

  expect(findMainControl(services, 'poolLights')).toMatchObject({ alias: 'Glow', showOnWatch: false });
});

it('keeps Spa jets on the dashboard when it gets a hidden circuit', async () => {
  const { services } = await startServices();
  services.circuitSettings.setVisibility(String(CIRCUIT.fountain), { showOnDashboard: false });

  services.circuitSettings.assignCircuits('spaJets', [CIRCUIT.fountain]);

  expect(findMainControl(services, 'spaJets').showOnDashboard).toBe(true);
});

describe('settings of format version 1', () => {
  it('move to their role with the first state', async () => {
    const { services } = await startServices({
      prepareEnvironment: ({ platform }) =>
        void platform.storage.values.set('warmside.circuitSettings', VERSION_1_VALUE),
    });

    services.circuitSettings.assignCircuits('poolLights', BOTH_LIGHTS);

    expect(findMainControl(services, 'poolLights')).toMatchObject({ alias: 'Glow', showOnWatch: false });
  });

  it('of grouped lights stay apart from those of a hidden light in the group', async () => {
    const controls = {
      [BOTH_LIGHTS.join('+')]: { alias: 'Glow' },
      [CIRCUIT.poolLight]: { showOnDashboard: false },
    };
    const state = { controls, spaJetsCircuitIds: null, poolLightsCircuitIds: BOTH_LIGHTS };
    const { services } = await startServices({
      prepareEnvironment: ({ platform }) =>
        void platform.storage.values.set('warmside.circuitSettings', JSON.stringify({ version: 1, state })),
    });

    services.circuitSettings.assignCircuits('poolLights', [CIRCUIT.poolLight]);

    expect(findMainControl(services, 'poolLights')).toMatchObject({ alias: 'Glow', showOnDashboard: true });
  });

  it('move to their role before an edit while offline', async () => {
    const { platform, simulator, relaunch } = await startServices();
    await advanceTimers(1_000);
    platform.storage.values.set('warmside.circuitSettings', VERSION_1_VALUE);
    simulator.setFault('unplugged');
    const services = await relaunch();

    services.circuitSettings.assignCircuits('poolLights', BOTH_LIGHTS);

    expect(findMainControl(services, 'poolLights')).toMatchObject({ alias: 'Glow', showOnWatch: false });
  });
});
