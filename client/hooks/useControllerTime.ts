import { toControllerWallClockMs } from '@shared/domain/time/clockOffset';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { floorToMinute } from '@shared/domain/time/timeUnits';
import { useServices } from './useServices';

const TICK_INTERVAL_MS = 1_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the current minute in epoch milliseconds, and renders again when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToTicks, () => floorToMinute(Date.now()));
}

/** Returns the minute that the controller shows, as wall-clock milliseconds, and renders again when it changes. */
export function useControllerTime(): number {
  const { clock, stores } = useServices();
  const offset = useStore(stores.clock, (state) => state.offset) ?? clock.getOffset();
  return useSyncExternalStore(subscribeToTicks, () =>
    floorToMinute(toControllerWallClockMs(Date.now(), offset)),
  );
}
