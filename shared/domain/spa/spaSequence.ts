import type { CircuitSettings } from '../circuits/circuitSettings';
import { assignRoles } from '../circuits/controlRoles';
import { mayBeDelayed } from '../circuits/delays';
import type { EggTimer } from '../circuits/eggTimer';
import { applyPendingCommands, type PendingCommand } from '../command';
import { findCircuit, type Body, type ControllerState, type HeatMode } from '../controllerState';
import { clampTarget } from '../target';
import type { QueuedWrite } from '../writes/action';
import { findSpa, type Spa } from './spa';

export type SpaSequenceKind = 'warmUp' | 'finish';

export interface SpaStep {
  name:
    | 'setEggTimer'
    | 'setTarget'
    | 'enableHeat'
    | 'startSpa'
    | 'stopSpa'
    | 'restoreHeat'
    | 'stopJets'
    | 'stopCircuit';
  write: QueuedWrite;
}

export interface SpaSequenceInput {
  state: ControllerState;
  settings: CircuitSettings;
  pendingCommands: PendingCommand[];
  /** The mode to which a warm-up changed the spa from Off, or null when the mode is the owner's. */
  enabledHeatMode: HeatMode | null;
}

/** What the owner has chosen for this warm-up. The controller keeps its own value for an absent field. */
export interface WarmUpChoices {
  eggTimer?: EggTimer;
  /** In controller units. */
  targetTemp?: number;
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

/** Spa Mode comes last, so that the spa never runs with another timer, target or heat mode than the requested one. */
export function planWarmUp(
  input: SpaSequenceInput,
  { eggTimer, targetTemp: chosenTarget }: WarmUpChoices = {},
): SpaStep[] {
  const spa = findSpa(input.state);
  if (!spa) {
    return [];
  }
  const { circuitId } = spa;
  const steps: SpaStep[] = [];
  if (eggTimer !== undefined) {
    steps.push({ name: 'setEggTimer', write: { type: 'setEggTimer', circuitId, eggTimer } });
  }
  const requestedSpa = applyPendingCommands(spa, input.pendingCommands);
  const targetTemp = chosenTarget ?? getWarmUpTarget(requestedSpa, input.state);
  if (spa.targetTemp !== targetTemp || requestedSpa.targetTemp !== targetTemp) {
    const unit = input.state.controllerUnits;
    steps.push({ name: 'setTarget', write: { type: 'setTarget', body: 'spa', targetTemp, unit } });
  }
  const heatMode = findWarmUpHeatMode(spa);
  if (requestedSpa.heatMode === 'off' && heatMode) {
    steps.push({ name: 'enableHeat', write: { type: 'setHeatMode', body: 'spa', heatMode } });
  }
  return [...steps, ...planSwitch('startSpa', circuitId, true, input)];
}

/** Spa Mode comes first, because that one write stops the heater. With `keepsSpaMode`, only the heat mode can. */
export function planFinish(input: SpaSequenceInput, keepsSpaMode = false): SpaStep[] {
  const spa = findSpa(input.state);
  if (!spa) {
    return [];
  }
  const jets = assignRoles(input.state, input.settings).spaJets;
  return [
    ...(keepsSpaMode ? planHeatOff(spa, input) : planSpaStop(spa, input)),
    ...jets.flatMap(({ controllerId }) => planSwitch('stopJets', controllerId, false, input)),
  ];
}

/** When `circuitIds` includes Spa Mode, the spa ends first, in the order of `planFinish`. */
export function planSwitchOff(input: SpaSequenceInput, circuitIds: number[]): SpaStep[] {
  const spa = findSpa(input.state);
  const spaSteps = spa && circuitIds.includes(spa.circuitId) ? planSpaStop(spa, input) : [];
  const otherIds = [...new Set(circuitIds)].filter((circuitId) => circuitId !== spa?.circuitId);
  return [
    ...spaSteps,
    ...otherIds.flatMap((circuitId) => planSwitch('stopCircuit', circuitId, false, input)),
  ];
}

/** Sets the heat mode back to Off only when a warm-up has changed it. */
function planSpaStop(spa: Spa, input: SpaSequenceInput): SpaStep[] {
  const { heatMode } = applyPendingCommands(spa, input.pendingCommands);
  const isOverridden =
    input.enabledHeatMode !== null && (heatMode === null || heatMode === input.enabledHeatMode);
  return [
    ...planSwitch('stopSpa', spa.circuitId, false, input),
    ...(isOverridden ? planHeatOff(spa, input) : []),
  ];
}

function planHeatOff(spa: Spa, { pendingCommands }: SpaSequenceInput): SpaStep[] {
  return applyPendingCommands(spa, pendingCommands).heatMode === 'off'
    ? []
    : [{ name: 'restoreHeat', write: { type: 'setHeatMode', body: 'spa', heatMode: 'off' } }];
}

/** Returns no step when the circuit is at `isOn`, and neither a pending command nor a delay can change that. */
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
  const mayChange = isReversalPending || mayBeDelayed(state, circuitId);
  const isNeeded = mayChange || findCircuit(state, circuitId)?.isOn !== isOn;
  return isNeeded ? [{ name, write: { type: 'setCircuit', circuitId, isOn } }] : [];
}

export function findWarmUpHeatMode(spa: Spa): HeatMode | undefined {
  return WARM_UP_HEAT_MODES.find((heatMode) => spa.supportedHeatModes.includes(heatMode));
}
