import { expect, test } from '../support/fixtures';
import { ALL_VARIANTS, TRANSIENT_STATE } from '../support/saveScreenshots';

test('Light shows', async ({ page, simulator, openConnectedApp, saveScreenshots }) => {
  await openConnectedApp({ config: { mode: 'local' } });
  await page.getByRole('button', { name: 'Light shows' }).click();
  await saveScreenshots('light-shows', { variants: ALL_VARIANTS });

  await page.getByRole('button', { name: 'Caribbean' }).click();
  await expect(page.getByRole('progressbar', { name: /Caribbean/ })).toHaveAttribute(
    'aria-valuenow',
    /^[2-9]\d/,
  );
  await saveScreenshots('light-shows-changing', TRANSIENT_STATE);

  simulator.setFault('unplugged');
  simulator.dropConnections();
  await expect(page.getByText('Not connected to the controller')).toBeVisible();
  await saveScreenshots('light-shows-offline');
});
