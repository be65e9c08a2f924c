import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, startServices } from '../../../support/startServices';

/** Returns 12 minutes into a warm-up of 42, when the rate has been measured. */
async function startWarming() {
  const app = await startServices();
  await app.services.readyNotification.setEnabled(true);
  app.simulator.panel.setCircuit(CIRCUIT.spa, true);
  await advanceTimers(12 * MINUTE_MS);
  return app;
}

it('schedules nothing by default', async () => {
  const { simulator, platform } = await startServices({
    prepareEnvironment: ({ platform }) => void (platform.notifier.permission = 'granted'),
  });
  simulator.panel.setCircuit(CIRCUIT.spa, true);

  await advanceTimers(12 * MINUTE_MS);

  expect(platform.notifier.scheduleCalls).toEqual([]);
});

it('notifies at the ready time with the app closed', async () => {
  const { services, platform, forceQuit } = await startWarming();
  const { readyAt } = services.stores.spaReadiness.getState().readiness;

  forceQuit();
  await advanceTimers(40 * MINUTE_MS);

  expect(platform.notifier.delivered).toMatchObject([
    { title: 'The spa should be ready', deliveredAt: readyAt },
  ]);
});

it('schedules once during a steady warm-up', async () => {
  const { platform } = await startWarming();

  await advanceTimers(40 * MINUTE_MS);

  expect(platform.notifier.scheduleCalls).toHaveLength(1);
});

it('moves with the target', async () => {
  const { simulator, platform } = await startWarming();
  const [{ fireAt }] = await platform.notifier.listScheduled();

  simulator.panel.updateBody('spa', { targetTemp: 97 });
  await advanceTimers(0);

  expect(await platform.notifier.listScheduled()).toMatchObject([{ fireAt: fireAt - 12 * MINUTE_MS }]);
});

it('stays scheduled across a relaunch without a connection', async () => {
  const { simulator, platform, relaunch } = await startWarming();

  simulator.setFault('unplugged');
  await relaunch();
  await advanceTimers(MINUTE_MS);

  expect(await platform.notifier.listScheduled()).toHaveLength(1);
});

it.each([
  ['the spa is switched off at the panel', ({ simulator }) => simulator.panel.setCircuit(CIRCUIT.spa, false)],
  ['"Done with the spa" is not yet confirmed', ({ services }) => services.spaSequence.finishSpa()],
  ['service mode begins', ({ simulator }) => simulator.setFault('serviceMode')],
  ['it is disabled', ({ services }) => services.readyNotification.setEnabled(false)],
  ['the controller is forgotten', ({ services }) => services.setup.forgetController()],
])('is cancelled when %s', async (_, triggerCancellation) => {
  const app = await startWarming();

  void triggerCancellation(app);
  await advanceTimers(0);

  expect(await app.platform.notifier.listScheduled()).toEqual([]);
});

it('fires once for a slow last degree, also across a relaunch', async () => {
  const { simulator, platform, relaunch } = await startWarming();
  await advanceTimers(28 * MINUTE_MS);
  simulator.panel.updateBody('spa', { heatingRateFPerHour: 0 });
  await advanceTimers(6 * MINUTE_MS);

  await relaunch();
  await advanceTimers(6 * MINUTE_MS);

  expect(platform.notifier.delivered).toHaveLength(1);
});

it('adds no storage write while the spa holds its target', async () => {
  const { platform } = await startWarming();
  await advanceTimers(40 * MINUTE_MS);
  platform.storage.writeCount = 0;

  await advanceTimers(15 * MINUTE_MS);

  expect(platform.storage.writeCount).toBe(15);
});
