import { HOUR_MS, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { CIRCUIT, HEAT_MODE } from '../../../../dev/simulator/createSimulator';
import { ADAPTERS } from '../../../support/adapters';
import { fillSlots } from '../../../support/fillSlots';
import { advanceTimers, startServices } from '../../../support/startServices';

async function startWithColdSpa(config, heatMode: number = HEAT_MODE.off) {
  const app = await startServices({
    config,
    simulator: { runsSchedules: true },
    prepareEnvironment: ({ simulator }) => {
      simulator.panel.setWaterTemp('spa', 77);
      simulator.panel.updateBody('spa', { heatMode });
    },
  });
  await advanceTimers(5_000);
  return app;
}

async function warmAndLock({ services, platform }) {
  void services.spaSequence.warmSpa({ eggTimer: 120 });
  platform.setForeground(false);
  await advanceTimers(20_000);
}

async function returnAfter(durationMs, { platform }) {
  await advanceTimers(durationMs);
  platform.setForeground(true);
  await advanceTimers(10_000);
}

describe.each(ADAPTERS)('on %s', (_, config) => {
  it('warms, notifies and switches off with the app closed from the tap on', async () => {
    const app = await startWithColdSpa(config);
    const { services, simulator, platform } = app;
    services.spaReadiness.seedFromHistory({ source: 'heater', rateFPerHour: 25, usualStartTempF: null });
    await services.readyNotification.setEnabled(true);
    await warmAndLock(app);
    app.forceQuit();

    await advanceTimers(70 * MINUTE_MS);
    expect([simulator.panel.getBody('spa').reading, platform.notifier.delivered.length]).toEqual([102, 1]);
    await advanceTimers(51 * MINUTE_MS);

    expect(simulator.panel.getCircuit(CIRCUIT.spa).isOn).toBe(false);
  });

  it('writes nothing when the egg timer finds no slot', async () => {
    const app = await startWithColdSpa(config);
    fillSlots(app.simulator);

    await warmAndLock(app);

    expect(app.simulator.log.writes).toEqual([]);
  });

  it('sets the heat mode back when it finds that the timer has ended the run', async () => {
    const app = await startWithColdSpa(config);
    await warmAndLock(app);

    await returnAfter(3 * HOUR_MS, app);

    expect(app.simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.off);
  });
});

it("keeps a heat mode that was the owner's before the warm-up", async () => {
  const app = await startWithColdSpa({}, HEAT_MODE.heater);
  await warmAndLock(app);

  await returnAfter(3 * HOUR_MS, app);

  expect(app.simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.heater);
});

it('keeps the heat on for a spa that someone has started again', async () => {
  const app = await startWithColdSpa({});
  await warmAndLock(app);
  await advanceTimers(3 * HOUR_MS);
  app.simulator.panel.setCircuit(CIRCUIT.spa, true);

  await returnAfter(MINUTE_MS, app);

  expect(app.simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.heater);
});

it('sets the heat mode back for a spa whose timer was already running at the tap', async () => {
  const app = await startWithColdSpa({});
  app.simulator.panel.updateCircuit(CIRCUIT.spa, { eggTimerMinutes: 60 });
  app.simulator.panel.setCircuit(CIRCUIT.spa, true);
  await advanceTimers(50 * MINUTE_MS);
  void app.services.spaSequence.warmSpa();

  await advanceTimers(12 * MINUTE_MS);

  expect(app.simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.off);
});

it('does not repeat an ignored write of the heat mode at each poll', async () => {
  const app = await startWithColdSpa({});
  await warmAndLock(app);
  app.simulator.log.writes.length = 0;
  app.simulator.setFault('ignoreCommands');

  await returnAfter(3 * HOUR_MS, app);
  await advanceTimers(5 * MINUTE_MS);

  expect(app.simulator.log.writes).toHaveLength(1);
});

describe.each(ADAPTERS)('with a new timer in place of one of 20 minutes, on %s', (_, config) => {
  async function startWithShortTimer() {
    // Without a heat mode to write, Spa Mode goes out before the new timer has been read back.
    const app = await startWithColdSpa(config, HEAT_MODE.heater);
    app.simulator.panel.updateCircuit(CIRCUIT.spa, { eggTimerMinutes: 20 });
    void app.services.schedules.refresh();
    await advanceTimers(6_000);
    app.services.spaReadiness.seedFromHistory({ source: 'heater', rateFPerHour: 25, usualStartTempF: null });
    await app.services.readyNotification.setEnabled(true);
    return app;
  }

  it('notifies although the app was killed at the last write', async () => {
    const { services, simulator, platform, forceQuit } = await startWithShortTimer();
    void services.spaSequence.warmSpa({ eggTimer: 120 });
    for (let elapsedMs = 0; elapsedMs < 5_000 && simulator.log.writes.length < 2; elapsedMs += 10) {
      await advanceTimers(10);
    }

    forceQuit();
    await advanceTimers(70 * MINUTE_MS);

    expect(platform.notifier.delivered).toHaveLength(1);
  });

  it('expects the stop of the new timer on return', async () => {
    const app = await startWithShortTimer();
    await warmAndLock(app);

    await returnAfter(10 * MINUTE_MS, app);

    const { stop } = app.services.stores.spaReadiness.getState();
    expect(stop).toMatchObject({ certainty: 'likely', cause: 'eggTimer' });
  });
});
