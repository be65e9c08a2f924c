import { DAY_MS, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { CIRCUIT, DAY } from '../../../../dev/simulator/createSimulator';
import { START_TIME_MS } from '../../../support/fixedTime';
import { advanceTimers, startServices } from '../../../support/startServices';

/** The scheduled run of the jets starts on Friday at 19:00 and lasts two hours. */
const RUN_START_MS = START_TIME_MS + 18 * MINUTE_MS;

async function startWithScheduledJets(delayMinutes) {
  const app = await startServices({ simulator: { hasSchedules: false } });
  app.simulator.panel.putSchedule({
    circuitId: CIRCUIT.jets,
    startMinute: 1140,
    endMinute: 1260,
    days: DAY.fri,
  });
  app.services.reminders.setDelay('spaJets', delayMinutes);
  await app.services.reminders.setEnabled('spaJets', true);
  await advanceTimers(1_000);
  return app;
}

it.each([
  ['notifies only once when the delay is lengthened', 15, 60, [15]],
  ['notifies in one minute when the delay is shortened to one that has elapsed', 60, 15, [31]],
  ['notifies at the new time when the delay is lengthened in time', 45, 60, [60]],
])('offline, 30 minutes into a scheduled run, %s', async (_description, delay, newDelay, expectedMinutes) => {
  const { services, platform } = await startWithScheduledJets(delay);
  platform.setForeground(false);
  await advanceTimers(RUN_START_MS + 30 * MINUTE_MS - Date.now());

  services.reminders.setDelay('spaJets', newDelay);
  await advanceTimers(120 * MINUTE_MS);

  const fireMinutes = platform.notifier.delivered.map(({ fireAt }) => (fireAt - RUN_START_MS) / MINUTE_MS);
  expect(fireMinutes).toEqual(expectedMinutes);
});

it('keeps the reminder of an unconfirmed command when the connection fell silent after one status', async () => {
  const { services, simulator, platform } = await startServices({
    config: { mode: 'remote' },
    simulator: { applyDelayMs: 2_000 },
  });
  await services.reminders.setEnabled('spaMode', true);
  void services.commands.sendCommand({ type: 'setCircuit', circuitId: CIRCUIT.spa, isOn: true }, 'control');
  await advanceTimers(1_500);

  simulator.setFault('timeout');
  await advanceTimers(7_000);

  expect(simulator.panel.getCircuit(CIRCUIT.spa).isOn).toBe(true);
  expect(await platform.notifier.listScheduled()).toHaveLength(1);
});

describe("after the phone's date was a year ahead", () => {
  async function observeWithWrongDate(app) {
    const correctTimeMs = Date.now();
    jest.setSystemTime(RUN_START_MS + 364 * DAY_MS + 10 * MINUTE_MS);
    await advanceTimers(5_000);
    jest.setSystemTime(correctTimeMs);
    await advanceTimers(5_000);
    const notifications = await app.platform.notifier.listScheduled();
    return Math.min(...notifications.map(({ fireAt }) => fireAt));
  }

  it('schedules the coming runs again', async () => {
    const app = await startWithScheduledJets(15);

    expect(await observeWithWrongDate(app)).toBe(RUN_START_MS + 15 * MINUTE_MS);
  });

  it('arms running equipment again', async () => {
    const app = await startWithScheduledJets(15);
    app.simulator.panel.setCircuit(CIRCUIT.jets, true);

    expect(await observeWithWrongDate(app)).toBeLessThan(START_TIME_MS + 16 * MINUTE_MS);
  });
});
