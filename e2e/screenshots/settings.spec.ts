import { expect, test } from '../support/fixtures';

async function openSettingsRow(page, name) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

test('settings', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await saveScreenshots('settings', { isFullHeight: true });

  await page.getByRole('button', { name: 'Legal' }).click();
  await saveScreenshots('legal', { variants: ['light', 'fr-320'], isFullHeight: true });
});

test('connection log', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.setFault('localUnreachable');
  await openConnectedApp();
  await openSettingsRow(page, 'Connection log');
  await saveScreenshots('connection-log', { variants: ['light', 'dark', 'fr-320'] });

  await page.evaluate('warmside.stores.connectionLog.setState({ entries: [] })');
  await saveScreenshots('connection-log-empty', { variants: ['light'] });
});

test('reminders', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await openSettingsRow(page, /^Reminders/);
  await page.getByRole('switch', { name: 'Spa jets' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByRole('combobox', { name: 'Remind me after' }).selectOption({ label: '15 minutes' });
  await page.getByRole('switch', { name: 'Spa heat' }).click();
  await saveScreenshots('reminders', { isFullHeight: true });
});

test('reminders with notifications denied', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await openSettingsRow(page, /^Reminders/);
  await page.getByRole('switch', { name: 'Spa jets' }).click();
  await page.getByRole('button', { name: "Don't allow" }).click();
  await expect(page.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  await saveScreenshots('reminders-denied', { variants: ['light', 'fr-320'], isFullHeight: true });
});

test.describe('without a spa', () => {
  test.use({ simulatorOptions: { scenario: 'poolOnly' } });

  test('reminders', async ({ page, openConnectedApp, saveScreenshots }) => {
    await openConnectedApp();
    await openSettingsRow(page, /^Reminders/);
    await saveScreenshots('reminders-no-spa', { variants: ['light'] });
  });
});
