import { screen } from '@testing-library/react-native';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';
import { pressButton } from '../../../support/userActions';

async function renderWithCircuitsOn(...circuitIds) {
  const app = await renderConnectedApp({
    prepareEnvironment: ({ simulator }) =>
      circuitIds.forEach((circuitId) => simulator.panel.setCircuit(circuitId, true)),
  });
  await advanceTimers(1_000);
  return app;
}

const listSwitchedOffIds = (simulator) =>
  simulator.log.writes.filter(({ isOn }) => isOn === false).map(({ circuitId }) => circuitId);

it('is not offered while only the pool circulates', async () => {
  await renderWithCircuitsOn(CIRCUIT.pool);

  expect(screen.queryByRole('button', { name: /^Turn off/ })).toBeNull();
});

it('writes nothing before the confirmation', async () => {
  const { simulator, user } = await renderWithCircuitsOn(CIRCUIT.jets);

  await pressButton(user, 'Turn off 1', 2_000);

  expect(simulator.log.writes).toEqual([]);
});

it('switches off the listed circuits, Spa Mode first', async () => {
  const { simulator, user } = await renderWithCircuitsOn(CIRCUIT.poolLight, CIRCUIT.jets, CIRCUIT.spa);

  await pressButton(user, 'Turn off 3');
  await pressButton(user, 'Turn off', 2_000);

  expect(listSwitchedOffIds(simulator)).toEqual([CIRCUIT.spa, CIRCUIT.jets, CIRCUIT.poolLight]);
});

it('leaves an unticked circuit on', async () => {
  const { simulator, user } = await renderWithCircuitsOn(CIRCUIT.spa, CIRCUIT.jets);

  await pressButton(user, 'Turn off 2');
  await user.press(screen.getByRole('checkbox', { name: 'Spa jets' }));
  await pressButton(user, 'Turn off', 2_000);

  expect(listSwitchedOffIds(simulator)).toEqual([CIRCUIT.spa]);
});

it('cannot be confirmed with every row unticked', async () => {
  const { user } = await renderWithCircuitsOn(CIRCUIT.jets);

  await pressButton(user, 'Turn off 1');
  await user.press(screen.getByRole('checkbox', { name: 'Spa jets' }));

  expect(screen.getByRole('button', { name: 'Turn off' })).toBeDisabled();
});
