import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';

async function openReminders(options = {}) {
  const app = await renderConnectedApp(options);
  await app.user.press(screen.getByLabelText('Settings'));
  await app.user.press(screen.getByRole('button', { name: /^Reminders/ }));
  return app;
}

it('starts with three reminders that are off', async () => {
  await openReminders();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
});

it('says that a reminder never switches equipment off', async () => {
  await openReminders();

  expect(screen.getByText(/never turn it off/)).toBeOnTheScreen();
});

it('says how Spa heat differs from Spa Mode', async () => {
  await openReminders();

  expect(screen.getByRole('switch', { name: 'Spa heat' })).toHaveTextContent(/with its heat on/);
  expect(screen.getByRole('switch', { name: 'Spa Mode' })).toHaveTextContent(/with or without heat/);
});

it('says when the egg timer ends a run before its reminder', async () => {
  const { user } = await openReminders();

  await user.press(screen.getByRole('switch', { name: 'Spa jets' }));

  expect(screen.getByText(/^Its timer turns it off after 30 minutes/)).toBeOnTheScreen();
});

it('does not prompt for the permission when it opens', async () => {
  const { platform } = await openReminders();

  expect(platform.notifier.promptCount).toBe(0);
});

it('prompts for the permission only at the first enabling', async () => {
  const { user, platform } = await openReminders();

  await user.press(screen.getByRole('switch', { name: 'Spa heat' }));
  await user.press(screen.getByRole('switch', { name: 'Spa Mode' }));

  expect(platform.notifier.promptCount).toBe(1);
});

it('opens the system settings from "Allow notifications" after a denial', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { user, platform } = await openReminders();
  platform.notifier.promptAnswer = 'denied';

  await user.press(screen.getByRole('switch', { name: 'Spa heat' }));
  await user.press(screen.getByRole('button', { name: 'Allow notifications' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('offers a retry when a notification cannot be scheduled', async () => {
  const prepareEnvironment = ({ simulator }) => simulator.panel.setCircuit(CIRCUIT.spa, true);
  const { user, platform } = await openReminders({ prepareEnvironment });
  const schedule = jest.spyOn(platform.notifier, 'schedule').mockRejectedValue(new Error('schedule failed'));
  await user.press(screen.getByRole('switch', { name: 'Spa Mode' }));
  await advanceTimers(0);
  schedule.mockRestore();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await platform.notifier.listScheduled()).toHaveLength(1);
});

it('has no reminders for a controller without a spa', async () => {
  await openReminders({ simulator: { scenario: 'poolOnly' } });

  expect(screen.getByText('No spa on this controller')).toBeOnTheScreen();
});

it('opens from the chip on the spa, which then shows the delay', async () => {
  const { user, relaunch } = await renderConnectedApp();
  await user.press(screen.getByRole('button', { name: /^Spa, / }));

  await user.press(screen.getByRole('button', { name: 'Set a reminder' }));
  await user.press(screen.getByRole('switch', { name: 'Spa heat' }));
  await relaunch();
  await user.press(screen.getByRole('button', { name: /^Spa, / }));

  expect(screen.getByRole('button', { name: 'Remind me after 1 hour' })).toBeOnTheScreen();
});
