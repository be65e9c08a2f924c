import { createTestEnvironment, type EnvironmentOptions } from './createTestEnvironment';

export async function advanceTimers(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/**
 * Starts the services without React. They are configured unless `options.config` is null, and have connected on
 * return unless a fault or a round-trip time delays that.
 */
export async function startServices(options: EnvironmentOptions = {}) {
  const { simulator, platform, launchServices, forceQuit } = await createTestEnvironment(options);
  /** Force-quits the running services, and returns new ones on the same phone. */
  const relaunch = async () => {
    const services = launchServices();
    await advanceTimers(0);
    return services;
  };
  return { services: await relaunch(), simulator, platform, relaunch, forceQuit };
}
