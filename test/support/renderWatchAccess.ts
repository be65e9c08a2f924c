import { act, screen } from '@testing-library/react-native';
import type { EnvironmentOptions } from './createTestEnvironment';
import { EMAIL, FakeServer, SIGN_IN_CODE } from './FakeServer';
import { advanceTimers, renderConnectedApp } from './renderApp';
import { pressButton } from './userActions';

/** TanStack Query delivers each result on a timer. */
export const QUERY_DELAY_MS = 10;

type Stage = 'signedOut' | 'signedIn' | 'linked';

/** Renders the Settings tab of an app that talks to a FakeServer. */
export async function renderSettingsWithServer(stage: Stage, options: EnvironmentOptions = {}) {
  const server = new FakeServer();
  const app = await renderConnectedApp({ platform: { http: server.http }, ...options });
  const { watchAccess } = app.services;
  if (stage !== 'signedOut') {
    await act(() => watchAccess.signIn(EMAIL, SIGN_IN_CODE));
  }
  if (stage === 'linked') {
    await act(() => watchAccess.enableAccess());
  }
  await app.user.press(screen.getByLabelText('Settings'));
  return {
    ...app,
    server,
    press: (name: string | RegExp) => pressButton(app.user, name, QUERY_DELAY_MS),
    answerDialog: async (label: string) => {
      await app.nativeUi.answerDialog(label);
      await advanceTimers(QUERY_DELAY_MS);
    },
  };
}

export async function renderWatchAccess(
  stage: Stage,
  { prepareServer, ...options }: EnvironmentOptions & { prepareServer?(server: FakeServer): unknown } = {},
) {
  const app = await renderSettingsWithServer(stage, options);
  prepareServer?.(app.server);
  await app.press(/^Watch access/);
  await advanceTimers(QUERY_DELAY_MS);
  return app;
}
