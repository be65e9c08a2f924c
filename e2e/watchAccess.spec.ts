import { CIRCUIT } from '../dev/simulator/createSimulator';
import {
  ENABLE_ACCESS,
  enableAccess,
  expect,
  openWatchAccess,
  pressAndConfirm,
  test,
} from './support/serverFixtures';

test('the relay token switches the lights with the app closed, until Revoke', async ({
  page,
  request,
  server,
  simulator,
  openConnectedApp,
}) => {
  await openConnectedApp({ preview: { serverUrl: server.url } });
  const appUrl = page.url();
  const relayToken = await enableAccess(page, server);
  const switchLights = (isOn: boolean) =>
    request.post(`${server.url}/relay/command`, {
      headers: { Authorization: `Bearer ${relayToken}` },
      data: { version: 1, type: 'setControl', controlId: String(CIRCUIT.poolLight), isOn },
    });

  await page.goto('about:blank');
  expect(await (await switchLights(true)).json()).toMatchObject({ outcome: 'confirmed' });
  expect(simulator.panel.getCircuit(CIRCUIT.poolLight).isOn).toBe(true);

  await page.goto(appUrl);
  await openWatchAccess(page);
  await expect(page.getByText(/^Last contact/)).toBeVisible();
  await pressAndConfirm(page, 'Revoke');
  await expect(page.getByRole('button', { name: ENABLE_ACCESS })).toBeVisible();

  expect((await switchLights(false)).status()).toBe(401);
  expect(simulator.panel.getCircuit(CIRCUIT.poolLight).isOn).toBe(true);
});

test('a change of units on the phone reaches the relay', async ({
  page,
  request,
  server,
  openConnectedApp,
}) => {
  await openConnectedApp({ preview: { serverUrl: server.url } });
  const relayToken = await enableAccess(page, server);

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('combobox', { name: 'Units' }).selectOption({ label: '°C' });

  const headers = { Authorization: `Bearer ${relayToken}` };
  const readState = async () => (await request.get(`${server.url}/relay/state`, { headers })).json();
  await expect.poll(readState).toMatchObject({ readings: { displayUnit: 'C' } });
});
