import { expect, test } from './support/fixtures';

test('dragging the knob sets the target with one write', async ({ page, simulator, openConnectedApp }) => {
  await openConnectedApp();
  await page.getByRole('button', { name: /^Spa, / }).click();
  const knob = page.getByTestId('targetKnob');
  await knob.hover();
  const { x, y, width, height } = await knob.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 24, y + height / 2 - 64, { steps: 12 });
  await page.mouse.up();

  await expect.poll(() => simulator.log.writes).toMatchObject([{ type: 'setTarget', targetTemp: 94 }]);
});
