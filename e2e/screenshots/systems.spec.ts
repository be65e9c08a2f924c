import { NJSPC_CONFIG } from '../../test/support/seedStorage';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/pageActions';

test.describe('with 40 circuits', () => {
  test.use({ simulatorOptions: { scenario: 'intelliTouch' } });

  test('Dashboard and Circuits', async ({ page, openConnectedApp, saveScreenshots }) => {
    await openConnectedApp();
    await saveScreenshots('dashboard-intellitouch', { isFullHeight: true });

    await openTab(page, 'Circuits');
    await saveScreenshots('circuits-intellitouch');
  });
});

test.describe('in Celsius', () => {
  test.use({ simulatorOptions: { scenario: 'celsius' } });

  test('Dashboard and Body detail', async ({ page, openConnectedApp, saveScreenshots }) => {
    await openConnectedApp();
    await saveScreenshots('dashboard-celsius');

    await page.getByRole('button', { name: /^Pool, / }).click();
    await saveScreenshots('body-detail-celsius');
  });
});

test('nodejs-poolController', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp({ config: NJSPC_CONFIG });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Connection,/ }).click();
  await page.getByRole('button', { name: 'Automatic' }).click();
  await page.getByRole('button', { name: 'Test' }).click();
  await expect(page.getByText('Connected (Local)')).toBeVisible();
  await saveScreenshots('setup-njspc', { isFullHeight: true });
});

test('no controls on the Dashboard', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await openTab(page, 'Circuits');
  for (const name of [
    /^Pool circulation/,
    /^Spa Mode/,
    /^Spa jets/,
    /^Pool lights/,
    /^Cleaner/,
    /^Spa Light/,
    /^Fountain/,
  ]) {
    await page.getByRole('button', { name }).click();
    await page.getByRole('switch', { name: 'Show on dashboard' }).click();
  }
  await openTab(page, 'Dashboard');
  await expect(page.getByText('No controls on the dashboard')).toBeVisible();
  await saveScreenshots('dashboard-no-controls', { isFullHeight: true });
});
