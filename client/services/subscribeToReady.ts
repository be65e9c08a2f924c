import type { ControllerConnection } from '@shared/controller/ControllerConnection';

/** Calls `listener` when a connection opens to a ready controller, and when synchronizing or service mode ends. */
export function subscribeToReady(controller: ControllerConnection, listener: () => void): void {
  let wasReady = false;
  const handleChange = (): void => {
    const isReady = controller.isReady();
    const hasBecomeReady = isReady && !wasReady;
    wasReady = isReady;
    if (hasBecomeReady) {
      listener();
    }
  };
  controller.events.on('status', handleChange);
  controller.events.on('snapshot', handleChange);
}
