import { CIRCUIT, HEAT_MODE } from '../dev/simulator/createSimulator';
import { expect, test } from './support/fixtures';

test('warms the spa and, after a relaunch, ends it with one tap', async ({
  page,
  simulator,
  openConnectedApp,
}) => {
  simulator.panel.updateBody('spa', { heatMode: HEAT_MODE.off });
  await openConnectedApp();

  await page.getByRole('button', { name: 'Warm the spa to 102°' }).click();
  await page.getByRole('button', { name: 'Warm, and turn off after 4 h' }).click();
  await expect(page.getByRole('button', { name: /^Ready around / })).toBeVisible();
  expect(simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.heater);
  simulator.panel.setCircuit(CIRCUIT.jets, true);
  await page.reload();
  await page.getByRole('button', { name: 'Done with the spa' }).click();

  await expect(page.getByRole('switch', { name: 'Spa Mode' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Spa jets' })).not.toBeChecked();
  expect(simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.off);
});
