import { CIRCUIT, HEAT_MODE } from '../../dev/simulator/createSimulator';
import { expect, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/pageActions';
import { ALL_VARIANTS, TRANSIENT_STATE } from '../support/saveScreenshots';

test('An interrupted Done', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.panel.updateBody('spa', { heatMode: HEAT_MODE.off });
  simulator.panel.setCircuit(CIRCUIT.jets, true);
  await openConnectedApp({ config: { mode: 'local' } });
  await page.evaluate('warmside.spaSequence.warmSpa()');

  simulator.silenceConnections();
  simulator.context.faults.add('timeout');
  await pressButton(page, 'Done with the spa');
  await expect(page.getByText(/Not known yet: Spa Mode/)).toBeVisible({ timeout: 15_000 });
  await saveScreenshots('write-unknown', { variants: ALL_VARIANTS });

  simulator.clearFault('timeout');
  await expect(page.getByText('Still on: Spa Mode')).toBeVisible({ timeout: 45_000 });
  await saveScreenshots('write-still-on', { variants: ALL_VARIANTS });
});

test('An interrupted new schedule', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.settings.scheduleWriteDelayMs = 120_000;
  await openConnectedApp({ config: { mode: 'local' } });
  await openTab(page, 'Schedules');
  await pressButton(page, 'Add schedule');
  await page.getByRole('combobox', { name: 'Circuit' }).selectOption({ label: 'Pool lights' });
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await pressButton(page, 'Save');
  await expect.poll(() => simulator.log.writes.length).toBeGreaterThan(0);
  simulator.setFault('unplugged');

  await pressButton(page, 'Cancel');
  await saveScreenshots('schedule-editor-leave', TRANSIENT_STATE);
  await pressButton(page, 'Wait');

  await expect(page.getByText('Save pending')).toBeVisible({ timeout: 40_000 });
  await saveScreenshots('schedule-editor-pending');

  await pressButton(page, 'Cancel');
  await saveScreenshots('schedule-editor-discard-pending');
  await pressButton(page, 'Discard');
  await saveScreenshots('schedules-removing');
});
