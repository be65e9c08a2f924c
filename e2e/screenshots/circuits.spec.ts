import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/pageActions';
import { ALL_VARIANTS, TRANSIENT_STATE } from '../support/saveScreenshots';

test('list, alias and assignment', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  simulator.panel.setCircuit(CIRCUIT.aux3, true);
  await openConnectedApp();
  await openTab(page, 'Circuits');
  await saveScreenshots('circuits');

  await page.getByRole('button', { name: /^AUX 3/ }).click();
  await page.getByRole('switch', { name: 'Show on dashboard' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Waterfall');
  await saveScreenshots('circuits-expanded', { variants: ALL_VARIANTS, isFullHeight: true });

  await page.getByRole('textbox', { name: 'Name' }).fill('Fountain');
  await saveScreenshots('circuits-alias-duplicate');

  await page.getByRole('textbox', { name: 'Name' }).fill('Waterfall by the big rocks');
  await saveScreenshots('circuits-alias-too-long', { isFullHeight: true });

  await page.getByRole('button', { name: /^Spa jets/ }).click();
  await page.getByRole('button', { name: 'Change circuits' }).click();
  await saveScreenshots('circuit-assignment');
});

test('offline, with no jets and a long alias', async ({
  page,
  simulator,
  openConnectedApp,
  saveScreenshots,
}) => {
  simulator.panel.updateCircuit(CIRCUIT.jets, { name: 'Air Blower' });
  const controls = { [CIRCUIT.poolLight]: { alias: 'Underwater colour lights' } };
  await openConnectedApp({ config: { mode: 'local' }, circuitSettings: { controls } });
  await openTab(page, 'Circuits');
  await page.getByRole('button', { name: /^Underwater/ }).click();
  simulator.setFault('unplugged');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshots('circuits-offline', { isFullHeight: true });
});

test('before the first state', async ({ page, simulator, openApp, saveScreenshots }) => {
  simulator.setFault('timeout');
  await openApp({ config: {} });
  await openTab(page, 'Circuits');
  await saveScreenshots('circuits-loading', TRANSIENT_STATE);

  await expect(page.getByText("Circuits aren't loaded yet")).toBeVisible();
  await saveScreenshots('circuits-unavailable');
});

test('no circuits', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  Object.values(CIRCUIT).forEach((circuitId) =>
    simulator.panel.updateCircuit(circuitId, { name: 'Not Used' }),
  );
  await openConnectedApp();
  await openTab(page, 'Circuits');
  await saveScreenshots('circuits-empty');
});
