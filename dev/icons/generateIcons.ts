import { chromium } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';
import { findChromium } from '../../e2e/support/findChromium';

interface IconExport {
  source: string;
  output: string;
  size: number;
  /** The fraction of the image that the source's view box fills. */
  scale?: number;
  cornerRadius?: string;
  /** The App Store refuses an icon with an alpha channel. */
  isOpaque?: boolean;
}

const ASSETS_URL = new URL('../../assets/', import.meta.url);

const ICON_EXPORTS: IconExport[] = [
  { source: 'icon.svg', output: 'icon.png', size: 1024, isOpaque: true },
  // An Android launcher shows the middle two thirds of an adaptive icon.
  { source: 'icon.svg', output: 'adaptive-icon.png', size: 1024, scale: 2 / 3 },
  { source: 'icon.svg', output: 'splash-icon.png', size: 512, cornerRadius: '25%' },
  { source: 'notification-icon.svg', output: 'notification-icon.png', size: 96 },
];

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const { source, output, size, scale = 1, cornerRadius = '0', isOpaque } of ICON_EXPORTS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0 }
        div { height: 100vh; overflow: hidden; border-radius: ${cornerRadius} }
        svg { display: block; overflow: visible; transform: scale(${scale}) }
      </style>
      <div>${await readFile(new URL(source, ASSETS_URL), 'utf8')}</div>`);
    await writeFile(new URL(output, ASSETS_URL), await page.screenshot({ omitBackground: !isOpaque }));
    console.log(`Wrote assets/${output}`);
  }
} finally {
  await browser.close();
}
