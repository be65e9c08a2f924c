import { screen } from '@testing-library/react-native';
import { CIRCUIT, DAY, HEAT_MODE, SCHEDULE_FLAG } from '../../../../dev/simulator/createSimulator';
import { advanceTimers } from '../../../support/renderApp';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { pressButton } from '../../../support/userActions';
import { LIGHT_RECORD } from '../../services/schedules/scheduleScenario';
import { isEditorOpen, LIGHT_ROW, renderSchedules } from './scheduleActions';

// The controller shows Friday 18:42.

const buildRecords = (count) => Array.from({ length: count }, (_, startMinute) => ({ startMinute }));

describe('a row', () => {
  it('shows Off with the next start', async () => {
    await renderSchedules([LIGHT_RECORD]);

    expect(screen.getByRole('button', { name: LIGHT_ROW })).toHaveTextContent(/Offuntil 7\sPM$/);
  });

  it("changes to Run by the controller's clock", async () => {
    await renderSchedules([LIGHT_RECORD], {
      prepareEnvironment: ({ simulator }) =>
        simulator.panel.setClock({ ...simulator.panel.getClock(), minute: 59, second: 50 }),
    });

    await advanceTimers(11_000);

    expect(screen.getByRole('button', { name: /^Pool lights, .*, Run$/ })).toBeOnTheScreen();
  });

  it('shows equal times as 24 hours', async () => {
    await renderSchedules([{ startMinute: 480, endMinute: 480 }]);

    expect(screen.getByText(/^24 hours from 8:00\sAM/)).toBeOnTheScreen();
  });

  it("shows a target with the body's heat Off as such", async () => {
    const record = { circuitId: CIRCUIT.spa, flags: SCHEDULE_FLAG.applySetpoint, heatSetpoint: 101 };

    await renderSchedules([record], {
      prepareEnvironment: ({ simulator }) => simulator.panel.updateBody('spa', { heatMode: HEAT_MODE.off }),
    });

    expect(screen.getByText(/Heat off · Target 101°/)).toBeOnTheScreen();
  });

  it('is locked for a missing circuit', async () => {
    await renderSchedules([{ circuitId: 540 }]);

    expect(screen.getByText('Circuit 540')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Locked' })).toBeOnTheScreen();
  });
});

describe('slots', () => {
  const setSevenEggTimers = ({ simulator }) =>
    [500, 501, 502, 503, 504, 505, 506].forEach((id) =>
      simulator.panel.updateCircuit(id, { eggTimerMinutes: 30 }),
    );

  it('count a record for a missing circuit', async () => {
    await renderSchedules([{ circuitId: 540 }]);

    expect(screen.getByText('1 of 12 slots used')).toBeOnTheScreen();
  });

  it.each([0, 5])('count the egg timers beside %i schedules', async (count) => {
    await renderSchedules(buildRecords(count), { prepareEnvironment: setSevenEggTimers });

    expect(screen.getByText(`${count + 7} of 12 slots, 7 by timers`)).toBeOnTheScreen();
  });

  it('list no egg timer', async () => {
    await renderSchedules([LIGHT_RECORD], { prepareEnvironment: setSevenEggTimers });

    expect(screen.queryByRole('img', { name: 'Locked' })).toBeNull();
  });

  it('refuse a new schedule when all are used', async () => {
    const { user } = await renderSchedules(buildRecords(5), { prepareEnvironment: setSevenEggTimers });

    await pressButton(user, 'Add schedule');

    expect(screen.getByText('No room for another schedule')).toBeOnTheScreen();
    expect(isEditorOpen()).toBe(false);
  });

  describe('with one schedule too many', () => {
    const renderSurplus = () =>
      renderSchedules([...buildRecords(5), { ...LIGHT_RECORD, startMinute: 18 * 60 }], {
        prepareEnvironment: setSevenEggTimers,
      });

    it('say during its hours that it will not run', async () => {
      await renderSurplus();

      expect(screen.getByRole('button', { name: /^Pool lights, .*, Won't run$/ })).toBeOnTheScreen();
    });

    it('keep it off the timeline', async () => {
      await renderSurplus();

      expect(screen.queryByRole('img', { name: /^Pool lights/ })).toBeNull();
    });
  });
});

describe('the timeline', () => {
  it('shows the runs of a picked weekday', async () => {
    const { user } = await renderSchedules([{ ...LIGHT_RECORD, days: DAY.mon }]);

    await user.press(screen.getByRole('radio', { name: 'Monday' }));

    expect(screen.getByRole('img', { name: /^Pool lights Monday: 7:00\sPM – 11:00\sPM/ })).toBeOnTheScreen();
  });

  it('says when a day has no run', async () => {
    await renderSchedules([{ ...LIGHT_RECORD, days: DAY.mon }]);

    expect(screen.getByText('Nothing is scheduled on this day.')).toBeOnTheScreen();
  });

  it('shows five of 40 circuits', async () => {
    await renderSchedules([], { simulator: { scenario: 'intelliTouch', hasSchedules: true } });

    expect(screen.getAllByRole('img', { name: / today: / })).toHaveLength(5);
  });
});

describe('warnings', () => {
  it('name a day without circulation', async () => {
    await renderSchedules([{ days: DAY.all - DAY.sun }]);

    expect(screen.getByText(/^No circulation is scheduled \(Sun\)\./)).toBeOnTheScreen();
  });

  it('name a cleaner that runs outside circulation', async () => {
    await renderSchedules([
      { days: DAY.all },
      { circuitId: CIRCUIT.cleaner, days: DAY.mon, startMinute: 420 },
    ]);

    expect(screen.getByText(/^Cleaner is scheduled outside circulation hours \(Mon\)\./)).toBeOnTheScreen();
  });
});

describe('after an offline launch', () => {
  async function relaunchOffline() {
    const { simulator, forceQuit, relaunch, user } = await renderSchedules([LIGHT_RECORD]);
    forceQuit();
    simulator.setFault('unplugged');
    await relaunch();
    await user.press(screen.getByLabelText('Schedules'));
  }

  it('shows the cached list read-only', async () => {
    await relaunchOffline();

    expect(screen.getByLabelText(LIGHT_ROW)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: LIGHT_ROW })).toBeNull();
  });

  it('cannot add a schedule', async () => {
    await relaunchOffline();

    expect(screen.getByRole('button', { name: 'Add schedule' })).toBeDisabled();
  });
});

describe('a refused list', () => {
  async function renderRefusedList() {
    let isRefused = true;
    const app = await renderSchedules([LIGHT_RECORD], {
      config: NJSPC_CONFIG,
      prepareEnvironment: ({ platform }) =>
        void platform.http.interceptors.request.use((request) =>
          isRefused ? { ...request, url: request.url.replace('options/schedules', 'missing') } : request,
        ),
    });
    return { ...app, stopRefusing: () => (isRefused = false) };
  }

  it('is reported', async () => {
    await renderRefusedList();

    expect(screen.getByText("Couldn't load the schedules")).toBeOnTheScreen();
  });

  it('leaves the connection open', async () => {
    const { services } = await renderRefusedList();

    expect(services.stores.connectionLog.getState().entries).toMatchObject([{ result: 'connected' }]);
  });

  it('loads on Retry', async () => {
    const { user, stopRefusing } = await renderRefusedList();
    stopRefusing();

    await pressButton(user, 'Retry');

    expect(screen.getByRole('button', { name: LIGHT_ROW })).toBeOnTheScreen();
  });
});
