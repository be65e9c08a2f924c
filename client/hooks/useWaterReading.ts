import type { Body } from '@shared/domain/controllerState';
import type { WaterReading } from '@shared/domain/water/waterReadings';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Temperatures are in the controller's unit. */
export interface BodyReading {
  /** Null while the body is idle or being measured. */
  currentTemp: number | null;
  /** The body has just started, and the sensor does not read its water yet. */
  isMeasuring: boolean;
  lastReading: WaterReading | null;
}

export function useWaterReading({ kind, isCirculating, currentTemp, lastTemp }: Body): BodyReading {
  const { water } = useServices().stores;
  const isFlushing = useStore(water, ({ bodies }) => bodies[kind].measuringUntil !== null);
  const temp = useStore(water, ({ bodies }) => bodies[kind].lastReading?.temp ?? null);
  const at = useStore(water, ({ bodies }) => bodies[kind].lastReading?.at ?? null);
  // A state that release 1.0.0 cached has no entry in the water store until the first status.
  const lastOwnTemp = temp ?? (isFlushing ? null : lastTemp);
  return {
    currentTemp: isFlushing ? null : currentTemp,
    isMeasuring: isFlushing && isCirculating === true,
    lastReading: lastOwnTemp === null ? null : { temp: lastOwnTemp, at },
  };
}
