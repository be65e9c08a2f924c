import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers } from '../../../support/startServices';
import { advanceFromStart, PLAN_DRAFT, startWithoutPlan } from './planScenario';

async function lookBriefly({ platform }, act = () => {}) {
  platform.setForeground(true);
  await advanceTimers(6_000);
  act();
  platform.setForeground(false);
}

async function planWithNotification() {
  const app = await startWithoutPlan();
  await app.services.readyNotification.setEnabled(true);
  void app.services.spaPlan.createPlan(PLAN_DRAFT);
  app.platform.setForeground(false);
  await advanceTimers(10_000);
  return app;
}

it('fires at the ready time with the phone locked since the tap', async () => {
  const { platform } = await planWithNotification();

  await advanceFromStart(59);
  expect(platform.notifier.delivered).toEqual([]);
  await advanceFromStart(61);

  expect(platform.notifier.delivered).toMatchObject([{ title: 'The spa should be ready' }]);
});

it('is cancelled with the plan', async () => {
  const { services, platform } = await planWithNotification();

  void services.spaPlan.cancelPlan();
  await advanceFromStart(61);

  expect(platform.notifier.delivered).toEqual([]);
});

it('fires once when the app has seen the warm-up', async () => {
  const { platform } = await planWithNotification();
  await advanceFromStart(1);
  platform.setForeground(true);

  await advanceFromStart(20);
  platform.setForeground(false);
  await advanceFromStart(120);

  expect(platform.notifier.delivered).toHaveLength(1);
});

it.each([0, 1, 5])('survives a look without a rate, %i minutes after the start', async (minuteCount) => {
  const app = await planWithNotification();
  await advanceFromStart(minuteCount);

  await lookBriefly(app);
  await advanceFromStart(61);

  expect(app.platform.notifier.delivered).toHaveLength(1);
});

it('is cancelled by an egg timer that now ends before the ready time', async () => {
  const app = await planWithNotification();
  app.simulator.panel.updateCircuit(CIRCUIT.spa, { eggTimerMinutes: 20 });

  await lookBriefly(app);
  await advanceFromStart(61);

  expect(app.platform.notifier.delivered).toEqual([]);
});

it('is cancelled by service mode during the warm-up', async () => {
  const app = await planWithNotification();
  await advanceFromStart(10);
  app.simulator.setFault('serviceMode');

  await lookBriefly(app);
  await advanceFromStart(61);

  expect(app.platform.notifier.delivered).toEqual([]);
});

it('is cancelled by "Done" with the phone locked at the tap', async () => {
  const app = await planWithNotification();
  await advanceFromStart(1);

  await lookBriefly(app, () => void app.services.spaSequence.finishSpa());
  await advanceFromStart(61);

  expect(app.platform.notifier.delivered).toEqual([]);
});
