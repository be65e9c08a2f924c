import { screen } from '@testing-library/react-native';
import { renderConnectionSetup } from '../support/renderConnectionSetup';
import { advanceTimers, renderApp } from '../support/renderApp';
import { fillField } from '../support/userActions';

it('acceptance check 1: a first connection shows "Connected (Local)" and then real temperatures', async () => {
  const { simulator, pressTest, pressSave } = await renderConnectionSetup();
  simulator.panel.setWaterTemp('pool', 85);

  await fillField('Adapter IP address', simulator.settings.localEndpoint.host);
  await pressTest();
  expect(screen.getByText('Connected (Local)')).toBeOnTheScreen();
  await pressSave();

  expect(screen.getByRole('button', { name: /^Pool, 85°/ })).toBeOnTheScreen();
});

it('acceptance check 2: Automatic mode goes remote within 13 seconds when the local adapter is gone', async () => {
  await renderApp({
    config: { mode: 'auto' },
    prepareEnvironment: ({ simulator }) => simulator.setFault('localUnreachable'),
  });

  await advanceTimers(13_000);

  expect(screen.getByLabelText('Connection: Remote')).toBeOnTheScreen();
});

it('acceptance check 3: Local-only mode goes offline without a remote attempt', async () => {
  const { simulator, services } = await renderApp({
    config: { mode: 'local' },
    prepareEnvironment: ({ simulator }) => simulator.setFault('localUnreachable'),
  });

  await advanceTimers(30_000);

  expect(screen.getByLabelText('Connection: Offline')).toBeOnTheScreen();
  const loggedPaths = services.stores.connectionLog.getState().entries.map((entry) => entry.path);
  expect(new Set(loggedPaths)).toEqual(new Set(['local']));
  expect(simulator.log.lookups).toEqual([]);
});
