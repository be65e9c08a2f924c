import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { ADAPTERS } from '../../../support/adapters';
import { advanceTimers, startServices } from '../../../support/startServices';

const STEP_MS = 5_000;
/** Two minutes, the confirmation of Spa Mode and one poll. */
const FIRST_ESTIMATE_MS = 130_000;
const TARGET_TEMP = 102;

/** Returns the largest error of the ready time as a fraction of the warm-up's duration; NaN if one was missing. */
async function measureWarmUp({ services, simulator }, startTemp) {
  simulator.panel.setCircuit(CIRCUIT.spa, false);
  simulator.panel.setWaterTemp('spa', startTemp);
  await advanceTimers(STEP_MS);
  const startedAt = Date.now();
  void services.spaSequence.warmSpa();
  await advanceTimers(FIRST_ESTIMATE_MS);
  const estimates = [];
  while (simulator.panel.getBody('spa').reading < TARGET_TEMP) {
    estimates.push(services.stores.spaReadiness.getState().readiness.readyAt);
    await advanceTimers(STEP_MS);
  }
  const reachedAt = Date.now();
  return Math.max(...estimates.map((readyAt) => Math.abs(readyAt - reachedAt))) / (reachedAt - startedAt);
}

describe.each(ADAPTERS)('on %s', (_, config) => {
  it.each([10, 25, 45])(
    'estimates a second warm-up of 15 °F at %d °F an hour within 15%%',
    async (heatingRateFPerHour) => {
      const { services, simulator, relaunch } = await startServices({ config });
      simulator.panel.updateBody('spa', { heatingRateFPerHour });
      await measureWarmUp({ services, simulator }, 94.3);

      const error = await measureWarmUp({ services: await relaunch(), simulator }, 86.9);

      expect(error).toBeLessThan(0.15);
    },
    60_000,
  );
});
