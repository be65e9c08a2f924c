import { z } from 'zod';

const pumpUnitSchema = z.enum(['rpm', 'gpm']);
export type PumpUnit = z.infer<typeof pumpUnitSchema>;

/** Inclusive. `step` is the pump's resolution. */
export const PUMP_LIMITS: Record<PumpUnit, { minimum: number; maximum: number; step: number }> = {
  rpm: { minimum: 450, maximum: 3450, step: 10 },
  gpm: { minimum: 15, maximum: 130, step: 1 },
};

export type PumpCondition = 'solar' | 'heater' | 'freeze' | 'other';

/** The speed or flow at which the pump runs while a circuit is on. */
const circuitPresetSchema = z.object({
  /** 0..7, its position on the pump. */
  presetIndex: z.number().int(),
  circuitId: z.number().int(),
  value: z.number().nullable(),
  unit: pumpUnitSchema,
});
export type CircuitPreset = z.infer<typeof circuitPresetSchema>;

/** The controller selects this preset by itself, and the app never changes it. */
export type ConditionPreset = Omit<CircuitPreset, 'circuitId'> & { condition: PumpCondition };
export type PumpPreset = CircuitPreset | ConditionPreset;

/** Null means not measured or invalid. */
export interface PumpReading {
  /** 1-based, as on the controller's panel. */
  pumpNumber: number;
  name: string | null;
  isRunning: boolean | null;
  speedRpm: number | null;
  powerWatts: number | null;
  flowGpm: number | null;
  presets: PumpPreset[];
}

export const pumpSpeedChangeSchema = z.object({
  pumpNumber: z.number().int(),
  /** As the owner saw it. */
  preset: circuitPresetSchema,
  /** In `preset.unit`. */
  value: z.number(),
});
export type PumpSpeedChange = z.infer<typeof pumpSpeedChangeSchema>;

export function isCircuitPreset(preset: PumpPreset): preset is CircuitPreset {
  return 'circuitId' in preset;
}

/** Returns the value nearest to `value` that a pump accepts. */
export function clampPumpSpeed(value: number, unit: PumpUnit): number {
  const { minimum, maximum, step } = PUMP_LIMITS[unit];
  return Math.min(maximum, Math.max(minimum, Math.round(value / step) * step));
}

/** Prefers the preset at `presetIndex`, because a circuit can have two; presets move when one is deleted. */
export function findCircuitPreset(
  pump: PumpReading,
  { circuitId, presetIndex }: { circuitId: number; presetIndex?: number },
): CircuitPreset | undefined {
  const presets = pump.presets.filter(isCircuitPreset).filter((preset) => preset.circuitId === circuitId);
  return presets.find((preset) => preset.presetIndex === presetIndex) ?? presets[0];
}

/** Returns undefined when `pumps` lacks the pump, or the preset's value is unknown. */
export function isPumpSpeedApplied(
  { pumpNumber, preset, value }: PumpSpeedChange,
  pumps: PumpReading[],
): boolean | undefined {
  const pump = pumps.find((candidate) => candidate.pumpNumber === pumpNumber);
  const currentPreset = pump && findCircuitPreset(pump, preset);
  if (!pump || currentPreset?.value === null) {
    return undefined;
  }
  return currentPreset?.value === value && currentPreset.unit === preset.unit;
}
