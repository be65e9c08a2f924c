import { expect, test } from '../support/fixtures';
import { openSettingsRow } from '../support/pageActions';
import { ALL_VARIANTS } from '../support/saveScreenshots';

test('settings', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await saveScreenshots('settings', { variants: ALL_VARIANTS, isFullHeight: true });

  await page.getByRole('button', { name: 'Legal' }).click();
  await saveScreenshots('legal', { isFullHeight: true });
});

test('connection log', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.setFault('localUnreachable');
  await openConnectedApp();
  await openSettingsRow(page, 'Connection log');
  await saveScreenshots('connection-log');

  await page.evaluate('warmside.stores.connectionLog.setState({ entries: [] })');
  await saveScreenshots('connection-log-empty');
});

test('reminders', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await openSettingsRow(page, /^Reminders/);
  await page.getByRole('switch', { name: 'Spa jets' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByRole('combobox', { name: 'Remind me after' }).selectOption({ label: '15 minutes' });
  await page.getByRole('switch', { name: 'Spa heat' }).click();
  await saveScreenshots('reminders', { variants: ALL_VARIANTS, isFullHeight: true });
});

test('reminders with notifications denied', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await openSettingsRow(page, /^Reminders/);
  await page.getByRole('switch', { name: 'Spa jets' }).click();
  await page.getByRole('button', { name: "Don't allow" }).click();
  await expect(page.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  await saveScreenshots('reminders-denied', { isFullHeight: true });
});

test('before the first state', async ({ page, simulator, openApp, saveScreenshots }) => {
  simulator.setFault('unplugged');
  await openApp({ config: { mode: 'local' } });
  await openSettingsRow(page, /^Reminders/);
  await expect(page.getByText('Waiting for your controller')).toBeVisible();
  await saveScreenshots('reminders-unavailable');

  await page.getByLabel(/back$/i).click();
  await saveScreenshots('settings-offline');

  await openSettingsRow(page, /^Controller clock/);
  await saveScreenshots('clock-unavailable');
});

test.describe('without a spa', () => {
  test.use({ simulatorOptions: { scenario: 'poolOnly' } });

  test('reminders', async ({ page, openConnectedApp, saveScreenshots }) => {
    await openConnectedApp();
    await openSettingsRow(page, /^Reminders/);
    await saveScreenshots('reminders-no-spa');
  });
});
