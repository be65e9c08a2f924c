import { expect, test } from './support/fixtures';
import { joinNetwork } from './support/pageActions';

test('goes remote on cellular and local again at home', async ({ page, openConnectedApp }) => {
  await openConnectedApp();

  await joinNetwork(page, 'cellular');
  await expect(page.getByLabel('Connection: Remote')).toBeVisible();
  await joinNetwork(page, 'lan');

  await expect(page.getByLabel('Connection: Local')).toBeVisible();
});

test('returns to the local path on a pull to refresh', async ({ page, simulator, openConnectedApp }) => {
  simulator.setFault('localUnreachable');
  await openConnectedApp();
  simulator.clearFault('localUnreachable');

  await page.getByLabel('Connection: Remote').hover();
  await page.mouse.wheel(0, -200);

  await expect(page.getByLabel('Connection: Local')).toBeVisible();
});

test("names a wrong system name on someone else's Wi-Fi", async ({ page, openConnectedApp }) => {
  await openConnectedApp({ config: { systemName: 'Pentair: 01-23-46' } });

  await joinNetwork(page, 'otherLan');

  await expect(page.getByRole('alert')).toContainText('not “Pentair: 01-23-46”');
});

test('asks for the password on leaving home without one', async ({ page, openConnectedApp }) => {
  await openConnectedApp({ password: '' });

  await joinNetwork(page, 'otherLan');

  await expect(page.getByRole('alert')).toContainText('Remote password needed');
});

test('does not blame the missing password for an unplugged adapter', async ({
  page,
  simulator,
  openConnectedApp,
}) => {
  await openConnectedApp({ password: '', config: { rejectedPaths: ['remote'] } });

  simulator.setFault('unplugged');

  await expect(page.getByRole('alert')).toContainText("The adapter isn't answering");
});
