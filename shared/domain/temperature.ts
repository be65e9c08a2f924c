import { z } from 'zod';

export const temperatureUnitSchema = z.enum(['F', 'C']);
export type TemperatureUnit = z.infer<typeof temperatureUnitSchema>;

export const unitPreferenceSchema = z.enum(['F', 'C', 'controller']);
export type UnitPreference = z.infer<typeof unitPreferenceSchema>;

export function resolveDisplayUnit(
  preference: UnitPreference,
  controllerUnit: TemperatureUnit,
): TemperatureUnit {
  return preference === 'controller' ? controllerUnit : preference;
}

export function convertTemperature(
  value: number,
  fromUnit: TemperatureUnit,
  toUnit: TemperatureUnit,
): number {
  if (fromUnit === toUnit) {
    return value;
  }
  return toUnit === 'C' ? ((value - 32) * 5) / 9 : (value * 9) / 5 + 32;
}

/** Converts `value` and rounds it to a whole degree. Never returns -0, which formats as "-0". */
export function convertForDisplay(value: number, fromUnit: TemperatureUnit, toUnit: TemperatureUnit): number {
  return Math.round(convertTemperature(value, fromUnit, toUnit)) || 0;
}
