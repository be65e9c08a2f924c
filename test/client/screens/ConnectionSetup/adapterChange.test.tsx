import { screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../../dev/simulator/testLogin';
import { advanceTimers } from '../../../support/renderApp';
import { renderConnectionSetup } from '../../../support/renderConnectionSetup';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { fillField, pressButton } from '../../../support/userActions';

const ADDRESS = 'Adapter IP address';
const SAVED_NJSPC = { config: { ...NJSPC_CONFIG, mode: 'auto' as const } };
const RETEST_DURATION_MS = 20_000;

it('takes the system name of an adapter that replaces the saved one', async () => {
  const { simulator, services, nativeUi, pressSave } = await renderConnectionSetup({ config: {} });
  simulator.settings.macAddress = '00-C0-33-AA-BB-CC';
  await pressSave();

  await nativeUi.answerDialog('Use adapter');
  await advanceTimers(RETEST_DURATION_MS);

  expect(services.stores.config.getState().config.systemName).toBe('Pentair: AA-BB-CC');
});

it('keeps no remote login after a change to nodejs-poolController', async () => {
  const { services, nativeUi, pressSave } = await renderConnectionSetup({ config: { mode: 'local' } });
  await fillField(ADDRESS, '192.168.1.60');
  await pressSave();

  await nativeUi.answerDialog('Use adapter');
  await advanceTimers(RETEST_DURATION_MS);

  expect(services.stores.config.getState().config).toMatchObject({
    systemName: '',
    hasRemotePassword: false,
  });
});

describe('from nodejs-poolController to ScreenLogic', () => {
  it('shows one banner', async () => {
    const { pressTest } = await renderConnectionSetup(SAVED_NJSPC);
    await fillField(ADDRESS, '192.168.1.50');
    await fillField('System name', TEST_LOGIN.systemName);

    await pressTest();

    expect(screen.getByRole('alert')).toHaveTextContent(/A different adapter is at this address/);
    expect(screen.queryByText('This adapter has no remote access')).toBeNull();
  });

  it('does not keep port 4200 for a typed address', async () => {
    const { services, nativeUi, pressSave } = await renderConnectionSetup(SAVED_NJSPC);
    await fillField(ADDRESS, '192.168.1.50');
    await pressSave();

    await nativeUi.answerDialog('Use adapter');
    await advanceTimers(RETEST_DURATION_MS);

    expect(services.stores.config.getState().config.localPort).toBe(80);
  });

  it('does not offer to save Remote only while the new adapter does not answer', async () => {
    const { simulator, user, nativeUi, pressSave } = await renderConnectionSetup(SAVED_NJSPC);
    simulator.setFault('dispatcherTimeout');
    await pressButton(user, 'Remote only');
    await fillField('System name', TEST_LOGIN.systemName);

    await pressSave();

    expect(nativeUi.dialog).toBeNull();
    expect(screen.getByText(/The adapter you set up has no system name/)).toBeOnTheScreen();
  });
});
