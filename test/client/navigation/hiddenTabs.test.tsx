import { act, screen } from '@testing-library/react-native';
import { CIRCUIT } from '../../../dev/simulator/createSimulator';
import { advanceTimers, renderConnectedApp } from '../../support/renderApp';

async function switchJetsBehindSettings() {
  const app = await renderConnectedApp();
  await app.user.press(screen.getByLabelText('Settings'));
  await act(async () => app.simulator.panel.setCircuit(CIRCUIT.jets, true));
  await advanceTimers(120_000);
  return app;
}

it('does not render a change while the tab is hidden', async () => {
  await switchJetsBehindSettings();

  expect(screen.getByLabelText('Spa jets', { includeHiddenElements: true })).not.toBeChecked();
});

it('shows a change that arrived while the tab was hidden', async () => {
  const { user } = await switchJetsBehindSettings();

  await user.press(screen.getByLabelText('Dashboard'));
  await advanceTimers(0);

  expect(screen.getByRole('switch', { name: 'Spa jets' })).toBeChecked();
});
