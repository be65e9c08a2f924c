import { TabSelectionContext } from '@/context/TabSelectionContext';
import { subscribeWhile } from '@/lib/subscribeWhile';
import { toControllerWallClockMs } from '@shared/domain/time/clockOffset';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { floorToMinute } from '@shared/domain/time/timeUnits';
import { useServices } from './useServices';

const TICK_INTERVAL_MS = 1_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function useTickingValue(getValue: () => number): number {
  const tabSelection = use(TabSelectionContext);
  const subscribe = useCallback(
    (onTick: () => void) => subscribeWhile(tabSelection, subscribeToTicks, onTick),
    [tabSelection],
  );
  return useSyncExternalStore(subscribe, getValue);
}

/** Returns the current minute in epoch milliseconds, and renders again when it changes. */
export function useCurrentMinute(): number {
  return useTickingValue(() => floorToMinute(Date.now()));
}

/** Returns the minute that the controller shows, as wall-clock milliseconds, and renders again when it changes. */
export function useControllerTime(): number {
  const { clock, stores } = useServices();
  const offset = useStore(stores.clock, (state) => state.offset) ?? clock.getOffset();
  return useTickingValue(() => floorToMinute(toControllerWallClockMs(Date.now(), offset)));
}
