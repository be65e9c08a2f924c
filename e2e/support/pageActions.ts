import type { Page } from '@playwright/test';
import type { NetworkName } from '../../dev/preview/PreviewNetwork';

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
}

export async function openSettingsRow(page: Page, name: string | RegExp) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

export async function joinNetwork(page: Page, name: NetworkName) {
  await page.evaluate(`warmsideNetwork.joinNetwork('${name}')`);
}
