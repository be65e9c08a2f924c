import { z } from 'zod';
import { findCircuitBody, isBodyFunction, type Circuit, type ControllerState } from '../controllerState';

/** The four main controls, in Dashboard order. */
export const CONTROL_ROLES = ['poolCirculation', 'spaMode', 'spaJets', 'poolLights'] as const;
export type ControlRole = (typeof CONTROL_ROLES)[number];

/** The roles that the protocol does not identify, so that the owner may choose their circuits. */
export const ASSIGNABLE_ROLES = ['spaJets', 'poolLights'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

const controlSettingSchema = z.object({
  alias: z.string().optional(),
  showOnDashboard: z.boolean().optional(),
  showOnWatch: z.boolean().optional(),
});
export type ControlSetting = z.infer<typeof controlSettingSchema>;

/** The owner's choices. An absent or null value selects the default. */
export const circuitSettingsSchema = z.object({
  /** The settings of the main controls. While it is null they are in `controls`, by controlId: see `separateRoleSettings`. */
  roles: z.partialRecord(z.enum(CONTROL_ROLES), controlSettingSchema).nullable().default(null),
  /** The settings of the other controls, by circuit id. */
  controls: z.record(z.string(), controlSettingSchema),
  /** An empty array hides the control. */
  spaJetsCircuitIds: z.array(z.number().int()).nullable(),
  poolLightsCircuitIds: z.array(z.number().int()).nullable(),
  /** Has the circuits that both arrays list. The other role gets such a circuit back when this one drops it. */
  latestAssignedRole: z.enum(ASSIGNABLE_ROLES).default('spaJets'),
});
export type CircuitSettings = z.infer<typeof circuitSettingsSchema>;

export const DEFAULT_CIRCUIT_SETTINGS: CircuitSettings = {
  roles: null,
  controls: {},
  spaJetsCircuitIds: null,
  poolLightsCircuitIds: null,
  latestAssignedRole: 'spaJets',
};

/** An undefined value in `changes` restores its default. */
export function updateControlSetting(
  settings: CircuitSettings,
  controlId: string,
  changes: ControlSetting,
): CircuitSettings {
  const setting = { ...settings.controls[controlId], ...changes };
  return { ...settings, controls: { ...settings.controls, [controlId]: setting } };
}

export function updateRoleSetting(
  settings: CircuitSettings,
  role: ControlRole,
  changes: ControlSetting,
): CircuitSettings {
  return { ...settings, roles: { ...settings.roles, [role]: { ...settings.roles?.[role], ...changes } } };
}

/** "Spa jets" requires a spa. */
export function listAssignableRoles(state: ControllerState): AssignableRole[] {
  const hasSpa = state.bodies.some((body) => body.kind === 'spa');
  return ASSIGNABLE_ROLES.filter((role) => role !== 'spaJets' || hasSpa);
}

/** Excludes the circuits that circulate a body, which have a role of their own. */
export function listAssignableCircuits(state: ControllerState): Circuit[] {
  return state.circuits.filter(
    (circuit) => !isBodyFunction(circuit.function) && !findCircuitBody(state, circuit.controllerId),
  );
}

export function getAssignedCircuitIds(settings: CircuitSettings, role: AssignableRole): number[] | null {
  return settings[`${role}CircuitIds`];
}

/** Gives `role` the circuits `circuitIds`, or its default circuits for null. */
export function assignCircuits(
  settings: CircuitSettings,
  role: AssignableRole,
  circuitIds: number[] | null,
): CircuitSettings {
  return { ...settings, [`${role}CircuitIds`]: circuitIds, latestAssignedRole: role };
}
