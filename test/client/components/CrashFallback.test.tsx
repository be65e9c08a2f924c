import * as controlSwitchModule from '@/hooks/useControlSwitch';
import { screen } from '@testing-library/react-native';
import { renderConnectedApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

/** Renders the app with a Dashboard whose tiles throw until `hookSpy` is restored. */
async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const hookSpy = jest.spyOn(controlSwitchModule, 'useControlSwitch').mockImplementation(() => {
    throw new Error('useControlSwitch failed');
  });
  return { ...(await renderConnectedApp()), hookSpy };
}

afterEach(() => jest.restoreAllMocks());

it('replaces the app after a render error', async () => {
  await renderCrashedApp();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Dashboard')).toBeNull();
});

it('renders the app again on Retry', async () => {
  const { user, hookSpy } = await renderCrashedApp();
  hookSpy.mockRestore();

  await pressButton(user, 'Retry');

  expect(screen.getByRole('switch', { name: 'Spa Mode' })).toBeOnTheScreen();
});
