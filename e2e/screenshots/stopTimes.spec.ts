import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { expect, test } from '../support/fixtures';

test('Stop times', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.panel.putSchedule({
    id: 702,
    circuitId: CIRCUIT.poolLight,
    startMinute: 18 * 60,
    endMinute: 23 * 60,
  });
  simulator.panel.setCircuit(CIRCUIT.poolLight, true);
  simulator.panel.setCircuit(CIRCUIT.pool, false);
  await openConnectedApp();
  await page.getByRole('switch', { name: 'Spa jets' }).click();
  await expect(page.getByText('Spa jets off')).toBeVisible();
  await saveScreenshots('stop-times', { isFullHeight: true });
});
