import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { expect, test } from '../support/fixtures';

test('Turn off', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  for (const circuitId of [CIRCUIT.spa, CIRCUIT.jets, CIRCUIT.poolLight, CIRCUIT.fountain]) {
    simulator.panel.setCircuit(circuitId, true);
  }
  await openConnectedApp();
  await page.getByRole('button', { name: 'Turn off 4' }).click();
  await page.getByRole('checkbox', { name: 'Pool lights' }).click();
  await expect(page.getByRole('checkbox', { name: 'Pool lights' })).not.toBeChecked();
  await saveScreenshots('switch-off');
});
