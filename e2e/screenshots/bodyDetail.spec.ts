import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { expect, test } from '../support/fixtures';

test('Body detail of the spa', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await page.getByRole('button', { name: /^Spa, / }).click();
  await expect(page.getByText('Spa heats only while Spa Mode is on')).toBeVisible();
  await saveScreenshots('body-detail-hint', { isFullHeight: true });

  simulator.panel.setCircuit(CIRCUIT.spa, true);
  await expect(page.getByText('Measuring…').last()).toBeVisible();
  simulator.panel.setWaterTemp('spa', 94);
  await page.clock.fastForward('03:00');
  await expect(page.getByText('Now 94°')).toBeVisible();
  await saveScreenshots('body-detail');
});

test('Body detail of a pool with a heat pump', async ({
  page,
  simulator,
  openConnectedApp,
  saveScreenshots,
}) => {
  simulator.setScenario('heatPump');
  simulator.panel.updateBody('pool', { heatMode: 5 });
  await openConnectedApp({ config: { mode: 'local' } });
  await page.getByRole('button', { name: /^Pool, / }).click();
  await expect(page.getByRole('radio', { name: 'Other' })).toBeChecked();
  await saveScreenshots('body-detail-heat-pump', { isFullHeight: true });

  simulator.setFault('unplugged');
  simulator.dropConnections();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshots('body-detail-offline');
});
