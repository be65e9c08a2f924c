import { estimateWarmUp, type WarmUpEstimate } from '@shared/domain/spa/warmUpEstimate';
import { useStore } from 'zustand';
import { useControllerState } from './useControllerState';
import { useServices } from './useServices';

/** `targetTemp` is in the controller's unit. `startAt` is in epoch milliseconds, and defaults to the latest status. */
export function useWarmUpEstimate({
  targetTemp,
  startAt,
}: {
  targetTemp: number;
  startAt?: number;
}): WarmUpEstimate {
  const { stores } = useServices();
  const state = useControllerState();
  const now = useStore(stores.stateCache, ({ fetchedAt }) => fetchedAt);
  const water = useStore(stores.water);
  const heating = useStore(stores.spaHeating);
  return state && now !== null
    ? estimateWarmUp({ targetTemp, startAt: startAt ?? now }, { state, water, heating, now })
    : { startTemp: null, minutes: null };
}
