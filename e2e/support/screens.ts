import type { Page } from '@playwright/test';

export const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };
export const TABLET = { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } };
export const TABLET_PORTRAIT = { ...TABLET, viewport: { width: 768, height: 1024 } };
export const TABLET_SPLIT_VIEW = { ...TABLET, viewport: { width: 585, height: 820 } };

export type DeviceScreen = typeof PHONE;

/** Returns a function that gives `page` the size and the safe area of a device. */
export async function createScreenEmulator(page: Page) {
  // The override lasts only as long as its session.
  const session = await page.context().newCDPSession(page);
  return async ({ viewport, insets }: DeviceScreen) => {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  };
}
