import { expect, test } from '../support/fixtures';
import { openSettingsRow, pressButton } from '../support/pageActions';
import { ALL_VARIANTS, TRANSIENT_STATE } from '../support/saveScreenshots';

test('slow, then synced', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.panel.setClock({ ...simulator.panel.getClock(), minute: 35 });
  await openConnectedApp();
  await openSettingsRow(page, /^Controller clock/);
  await saveScreenshots('clock', { variants: ALL_VARIANTS, isFullHeight: true });

  await page.getByRole('switch', { name: 'Auto sync' }).click();
  await expect(page.getByText('The controller is on time.')).toBeVisible();
  await saveScreenshots('clock-synced');
});

test('where the pool is', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.panel.setClock({ ...simulator.panel.getClock(), hour: 15 });
  await openConnectedApp();
  await openSettingsRow(page, /^Controller clock/);
  await saveScreenshots('clock-zone-question', { isFullHeight: true });

  await pressButton(page, 'Apply');
  await expect(page.getByText('Move the clock by 3 hours?')).toBeVisible();
  await saveScreenshots('clock-correction', TRANSIENT_STATE);
});

test('in another time zone, then offline', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.panel.setClock({ ...simulator.panel.getClock(), hour: 21 });
  await openConnectedApp({ config: { mode: 'local', timeZone: 'America/New_York' } });
  await openSettingsRow(page, /^Controller clock/);
  await saveScreenshots('clock-time-zone');

  simulator.setFault('unplugged');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshots('clock-offline', { isFullHeight: true });
});
