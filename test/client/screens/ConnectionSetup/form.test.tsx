import { sleep } from '@shared/async/timeout';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { Fault } from '../../../../dev/simulator/createSimulator';
import { TEST_LOGIN } from '../../../../dev/simulator/testLogin';
import { renderConnectionSetup } from '../../../support/renderConnectionSetup';
import { advanceTimers } from '../../../support/renderApp';
import { fillField, pressButton } from '../../../support/userActions';

const ADDRESS = 'Adapter IP address';
const SEARCH_DURATION_MS = 10_000;

describe('at large text sizes', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('offers the modes as radio buttons', async () => {
    const { user } = await renderConnectionSetup();

    await user.press(screen.getByRole('radio', { name: 'Remote only' }));

    expect(screen.getByRole('radio', { name: 'Remote only' })).toBeChecked();
  });
});

describe('Test', () => {
  it('summarises the controller', async () => {
    const { pressTest } = await renderConnectionSetup();
    await fillField(ADDRESS, '192.168.1.50');

    await pressTest();

    expect(screen.getByText(/^EasyTouch.* · pool, spa and \d+ circuits$/)).toBeOnTheScreen();
  });

  it('summarises the controller once when both paths connect', async () => {
    const { pressTest } = await renderConnectionSetup();
    await fillField(ADDRESS, '192.168.1.50');
    await fillField('System name', TEST_LOGIN.systemName);
    await fillField('Remote password', TEST_LOGIN.password);

    await pressTest();

    expect(screen.getAllByText(/^EasyTouch/)).toHaveLength(1);
    expect(screen.getByText('Works away from home too.')).toBeOnTheScreen();
  });

  it('shows the local result while the remote path is still being tried', async () => {
    const { simulator, user } = await renderConnectionSetup();
    simulator.setFault('dispatcherTimeout');
    await fillField(ADDRESS, '192.168.1.50');
    await fillField('System name', TEST_LOGIN.systemName);

    await pressButton(user, 'Test', 1_000);

    expect(screen.getByText('Connected (Local)')).toBeOnTheScreen();
    expect(screen.getByText('Trying remote access…')).toBeOnTheScreen();
  });

  it.each<[Fault, string]>([
    ['localUnreachable', 'Adapter not found at this address'],
    ['passwordRejected', 'Remote password rejected'],
    ['remoteNotConfigured', 'Remote access not configured on controller'],
  ])('reports the fault %s as "%s"', async (fault, message) => {
    const { simulator, pressTest } = await renderConnectionSetup();
    simulator.setFault(fault);
    await fillField(ADDRESS, '192.168.1.50');
    await fillField('System name', TEST_LOGIN.systemName);
    await fillField('Remote password', TEST_LOGIN.password);

    await pressTest();

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('fills in port 4200 and says that the adapter there has no remote access', async () => {
    const { pressTest } = await renderConnectionSetup();
    await fillField(ADDRESS, '192.168.1.60');

    await pressTest();

    expect(screen.getByLabelText('Port')).toHaveDisplayValue('4200');
    expect(screen.getByText('This adapter has no remote access')).toBeOnTheScreen();
  });

  it('shows the password field in Local-only mode only after a rejection', async () => {
    const { simulator, user, pressTest } = await renderConnectionSetup();
    simulator.setFault('localPasswordRequired');
    await pressButton(user, 'Local only');
    await fillField(ADDRESS, '192.168.1.50');
    expect(screen.queryByLabelText('Remote password')).toBeNull();

    await pressTest();

    expect(screen.getByLabelText('Remote password')).toBeOnTheScreen();
  });

  it('clears the result when a field is edited', async () => {
    const { pressTest } = await renderConnectionSetup();
    await fillField(ADDRESS, '192.168.1.50');
    await pressTest();

    await fillField(ADDRESS, '192.168.1.51');

    expect(screen.queryByText('Connected (Local)')).toBeNull();
  });

  it('keeps a mistyped address and explains it', async () => {
    const { pressTest } = await renderConnectionSetup();
    await fillField(ADDRESS, '192.168.1');

    await pressTest();

    expect(screen.getByText(/^An IP address has four numbers/)).toBeOnTheScreen();
    expect(screen.getByLabelText(ADDRESS)).toHaveDisplayValue('192.168.1');
  });

  it('withdraws the request for an address once a system name is typed', async () => {
    const { pressTest } = await renderConnectionSetup();
    await pressTest();
    expect(screen.getByText(/^Enter the adapter's address/)).toBeOnTheScreen();

    await fillField('System name', TEST_LOGIN.systemName);

    expect(screen.queryByText(/^Enter the adapter's address/)).toBeNull();
  });
});

describe('Find on network', () => {
  it('starts by itself in a first setup', async () => {
    await renderConnectionSetup();

    await advanceTimers(SEARCH_DURATION_MS);

    expect(screen.getByText('192.168.1.50:80')).toBeOnTheScreen();
  });

  it('does not start by itself when an address is saved', async () => {
    await renderConnectionSetup({ config: {} });

    await advanceTimers(SEARCH_DURATION_MS);

    expect(screen.queryByText('192.168.1.50:80')).toBeNull();
  });

  it("lists one adapter despite another product's reply and a truncated datagram", async () => {
    const { simulator, user } = await renderConnectionSetup();
    await pressButton(user, 'Find on network');

    simulator.network.injectDatagram(
      new TextEncoder().encode('HTTP/1.1 200 OK\r\nSERVER: Speaker/1.0\r\n\r\n'),
      '192.168.1.7',
    );
    simulator.network.injectDatagram(Uint8Array.of(2, 0, 0, 0, 192), '192.168.1.8');
    await advanceTimers(SEARCH_DURATION_MS);

    expect(screen.getAllByRole('button', { name: /192\.168\.1\./ })).toHaveLength(1);
  });

  it('fills in the address and the system name of the chosen adapter', async () => {
    const { user } = await renderConnectionSetup();
    await pressButton(user, 'Find on network', SEARCH_DURATION_MS);

    await pressButton(user, /192\.168\.1\.50/);

    expect(screen.getByLabelText(ADDRESS)).toHaveDisplayValue('192.168.1.50');
    expect(screen.getByLabelText('System name')).toHaveDisplayValue(TEST_LOGIN.systemName);
  });

  it('gives help when nothing replies', async () => {
    const { simulator, user } = await renderConnectionSetup();
    simulator.setFault('localUnreachable');

    await pressButton(user, 'Find on network', SEARCH_DURATION_MS);

    expect(screen.getByText(/guest network.*Local Network.*router's device list/)).toBeOnTheScreen();
  });

  it('accepts a typed address after a search without replies', async () => {
    const { simulator, user, pressTest } = await renderConnectionSetup();
    simulator.setFault('localUnreachable');
    await pressButton(user, 'Find on network', SEARCH_DURATION_MS);

    simulator.clearFault('localUnreachable');
    await fillField(ADDRESS, '192.168.1.50');
    await pressTest();

    expect(screen.getByText('Connected (Local)')).toBeOnTheScreen();
    expect(screen.queryByText('No adapter answered')).toBeNull();
  });

  it('searches after the user has answered the local network prompt', async () => {
    const { simulator, platform, user } = await renderConnectionSetup();
    const promptDurationMs = 10_000;
    simulator.setFault('localUnreachable');
    platform.checkLocalNetworkPermission = async () => {
      await sleep(promptDurationMs);
      simulator.clearFault('localUnreachable');
      return 'granted';
    };

    await pressButton(user, 'Find on network', promptDurationMs + SEARCH_DURATION_MS);

    expect(screen.getByText('192.168.1.50:80')).toBeOnTheScreen();
  });

  it('explains a denied local network permission', async () => {
    const { simulator, user } = await renderConnectionSetup({ device: { localNetworkPermission: 'denied' } });
    simulator.setFault('localUnreachable');

    await pressButton(user, 'Find on network', SEARCH_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});
