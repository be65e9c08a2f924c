import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../support/renderApp';

it('names the supported and unsupported systems on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('EasyTouch')).toBeOnTheScreen();
  expect(screen.getByText('IntelliTouch')).toBeOnTheScreen();
  expect(screen.getByText('IntelliCenter, standalone Wi-Fi pumps')).toBeOnTheScreen();
});

it('opens and closes the help note', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Not compatible?' }));
  expect(screen.getByText('Look for the adapter')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Look for the adapter')).toBeNull();
});
