import type { Services } from '@/services/createServices';
import type { Preferences } from '@/stores/preferencesStore';
import type { Page } from '@playwright/test';
import { PHONE, SMALL_PHONE, TABLET, TABLET_PORTRAIT, TABLET_SPLIT_VIEW, type DeviceScreen } from './screens';

/** dev/index.tsx defines it in the page. */
declare const warmside: Services;

const OUTPUT_DIRECTORY = 'screenshots';

/** Views that measure themselves need several frames to follow a new size. */
const LAYOUT_FRAME_COUNT = 12;

const VARIANTS = {
  light: { screen: PHONE, colorScheme: 'light', language: 'system' },
  dark: { screen: PHONE, colorScheme: 'dark', language: 'system' },
  'fr-320': { screen: SMALL_PHONE, colorScheme: 'light', language: 'fr' },
  tablet: { screen: TABLET, colorScheme: 'light', language: 'system' },
  'tablet-portrait': { screen: TABLET_PORTRAIT, colorScheme: 'dark', language: 'system' },
  'tablet-split': { screen: TABLET_SPLIT_VIEW, colorScheme: 'light', language: 'system' },
  es: { screen: PHONE, colorScheme: 'light', language: 'es' },
} as const;

type VariantName = keyof typeof VARIANTS;

export interface ScreenshotOptions {
  variants?: VariantName[];
  /** Lengthens the screen until nothing scrolls. */
  isFullHeight?: boolean;
}

/** For a state that a timeout ends before the default variants are saved. */
export const TRANSIENT_STATE: ScreenshotOptions = { variants: ['light', 'dark'] };

export const ALL_VARIANTS = Object.keys(VARIANTS) as VariantName[];

function setLanguage(page: Page, language: Preferences['language']) {
  return page.evaluate((language) => warmside.stores.preferences.setState({ language }), language);
}

function waitForFrames(page: Page, count: number) {
  return page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, count);
}

function measureOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/** Saves the current state as screenshots/<name>.<variant>.png for each variant, without reloading the page. */
export async function saveScreenshots(
  page: Page,
  emulateScreen: (screen: DeviceScreen) => Promise<void>,
  name: string,
  { variants = ['light', 'dark', 'fr-320', 'tablet'], isFullHeight = false }: ScreenshotOptions = {},
) {
  const applyVariant = async (variantName: VariantName) => {
    const { screen, colorScheme, language } = VARIANTS[variantName];
    await page.emulateMedia({ colorScheme });
    // Chromium drops the media query's change event if a render reads the query before the next frame.
    await waitForFrames(page, 2);
    await emulateScreen(screen);
    await setLanguage(page, language);
    await waitForFrames(page, LAYOUT_FRAME_COUNT);
  };
  await page.mouse.move(0, 0);
  for (const variantName of variants) {
    await applyVariant(variantName);
    if (isFullHeight) {
      const { viewport, insets } = VARIANTS[variantName].screen;
      await emulateScreen({
        insets,
        viewport: { ...viewport, height: viewport.height + (await measureOverflow(page)) },
      });
      await waitForFrames(page, LAYOUT_FRAME_COUNT);
    }
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
  }
  await applyVariant('light');
}
