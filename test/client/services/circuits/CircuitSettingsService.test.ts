import { buildControls, findCircuitControl } from '@shared/domain/circuits/control';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { CIRCUIT_ID_OFFSET } from '../../../../dev/simulator/equipment/Equipment';
import { resaveSettings } from '../../../support/resaveSettings';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { advanceTimers, startServices } from '../../../support/startServices';

function getName({ stores }, circuitId) {
  const controls = buildControls(stores.stateCache.getState().state, stores.circuitSettings.getState());
  return findCircuitControl(controls, circuitId).customName;
}

async function startWithAliases() {
  const app = await startServices();
  app.services.circuitSettings.renameControl(String(CIRCUIT.aux3), 'Waterfall');
  app.services.circuitSettings.renameControl(String(CIRCUIT.fountain), 'Frog 🐸');
  await advanceTimers(0);
  return app;
}

it('keeps an alias through polls and a restart', async () => {
  const { simulator, relaunch } = await startWithAliases();
  simulator.panel.setCircuit(CIRCUIT.aux3, true);
  await advanceTimers(15_000);

  expect(getName(await relaunch(), CIRCUIT.aux3)).toBe('Waterfall');
});

it('keeps an alias when the circuit is renamed on the same adapter', async () => {
  const { simulator, relaunch } = await startWithAliases();

  simulator.panel.updateCircuit(CIRCUIT.aux3, { name: 'Slide' });

  expect(getName(await relaunch(), CIRCUIT.aux3)).toBe('Waterfall');
});

it('restores the controller name for a blank alias', async () => {
  const { services } = await startWithAliases();

  services.circuitSettings.renameControl(String(CIRCUIT.aux3), '  ');

  expect(getName(services, CIRCUIT.aux3)).toBe('AUX 3');
});

it('keeps the previous alias when the new one is too long', async () => {
  const { services } = await startWithAliases();

  services.circuitSettings.renameControl(String(CIRCUIT.aux3), 'a'.repeat(25));

  expect(getName(services, CIRCUIT.aux3)).toBe('Waterfall');
});

it('keeps no alias for another pool, even when the app restarts before the new adapter answers', async () => {
  const { services, simulator, relaunch } = await startWithAliases();
  simulator.setFault('unplugged');
  await resaveSettings(services, { password: simulator.settings.password, isAdapterChange: true });
  await advanceTimers(0);
  simulator.settings.macAddress = '00-C0-33-AA-BB-CC';
  simulator.panel.updateCircuit(CIRCUIT.aux3, { name: 'Slide' });
  simulator.clearFault('unplugged');

  const nextServices = await relaunch();

  expect(getName(nextServices, CIRCUIT.aux3)).toBe('Slide');
  expect(getName(nextServices, CIRCUIT.fountain)).toBe('Fountain');
});

it('keeps the aliases of the same pool through an adapter of the other type', async () => {
  const { services } = await startWithAliases();

  await services.setup.saveSettings(
    { ...NJSPC_CONFIG, password: '' },
    { adapter: null, isAdapterChange: true },
  );
  await advanceTimers(0);

  expect(getName(services, CIRCUIT.aux3 - CIRCUIT_ID_OFFSET)).toBe('Waterfall');
});

it('keeps the aliases when a controller behind njsPC gains a circuit', async () => {
  const { services, simulator } = await startServices({ config: NJSPC_CONFIG });
  const circuitId = CIRCUIT.aux3 - CIRCUIT_ID_OFFSET;
  services.circuitSettings.renameControl(String(circuitId), 'Waterfall');
  simulator.panel.addCircuit(510, 'Slide');
  await advanceTimers(5_000);

  await resaveSettings(services, { isAdapterChange: true });
  await advanceTimers(0);

  expect(getName(services, circuitId)).toBe('Waterfall');
});
