import { NJSPC_CONFIG } from '../../test/support/seedStorage';
import {
  EMAIL,
  ENABLE_ACCESS,
  enableAccess,
  enterCode,
  expect,
  openWatchAccess,
  pressAndConfirm,
  requestCode,
  test,
} from '../support/serverFixtures';

const LONG_EMAIL = 'poolequipmentnotifications@poolandspaowners.example.com';

// The server reports the last contact in real time.
test.use({ startTimeMs: null });

test('watch access', async ({ page, request, server, simulator, openConnectedApp, saveScreenshots }) => {
  const saveState = async (name, text) => {
    await expect(page.getByText(text)).toBeVisible();
    await saveScreenshots(`watch-access-${name}`, { isFullHeight: true });
  };
  await openConnectedApp({ preview: { serverUrl: server.url } });
  await openWatchAccess(page);
  await saveState('signed-out', 'Send code');

  const code = await requestCode(page, server);
  await enterCode(page, code === '000000' ? '000001' : '000000');
  await saveState('wrong-code', /isn't right/);

  await enterCode(page, code);
  await saveState('enable', ENABLE_ACCESS);

  simulator.setFault('dispatcherTimeout');
  await page.getByRole('button', { name: ENABLE_ACCESS }).click();
  await saveState('enabling', /^Checking remote access/);
  await saveState('enable-failed', /couldn't reach your pool/);

  simulator.clearFault('dispatcherTimeout');
  await page.getByRole('button', { name: ENABLE_ACCESS }).click();
  await saveState('waiting', /on your watch to finish/);

  const { relayToken } = await page.evaluate('warmside.watchAccess.readRelayCredentials()');
  const readStateAndReopen = async () => {
    await request.get(`${server.url}/relay/state`, { headers: { Authorization: `Bearer ${relayToken}` } });
    await page.reload();
    await openWatchAccess(page);
  };
  await readStateAndReopen();
  await saveState('linked', /^Last contact/);

  simulator.setFault('passwordRejected');
  simulator.dropConnections('remote');
  await readStateAndReopen();
  await saveState('password-rejected', /^Your watch can't reach/);

  await page.route(`${server.url}/**`, (route) => route.abort());
  await pressAndConfirm(page, 'Revoke');
  await saveState('unreachable', /^Can't reach the Warmside server/);

  await page.evaluate(
    `warmside.stores.watchAccess.setState({ account: { email: '${EMAIL}', isSessionExpired: true } })`,
  );
  await saveState('session-expired', /^Your session has ended/);

  await page.getByRole('button', { name: 'Send code' }).click();
  await saveState('code-request-failed', 'Enter a code I received');

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await saveState('settings-row', 'Not revoked yet');
});

test('watch access without a controller', async ({ page, server, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp({ preview: { serverUrl: server.url } });
  await enableAccess(page, server);
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Forget controller' }).click();
  await page.getByRole('button', { name: 'Forget', exact: true }).click();
  await page.getByRole('button', { name: 'Continue anyway' }).click();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Watch access', exact: true }).click();
  await enterCode(page, await requestCode(page, server));

  await expect(page.getByText('Already linked')).toBeVisible();
  await saveScreenshots('watch-access-no-controller', { isFullHeight: true });
});

test('watch access without remote access', async ({ page, server, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp({ config: { mode: 'local', systemName: '' }, preview: { serverUrl: server.url } });
  await openWatchAccess(page);
  const code = await requestCode(page, server, LONG_EMAIL);
  await saveScreenshots('watch-access-long-email', { isFullHeight: true });
  await enterCode(page, code);
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeVisible();
  await expect(page.getByText('Remote access needed')).toBeVisible();
  await saveScreenshots('watch-access-remote-needed', { isFullHeight: true });

  await openConnectedApp({ config: NJSPC_CONFIG });
  await openWatchAccess(page);
  await saveScreenshots('watch-access-unsupported-adapter', { isFullHeight: true });
});
