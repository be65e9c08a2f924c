import { screen } from '@testing-library/react-native';
import { advanceTimers } from '../../../support/renderApp';
import { LIGHT_RECORD } from '../../services/schedules/scheduleScenario';
import { renderSchedules } from './scheduleActions';

const changeClock = ({ panel }, changes) => panel.setClock({ ...panel.getClock(), ...changes });

it('shows a time set at the panel when the tab opens', async () => {
  const { user, simulator } = await renderSchedules([LIGHT_RECORD]);
  await user.press(screen.getByLabelText('Settings'));
  changeClock(simulator, { hour: 19, minute: 25 });

  await user.press(screen.getByLabelText('Schedules'));

  expect(screen.getByText(/^Controller time 7:25\sPM/)).toBeOnTheScreen();
});

it('follows a time set at the panel while the tab is open', async () => {
  const { simulator } = await renderSchedules([LIGHT_RECORD]);
  changeClock(simulator, { hour: 19, minute: 25 });

  await advanceTimers(70_000);

  expect(screen.getByText(/^Controller time 7:26\sPM/)).toBeOnTheScreen();
});

it('asks about the time zone when the clock differs by whole hours', async () => {
  await renderSchedules([LIGHT_RECORD], {
    prepareEnvironment: ({ simulator }) => changeClock(simulator, { hour: 15 }),
  });

  expect(screen.getByText(/Is the pool in another time zone\?$/)).toBeOnTheScreen();
});
