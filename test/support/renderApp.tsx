import { App } from '@/App';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createTestEnvironment, type EnvironmentOptions } from './createTestEnvironment';
import { FakeNativeUi } from './FakeNativeUi';

const CONNECTION_POLL_INTERVAL_MS = 100;
const MAX_CONNECTION_POLL_COUNT = 150;

/** Advances the fake timers, and renders what changed meanwhile. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders a fresh install, or a configured app when `options.config` is given. No fake time passes. */
export async function renderApp(options: EnvironmentOptions = {}) {
  const environment = await createTestEnvironment({ config: null, ...options });
  const nativeUi = new FakeNativeUi();
  const launchApp = async () => {
    const services = environment.launchServices();
    render(<App services={services} nativeUi={nativeUi} />);
    await advanceTimers(0);
    return services;
  };
  let isRendered = true;
  const forceQuit = () => {
    if (isRendered) {
      screen.unmount();
      isRendered = false;
    }
    environment.forceQuit();
  };
  /** Force-quits the app, renders it again on the same phone, and returns its new services. */
  const relaunch = () => {
    forceQuit();
    isRendered = true;
    return launchApp();
  };
  return {
    services: await launchApp(),
    simulator: environment.simulator,
    platform: environment.platform,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync }),
    nativeUi,
    relaunch,
    forceQuit,
  };
}

/** Renders a configured app, and returns once it has connected. */
export async function renderConnectedApp(options: EnvironmentOptions = {}) {
  const app = await renderApp({ config: {}, ...options });
  const getStatus = () => app.services.stores.connection.getState().status;
  for (let pollCount = 0; getStatus().phase !== 'connected'; pollCount += 1) {
    if (pollCount === MAX_CONNECTION_POLL_COUNT) {
      throw new Error(`The app did not connect; its status is ${JSON.stringify(getStatus())}`);
    }
    await advanceTimers(CONNECTION_POLL_INTERVAL_MS);
  }
  return app;
}
