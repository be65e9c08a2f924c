import { test as baseTest, expect, type Page } from '@playwright/test';
import { createFakeKeychain } from '../../dev/preview/createFakeKeychain';
import type { PreviewSettings } from '../../dev/preview/previewSettings';
import type { Simulator, SimulatorOptions } from '../../dev/simulator/createSimulator';
import { startSimulatorServer } from '../../dev/simulator/node/startSimulatorServer';
import { setControllerClock, TIME_ZONE } from '../../test/support/fixedTime';
import { MemoryStorage } from '../../test/support/MemoryStorage';
import { seedStorage, type SeedOptions } from '../../test/support/seedStorage';
import { collectConsoleProblems } from './collectConsoleProblems';
import { saveScreenshots, type ScreenshotOptions } from './saveScreenshots';
import { createScreenEmulator, PHONE, type DeviceScreen } from './screens';

export { expect };

interface OpenOptions extends SeedOptions {
  preview?: Partial<PreviewSettings>;
}

interface Fixtures {
  /** Set with `test.use({ simulatorOptions })`. */
  simulatorOptions: SimulatorOptions;
  /** Epoch milliseconds at which the clocks of the page and the controller start. Null is the real time. */
  startTimeMs: number | null;
  simulatorServer: Awaited<ReturnType<typeof startSimulatorServer>>;
  simulator: Simulator;
  emulateScreen(screen: DeviceScreen): Promise<void>;
  /** Opens a fresh install, or a configured app when `options.config` is given. */
  openApp(options?: OpenOptions): Promise<void>;
  /** Opens a configured app, and waits until it has connected. */
  openConnectedApp(options?: OpenOptions): Promise<void>;
  saveScreenshots(name: string, options?: ScreenshotOptions): Promise<void>;
}

/** Replaces the page's storage, from a document of the same origin that does not run the app. */
async function writeLocalStorage(page: Page, simulator: Simulator, options: SeedOptions) {
  const storage = new MemoryStorage();
  await seedStorage({ storage, secureStorage: createFakeKeychain(storage) }, simulator, options);
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...storage.values],
  );
}

export const test = baseTest.extend<Fixtures>({
  simulatorOptions: [{}, { option: true }],
  startTimeMs: [null, { option: true }],

  async page({ page }, provide) {
    const consoleProblems = collectConsoleProblems(page);
    // A file saved during the run must not reload the page.
    await page.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
    await provide(page);
    expect(consoleProblems).toEqual([]);
  },

  async simulatorServer({ simulatorOptions, startTimeMs }, provide) {
    const server = await startSimulatorServer(simulatorOptions);
    setControllerClock(server.simulator, startTimeMs ?? Date.now(), TIME_ZONE);
    await provide(server);
    await server.close();
  },

  simulator: ({ simulatorServer }, provide) => provide(simulatorServer.simulator),

  emulateScreen: async ({ page }, provide) => provide(await createScreenEmulator(page)),

  async openApp({ page, simulatorServer, emulateScreen, startTimeMs }, provide) {
    if (startTimeMs !== null) {
      await page.clock.install({ time: startTimeMs });
    }
    await emulateScreen(PHONE);
    await provide(async ({ preview, ...seedOptions } = {}) => {
      await writeLocalStorage(page, simulatorServer.simulator, { config: null, ...seedOptions });
      await page.goto(`/?${new URLSearchParams({ simulatorUrl: simulatorServer.consoleUrl, ...preview })}`);
    });
  },

  openConnectedApp: ({ page, openApp }, provide) =>
    provide(async (options) => {
      await openApp({ config: {}, ...options });
      await page.waitForFunction(
        "globalThis.warmside?.stores.connection.getState().status.phase === 'connected'",
      );
    }),

  saveScreenshots: ({ page, emulateScreen }, provide) =>
    provide((name, options) => saveScreenshots(page, emulateScreen, name, options)),
});

/** Sets the date or time picker whose pill has the name `label`. `text` is "19:00" or "2026-07-10". */
export async function pickDateTime(page: Page, label: string | RegExp, text: string) {
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('textbox', { name: /^(Date|Time) \(/ }).fill(text);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}
