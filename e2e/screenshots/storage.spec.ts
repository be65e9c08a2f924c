import { expect, test } from '../support/fixtures';

test('Unreadable storage', async ({ page, openApp, saveScreenshots }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('getItem failed');
    };
  });
  await openApp({ config: {} });
  await expect(page.getByText("Can't read your saved settings")).toBeVisible();
  // The language preference is among the values that cannot be read.
  await saveScreenshots('storage-unreadable', { variants: ['light', 'dark', 'tablet'] });
});
