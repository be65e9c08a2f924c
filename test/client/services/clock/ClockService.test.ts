import { fromWallClockMs } from '@shared/domain/time/wallClockTime';
import { MINUTE_MS } from '../../../../shared/domain/time/timeUnits';
import { parseWallClockMs } from '../../../shared/domain/schedules/scheduleExamples';
import { ADAPTERS } from '../../../support/adapters';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { advanceTimers, startServices } from '../../../support/startServices';
import { waitForOutcome } from '../schedules/scheduleScenario';

const parseTime = (text) => fromWallClockMs(parseWallClockMs(text));

/** Turns auto sync on, sets the controller to `controllerTime`, and launches the app again. */
async function connectWithAutoSync(
  controllerTime,
  { adjustsForDst = true, isZoneConfirmed = true, ...options } = {},
) {
  const app = await startServices(options);
  app.services.stores.clock.setState({ autoSync: true, isZoneConfirmed });
  await advanceTimers(0);
  app.simulator.panel.setClock(parseTime(controllerTime), adjustsForDst);
  const services = await app.relaunch();
  await advanceTimers(MINUTE_MS);
  return { ...app, services };
}

describe.each(ADAPTERS)('through %s', (_, config) => {
  const phoneInParis = { config, device: { timeZone: 'Europe/Paris' } };

  it('leaves a correct Phoenix clock alone while the phone is in Paris', async () => {
    const { simulator } = await connectWithAutoSync('2026-07-10T18:42', phoneInParis);

    expect(simulator.log.writes).toEqual([]);
  });

  it('sets a slow clock to Phoenix time while the phone is in Paris', async () => {
    const { simulator } = await connectWithAutoSync('2026-07-10T18:35', phoneInParis);

    expect(simulator.log.writes).toMatchObject([{ type: 'setClock', time: parseTime('2026-07-10T18:42') }]);
  });

  it.each([
    ['2026-07-10T14:19:50-04:00', '2026-07-10T14:20', true],
    ['2026-07-10T14:19:50-04:00', '2026-07-10T14:20', false],
    ['2026-03-08T01:59:50-05:00', '2026-03-08T03:00', true],
    ['2026-03-08T01:59:50-05:00', '2026-03-08T03:00', false],
    ['2026-11-01T01:59:50-04:00', '2026-11-01T01:00', true],
    ['2026-11-01T01:59:50-04:00', '2026-11-01T01:00', false],
  ])('at %s writes %s once and keeps adjustsForDst %s', async (instant, expectedTime, adjustsForDst) => {
    const { simulator } = await connectWithAutoSync(`${instant.slice(0, 10)}T00:10`, {
      config: { ...config, timeZone: 'America/New_York' },
      now: Date.parse(instant),
      adjustsForDst,
    });

    expect(simulator.log.writes).toMatchObject([{ time: parseTime(expectedTime), adjustsForDst }]);
  });

  it('follows a change made at the panel, without undoing it', async () => {
    const { services, simulator } = await connectWithAutoSync('2026-07-10T18:42', { config });

    simulator.panel.setClock(parseTime('2026-07-10T18:53'));
    await advanceTimers(2 * MINUTE_MS);

    expect(services.clock.getOffset().driftMs / MINUTE_MS).toBeCloseTo(10, 0);
  });

  it('keeps the offset of a clock that has not moved', async () => {
    const { services } = await connectWithAutoSync('2026-07-10T18:42', { config });
    const offset = services.clock.getOffset();

    await advanceTimers(5 * MINUTE_MS);

    expect(services.clock.getOffset()).toBe(offset);
  });

  it('sets a time by hand and measures the new drift', async () => {
    const { services } = await startServices({ config });

    const outcome = await waitForOutcome(services.clock.setTime(parseTime('2026-07-10T20:42')));

    expect([outcome, services.clock.getOffset().driftMs / MINUTE_MS]).toEqual([
      'resolved',
      expect.closeTo(120, 1),
    ]);
  });
});

it('only measures a slow clock while auto sync is off', async () => {
  const { services, simulator } = await startServices({
    prepareEnvironment: ({ simulator }) => simulator.panel.setClock(parseTime('2026-07-10T18:35')),
  });
  await advanceTimers(MINUTE_MS);

  expect([services.clock.getOffset().driftMs, simulator.log.writes]).toEqual([-7 * MINUTE_MS, []]);
});

it("skips auto sync when the adapter's host sets the clock", async () => {
  const { simulator } = await connectWithAutoSync('2026-07-10T18:35', {
    config: NJSPC_CONFIG,
    prepareEnvironment: ({ simulator }) => simulator.setFault('njspcServerClock'),
  });

  expect(simulator.log.writes).toEqual([]);
});

it('reports a correction that the controller ignores, and does not resend it', async () => {
  const { services, simulator } = await connectWithAutoSync('2026-07-10T18:35', {
    prepareEnvironment: ({ simulator }) => simulator.setFault('ignoreCommands'),
  });

  expect(services.stores.writes.getState().records.setClock.errorCode).toBe('notConfirmed');
  expect(simulator.log.writes).toHaveLength(1);
});

it.each([
  ['2026-07-10T18:20', 1],
  ['2026-07-10T18:12', 0],
  ['2026-07-10T15:42', 0],
])('in an unconfirmed zone, auto sync answers a clock at %s with %i writes', async (time, expectedCount) => {
  const { simulator } = await connectWithAutoSync(time, { isZoneConfirmed: false });

  expect(simulator.log.writes).toHaveLength(expectedCount);
});

it('moves the clock to a newly confirmed zone', async () => {
  const { services, simulator } = await connectWithAutoSync('2026-07-10T18:42', {
    device: { timeZone: 'Europe/Paris' },
  });

  await waitForOutcome(services.clock.confirmTimeZone('Europe/Paris'));

  expect(simulator.log.writes).toMatchObject([{ time: parseTime('2026-07-11T03:43') }]);
});

it('has the measured offset after an offline launch', async () => {
  const { simulator, relaunch } = await startServices({
    prepareEnvironment: ({ simulator }) => simulator.panel.setClock(parseTime('2026-07-10T18:35')),
  });
  simulator.setFault('unplugged');

  expect((await relaunch()).clock.getOffset().driftMs).toBe(-7 * MINUTE_MS);
});

it('withdraws the report of a time that did arrive before the connection was cut', async () => {
  const { services, simulator } = await startServices({ simulator: { roundTripMs: 80 } });
  await advanceTimers(2_000);
  services.clock
    .setTime({ year: 2026, month: 7, day: 10, hour: 9, minute: 0, second: 0 })
    .catch(() => undefined);
  await advanceTimers(130);
  simulator.setFault('unplugged');
  await advanceTimers(40_000);
  expect(services.stores.writes.getState().records.setClock.status).toBe('unknown');

  simulator.clearFault('unplugged');
  await advanceTimers(40_000);

  expect(services.stores.writes.getState().records).toEqual({});
});
