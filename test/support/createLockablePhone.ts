/**
 * Returns `lock` and `unlock` for a phone that stops the app's timers in the background, as Android does. The
 * simulator's timers keep running. Call it before the app sets the timers that must stop.
 */
export function createLockablePhone({ simulator, platform }) {
  const { setTimeout: setFakeTimeout, clearTimeout: clearFakeTimeout } = globalThis;
  const overdueCallbacks = new Map();
  let isSimulatorTimer = false;

  const { timers } = simulator.context;
  const scheduleSimulatorTimer = timers.schedule.bind(timers);
  timers.schedule = (...scheduleArguments) => {
    isSimulatorTimer = true;
    const cancelTimer = scheduleSimulatorTimer(...scheduleArguments);
    isSimulatorTimer = false;
    return cancelTimer;
  };

  const setAppTimeout = (callback, delayMs) => {
    const canPause = !isSimulatorTimer;
    const handle = setFakeTimeout(
      () => (canPause && !platform.device.isForeground ? overdueCallbacks.set(handle, callback) : callback()),
      delayMs,
    );
    return handle;
  };
  // jest.useRealTimers() restores both.
  globalThis.setTimeout = Object.assign(setAppTimeout, setFakeTimeout);
  globalThis.clearTimeout = Object.assign((handle) => {
    overdueCallbacks.delete(handle);
    clearFakeTimeout(handle);
  }, clearFakeTimeout);

  return {
    lock: () => platform.setForeground(false),
    unlock() {
      platform.setForeground(true);
      setFakeTimeout(
        () => overdueCallbacks.forEach((callback, handle) => overdueCallbacks.delete(handle) && callback()),
        0,
      );
    },
  };
}
