import type { Body } from '@shared/domain/controllerState';
import { applyWaterReadings } from '@shared/domain/water/applyWaterReadings';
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

export function useWaterReading(body: Body): BodyReading {
  const water = useStore(useServices().stores.water, ({ bodies }) => bodies[body.kind]);
  const { currentTemp, lastTemp } = applyWaterReadings(body, water);
  return {
    currentTemp,
    isMeasuring: water.measuringUntil !== null && body.isCirculating === true,
    lastReading: lastTemp === null ? null : { temp: lastTemp, at: water.lastReading?.at ?? null },
  };
}
