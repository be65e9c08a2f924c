import { resolveDisplayUnit, type TemperatureUnit } from '@shared/domain/temperature';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns the unit that the user chose, or `controllerUnit` when the preference follows the controller. */
export function useDisplayUnit(controllerUnit: TemperatureUnit): TemperatureUnit {
  return useStore(useServices().stores.preferences, ({ units }) => resolveDisplayUnit(units, controllerUnit));
}
