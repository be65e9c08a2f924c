import type { CircuitSettings } from '../circuits/circuitSettings';
import { assignRoles } from '../circuits/controlRoles';
import { applyPendingCommands, type Command, type PendingCommand } from '../command';
import { findCircuit, type Body, type ControllerState, type HeatMode } from '../controllerState';
import { clampTarget } from '../target';
import { findSpa, type Spa } from './spa';

export type SpaSequenceKind = 'warmUp' | 'finish';

export interface SpaStep {
  name: 'lowerTarget' | 'enableHeat' | 'startSpa' | 'stopJets' | 'restoreHeat' | 'stopSpa';
  command: Command;
}

export interface SpaSequenceInput {
  state: ControllerState;
  settings: CircuitSettings;
  pendingCommands: PendingCommand[];
  /** The mode to which a warm-up changed the spa from Off, or null when the mode is the owner's. */
  enabledHeatMode: HeatMode | null;
}

/** In order of preference. An installation without a heater offers only the solar modes. */
const WARM_UP_HEAT_MODES: HeatMode[] = ['heater', 'solarPreferred', 'solar'];

export function canHeatSpa(spa: Spa): boolean {
  return spa.heatMode !== 'off' || findWarmUpHeatMode(spa) !== undefined;
}

/** Returns the spa's target, or the one that replaces it when it is unknown or higher than the app allows. */
export function getWarmUpTarget(spa: Body, state: ControllerState): number {
  return clampTarget(spa, state.controllerUnits);
}

/**
 * Lists the steps that still have to run, in order. Spa Mode is always last: a valve or cool-down delay can postpone
 * its confirmation by minutes, and no other step may wait for that.
 */
export function planSpaSequence(kind: SpaSequenceKind, input: SpaSequenceInput): SpaStep[] {
  const spa = findSpa(input.state);
  if (!spa) {
    return [];
  }
  return kind === 'warmUp' ? planWarmUp(spa, input) : planFinish(spa, input);
}

function planWarmUp(spa: Spa, input: SpaSequenceInput): SpaStep[] {
  const steps: SpaStep[] = [];
  const unit = input.state.controllerUnits;
  const requestedSpa = applyPendingCommands(spa, input.pendingCommands);
  if (spa.targetTemp !== getWarmUpTarget(spa, input.state)) {
    const targetTemp = getWarmUpTarget(requestedSpa, input.state);
    steps.push({ name: 'lowerTarget', command: { type: 'setTarget', body: 'spa', targetTemp, unit } });
  }
  const heatMode = findWarmUpHeatMode(spa);
  if (requestedSpa.heatMode === 'off' && heatMode) {
    steps.push({ name: 'enableHeat', command: { type: 'setHeatMode', body: 'spa', heatMode } });
  }
  return [...steps, ...planSwitch('startSpa', spa.circuitId, true, input)];
}

function planFinish(spa: Spa, input: SpaSequenceInput): SpaStep[] {
  const steps = assignRoles(input.state, input.settings).spaJets.flatMap(({ controllerId }) =>
    planSwitch('stopJets', controllerId, false, input),
  );
  if (applyPendingCommands(spa, input.pendingCommands).heatMode === input.enabledHeatMode) {
    steps.push({ name: 'restoreHeat', command: { type: 'setHeatMode', body: 'spa', heatMode: 'off' } });
  }
  return [...steps, ...planSwitch('stopSpa', spa.circuitId, false, input)];
}

/** Returns no step when the circuit is at `isOn` and no pending command can change that. */
function planSwitch(
  name: SpaStep['name'],
  circuitId: number,
  isOn: boolean,
  { state, pendingCommands }: SpaSequenceInput,
): SpaStep[] {
  const isReversalPending = pendingCommands.some(
    ({ command }) =>
      command.type === 'setCircuit' && command.circuitId === circuitId && command.isOn !== isOn,
  );
  const isNeeded = isReversalPending || findCircuit(state, circuitId)?.isOn !== isOn;
  return isNeeded ? [{ name, command: { type: 'setCircuit', circuitId, isOn } }] : [];
}

function findWarmUpHeatMode(spa: Spa): HeatMode | undefined {
  return WARM_UP_HEAT_MODES.find((heatMode) => spa.supportedHeatModes.includes(heatMode));
}
