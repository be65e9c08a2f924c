import { screen } from '@testing-library/react-native';
import { CIRCUIT, DAY, SCHEDULE_FLAG } from '../../dev/simulator/createSimulator';
import {
  enterLightSchedule,
  isEditorOpen,
  LIGHT_ROW,
  renderSchedules,
  saveSchedule,
} from '../client/screens/Schedules/scheduleActions';
import { LIGHT_RECORD } from '../client/services/schedules/scheduleScenario';
import { ADAPTERS } from '../support/adapters';

it.each(ADAPTERS)(
  'acceptance check 7: a new schedule is listed, also after a force-quit (%s)',
  async (_, config) => {
    const app = await renderSchedules([], { config });

    await enterLightSchedule(app);
    await saveSchedule(app, 3_000);
    expect(screen.getByRole('button', { name: LIGHT_ROW })).toBeOnTheScreen();

    await app.relaunch();
    await app.user.press(screen.getByLabelText('Schedules'));
    expect(screen.getByRole('button', { name: LIGHT_ROW })).toBeOnTheScreen();
    expect(app.simulator.panel.getSchedules()).toMatchObject([LIGHT_RECORD]);
  },
);

it('acceptance check 8: a special schedule shows a lock and opens no editor', async () => {
  const { user } = await renderSchedules([
    { circuitId: CIRCUIT.spa, days: DAY.sat, flags: SCHEDULE_FLAG.runOnce },
  ]);

  await user.press(screen.getByText(/^Once, Saturday at 8:00\sAM/));

  expect(screen.getByRole('img', { name: 'Locked' })).toBeOnTheScreen();
  expect(isEditorOpen()).toBe(false);
});
