import { defineConfig } from '@playwright/test';
import { EXPO_ENVIRONMENT, getExpoCommand, PREVIEW_URL } from './dev/launch/expoCommand';
import { findChromium } from './e2e/support/findChromium';
import { PHONE } from './e2e/support/screens';
import { START_TIME_MS, TIME_ZONE } from './test/support/fixedTime';

// Playwright empties outputDir on start, so concurrent runs need one each. The workers inherit the variable.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig<{ startTimeMs: number | null }>({
  outputDir: `test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  globalSetup: './e2e/support/warmBundle.ts',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE.viewport,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, startTimeMs: START_TIME_MS },
    },
  ],
  webServer: {
    command: getExpoCommand('localhost'),
    env: EXPO_ENVIRONMENT,
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
