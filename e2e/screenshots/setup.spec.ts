import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { joinNetwork, pressButton } from '../support/pageActions';
import { ALL_VARIANTS, TRANSIENT_STATE } from '../support/saveScreenshots';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

test('first setup', async ({ page, simulator, openApp, saveScreenshots }) => {
  simulator.settings.advertisesNjspc = true;
  await openApp();
  await pressButton(page, 'Set up connection');
  await expect(page.getByRole('button', { name: simulator.systemName })).toBeVisible();
  await saveScreenshots('setup-discovery');

  await getField(page, 'Adapter IP address').fill('192.168.1');
  await getField(page, 'Port').fill('99999');
  await getField(page, 'System name').fill('Pentair: 0A-1B');
  await pressButton(page, 'Test');
  await saveScreenshots('setup-invalid', { isFullHeight: true });

  await pressButton(page, 'Find on network');
  await pressButton(page, simulator.systemName);
  await pressButton(page, 'Test');
  await expect(page.getByText('A password enables control away from home')).toBeVisible();
  await saveScreenshots('setup-no-password', { isFullHeight: true });

  await getField(page, 'Remote password').fill(simulator.settings.password);
  await pressButton(page, 'Test');
  await expect(page.getByText('Connected (Remote)')).toBeVisible();
  await saveScreenshots('setup-connected', { variants: ALL_VARIANTS, isFullHeight: true });
});

test('setup failures', async ({ page, simulator, openApp, saveScreenshots }) => {
  simulator.setFault('localUnreachable');
  await openApp();
  await pressButton(page, 'Set up connection');
  await saveScreenshots('setup-searching', TRANSIENT_STATE);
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
  await expect(page.getByText('Local network access is off')).toBeVisible();
  await saveScreenshots('setup-permission-denied');
});

test('a remote login that Save refuses or cannot check', async ({
  page,
  simulator,
  openApp,
  saveScreenshots,
}) => {
  await openApp();
  await pressButton(page, 'Set up connection');
  await pressButton(page, simulator.systemName);
  await getField(page, 'System name').fill('01-23-46');
  await pressButton(page, 'Save');
  await expect(page.getByText(/^The system name of your adapter/)).toBeVisible();
  await saveScreenshots('setup-wrong-system-name', { isFullHeight: true });

  simulator.setFault('resetAfterLookup');
  await getField(page, 'System name').fill(simulator.systemName);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshots('setup-remote-unchecked');
});

test('away from home without a password', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp({ password: '' });
  await joinNetwork(page, 'cellular');
  await expect(page.getByText('Remote password needed')).toBeVisible();
  await saveScreenshots('dashboard-password-needed');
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
