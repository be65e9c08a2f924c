import { isHeatEnabled } from '../bodyActivity';
import type { CircuitSettings } from '../circuits/circuitSettings';
import type { CircuitStarts } from '../circuits/circuitStarts';
import { buildControls, type Control } from '../circuits/control';
import { mayBeDelayed } from '../circuits/delays';
import { applyPendingCommands, type Command, type PendingCommand } from '../command';
import { findBody, findCircuit, type Body, type ControllerState } from '../controllerState';
import type { ReminderKind } from './reminder';

/** The equipment that a reminder kind stands for on one controller. */
export interface ReminderStatus {
  kind: ReminderKind;
  /** The Spa Mode control for 'spaHeat' and 'spaMode'; the Spa jets control for 'spaJets'. */
  control: Control;
  /** For 'spaHeat', the body whose heat mode also decides `isOn`; otherwise null. */
  heatedBody: Body | null;
  /** 'spaHeat' is on while Spa Mode is on with heat enabled, whether or not the burner is running. Null: unknown. */
  isOn: boolean | null;
  mayBeDelayed: boolean;
  /** The longest time for which the controller lets a manual run last; null without a limit. */
  eggTimerMinutes: number | null;
  /** Epoch milliseconds from which that egg timer counts, or null when the app has not watched the whole run. */
  startedAt: number | null;
  isFreezeProtectionOn: boolean;
}

/** Omits the kinds whose equipment the controller lacks. */
export function listReminderStatuses(
  state: ControllerState,
  settings: CircuitSettings,
  starts: CircuitStarts = {},
): ReminderStatus[] {
  const controls = buildControls(state, settings);
  const spaMode = controls.find((control) => control.role === 'spaMode');
  const spaJets = controls.find((control) => control.role === 'spaJets');
  const spa = findBody(state, 'spa');
  const hasSpaHeat = spa?.supportedHeatModes.some((heatMode) => heatMode !== 'off');
  const buildStatus = (kind: ReminderKind, control: Control, heatedBody: Body | null): ReminderStatus => ({
    kind,
    control,
    heatedBody,
    isOn: control.isOn && (!heatedBody || isHeatEnabled(heatedBody)),
    mayBeDelayed: control.circuitIds.some((circuitId) => mayBeDelayed(state, circuitId)),
    eggTimerMinutes: getMaximum(control.circuitIds.map((id) => findCircuit(state, id)?.eggTimerMinutes)),
    startedAt: getMaximum(control.circuitIds.map((id) => starts[id])),
    isFreezeProtectionOn: state.isFreezeProtectionOn,
  });
  return [
    ...(spaMode && spa && hasSpaHeat ? [buildStatus('spaHeat', spaMode, spa)] : []),
    ...(spaMode ? [buildStatus('spaMode', spaMode, null)] : []),
    ...(spaJets ? [buildStatus('spaJets', spaJets, null)] : []),
  ];
}

export function isCommandForReminder(command: Command, { control, heatedBody }: ReminderStatus): boolean {
  return command.type === 'setCircuit'
    ? control.circuitIds.includes(command.circuitId)
    : command.type === 'setHeatMode' && command.body === heatedBody?.kind;
}

/** True when the equipment will be on once `command` and the other `pendingCommands` have taken effect. */
export function isCommandStartingRun(
  command: Command,
  status: ReminderStatus,
  pendingCommands: PendingCommand[],
): boolean {
  if (!isCommandForReminder(command, status) || (command.type === 'setCircuit' && !command.isOn)) {
    return false;
  }
  const { control, heatedBody } = status;
  const commands: PendingCommand[] = [...pendingCommands, { command, stage: 'queued' }];
  const requestedStates = commands.flatMap((pending) =>
    pending.command.type === 'setCircuit' && isCommandForReminder(pending.command, status)
      ? [pending.command.isOn]
      : [],
  );
  const willCircuitBeOn = requestedStates.at(-1) ?? control.isOn === true;
  return willCircuitBeOn && (!heatedBody || applyPendingCommands(heatedBody, commands).heatMode !== 'off');
}

/** Returns null when one of `values` is missing. */
function getMaximum(values: (number | null | undefined)[]): number | null {
  const maximum = Math.max(...values.map((value) => value ?? Infinity));
  return Number.isFinite(maximum) ? maximum : null;
}
