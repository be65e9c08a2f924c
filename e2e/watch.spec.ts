import { CIRCUIT } from '../dev/simulator/createSimulator';
import { createWatchPanel } from '../dev/simulator/watchPanel';
import { enableAccess, expect, test } from './support/serverFixtures';

test.use({
  simulatorOptions: {
    pageDirectory: 'dev/simulator/console',
    panels: [createWatchPanel('dev/simulator/watchPanelPage.js')],
  },
});

async function openWatchPanel(context, simulatorServer) {
  const consolePage = await context.newPage();
  await consolePage.setViewportSize({ width: 1280, height: 900 });
  await consolePage.goto(simulatorServer.consoleUrl);
  const panel = consolePage.locator('section', {
    has: consolePage.getByRole('heading', { name: 'Apple Watch' }),
  });
  await expect(panel.getByText('Controller ready')).toBeVisible();
  return panel;
}

test('the watch switches the lights through the phone', async ({
  page,
  context,
  simulatorServer,
  openConnectedApp,
}) => {
  await openConnectedApp();
  const panel = await openWatchPanel(context, simulatorServer);

  await panel.getByRole('button', { name: 'Lights' }).click();

  await expect(panel.getByText('setControl by phone: confirmed')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Pool lights' })).toBeChecked();
});

test('the watch receives its token, then switches the lights through the relay with the phone closed', async ({
  page,
  context,
  server,
  simulatorServer,
  openConnectedApp,
}) => {
  await openConnectedApp({ preview: { serverUrl: server.url } });
  await enableAccess(page, server);
  const panel = await openWatchPanel(context, simulatorServer);
  await expect(page.getByText('Linked', { exact: true })).toBeVisible();
  await page.close();

  await panel.getByRole('button', { name: 'Online' }).click();
  await panel.getByRole('button', { name: 'Lights' }).click();

  await expect(panel.getByText('setControl by relay: confirmed')).toBeVisible();
  expect(simulatorServer.simulator.panel.getCircuit(CIRCUIT.poolLight).isOn).toBe(true);
});
