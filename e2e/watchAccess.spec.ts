import type { APIRequestContext } from '@playwright/test';
import { CIRCUIT } from '../dev/simulator/createSimulator';
import type { DevServer } from '../server/dev/spawnDevServer';
import {
  ENABLE_ACCESS,
  enableAccess,
  expect,
  openWatchAccess,
  pressAndConfirm,
  test,
} from './support/serverFixtures';

function switchLightsOn(request: APIRequestContext, server: DevServer, relayToken: string) {
  return request.post(`${server.url}/relay/command`, {
    headers: { Authorization: `Bearer ${relayToken}` },
    data: {
      version: 1,
      type: 'setControl',
      controlId: String(CIRCUIT.poolLight),
      isOn: true,
      sentAt: Date.now(),
    },
  });
}

test.beforeEach(async ({ server, openConnectedApp }) => {
  await openConnectedApp({ preview: { serverUrl: server.url } });
});

test('the relay token switches the lights with the app closed', async ({
  page,
  request,
  server,
  simulator,
}) => {
  const relayToken = await enableAccess(page, server);
  await page.goto('about:blank');

  await switchLightsOn(request, server, relayToken);

  expect(simulator.panel.getCircuit(CIRCUIT.poolLight).isOn).toBe(true);
});

test('the phone shows the last contact of the watch', async ({ page, request, server }) => {
  await switchLightsOn(request, server, await enableAccess(page, server));

  await page.reload();
  await openWatchAccess(page);

  await expect(page.getByText(/^Last contact/)).toBeVisible();
});

test('Revoke invalidates the relay token', async ({ page, request, server }) => {
  const relayToken = await enableAccess(page, server);

  await pressAndConfirm(page, 'Revoke');
  await expect(page.getByRole('button', { name: ENABLE_ACCESS })).toBeVisible();

  expect((await switchLightsOn(request, server, relayToken)).status()).toBe(401);
});

test('a change of units on the phone reaches the relay', async ({ page, request, server }) => {
  const relayToken = await enableAccess(page, server);

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('combobox', { name: 'Units' }).selectOption({ label: '°C' });

  const headers = { Authorization: `Bearer ${relayToken}` };
  const readState = async () => (await request.get(`${server.url}/relay/state`, { headers })).json();
  await expect.poll(readState).toMatchObject({ readings: { displayUnit: 'C' } });
});
