import type { Page } from '@playwright/test';
import { spawnDevServer, type DevServer } from '../../server/dev/spawnDevServer';
import { expect, test as appTest } from './fixtures';

export { expect };

export const EMAIL = 'owner@example.com';
export const ENABLE_ACCESS = 'Enable independent watch access';

/** Adds the real server, with a database of its own, on the test's simulator. */
export const test = appTest.extend<{ server: DevServer }>({
  async server({ simulatorServer }, provide) {
    const server = await spawnDevServer({ dispatcherPort: simulatorServer.endpoints.dispatcher.port });
    await provide(server);
    await server.close();
  },
});

export async function openWatchAccess(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Watch access/ }).click();
}

/** Submits the email form, and returns the mailed code. */
export async function requestCode(page: Page, server: DevServer, email = EMAIL) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  const [code] = await Promise.all([
    server.waitForCode(email),
    page.getByRole('button', { name: 'Send code' }).click(),
  ]);
  return code;
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

/** Signs in and links from any tab. Returns the relay token that waits for the watch. */
export async function enableAccess(page: Page, server: DevServer): Promise<string> {
  await openWatchAccess(page);
  await enterCode(page, await requestCode(page, server));
  await page.getByRole('button', { name: ENABLE_ACCESS }).click();
  await expect(page.getByText('Open Warmside on your watch to finish')).toBeVisible();
  return page.evaluate('warmside.watchAccess.readRelayCredentials().then(({ relayToken }) => relayToken)');
}

export async function pressAndConfirm(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}
