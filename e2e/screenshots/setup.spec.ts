import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { ALL_VARIANTS, TRANSIENT_STATE } from '../support/saveScreenshots';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

test('first setup', async ({ page, simulator, openApp, saveScreenshots }) => {
  simulator.settings.advertisesNjspc = true;
  await openApp();
  await pressButton(page, 'Set up connection');
  await saveScreenshots('setup-empty');

  await getField(page, 'Adapter IP address').fill('192.168.1');
  await getField(page, 'Port').fill('99999');
  await getField(page, 'System name').fill('Pentair: 0A-1B');
  await pressButton(page, 'Test');
  await saveScreenshots('setup-invalid', { isFullHeight: true });

  await pressButton(page, 'Find on network');
  await expect(page.getByRole('button', { name: simulator.systemName })).toBeVisible();
  await saveScreenshots('setup-discovery');

  await pressButton(page, simulator.systemName);
  await getField(page, 'Remote password').fill(simulator.settings.password);
  await pressButton(page, 'Test');
  await expect(page.getByText('Connected (Remote)')).toBeVisible();
  await saveScreenshots('setup-connected', { variants: ALL_VARIANTS, isFullHeight: true });
});

test('setup failures', async ({ page, simulator, openApp, saveScreenshots }) => {
  simulator.setFault('localUnreachable');
  await openApp();
  await pressButton(page, 'Set up connection');
  await pressButton(page, 'Find on network');
  await expect(page.getByText('No adapter answered')).toBeVisible();
  await saveScreenshots('setup-no-replies');

  await getField(page, 'Adapter IP address').fill('192.168.1.50');
  await getField(page, 'System name').fill(simulator.systemName);
  await getField(page, 'Remote password').fill('wrong');
  await pressButton(page, 'Test');
  await saveScreenshots('setup-testing', TRANSIENT_STATE);
  await expect(page.getByText('Remote password rejected')).toBeVisible();
  await saveScreenshots('setup-failed', { isFullHeight: true });
});

test('setup without the local network permission', async ({ page, simulator, openApp, saveScreenshots }) => {
  simulator.setFault('localUnreachable');
  await openApp({ preview: { localNetwork: 'denied' } });
  await pressButton(page, 'Set up connection');
  await pressButton(page, 'Local only');
  await pressButton(page, 'Find on network');
  await expect(page.getByText('Local network access is off')).toBeVisible();
  await saveScreenshots('setup-permission-denied');
});

test('change of adapter', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await page.getByLabel('Settings', { exact: true }).click();
  await page.getByRole('button', { name: /^Connection,/ }).click();
  simulator.settings.macAddress = '00-C0-33-AA-BB-CC';
  await pressButton(page, 'Save');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshots('setup-adapter-change');
});
