import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, renderApp, renderConnectedApp } from '../../../support/renderApp';
import { NJSPC_CONFIG } from '../../../support/seedStorage';

const LOCAL_TIMEOUT_MS = 3_000;

async function renderOfflineApp() {
  const app = await renderConnectedApp({ config: { mode: 'local' } });
  app.simulator.setFault('unplugged');
  await act(async () => app.simulator.dropConnections());
  await advanceTimers(LOCAL_TIMEOUT_MS);
  return app;
}

it('shows a skeleton, and no switch or temperature, during the first load', async () => {
  await renderApp({ config: {}, prepareEnvironment: ({ simulator }) => simulator.setFault('timeout') });

  expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByText(/°/)).toBeNull();
});

it('opens on the cached values, dated, while it connects', async () => {
  const { simulator, relaunch } = await renderConnectedApp();
  simulator.setFault('timeout');

  await relaunch();

  expect(screen.getByLabelText('Connection: Connecting…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Pool, 79°, As of 6:42 PM/ })).toBeOnTheScreen();
});

describe('offline', () => {
  it('says when the values were last updated, and why', async () => {
    await renderOfflineApp();

    expect(screen.getByLabelText('Connection: Offline')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 6:42 PM')).toBeOnTheScreen();
    expect(screen.getByText('Adapter not found at this address')).toBeOnTheScreen();
  });

  it('adds the date when the values are from another day', async () => {
    await renderOfflineApp();

    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    await advanceTimers(60_000);

    expect(screen.getByText('Last updated Jul 10, 6:42 PM')).toBeOnTheScreen();
  });

  it('disables every control', async () => {
    await renderOfflineApp();

    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(
      screen.getAllByRole('switch').length,
    );
  });

  it('reconnects on Retry', async () => {
    const { user, simulator } = await renderOfflineApp();
    simulator.clearFault('unplugged');

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByLabelText('Connection: Local')).toBeOnTheScreen();
  });
});

it('keeps the last values and disables the controls while the controller synchronizes', async () => {
  const { simulator } = await renderConnectedApp();

  await act(async () => simulator.setFault('synchronizing'));
  await advanceTimers(5_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/The controller is synchronizing/);
  expect(screen.getByRole('button', { name: /^Pool, 79°/ })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Pool circulation', checked: true })).toBeDisabled();
});

it('says that schedules are paused in service mode', async () => {
  await renderConnectedApp({ prepareEnvironment: ({ simulator }) => simulator.setFault('serviceMode') });

  expect(screen.getByText(/schedules are paused until the outdoor panel is set to Auto/)).toBeOnTheScreen();
});

it('shows freeze protection with a signed air temperature', async () => {
  await renderConnectedApp({
    simulator: { scenario: 'celsius' },
    prepareEnvironment: ({ simulator }) => {
      simulator.panel.updateEquipment({ airTemp: -3 });
      simulator.setFault('freezeProtection');
    },
  });

  expect(screen.getByText('Freeze protection is on')).toBeOnTheScreen();
  expect(screen.getByText('−3° outside')).toBeOnTheScreen();
});

it('offers no control for an unsupported system', async () => {
  await renderApp({ config: {}, simulator: { scenario: 'unsupported' } });

  expect(screen.getByText("This system isn't supported")).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('omits "No readings yet" for an unsupported system', async () => {
  await renderApp({ config: {}, simulator: { scenario: 'unsupported' } });

  expect(screen.queryByText('No readings yet')).toBeNull();
});

it("leads to the system's settings when local network access is denied", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { user } = await renderConnectedApp({
    device: { localNetworkPermission: 'denied' },
    prepareEnvironment: ({ simulator }) => simulator.setFault('localUnreachable'),
  });

  await user.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalled();
});

it('leads to Connection setup when the password is rejected', async () => {
  const { user } = await renderApp({ config: { mode: 'remote' }, password: 'outdated' });
  await advanceTimers(1_000);
  expect(screen.getByText('Remote password rejected')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Check connection' }));

  expect(screen.getByLabelText('Remote password')).toBeOnTheScreen();
});

it("names a saved system name that is not the adapter's", async () => {
  const { simulator } = await renderConnectedApp({ config: { systemName: 'Pentair: 01-23-46' } });

  await act(async () => simulator.setFault('localUnreachable'));
  await advanceTimers(LOCAL_TIMEOUT_MS);

  expect(screen.getByText(/is “Pentair: 01-23-45”, not “Pentair: 01-23-46”/)).toBeOnTheScreen();
});

it('reports another adapter at the address as not found', async () => {
  const { simulator, relaunch } = await renderConnectedApp({ config: { mode: 'local' } });
  simulator.settings.macAddress = '00-C0-33-AA-BB-CC';

  await relaunch();

  expect(screen.getByText('Adapter not found at this address')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check connection' })).toBeOnTheScreen();
});

it('asks for a review when the circuits of an adapter without a permanent id change', async () => {
  const { simulator, relaunch } = await renderConnectedApp({ config: NJSPC_CONFIG });
  simulator.panel.removeCircuit(CIRCUIT.fountain);

  await relaunch();
  await advanceTimers(LOCAL_TIMEOUT_MS);

  expect(screen.getByText('Is this still your controller?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

it('says when a change could not be stored', async () => {
  const { platform, services } = await renderConnectedApp();
  platform.storage.failsWrites = true;

  await act(async () => services.stores.preferences.setState({ units: 'C' }));

  expect(screen.getByText("Couldn't save on this device")).toBeOnTheScreen();
});

it('returns to the Dashboard when a notification is tapped', async () => {
  const { user, platform } = await renderConnectedApp();
  await user.press(screen.getByLabelText('Settings'));
  await user.press(screen.getByRole('button', { name: /^Legal/ }));

  await act(async () => platform.notifier.tapNotification());

  expect(screen.getByLabelText('Connection: Local')).toBeOnTheScreen();
});
