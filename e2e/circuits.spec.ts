import { expect, test } from './support/fixtures';

test('renames a circuit, and keeps its dashboard toggle after a reload', async ({
  page,
  openConnectedApp,
}) => {
  await openConnectedApp();
  await page.getByRole('tab', { name: 'Circuits' }).click();
  await page.getByRole('button', { name: /^AUX 3/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Rock waterfall');
  await page.getByRole('switch', { name: 'Show on dashboard' }).click();

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Rock waterfall' })).toBeVisible();
});
