import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { act, screen } from '@testing-library/react-native';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';
import { pressButton } from '../../../support/userActions';

const WARM_UP = /^Warm the spa/;
const OFFER = 'Get a notification when the spa is ready?';

/** At 6:42 PM the spa is off, and takes an hour to reach its target. */
async function renderWithRate(eggTimerMinutes = 180) {
  const app = await renderConnectedApp({
    prepareEnvironment: ({ simulator: { panel } }) => {
      panel.setWaterTemp('spa', 77);
      panel.updateCircuit(CIRCUIT.spa, { eggTimerMinutes });
    },
  });
  await act(async () =>
    app.services.spaReadiness.seedFromHistory({ source: 'heater', rateFPerHour: 25, usualStartTempF: null }),
  );
  return app;
}

async function switchSpa({ simulator }, isOn) {
  await act(async () => simulator.panel.setCircuit(CIRCUIT.spa, isOn));
  await advanceTimers(5_000);
}

async function leaveFor({ platform }, minuteCount) {
  await act(async () => platform.setForeground(false));
  await advanceTimers(minuteCount * MINUTE_MS);
  await act(async () => platform.setForeground(true));
  await advanceTimers(1_000);
}

it('gives the ready time and the stop time at the tap', async () => {
  const { user } = await renderWithRate();

  await pressButton(user, WARM_UP, 2_000);

  expect(
    screen.getByLabelText(/^Ready around 7:44\sPM, About 1 h 2 min · off at 9:42\sPM$/),
  ).toBeOnTheScreen();
});

it('calls the stop time approximate once the app has been away', async () => {
  const app = await renderWithRate();
  await switchSpa(app, true);

  await leaveFor(app, 24);

  expect(screen.getByText(/^15° to go · off around 9:42\sPM$/)).toBeOnTheScreen();
});

it('says that it has no rate yet', async () => {
  await switchSpa(await renderConnectedApp(), true);

  expect(screen.getByText(/hasn't timed a warm-up yet/)).toBeOnTheScreen();
});

it('warns that the egg timer ends first, and offers a longer one', async () => {
  await switchSpa(await renderWithRate(20), true);

  expect(screen.getByText("It will stop before it's ready")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Turns off after, /)).toBeOnTheScreen();
});

it('says that a timer lengthened during the run may not apply to it', async () => {
  const app = await renderWithRate(20);
  await switchSpa(app, true);

  await act(async () => app.simulator.panel.updateCircuit(CIRCUIT.spa, { eggTimerMinutes: 180 }));
  await advanceTimers(10_000);

  expect(screen.getByText("It may stop before it's ready")).toBeOnTheScreen();
});

it('ends the spa from Body detail', async () => {
  const app = await renderWithRate();
  await switchSpa(app, true);
  await pressButton(app.user, /^Ready around/, 0);

  await pressButton(app.user, 'Done with the spa', 5_000);

  expect(app.simulator.panel.getCircuit(CIRCUIT.spa).isOn).toBe(false);
});

describe('the offer of a notification', () => {
  it('asks for the permission only when it is accepted', async () => {
    const { user, platform } = await renderWithRate();
    await pressButton(user, WARM_UP, 2_000);
    expect(platform.notifier.promptCount).toBe(0);

    await pressButton(user, 'Notify me', 0);

    expect(platform.notifier.promptCount).toBe(1);
    expect(await platform.notifier.listScheduled()).toHaveLength(1);
  });

  it('is not repeated once declined', async () => {
    const app = await renderWithRate();
    await switchSpa(app, true);
    await pressButton(app.user, 'No thanks', 0);

    await switchSpa(app, false);
    await switchSpa(app, true);

    expect(screen.queryByText(OFFER)).toBeNull();
  });
});

describe('pipe water', () => {
  async function finishHotSpa() {
    const app = await renderConnectedApp();
    await switchSpa(app, true);
    await act(async () => app.simulator.panel.setWaterTemp('spa', 102));
    await leaveFor(app, 3);
    await switchSpa(app, false);
    await leaveFor(app, 1.5);
    return app;
  }

  it('is not shown as the pool', async () => {
    await finishHotSpa();

    expect(screen.getByRole('button', { name: /^Pool, Measuring…/ })).toBeOnTheScreen();
  });

  it("is not kept as the pool's last reading", async () => {
    const { simulator } = await finishHotSpa();

    await act(async () => simulator.panel.setCircuit(CIRCUIT.pool, false));

    expect(screen.getByRole('button', { name: /^Pool, Last 79°, Today 6:42\sPM/ })).toBeOnTheScreen();
  });
});
