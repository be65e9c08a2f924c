import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

function countRunningAnimations(page: Page, bodyName: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${bodyName}, `) })
    .evaluate(
      (card) =>
        card.getAnimations({ subtree: true }).filter(({ playState }) => playState === 'running').length,
    );
}

test('waves drift only on a body that circulates', async ({ page, openConnectedApp }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openConnectedApp();

  await expect.poll(() => countRunningAnimations(page, 'Pool')).toBeGreaterThan(0);
  expect(await countRunningAnimations(page, 'Spa')).toBe(0);
});

test('waves stay still with Reduce Motion', async ({ page, openConnectedApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openConnectedApp();

  expect(await countRunningAnimations(page, 'Pool')).toBe(0);
});
