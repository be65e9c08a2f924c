import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { advanceTimers, renderConnectedApp } from '../support/renderApp';
import { selectOption } from '../support/selectOption';

async function turnJetsOnWithReminder() {
  const app = await renderConnectedApp();
  const { user } = app;
  await user.press(screen.getByLabelText('Settings'));
  await user.press(screen.getByRole('button', { name: /^Reminders/ }));
  await user.press(screen.getByRole('switch', { name: 'Spa jets' }));
  await selectOption(user, 'Remind me after', '15 minutes');
  await app.relaunch();
  await user.press(screen.getByRole('switch', { name: 'Spa jets' }));
  return app;
}

it('acceptance check 9: a notification arrives 15 minutes after the jets start, and they stay on', async () => {
  const { platform, simulator } = await turnJetsOnWithReminder();
  await advanceTimers(14 * MINUTE_MS);
  expect(platform.notifier.delivered).toEqual([]);

  await advanceTimers(2 * MINUTE_MS);

  expect(platform.notifier.delivered).toMatchObject([{ title: 'Spa jets may still be on' }]);
  expect(simulator.panel.getCircuit(CIRCUIT.jets).isOn).toBe(true);
});

it('acceptance check 10: turning the jets off after 5 minutes cancels the notification', async () => {
  const { user, platform } = await turnJetsOnWithReminder();
  await advanceTimers(5 * MINUTE_MS);
  expect(await platform.notifier.listScheduled()).toHaveLength(1);

  await user.press(screen.getByRole('switch', { name: 'Spa jets' }));
  await advanceTimers(15 * MINUTE_MS);

  expect(platform.notifier.delivered).toEqual([]);
});
