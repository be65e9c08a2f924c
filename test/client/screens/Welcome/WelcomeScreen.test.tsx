import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../../../support/renderApp';

jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { privacyPolicyUrl: 'https://warmside.example/privacy' } },
}));

it('names the supported and unsupported systems on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('Pentair EasyTouch')).toBeOnTheScreen();
  expect(screen.getByText('Pentair IntelliTouch')).toBeOnTheScreen();
  expect(screen.getByText('IntelliCenter, standalone Wi-Fi pumps')).toBeOnTheScreen();
});

it('opens and closes the help note', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Not compatible?' }));
  expect(screen.getByText('Look for the adapter')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Look for the adapter')).toBeNull();
});

it('names the adapter as it is labelled', async () => {
  await renderApp();

  expect(screen.getAllByText('With a ScreenLogic adapter')).toHaveLength(2);
});

it('leads to the privacy policy before any setup', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Legal' }));
  await user.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(openUrl).toHaveBeenCalledWith('https://warmside.example/privacy');
});
