import { convertForDisplay } from '@shared/domain/temperature';
import { useStore } from 'zustand';
import { useDisplayUnit } from './useDisplayUnit';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

const UNKNOWN_VALUE = '—';

/** Returns a function that formats a temperature in the controller's unit in the unit that the user chose. */
export function useTemperatureFormatter(): (controllerTemp: number | null) => string {
  const { stores } = useServices();
  const formatters = useFormatters();
  const controllerUnit = useStore(stores.stateCache, ({ state }) => state?.controllerUnits ?? 'F');
  const displayUnit = useDisplayUnit(controllerUnit);
  return (controllerTemp) =>
    controllerTemp === null
      ? UNKNOWN_VALUE
      : formatters.formatTemperature(convertForDisplay(controllerTemp, controllerUnit, displayUnit));
}
