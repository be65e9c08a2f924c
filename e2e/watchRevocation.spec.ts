import type { APIRequestContext, Page } from '@playwright/test';
import type { DevServer } from '../server/dev/spawnDevServer';
import {
  EMAIL,
  enableAccess,
  enterCode,
  expect,
  openWatchAccess,
  pressAndConfirm,
  requestCode,
  test,
} from './support/serverFixtures';

const authorize = (token: string) => ({ headers: { Authorization: `Bearer ${token}` } });

async function readRelayStatus(request: APIRequestContext, server: DevServer, relayToken: string) {
  return (await request.get(`${server.url}/relay/state`, authorize(relayToken))).status();
}

async function signOutOffline(page: Page, server: DevServer) {
  await page.route(`${server.url}/**`, (route) => route.abort());
  await pressAndConfirm(page, 'Sign out');
  await page.getByRole('button', { name: 'Continue anyway' }).click();
  await expect(page.getByText('Not revoked yet').last()).toBeVisible();
  await page.unrouteAll();
}

async function openSettings(page: Page) {
  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test.beforeEach(async ({ server, openConnectedApp }) => {
  await openConnectedApp({ preview: { serverUrl: server.url } });
});

test('Sign out revokes the link of an earlier installation', async ({ page, request, server }) => {
  const { relayToken } = await server.createLink(EMAIL);
  await openWatchAccess(page);
  await enterCode(page, await requestCode(page, server));
  await expect(page.getByText('Already linked')).toBeVisible();

  await pressAndConfirm(page, 'Sign out');

  await expect.poll(() => readRelayStatus(request, server, relayToken)).toBe(401);
});

test('Forget controller ends the session', async ({ page, request, server }) => {
  const signIn = page.waitForResponse((response) => response.url().endsWith('/auth/verify'));
  await enableAccess(page, server);
  const { accountToken } = await (await signIn).json();
  await openSettings(page);

  await page.getByRole('button', { name: 'Forget controller' }).click();
  await page.getByRole('button', { name: 'Forget', exact: true }).click();

  const readLink = () => request.get(`${server.url}/watch/link`, authorize(accountToken));
  await expect.poll(async () => (await readLink()).status()).toBe(401);
});

test('a revocation stays pending when another email signs in', async ({ page, server }) => {
  await enableAccess(page, server);
  await signOutOffline(page, server);

  await enterCode(page, await requestCode(page, server, 'neighbour@example.com'));
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeVisible();
  await page.evaluate('warmside.watchAccess.checkRevocations()');

  await expect(page.getByText(`Sign in as ${EMAIL} to revoke it`)).toBeVisible();
});

test('a pending revocation ends when another phone deletes the account', async ({
  page,
  request,
  server,
}) => {
  await enableAccess(page, server);
  await signOutOffline(page, server);

  await request.delete(`${server.url}/account`, authorize((await server.createLink(EMAIL)).accountToken));
  await openSettings(page);

  await expect(page.getByRole('button', { name: 'Watch access, Not signed in' })).toBeVisible();
});

test('Settings reports a password that the relay has seen rejected', async ({
  page,
  request,
  server,
  simulator,
}) => {
  const relayToken = await enableAccess(page, server);
  simulator.settings.password = 'changed';
  await readRelayStatus(request, server, relayToken);

  await openSettings(page);

  await expect(page.getByRole('button', { name: 'Watch access, Needs attention' })).toBeVisible();
});

test('removing the remote login offers to revoke', async ({ page, request, server }) => {
  const relayToken = await enableAccess(page, server);
  await openSettings(page);
  await page.getByRole('button', { name: /^Connection,/ }).click();
  await page.getByLabel('System name', { exact: true }).fill('');
  await page.getByLabel('Remote password', { exact: true }).fill('');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('alertdialog').getByRole('button', { name: 'Revoke' }).click();

  await expect.poll(() => readRelayStatus(request, server, relayToken)).toBe(401);
});
