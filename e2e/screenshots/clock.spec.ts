import { expect, test } from '../support/fixtures';

async function openClock(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Controller clock/ }).click();
}

test('slow, then synced', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.panel.setClock({ ...simulator.panel.getClock(), minute: 35 });
  await openConnectedApp();
  await openClock(page);
  await saveScreenshots('clock', { isFullHeight: true });

  await page.getByRole('switch', { name: 'Auto sync' }).click();
  await expect(page.getByText('The controller is on time.')).toBeVisible();
  await saveScreenshots('clock-synced', { variants: ['light'] });
});

test('in another time zone, then offline', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.panel.setClock({ ...simulator.panel.getClock(), hour: 21 });
  await openConnectedApp({ config: { mode: 'local', timeZone: 'America/New_York' } });
  await openClock(page);
  await saveScreenshots('clock-time-zone', { variants: ['light'] });

  simulator.setFault('unplugged');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshots('clock-offline', { variants: ['light'], isFullHeight: true });
});
