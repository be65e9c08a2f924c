import type { Command } from '../command';
import {
  findBody,
  findCircuit,
  isAnyCircuitOn,
  isBodyFunction,
  type Circuit,
  type ControllerState,
} from '../controllerState';
import { hasAnyWord, isFactoryName, isLightName } from './circuitName';
import { CONTROL_ROLES, type CircuitSettings, type ControlRole } from './circuitSettings';
import { assignRoles, getControlId, separateRoleSettings } from './controlRoles';

export const CONTROL_CATEGORIES = [
  'pool',
  'spa',
  'jets',
  'light',
  'cleaner',
  'waterFeature',
  'generic',
] as const;
export type ControlCategory = (typeof CONTROL_CATEGORIES)[number];

/** One switch as the owner sees it: a circuit, or all the circuits that make up "Pool lights". */
export interface Control {
  /** The circuit ids joined by "+", such as "503" or "511+512". */
  controlId: string;
  circuitIds: number[];
  role: ControlRole | null;
  /** Selects the icon and its colour. */
  category: ControlCategory;
  controllerName: string;
  alias: string | null;
  /** The name to display, or null for the translated name of `role`. */
  customName: string | null;
  /** True when any of its circuits is on; null when that is unknown. */
  isOn: boolean | null;
  isDelayed: boolean;
  showOnDashboard: boolean;
  showOnWatch: boolean;
}

const ROLE_CATEGORIES: Record<ControlRole, ControlCategory> = {
  poolCirculation: 'pool',
  spaMode: 'spa',
  spaJets: 'jets',
  poolLights: 'light',
};

const LIGHT_WORDS = ['lumiere', 'lumieres', 'eclairage', 'luz', 'luces'];
const CLEANER_WORDS = ['cleaner', 'sweep', 'robot', 'nettoyeur', 'limpiafondos'];
const WATER_FEATURE_WORDS = [
  ...['waterfall', 'fountain', 'spillway', 'spillover', 'sheer', 'stream', 'slide', 'bubbler', 'bubblers'],
  ...['cascade', 'fontaine', 'cascada', 'fuente'],
];

/** Lists the main controls, then one control for each other circuit. A grouped circuit also appears alone. */
export function buildControls(state: ControllerState, storedSettings: CircuitSettings): Control[] {
  const settings = separateRoleSettings(storedSettings, state);
  const circuitsByRole = assignRoles(state, settings);
  const roleCircuits = Object.values(circuitsByRole).flat();
  const mainControls = CONTROL_ROLES.flatMap((role) => {
    const [firstCircuit, ...otherCircuits] = circuitsByRole[role];
    return firstCircuit ? [buildControl([firstCircuit, ...otherCircuits], role, true, state, settings)] : [];
  });
  const extraControls = state.circuits
    .filter((circuit) => !isForMissingBody(circuit, state))
    .filter((circuit) => !mainControls.some((control) => control.controlId === String(circuit.controllerId)))
    .map((circuit) => {
      const isListed = !circuit.isHidden && !isFactoryName(circuit.controllerName);
      // A body circuit that is on can run the heater, so it needs a switch although the controller hides it.
      const isRunningBody = isBodyFunction(circuit.function) && circuit.isOn === true;
      const isShownByDefault = (isListed || isRunningBody) && !roleCircuits.includes(circuit);
      return buildControl([circuit], null, isShownByDefault, state, settings);
    });
  return [...mainControls, ...extraControls];
}

/** Returns the control that switches exactly the circuit `circuitId`. */
export function findCircuitControl<Item extends Control>(
  controls: Item[],
  circuitId: number,
): Item | undefined {
  const controlId = String(circuitId);
  return controls.find((control) => control.controlId === controlId);
}

export function buildSwitchCommands(control: Control, isOn: boolean): Command[] {
  return control.circuitIds.map((circuitId) => ({ type: 'setCircuit', circuitId, isOn }));
}

/** True when switching `control` off would stop the circulation that freeze protection relies on. */
export function isProtectingFromFreeze(control: Control, state: ControllerState): boolean {
  const isCirculationCircuit = (circuitId: number): boolean =>
    isBodyFunction(findCircuit(state, circuitId)?.function);
  return (
    state.isFreezeProtectionOn && control.isOn !== false && control.circuitIds.some(isCirculationCircuit)
  );
}

function buildControl(
  circuits: [Circuit, ...Circuit[]],
  role: ControlRole | null,
  isShownByDefault: boolean,
  state: ControllerState,
  settings: CircuitSettings,
): Control {
  const circuitIds = circuits.map((circuit) => circuit.controllerId);
  const controlId = getControlId(circuits);
  const setting = role ? settings.roles?.[role] : settings.controls[controlId];
  const controllerName = [...new Set(circuits.map((circuit) => circuit.controllerName))].join(', ');
  const alias = setting?.alias ?? null;
  const isSetpointSelector = state.hasDualSetpoints && (role === 'poolCirculation' || role === 'spaMode');
  const hasRoleName = role !== null && !isSetpointSelector;
  return {
    controlId,
    circuitIds,
    role,
    category: role ? ROLE_CATEGORIES[role] : getCategory(circuits[0], `${alias ?? ''} ${controllerName}`),
    controllerName,
    alias,
    customName: alias ?? (hasRoleName ? null : controllerName),
    isOn: isAnyCircuitOn(circuits),
    isDelayed: circuits.some((circuit) => circuit.isDelayed),
    showOnDashboard: setting?.showOnDashboard ?? isShownByDefault,
    showOnWatch: setting?.showOnWatch ?? role !== null,
  };
}

function isForMissingBody(circuit: Circuit, state: ControllerState): boolean {
  return isBodyFunction(circuit.function) && !findBody(state, circuit.function);
}

function getCategory(circuit: Circuit, names: string): ControlCategory {
  if (circuit.function !== 'generic' && circuit.function !== 'other') {
    return circuit.function;
  }
  if (circuit.isCleaner || hasAnyWord(names, CLEANER_WORDS)) {
    return 'cleaner';
  }
  if (isLightName(names) || hasAnyWord(names, LIGHT_WORDS)) {
    return 'light';
  }
  return hasAnyWord(names, WATER_FEATURE_WORDS) ? 'waterFeature' : 'generic';
}
