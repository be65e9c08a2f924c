import { heatModeSchema, type HeatMode, type ReportedHeatMode } from '../../domain/controllerState';
import { hasEquipment, type ControllerConfig } from './messages/controllerConfig';

export const HEAT_MODE_CODES: Record<HeatMode, number> = { off: 0, solar: 1, solarPreferred: 2, heater: 3 };

/** No equipment flag reports a gas heater, so these modes are always offered. */
const BASIC_HEAT_MODES: HeatMode[] = ['off', 'heater'];

/** With a hybrid heater, codes 1 and 2 do not mean solar heating. */
export function decodeHeatMode(heatModeCode: number, config: ControllerConfig): ReportedHeatMode {
  const knownModes = hasEquipment(config, 'hybridHeater') ? BASIC_HEAT_MODES : heatModeSchema.options;
  return knownModes.find((heatMode) => HEAT_MODE_CODES[heatMode] === heatModeCode) ?? 'other';
}

export function listSupportedHeatModes(config: ControllerConfig, currentMode: ReportedHeatMode): HeatMode[] {
  const hasSolarModes = hasEquipment(config, 'solar') && !hasEquipment(config, 'hybridHeater');
  return heatModeSchema.options.filter(
    (heatMode) => hasSolarModes || BASIC_HEAT_MODES.includes(heatMode) || heatMode === currentMode,
  );
}
