import type { Page } from '@playwright/test';
import { spawnDevServer, type DevServer } from '../../server/dev/spawnDevServer';
import { test as appTest } from './fixtures';

export { expect } from './fixtures';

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

export async function pressAndConfirm(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}
