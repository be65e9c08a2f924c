import { act, screen } from '@testing-library/react-native';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { renderConnectedApp } from '../../../support/renderApp';

const listSwitchNames = () => screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);

it('shows the temperature, activity, target and heat mode of a circulating body', async () => {
  await renderConnectedApp();

  expect(
    screen.getByRole('button', {
      name: /^Pool, 79°, (Solar heating|Heater on|Circulating), Target 82°, Solar preferred$/,
    }),
  ).toBeOnTheScreen();
});

it('shows a dash and the last reading for a body that is not circulating', async () => {
  await renderConnectedApp();

  expect(screen.getByRole('button', { name: /^Spa, / })).toHaveTextContent(/—Last 84°/);
});

it('shows the main controls first, and hides a circuit with a factory name', async () => {
  await renderConnectedApp();

  expect(listSwitchNames()).toEqual([
    'Pool circulation',
    'Spa Mode',
    'Spa jets',
    'Pool lights',
    'Cleaner',
    'Spa Light',
    'Fountain',
  ]);
});

it('shows one card and no spa control on a pool-only model', async () => {
  await renderConnectedApp({ simulator: { scenario: 'poolOnly' } });

  expect(screen.getAllByRole('button', { name: /^(Pool|Spa), / })).toHaveLength(1);
  expect(screen.queryByRole('switch', { name: /^Spa (Mode|jets)$/ })).toBeNull();
});

it('shows one card and no pool control when the status has only a spa', async () => {
  await renderConnectedApp({ prepareEnvironment: ({ simulator }) => simulator.setFault('spaOnlyStatus') });

  expect(screen.getAllByRole('button', { name: /^(Pool|Spa), / })).toHaveLength(1);
  expect(screen.queryByRole('switch', { name: 'Pool circulation' })).toBeNull();
});

it('names the cards of dual setpoints after their circuits', async () => {
  await renderConnectedApp({
    prepareEnvironment: ({ simulator }) => {
      simulator.panel.updateEquipment({ controllerType: 3 });
      simulator.panel.updateCircuit(CIRCUIT.pool, { name: 'Lo-Temp' });
      simulator.panel.updateCircuit(CIRCUIT.spa, { name: 'Hi-Temp' });
    },
  });

  expect(screen.getByRole('button', { name: /^Lo-Temp, / })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Hi-Temp, / })).toBeOnTheScreen();
});

it('says that pool circulation is paused while the spa has the shared pump', async () => {
  await renderConnectedApp({
    prepareEnvironment: ({ simulator }) => simulator.panel.setCircuit(CIRCUIT.spa, true),
  });

  expect(screen.getByRole('switch', { name: 'Pool circulation' })).toHaveTextContent(/Paused for the spa/);
});

it('applies a new language at once', async () => {
  const { services } = await renderConnectedApp();

  await act(async () => services.stores.preferences.setState({ language: 'fr' }));

  expect(screen.getByRole('switch', { name: 'Jets du spa' })).toHaveTextContent(/Arrêt/);
});

it('reads the controller again on a pull to refresh', async () => {
  const { simulator, nativeUi } = await renderConnectedApp();
  simulator.panel.updateCircuit(CIRCUIT.fountain, { name: 'Grotto' });

  await nativeUi.pullToRefresh();

  expect(screen.getByRole('switch', { name: 'Grotto' })).toBeOnTheScreen();
});
