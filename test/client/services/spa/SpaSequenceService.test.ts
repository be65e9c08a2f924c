import { CIRCUIT, HEAT_MODE } from '../../../../dev/simulator/createSimulator';
import { ADAPTERS } from '../../../support/adapters';
import { resaveSettings } from '../../../support/resaveSettings';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { advanceTimers, startServices } from '../../../support/startServices';
import { listWriteTypes } from '../schedules/scheduleScenario';

function startWithHeatOff(options = {}) {
  return startServices({
    ...options,
    prepareEnvironment: ({ simulator }) => simulator.panel.updateBody('spa', { heatMode: HEAT_MODE.off }),
  });
}

async function runSequence(services, kind, durationMs = 15_000) {
  void (kind === 'warmUp' ? services.spaSequence.warmSpa() : services.spaSequence.finishSpa());
  await advanceTimers(durationMs);
}

describe.each(ADAPTERS)('on %s', (_, config) => {
  it('restores the heat mode after a relaunch', async () => {
    const { services, simulator, relaunch } = await startWithHeatOff({ config });
    await runSequence(services, 'warmUp');

    await runSequence(await relaunch(), 'finish');

    expect(simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.off);
  });

  it('writes nothing more while a valve delay runs or after it', async () => {
    const { services, simulator } = await startWithHeatOff({ config });
    simulator.setFault('valveDelay');
    await runSequence(services, 'warmUp');
    const writeCount = simulator.log.writes.length;

    await advanceTimers(60_000);

    expect(simulator.log.writes).toHaveLength(writeCount);
    expect(services.stores.spaReadiness.getState().readiness.phase).toBe('estimating');
  });

  it('ignores a second run during the first', async () => {
    const { services, simulator } = await startWithHeatOff({ config });

    void services.spaSequence.warmSpa();
    await runSequence(services, 'warmUp');

    expect(listWriteTypes(simulator)).toEqual(['setHeatMode', 'setCircuit']);
  });

  it('leaves the spa and its heat off when Done follows Warm at once', async () => {
    const { services, simulator } = await startWithHeatOff({ config });
    await runSequence(services, 'warmUp', 100);

    await runSequence(services, 'finish');

    expect(simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.off);
    expect(simulator.panel.getCircuit(CIRCUIT.spa).isOn).toBe(false);
  });

  it('still restores the heat mode when Warm has followed Done at once', async () => {
    const { services, simulator } = await startWithHeatOff({ config });
    await runSequence(services, 'warmUp');
    await runSequence(services, 'finish', 500);
    await runSequence(services, 'warmUp');

    await runSequence(services, 'finish');

    expect(simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.off);
  });
});

it('stores the heat override before the write, so a force-quit cannot lose it', async () => {
  const { services, simulator, relaunch } = await startWithHeatOff();
  await runSequence(services, 'warmUp', 0);
  const relaunchedServices = await relaunch();
  await advanceTimers(5_000);

  await runSequence(relaunchedServices, 'finish');

  expect(simulator.log.writes.map(({ heatMode }) => heatMode)).toEqual([HEAT_MODE.heater, HEAT_MODE.off]);
});

it('keeps a heat mode that the owner chose in the app after the warm-up', async () => {
  const { services, simulator } = await startWithHeatOff();
  await runSequence(services, 'warmUp');
  void services.commands.setHeatMode('spa', 'heater');
  await advanceTimers(5_000);

  await runSequence(services, 'finish');

  expect(simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.heater);
});

describe('a heat mode that njsPC cannot be sent', () => {
  const breakSetpoint = (simulator) => simulator.panel.updateBody('pool', { targetTemp: 0 });

  it('cancels the rest of a warm-up', async () => {
    const { services, simulator } = await startWithHeatOff({ config: NJSPC_CONFIG });
    breakSetpoint(simulator);

    await runSequence(services, 'warmUp');

    expect(simulator.log.writes).toEqual([]);
  });

  it('does not keep Done from stopping the jets', async () => {
    const { services, simulator } = await startWithHeatOff({ config: NJSPC_CONFIG });
    simulator.panel.setCircuit(CIRCUIT.jets, true);
    await runSequence(services, 'warmUp');
    breakSetpoint(simulator);

    await runSequence(services, 'finish');

    expect(simulator.panel.getCircuit(CIRCUIT.jets).isOn).toBe(false);
  });
});

it('arms the spa heat reminder', async () => {
  const { services, platform } = await startWithHeatOff();
  await services.reminders.setEnabled('spaHeat', true);

  await runSequence(services, 'warmUp');

  expect(await platform.notifier.listScheduled()).toMatchObject([
    { title: expect.stringContaining('Spa heat') },
  ]);
});

it('discards the heat override and the heating rate when the adapter changes', async () => {
  const { services, simulator } = await startWithHeatOff();
  await runSequence(services, 'warmUp', 12 * 60_000);
  simulator.setFault('unplugged');

  await resaveSettings(services, { isAdapterChange: true });

  expect(services.stores.spaHeatOverride.getState().override).toBeNull();
  expect(services.stores.spaHeating.getState().rates).toEqual({});
});
