import { act, screen } from '@testing-library/react-native';
import { CIRCUIT } from '../../../dev/simulator/createSimulator';
import { advanceTimers, renderConnectedApp } from '../../support/renderApp';

it('shows a change that arrived while the tab was hidden', async () => {
  const { user, simulator } = await renderConnectedApp();
  await user.press(screen.getByLabelText('Settings'));
  await advanceTimers(1_000);
  await act(async () => simulator.panel.setCircuit(CIRCUIT.jets, true));
  await advanceTimers(5_000);

  await user.press(screen.getByLabelText('Dashboard'));
  await advanceTimers(0);

  expect(screen.getByRole('switch', { name: 'Spa jets' })).toBeChecked();
});
