import { screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../../dev/simulator/testLogin';
import { renderConnectionSetup } from '../../../support/renderConnectionSetup';
import { fillField } from '../../../support/userActions';

async function fillFormAtHome({ systemName = TEST_LOGIN.systemName, password = TEST_LOGIN.password } = {}) {
  const app = await renderConnectionSetup();
  await fillField('Adapter IP address', '192.168.1.50');
  await fillField('System name', systemName);
  await fillField('Remote password', password);
  return app;
}

it('gives a hint instead of an error when no password is entered', async () => {
  const { pressTest } = await fillFormAtHome({ password: '' });

  await pressTest();

  expect(screen.getByText('A password enables control away from home')).toBeOnTheScreen();
  expect(screen.queryByText('Remote password rejected')).toBeNull();
});

it('saves without a password', async () => {
  const { pressSave } = await fillFormAtHome({ password: '' });

  await pressSave();

  expect(screen.getByLabelText('Connection: Local')).toBeOnTheScreen();
});

it('does not save a wrong password at home', async () => {
  const { services, pressSave } = await fillFormAtHome({ password: 'wrong' });

  await pressSave();

  expect(screen.getByText('Remote password rejected')).toBeOnTheScreen();
  expect(services.stores.config.getState().config).toBeNull();
});

it('does not save a wrong system name at home, and gives the right one', async () => {
  const { services, pressSave } = await fillFormAtHome({ systemName: '01-23-46' });

  await pressSave();

  expect(screen.getByText(/is “Pentair: 01-23-45”, not “Pentair: 01-23-46”/)).toBeOnTheScreen();
  expect(services.stores.config.getState().config).toBeNull();
});

it('asks before it saves a remote login that could not be checked', async () => {
  const { simulator, nativeUi, pressSave } = await fillFormAtHome();
  simulator.setFault('dispatcherTimeout');

  await pressSave();

  expect(nativeUi.dialog.title).toBe('Save without remote access?');
});
