import { findBody, type BodyKind, type Circuit, type ControllerState } from '../controllerState';
import { hasAnyWord } from './circuitName';
import type { CircuitSettings } from './circuitSettings';

/** The four main controls, in Dashboard order. */
export const CONTROL_ROLES = ['poolCirculation', 'spaMode', 'spaJets', 'poolLights'] as const;
export type ControlRole = (typeof CONTROL_ROLES)[number];

/** Returns the circuits of each role. The protocol marks neither jets nor pool lights, so those are heuristics. */
export function assignRoles(
  state: ControllerState,
  settings: CircuitSettings,
): Record<ControlRole, Circuit[]> {
  const selectCircuits = (circuitIds: (number | null | undefined)[]): Circuit[] =>
    state.circuits.filter((circuit) => circuitIds.includes(circuit.controllerId));
  const getBodyCircuits = (kind: BodyKind): Circuit[] => selectCircuits([findBody(state, kind)?.circuitId]);
  const { spaJetsCircuitIds, poolLightsCircuitIds } = settings;
  const assignedIds = [...(spaJetsCircuitIds ?? []), ...(poolLightsCircuitIds ?? [])];
  const unassignedCircuits = state.circuits.filter((circuit) => !assignedIds.includes(circuit.controllerId));
  const defaultSpaJets = findBody(state, 'spa') ? findDefaultSpaJets(unassignedCircuits) : [];
  return {
    poolCirculation: getBodyCircuits('pool'),
    spaMode: getBodyCircuits('spa'),
    spaJets: spaJetsCircuitIds ? selectCircuits(spaJetsCircuitIds) : defaultSpaJets,
    poolLights: poolLightsCircuitIds
      ? selectCircuits(poolLightsCircuitIds)
      : findDefaultPoolLights(unassignedCircuits),
  };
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
