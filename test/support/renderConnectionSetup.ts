import { screen } from '@testing-library/react-native';
import type { EnvironmentOptions } from './createTestEnvironment';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Longer than a test of both ports and the remote path. */
const TEST_DURATION_MS = 20_000;

/** Renders the app, and opens Connection setup from Welcome, or from Settings when `options.config` is given. */
export async function renderConnectionSetup(options: EnvironmentOptions = {}) {
  const app = await renderApp(options);
  if (options.config) {
    await app.user.press(screen.getByLabelText('Settings'));
    await pressButton(app.user, /^Connection,/);
  } else {
    await pressButton(app.user, 'Set up connection');
  }
  return {
    ...app,
    pressTest: () => pressButton(app.user, 'Test', TEST_DURATION_MS),
    pressSave: () => pressButton(app.user, 'Save', TEST_DURATION_MS),
  };
}
