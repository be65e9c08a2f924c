import { expect, test } from '../support/fixtures';
import { ALL_VARIANTS } from '../support/saveScreenshots';

test('Welcome and its help note', async ({ page, openApp, saveScreenshots }) => {
  await openApp();
  await expect(page.getByRole('button', { name: 'Set up connection' })).toBeVisible();
  await saveScreenshots('welcome', { variants: ALL_VARIANTS });

  await page.getByRole('button', { name: 'Not compatible?' }).click();
  await expect(page.getByText('Check your controller')).toBeVisible();
  await saveScreenshots('welcome-help');
});

test('Legal from Welcome', async ({ page, openApp, saveScreenshots }) => {
  await openApp();
  await page.getByRole('button', { name: 'Legal' }).click();
  await expect(page.getByRole('link', { name: 'Privacy policy' })).toBeVisible();
  await saveScreenshots('welcome-legal');
});
