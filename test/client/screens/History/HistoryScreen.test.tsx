import { act, screen } from '@testing-library/react-native';
import type { Fault } from '../../../../dev/simulator/createSimulator';
import type { SimulatedHistory } from '../../../../dev/simulator/history/SimulatedHistory';
import type { EnvironmentOptions } from '../../../support/createTestEnvironment';
import { parseWallClock } from '../../../support/historyExamples';
import { holdFinger, layOutChart, liftFinger } from '../../../support/historyChart';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { fillField, pressButton } from '../../../support/userActions';

const toMs = (time: string) => parseWallClock(`2026-${time}`);

/** Tuesday of this week, and one day of the week before. Today is Friday 10 July. */
const HISTORY: SimulatedHistory = {
  samples: {
    air: [
      [toMs('07-07T06:00'), 59],
      [toMs('07-07T15:00'), 86],
    ],
    pool: [
      [toMs('07-07T08:01'), 77],
      [toMs('07-07T14:00'), 81],
    ],
    spa: [
      [toMs('07-07T19:01'), 80],
      [toMs('07-07T19:50'), 90],
      [toMs('07-07T20:30'), 102],
    ],
  },
  runs: {
    pool: [
      [toMs('06-30T08:00'), toMs('06-30T11:00')],
      [toMs('07-07T08:00'), toMs('07-07T17:00')],
    ],
    spa: [[toMs('07-07T19:00'), toMs('07-07T21:00')]],
    heater: [[toMs('07-07T19:00'), toMs('07-07T20:30')]],
  },
};

async function openHistory(options: EnvironmentOptions = {}, fault?: Fault) {
  const app = await renderConnectedApp({
    ...options,
    prepareEnvironment: ({ simulator }) => {
      simulator.setHistory(HISTORY);
      if (fault) {
        simulator.setFault(fault);
      }
    },
  });
  await pressButton(app.user, /^(History|Historique)/);
  return app;
}

async function selectPeriod(user, name: string) {
  await user.press(screen.getByText(name));
  await advanceTimers(0);
}

async function openTuesday() {
  const app = await openHistory();
  await selectPeriod(app.user, 'Day');
  for (let stepCount = 0; stepCount < 3; stepCount += 1) {
    await pressButton(app.user, 'Previous day');
  }
  return app;
}

describe('the entries', () => {
  it('include one on Body detail', async () => {
    const { user } = await renderConnectedApp();
    await pressButton(user, /^Pool, /);

    await pressButton(user, 'History');

    expect(screen.getByRole('heading', { name: 'Jul 6 – 12' })).toBeOnTheScreen();
  });

  it('are hidden for njsPC', async () => {
    await renderConnectedApp({ config: NJSPC_CONFIG });

    expect(screen.queryByRole('button', { name: /^History/ })).not.toBeOnTheScreen();
  });
});

describe('a week', () => {
  it('gives the ranges and the totals as text', async () => {
    await openHistory();

    expect(
      screen.getByLabelText('Temperature chart: Pool 77–81°, Spa 80–102°, Air 59–86°'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Heater, 1 h 30 min/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pool circulation, 9 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spa Mode, 2 h')).toBeOnTheScreen();
  });

  it('follows the display unit', async () => {
    const { services } = await openHistory();

    act(() => services.stores.preferences.setState({ units: 'C' }));

    expect(screen.getByLabelText('Temperature chart: Pool 25–27°, Spa 27–39°, Air 15–30°')).toBeOnTheScreen();
  });

  it("starts on the device's first weekday, and is named in its language", async () => {
    await openHistory({ device: { languageTags: ['fr-CA'], firstWeekday: 1 } });

    expect(screen.getByRole('heading', { name: '5 – 11 juill.' })).toBeOnTheScreen();
  });

  it('steps back as far as the records go, and not into the future', async () => {
    const { user } = await openHistory();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();

    await pressButton(user, 'Previous week');

    expect(screen.getByRole('heading', { name: 'Jun 29 – Jul 5' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Pool circulation, 3 h')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });
});

describe('a day', () => {
  it('says when each thing ran', async () => {
    await openTuesday();

    expect(screen.getByRole('img', { name: /^Heater.*7:00\sPM – 8:30\sPM/ })).toBeOnTheScreen();
  });

  it('shows the moment under a finger', async () => {
    await openTuesday();
    layOutChart();

    holdFinger(20 / 24);

    expect(screen.getByText(/^8:00\sPM$/)).toBeOnTheScreen();
    expect(screen.getByText('Spa, heater on')).toBeOnTheScreen();
    expect(screen.getByText('90°')).toBeOnTheScreen();
  });

  it('drops the moment when the finger lifts', async () => {
    await openTuesday();
    layOutChart();
    holdFinger(20 / 24);

    liftFinger();

    expect(screen.queryByText('Spa, heater on')).not.toBeOnTheScreen();
  });

  it('says so when nothing was recorded', async () => {
    const { user } = await openHistory();

    await selectPeriod(user, 'Day');

    expect(screen.getByText('Nothing recorded')).toBeOnTheScreen();
  });
});

describe('the price', () => {
  async function enterPrice(user, text: string) {
    await pressButton(user, /^Heater, /);
    await fillField('Price of an hour of heating', text);
    await pressButton(user, 'Save');
  }

  it("gives a cost in the device's currency, also after a restart", async () => {
    const { user, relaunch } = await openHistory({ device: { currencyCode: 'EUR' } });

    await enterPrice(user, '4,50');
    await relaunch();
    await pressButton(user, /^History/);

    expect(screen.getByText('About €6.75')).toBeOnTheScreen();
  });

  it('keeps invalid text, and names the cause', async () => {
    const { user } = await openHistory();

    await enterPrice(user, '-4');

    expect(screen.getByText("A price can't be negative.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('-4')).toBeOnTheScreen();
  });

  it('is removed by an empty field', async () => {
    const { user } = await openHistory();
    await enterPrice(user, '$4.50');

    await enterPrice(user, '');

    expect(screen.queryByText(/^About/)).not.toBeOnTheScreen();
  });
});

describe('missing history', () => {
  it('offers Retry when no response comes', async () => {
    const { user, simulator } = await openHistory({}, 'missingHistory');
    await advanceTimers(60_000);
    expect(screen.getByText("Couldn't load the history")).toBeOnTheScreen();
    simulator.clearFault('missingHistory');

    await pressButton(user, 'Retry');

    expect(screen.getByLabelText('Pool circulation, 9 h')).toBeOnTheScreen();
  });

  it('is named beside the part that is known', async () => {
    const { user, simulator } = await openHistory();
    simulator.setFault('missingHistory');

    await selectPeriod(user, 'Month');
    await advanceTimers(30_000);

    expect(screen.getByText(/^Missing: Jul 10 after 6:42\sPM$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pool circulation, 9 h')).toBeOnTheScreen();
  });

  it('is mentioned for an impossible reading', async () => {
    const { user, simulator } = await openHistory();
    simulator.setHistory({ samples: { air: [[toMs('07-10T12:00'), 255]] }, runs: {} });

    await selectPeriod(user, 'Month');

    expect(screen.getByText(/^Some readings were impossible/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Air 59–86°$/)).toBeOnTheScreen();
  });

  it('is not called empty while offline', async () => {
    const { simulator } = await openHistory({}, 'missingHistory');

    simulator.setFault('unplugged');
    await advanceTimers(20_000);

    expect(screen.getByText('Not saved on this device')).toBeOnTheScreen();
  });
});
