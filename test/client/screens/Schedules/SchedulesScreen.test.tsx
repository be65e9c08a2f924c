import { describeSchedule } from '@/lib/scheduleText';
import { screen } from '@testing-library/react-native';
import { CIRCUIT, DAY } from '../../../../dev/simulator/createSimulator';
import { advanceTimers } from '../../../support/renderApp';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { pressButton } from '../../../support/userActions';
import { LIGHT_RECORD } from '../../services/schedules/scheduleScenario';
import { isEditorOpen, LIGHT_ROW, renderSchedules } from './scheduleActions';

// Each render of a row calls describeSchedule once.
jest.mock('@/lib/scheduleText', () => {
  const scheduleText = jest.requireActual('@/lib/scheduleText');
  return { ...scheduleText, describeSchedule: jest.fn(scheduleText.describeSchedule) };
});

it("changes from Off to Run by the controller's clock", async () => {
  await renderSchedules([LIGHT_RECORD], {
    prepare: ({ simulator }) =>
      simulator.panel.setClock({ ...simulator.panel.getClock(), minute: 59, second: 50 }),
  });
  expect(screen.getByRole('button', { name: /^Pool lights, .*, Off$/ })).toBeOnTheScreen();

  await advanceTimers(11_000);

  expect(screen.getByRole('button', { name: /^Pool lights, .*, Run$/ })).toBeOnTheScreen();
});

it('shows a schedule with equal times as 24 hours', async () => {
  await renderSchedules([{ startMinute: 480, endMinute: 480 }]);

  expect(screen.getByText(/^24 hours from 8:00\sAM/)).toBeOnTheScreen();
});

it('counts five schedules and seven egg timers as a full controller', async () => {
  const app = await renderSchedules(
    [1, 2, 3, 4, 5].map((startMinute) => ({ startMinute })),
    {
      prepare: ({ simulator }) =>
        [500, 501, 502, 503, 504, 505, 506].forEach((id) =>
          simulator.panel.updateCircuit(id, { eggTimerMinutes: 30 }),
        ),
    },
  );

  await pressButton(app.user, 'Add schedule');

  expect(screen.getByText('12 of 12 slots used')).toBeOnTheScreen();
  expect(screen.getByText('No room for another schedule')).toBeOnTheScreen();
  expect(isEditorOpen()).toBe(false);
  expect(app.simulator.log.writes).toEqual([]);
});

it('shows a record for a missing circuit locked, and counts it', async () => {
  await renderSchedules([{ circuitId: 540 }]);

  expect(screen.getByText('Circuit 540')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Locked' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 12 slots used')).toBeOnTheScreen();
});

it('points out a day without circulation, and a cleaner outside it', async () => {
  await renderSchedules([
    { days: DAY.all - DAY.sun },
    { circuitId: CIRCUIT.cleaner, days: DAY.mon, startMinute: 420 },
  ]);

  expect(screen.getByText(/^No circulation is scheduled \(Sun\)\./)).toBeOnTheScreen();
  expect(screen.getByText(/^Cleaner is scheduled outside circulation hours \(Mon\)\./)).toBeOnTheScreen();
});

it('shows the cached list read-only after an offline launch', async () => {
  const { simulator, forceQuit, relaunch, user } = await renderSchedules([LIGHT_RECORD]);
  forceQuit();
  simulator.setFault('unplugged');

  await relaunch();
  await user.press(screen.getByLabelText('Schedules'));

  expect(screen.getByLabelText(LIGHT_ROW)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: LIGHT_ROW })).toBeNull();
  expect(screen.getByRole('button', { name: 'Add schedule' })).toBeDisabled();
});

it('reports a refused list, stays connected, and loads it on Retry', async () => {
  let isRefused = true;
  const app = await renderSchedules([LIGHT_RECORD], {
    config: NJSPC_CONFIG,
    prepare: ({ platform }) =>
      void platform.http.interceptors.request.use((request) =>
        isRefused ? { ...request, url: request.url.replace('options/schedules', 'missing') } : request,
      ),
  });
  expect(screen.getByText("Couldn't load the schedules")).toBeOnTheScreen();
  expect(app.services.stores.connectionLog.getState().entries).toMatchObject([{ result: 'connected' }]);

  isRefused = false;
  await pressButton(app.user, 'Retry');

  expect(screen.getByRole('button', { name: LIGHT_ROW })).toBeOnTheScreen();
});

describe('with 40 circuits and 99 schedules', () => {
  const renderFullController = () =>
    renderSchedules([], { simulator: { scenario: 'intelliTouch', hasSchedules: true } });

  it('limits the timeline to five circuits', async () => {
    await renderFullController();

    expect(screen.getAllByRole('img', { name: / today: / })).toHaveLength(5);
  });

  it('renders no row for an unchanged poll or an unchanged list', async () => {
    const { nativeUi } = await renderFullController();
    await advanceTimers(1_000);
    expect(describeSchedule).toHaveBeenCalled();
    jest.mocked(describeSchedule).mockClear();

    await advanceTimers(15_000);
    await nativeUi.pullToRefresh();

    expect(describeSchedule).not.toHaveBeenCalled();
  });
});
