import { heatModeSchema, type HeatMode, type ReportedHeatMode } from '../../domain/controllerState';
import { ControllerError } from '../ControllerError';
import type { NjspcHeatOptions } from './responses';

const HEAT_PUMP_NAMES = ['heatpumppref', 'ultratemppref', 'heatpump', 'ultratemp'];

/** A heat pump takes the place of solar heating. Of a hybrid heater's modes, only gas heat has an equivalent. */
const HEAT_MODE_NAMES: Record<HeatMode, string[]> = {
  off: ['off'],
  heater: ['heater', 'hybheat'],
  solarPreferred: ['solarpref', 'heatpumppref', 'ultratemppref'],
  solar: ['solar', 'heatpump', 'ultratemp'],
};

export function decodeHeatMode(name = ''): ReportedHeatMode {
  return heatModeSchema.options.find((heatMode) => HEAT_MODE_NAMES[heatMode].includes(name)) ?? 'other';
}

export function listHeatModes(options: NjspcHeatOptions): HeatMode[] {
  return heatModeSchema.options.filter((heatMode) =>
    options.some(({ name }) => decodeHeatMode(name) === heatMode),
  );
}

export function hasHeatPumpOption(options: NjspcHeatOptions): boolean {
  return options.some(({ name }) => HEAT_PUMP_NAMES.includes(name));
}

/** Throws 'unsupportedHeatMode' when `options` lacks `heatMode`, because njsPC does not check what it forwards. */
export function getHeatOption(options: NjspcHeatOptions, heatMode: HeatMode): NjspcHeatOptions[number] {
  const option = options.find(({ name }) => decodeHeatMode(name) === heatMode);
  if (!option) {
    throw new ControllerError('unsupportedHeatMode', `njsPC does not list heatMode ${heatMode}`);
  }
  return option;
}
