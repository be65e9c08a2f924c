import type { Platform } from '@/services/Platform';
import { createSimulator, type Simulator, type SimulatorOptions } from '../../dev/simulator/createSimulator';
import { createTestPlatform, type DeviceState, type TestPlatform } from './createTestPlatform';
import './failOnConsoleOutput';
import { setControllerClock, START_TIME_MS, TIME_ZONE } from './fixedTime';
import { launchProcess } from './launchProcess';
import { seedStorage, type SeedOptions } from './seedStorage';

export interface EnvironmentOptions extends SeedOptions {
  /** `hasHistory` defaults to false, because past warm-ups would give the spa a heating rate. */
  simulator?: SimulatorOptions;
  device?: Partial<DeviceState>;
  /** Replaces members of the fake platform, such as `http` or `watchSession`. */
  platform?: Partial<Platform>;
  /** Epoch milliseconds at which the fake timers start. */
  now?: number;
  /** Runs once, before the first launch: sets faults, equipment or stored values. */
  prepareEnvironment?(environment: { simulator: Simulator; platform: TestPlatform }): void | Promise<void>;
}

const cleanupTasks: (() => void)[] = [];

afterEach(() => {
  cleanupTasks
    .splice(0)
    .reverse()
    .forEach((task) => task());
  // The recorded calls of React Native's mocks retain each rendered app, and a worker with a large heap exits too slowly.
  jest.clearAllMocks();
});

/** Installs fake timers, and creates a simulator and a phone that are released after the test. */
export async function createTestEnvironment(options: EnvironmentOptions) {
  if (cleanupTasks.length === 0) {
    jest.useFakeTimers({ now: options.now ?? START_TIME_MS });
    cleanupTasks.push(() => jest.useRealTimers());
  }
  const simulator = createSimulator({ hasHistory: false, ...options.simulator });
  cleanupTasks.push(() => simulator.dispose());
  setControllerClock(simulator, Date.now(), options.config?.timeZone ?? TIME_ZONE);
  const platform: TestPlatform = Object.assign(
    createTestPlatform(simulator, options.device),
    options.platform,
  );
  await seedStorage(platform, simulator, options);
  await options.prepareEnvironment?.({ simulator, platform });
  platform.storage.writeCount = 0;
  platform.secureStorage.writeCount = 0;

  let runningProcess: ReturnType<typeof launchProcess> | null = null;
  const forceQuit = () => runningProcess?.forceQuit();
  cleanupTasks.push(forceQuit);
  const launchServices = () => {
    forceQuit();
    runningProcess = launchProcess(platform);
    return runningProcess.services;
  };
  return { simulator, platform, launchServices, forceQuit };
}
