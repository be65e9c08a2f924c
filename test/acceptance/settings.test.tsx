import { screen } from '@testing-library/react-native';
import { renderConnectedApp } from '../support/renderApp';
import { selectOption } from '../support/selectOption';

it('acceptance check 5: a spa target of 102 °F shows as 39 in °C, and nothing is written', async () => {
  const { user, simulator } = await renderConnectedApp({ preferences: { units: 'F' } });
  expect(screen.getByRole('button', { name: /^Spa, .*Target 102°/ })).toBeOnTheScreen();

  await user.press(screen.getByLabelText('Settings'));
  await selectOption(user, 'Units', '°C');
  await user.press(screen.getByLabelText('Dashboard'));

  expect(screen.getByRole('button', { name: /^Spa, .*Target 39°/ })).toBeOnTheScreen();
  expect(simulator.log.writes).toEqual([]);
});

it('acceptance check 12: "Forget controller" shows Welcome and empties the keychain', async () => {
  const { user, nativeUi, platform } = await renderConnectedApp();
  expect(platform.secureStorage.values.size).toBe(1);

  await user.press(screen.getByLabelText('Settings'));
  await user.press(screen.getByRole('button', { name: 'Forget controller' }));
  await nativeUi.answerDialog('Forget');

  expect(screen.getByRole('button', { name: 'Set up connection' })).toBeOnTheScreen();
  expect([...platform.secureStorage.values.keys(), ...platform.storage.values.keys()]).toEqual([]);
});
