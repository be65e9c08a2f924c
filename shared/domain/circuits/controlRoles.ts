import { findBody, type BodyKind, type Circuit, type ControllerState } from '../controllerState';
import { hasAnyWord } from './circuitName';
import {
  CONTROL_ROLES,
  getAssignedCircuitIds,
  listAssignableCircuits,
  listAssignableRoles,
  type AssignableRole,
  type CircuitSettings,
  type ControlRole,
} from './circuitSettings';

/** The protocol marks neither jets nor pool lights, so these are heuristics. */
const DEFAULT_CIRCUIT_FINDERS: Record<AssignableRole, (circuits: Circuit[]) => Circuit[]> = {
  spaJets: findDefaultSpaJets,
  poolLights: findDefaultPoolLights,
};

/** Returns the circuits of each role. No circuit has two. */
export function assignRoles(
  state: ControllerState,
  settings: CircuitSettings,
): Record<ControlRole, Circuit[]> {
  const roles = listAssignableRoles(state);
  const circuits = listAssignableCircuits(state);
  const findChosenRole = ({ controllerId }: Circuit): AssignableRole | undefined => {
    const listingRoles = roles.filter((role) =>
      getAssignedCircuitIds(settings, role)?.includes(controllerId),
    );
    return listingRoles.length > 1 ? settings.latestAssignedRole : listingRoles[0];
  };
  const getAssignedCircuits = (role: AssignableRole): Circuit[] =>
    getAssignedCircuitIds(settings, role)
      ? circuits.filter((circuit) => findChosenRole(circuit) === role)
      : DEFAULT_CIRCUIT_FINDERS[role](circuits.filter((circuit) => !findChosenRole(circuit)));
  const getBodyCircuits = (kind: BodyKind): Circuit[] =>
    state.circuits.filter((circuit) => circuit.controllerId === findBody(state, kind)?.circuitId);
  return {
    poolCirculation: getBodyCircuits('pool'),
    spaMode: getBodyCircuits('spa'),
    spaJets: roles.includes('spaJets') ? getAssignedCircuits('spaJets') : [],
    poolLights: getAssignedCircuits('poolLights'),
  };
}

export function getControlId(circuits: Circuit[]): string {
  return circuits.map((circuit) => circuit.controllerId).join('+');
}

/**
 * Moves the settings of the main controls from `controls` to `roles`. Format version 1 stored them by controlId, and
 * only `state` tells which id is which role, so neither the phone nor the server can migrate them while loading.
 */
export function separateRoleSettings(settings: CircuitSettings, state: ControllerState): CircuitSettings {
  if (settings.roles) {
    return settings;
  }
  const circuitsByRole = assignRoles(state, settings);
  const controls = { ...settings.controls };
  const roles: CircuitSettings['roles'] = {};
  for (const role of CONTROL_ROLES) {
    const controlId = getControlId(circuitsByRole[role]);
    if (controls[controlId]) {
      roles[role] = controls[controlId];
      delete controls[controlId];
    }
  }
  return { ...settings, roles, controls };
}

function findDefaultSpaJets(circuits: Circuit[]): Circuit[] {
  const jetCircuits = circuits.filter((circuit) => circuit.function === 'jets');
  return jetCircuits.sort((first, second) => first.controllerId - second.controllerId).slice(0, 1);
}

function findDefaultPoolLights(circuits: Circuit[]): Circuit[] {
  const lights = circuits.filter((circuit) => circuit.function === 'light');
  const candidateGroups = [
    lights.filter((light) => hasAnyWord(light.controllerName, ['pool'])),
    lights.filter((light) => /^lights?$/i.test(light.controllerName)),
    lights.filter((light) => light.isColorLight && !hasAnyWord(light.controllerName, ['spa'])),
  ];
  return candidateGroups.find((group) => group.length > 0) ?? [];
}
