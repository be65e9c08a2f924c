import { expect, pickDateTime, test } from './support/fixtures';

test.use({ simulatorOptions: { hasSchedules: false } });

test('creates a schedule, and still lists it after a reload', async ({ page, openConnectedApp }) => {
  const row = page.getByRole('button', { name: /^Pool lights, 7:00\sPM – 11:00\sPM · Fri, Sat/ });
  await openConnectedApp();
  await page.getByRole('tab', { name: 'Schedules' }).click();

  await page.getByRole('button', { name: 'Add schedule' }).click();
  await page.getByRole('combobox', { name: 'Circuit' }).selectOption({ label: 'Pool lights' });
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await pickDateTime(page, /^Start,/, '19:00');
  await pickDateTime(page, /^End,/, '23:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(row).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Schedules' }).click();
  await expect(row).toBeVisible();
});
