import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { ALL_VARIANTS, TRANSIENT_STATE } from '../support/saveScreenshots';

async function holdFinger(page: Page, fraction: number) {
  const { x, y, width, height } = (await page.getByTestId('historyPlot').boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 5 });
}

test('History', async ({ page, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp();
  await pressButton(page, /^History/);
  await pressButton(page, /^Heater, /);
  await page.getByRole('textbox').fill('4 or 5');
  await pressButton(page, 'Save');
  await saveScreenshots('history-price', { isFullHeight: true });

  await page.getByRole('textbox').fill('$4.50');
  await pressButton(page, 'Save');
  await pressButton(page, 'Previous week');
  await expect(page.getByText(/^About \$/)).toBeVisible();
  await saveScreenshots('history-week', { variants: ALL_VARIANTS, isFullHeight: true });

  await page.getByText('Day', { exact: true }).click();
  await pressButton(page, 'Previous day');
  await expect(page.getByText('What ran')).toBeVisible();
  await saveScreenshots('history-day', { isFullHeight: true });

  await page.emulateMedia({ colorScheme: 'dark' });
  await holdFinger(page, 0.735);
  await expect(page.getByText('Spa, heater on')).toBeVisible();
  await page.screenshot({ path: 'screenshots/history-finger.dark.png' });
  await page.mouse.up();

  await page.getByText('Month', { exact: true }).click();
  await pressButton(page, 'Previous month');
  await expect(page.getByText(/^Still loading/)).toBeHidden();
  await saveScreenshots('history-month', { isFullHeight: true });
});

test.describe('without a spa', () => {
  test.use({ simulatorOptions: { scenario: 'poolOnly' } });

  test('History that does not arrive', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
    simulator.setFault('missingHistory');
    await openConnectedApp();
    await pressButton(page, /^History/);
    await saveScreenshots('history-loading');

    await page.clock.fastForward(30_000);
    await expect(page.getByText("Couldn't load the history")).toBeVisible();
    await saveScreenshots('history-failed');

    simulator.clearFault('missingHistory');
    await pressButton(page, 'Retry');
    await expect(page.getByText('Time running')).toBeVisible();
    await page.getByText('Month', { exact: true }).click();
    await page.waitForFunction("warmside.stores.history.getState().load.stage === 'finished'");
    simulator.setFault('missingHistory');
    await pressButton(page, 'Previous month');
    await expect(page.getByText(/^Still loading/)).toBeVisible();
    await saveScreenshots('history-partial-loading', TRANSIENT_STATE);

    await page.clock.fastForward(30_000);
    await expect(page.getByText(/^Missing: /)).toBeVisible();
    await saveScreenshots('history-partial');

    simulator.setFault('unplugged');
    await expect(page.getByText(/until the controller is back/)).toBeVisible({ timeout: 30_000 });
    await saveScreenshots('history-offline');

    await pressButton(page, 'Previous month');
    await expect(page.getByText('Not saved on this device')).toBeVisible();
    await saveScreenshots('history-offline-unsaved');
  });
});

test.describe('with a new adapter', () => {
  test.use({ simulatorOptions: { hasHistory: false } });

  test('History without records', async ({ page, openConnectedApp, saveScreenshots }) => {
    await openConnectedApp();
    await pressButton(page, /^History/);
    await expect(page.getByRole('button', { name: 'Previous week' })).toBeDisabled();
    await saveScreenshots('history-empty');
  });
});
