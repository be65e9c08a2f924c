import { screen } from '@testing-library/react-native';
import { renderConnectedApp } from '../support/renderApp';

it('acceptance check 6: "AUX 3" renamed and shown on the dashboard becomes a "Waterfall" toggle', async () => {
  const { user } = await renderConnectedApp();

  await user.press(screen.getByLabelText('Circuits'));
  await user.press(screen.getByRole('button', { name: /^AUX 3/ }));
  await user.type(screen.getByLabelText('Name'), 'Waterfall');
  await user.press(screen.getByRole('switch', { name: 'Show on dashboard' }));
  await user.press(screen.getByLabelText('Dashboard'));

  expect(screen.getByRole('switch', { name: 'Pool lights' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Waterfall' })).toBeOnTheScreen();
});
