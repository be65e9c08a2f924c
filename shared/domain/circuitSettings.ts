import { z } from 'zod';

export const MAX_ALIAS_LENGTH = 24;

export const controlSettingSchema = z.object({
  /** The controller's name when the setting was saved. After an adapter change, it identifies the same circuit. */
  controllerName: z.string(),
  alias: z.string().optional(),
  showOnDashboard: z.boolean().optional(),
  showOnWatch: z.boolean().optional(),
});
export type ControlSetting = z.infer<typeof controlSettingSchema>;

/** The owner's choices. An absent or null value selects the default. */
export const circuitSettingsSchema = z.object({
  /** Keyed by `Control.controlId`. */
  controls: z.record(z.string(), controlSettingSchema),
  /** An empty array hides the control. */
  spaJetsCircuitIds: z.array(z.number().int()).nullable(),
  poolLightsCircuitIds: z.array(z.number().int()).nullable(),
});
export type CircuitSettings = z.infer<typeof circuitSettingsSchema>;

export const DEFAULT_CIRCUIT_SETTINGS: CircuitSettings = {
  controls: {},
  spaJetsCircuitIds: null,
  poolLightsCircuitIds: null,
};
