import { HOUR_MS, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { ADAPTERS } from '../../../support/adapters';
import { advanceTimers, startServices } from '../../../support/startServices';

async function listPhases(services, minuteCount) {
  const phases = new Set();
  for (let elapsedMs = 0; elapsedMs < minuteCount * MINUTE_MS; elapsedMs += 5_000) {
    phases.add(services.stores.spaReadiness.getState().readiness?.phase);
    await advanceTimers(5_000);
  }
  return [...phases];
}

describe.each(ADAPTERS)('on %s', (_, config) => {
  it("is not ready 20 s into a run, with the previous run's reading above the target", async () => {
    const { simulator, relaunch, forceQuit } = await startServices({ config });
    forceQuit();
    await advanceTimers(HOUR_MS);
    simulator.panel.updateBody('spa', { reading: 99, waterTemp: 80, targetTemp: 98 });
    simulator.panel.setCircuit(CIRCUIT.spa, true);
    await advanceTimers(20_000);

    expect(await listPhases(await relaunch(), 4)).not.toContain('ready');
  });

  it('takes neither a reading nor a rate from the pipes after a restart', async () => {
    const { simulator, relaunch, forceQuit } = await startServices({ config });
    simulator.panel.setCircuit(CIRCUIT.spa, true);
    await advanceTimers(20 * MINUTE_MS);
    forceQuit();
    simulator.panel.setCircuit(CIRCUIT.spa, false);
    await advanceTimers(5 * MINUTE_MS);
    simulator.panel.setCircuit(CIRCUIT.spa, true);
    await advanceTimers(70_000);

    const { stores } = await relaunch();
    await advanceTimers(5_000);
    expect(stores.water.getState().bodies.spa.lastReading.temp).toBe(92);
    await advanceTimers(12 * MINUTE_MS);

    expect(stores.spaHeating.getState().rates.heater).toBeCloseTo(25, 0);
  });
});
