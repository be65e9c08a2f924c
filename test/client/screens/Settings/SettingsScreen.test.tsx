import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { renderConnectedApp } from '../../../support/renderApp';
import { selectOption } from '../../../support/selectOption';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function openSettings(options = {}, buttonName?: string) {
  const app = await renderConnectedApp(options);
  await app.user.press(screen.getByLabelText('Settings'));
  if (buttonName) {
    await app.user.press(screen.getByRole('button', { name: buttonName }));
  }
  return app;
}

const WITH_REMOTE_FALLBACK = {
  prepareEnvironment: ({ simulator }) => simulator.setFault('localUnreachable'),
};

it('applies a language at once', async () => {
  const { user } = await openSettings();

  await selectOption(user, 'Language', 'Español');

  expect(screen.getByRole('button', { name: 'Olvidar el controlador' })).toBeOnTheScreen();
});

it('hides Watch access without a watch session', async () => {
  await openSettings({ platform: { watchSession: null } });

  expect(screen.queryByText('Watch access')).toBeNull();
});

it('shows the legal notices with the version', async () => {
  await openSettings({}, 'Legal');

  expect(screen.getByRole('heading', { name: 'Use at your own risk' })).toBeOnTheScreen();
  expect(screen.getByText('Warmside, version 1.2.3')).toBeOnTheScreen();
});

describe('Forget controller', () => {
  it('erases nothing when it is cancelled', async () => {
    const { nativeUi, platform } = await openSettings({}, 'Forget controller');

    await nativeUi.answerDialog('Cancel');

    expect(platform.secureStorage.values.size).toBe(1);
  });

  it('reports a keychain that cannot be erased, and can be repeated', async () => {
    const { nativeUi, platform } = await openSettings({}, 'Forget controller');
    platform.secureStorage.failsWrites = true;

    await nativeUi.answerDialog('Forget');

    expect(screen.getByText("Couldn't erase everything")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Forget controller' })).toBeEnabled();
  });
});

describe('Connection log', () => {
  it('lists the path and the duration of each attempt, newest first', async () => {
    await openSettings(WITH_REMOTE_FALLBACK, 'Connection log');

    const [newest, oldest] = screen.getAllByText(/^(Local|Remote) · /);

    expect(newest).toHaveTextContent(/^Remote · 0\ss/);
    expect(oldest).toHaveTextContent(/^Local · 3\ss · Jul 10, 6:42:00\sPM$/);
  });

  it('shares only times, paths, durations and results', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { user } = await openSettings(WITH_REMOTE_FALLBACK, 'Connection log');

    await user.press(screen.getByRole('button', { name: 'Share log' }));

    expect(share.mock.calls[0][0].message.split('\n')).toEqual([
      '2026-07-11T01:42:03.000Z  remote  0 ms  connected',
      '2026-07-11T01:42:00.000Z  local  3000 ms  adapterNotFound',
    ]);
  });

  it('explains an empty log', async () => {
    const { services } = await openSettings({}, 'Connection log');

    act(() => services.stores.connectionLog.setState({ entries: [] }));

    expect(screen.getByText('No attempts yet')).toBeOnTheScreen();
  });
});
