import { EQUIPMENT_FLAG } from '../../dev/simulator/createSimulator';
import { expect, test } from '../support/fixtures';
import { ALL_VARIANTS } from '../support/saveScreenshots';

test('Equipment', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp({ config: { mode: 'local' } });
  await page.getByRole('button', { name: /^Equipment/ }).click();
  await expect(page.getByText('Chlorinator')).toBeVisible();
  await saveScreenshots('equipment', { variants: ALL_VARIANTS, isFullHeight: true });

  await page.reload();
  simulator.setFault('coolDownDelay');
  simulator.setFault('invalidPumpReading');
  simulator.panel.updateEquipment({ chemistry: { ph: 8.1, orpMillivolts: 590 } });
  await page.getByRole('switch', { name: 'Pool circulation' }).click();
  await page.getByRole('button', { name: 'Equipment, A delay is active' }).click();
  await expect(page.getByText('Pool delay')).toBeVisible();
  await saveScreenshots('equipment-delay', { isFullHeight: true });

  simulator.setFault('unplugged');
  simulator.dropConnections();
  await expect(page.getByText('Waiting for your controller')).toBeVisible();
  await saveScreenshots('equipment-offline');
});

test('Equipment without a reading', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.panel.updateEquipment({ equipmentFlags: EQUIPMENT_FLAG.firstPump });
  simulator.setFault('pumpRequestRefused');
  await openConnectedApp();
  await page.getByRole('button', { name: /^Equipment/ }).click();
  await expect(page.getByText('No readings right now')).toBeVisible();
  await saveScreenshots('equipment-empty');
});
