import { CIRCUIT, MESSAGE } from '../../../../dev/simulator/createSimulator';
import { resaveSettings } from '../../../support/resaveSettings';
import { advanceTimers, startServices } from '../../../support/startServices';

const WITH_HISTORY = { simulator: { hasHistory: true } };

it('gives a first warm-up the rate and the starting temperature of past ones', async () => {
  const { services } = await startServices(WITH_HISTORY);

  const { rates, usualStartTempF } = services.stores.spaHeating.getState();

  expect(rates.heater).toBeCloseTo(25, 0);
  expect(usualStartTempF).toBeGreaterThanOrEqual(78);
  expect(usualStartTempF).toBeLessThanOrEqual(84);
});

it("dates an idle body's reading by the end of its last run", async () => {
  const { services } = await startServices(WITH_HISTORY);

  expect(services.stores.water.getState().bodies.spa.lastReading).toEqual({
    temp: 84,
    at: Date.parse('2026-07-10T08:00:00-07:00'),
  });
});

it('leaves a reading undated when the last recorded run ended at another temperature', async () => {
  const { services } = await startServices({
    ...WITH_HISTORY,
    prepareEnvironment: ({ simulator }) => simulator.panel.setWaterTemp('spa', 99),
  });

  expect(services.stores.water.getState().bodies.spa.lastReading).toEqual({ temp: 99, at: null });
});

it('dates a run that ended while the app was closed', async () => {
  const { simulator, forceQuit, relaunch } = await startServices(WITH_HISTORY);
  forceQuit();
  await advanceTimers(3_600_000);
  simulator.panel.setCircuit(CIRCUIT.pool, false);
  const stoppedAt = Date.now();
  await advanceTimers(3_600_000);

  const services = await relaunch();

  expect(services.stores.water.getState().bodies.pool.lastReading?.at).toBe(stoppedAt);
});

it('requests only today at a later launch', async () => {
  const { simulator, relaunch } = await startServices(WITH_HISTORY);
  simulator.log.requestCounts.clear();

  await relaunch();

  expect(simulator.log.requestCounts.get(MESSAGE.history)).toBe(1);
});

it('does not delay the live state when history is slow', async () => {
  const { services } = await startServices({
    ...WITH_HISTORY,
    prepareEnvironment: ({ simulator }) => simulator.setFault('slowHistory'),
  });

  expect(services.stores.connection.getState().controllerStatus).toBe('ready');
  expect(services.stores.spaHeating.getState().rates).toEqual({});
});

describe('when only the latest week has arrived', () => {
  async function startWithOneWeek() {
    const app = await startServices({
      ...WITH_HISTORY,
      prepareEnvironment: ({ simulator }) => simulator.setFault('slowHistory'),
    });
    app.simulator.setFault('missingHistory');
    await advanceTimers(21_000);
    return app;
  }

  it('takes the rate from it after the next request has failed', async () => {
    const { services } = await startWithOneWeek();

    await advanceTimers(30_000);

    expect(services.stores.spaHeating.getState().rates.heater).toBeCloseTo(25, 0);
  });

  it('gives its rate to no other adapter', async () => {
    const { services } = await startWithOneWeek();

    await resaveSettings(services, { isAdapterChange: true });
    await advanceTimers(1_000);

    expect(services.stores.spaHeating.getState().rates).toEqual({});
  });
});
