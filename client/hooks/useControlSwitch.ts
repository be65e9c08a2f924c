import { playToggleHaptic } from '@/lib/haptics';
import type { PendingCommand } from '@shared/domain/command';
import { isProtectingFromFreeze, type Control } from '@shared/domain/control';
import { useConfirm } from './useConfirm';
import { useCanControl, useConnection } from './useConnection';
import type { NamedControl } from './useControls';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

type PendingStatus = 'turningOn' | 'turningOff' | 'waitingOn' | 'waitingOff';

export interface ControlSwitch {
  /** The value that the controller last reported. */
  isOn: boolean;
  isPending: boolean;
  isDisabled: boolean;
  /** "On", "Off", "Turning on…", "Turning off…" or "Waiting". */
  statusText: string;
  /** Reverses the pending value, or else the reported one. Asks before it stops freeze protection. */
  toggle(): void;
}

export function useControlSwitch(control: NamedControl): ControlSwitch {
  const t = useTranslate();
  const confirm = useConfirm();
  const { commands, stores } = useServices();
  const canControl = useCanControl();
  // The selection is a string, so a command for another control does not render this one.
  const pendingStatus = useConnection(({ pendingCommands }) => getPendingStatus(control, pendingCommands));
  const isRequestedOn = pendingStatus ? ['turningOn', 'waitingOn'].includes(pendingStatus) : control.isOn;

  const toggle = async (): Promise<void> => {
    const { state } = stores.stateCache.getState();
    const stopsFreezeProtection = isRequestedOn && state !== null && isProtectingFromFreeze(control, state);
    const isAllowed =
      !stopsFreezeProtection ||
      (await confirm({
        title: t('freezeConfirmation.title', { name: control.name }),
        message: t('freezeConfirmation.message'),
        confirmLabel: t('freezeConfirmation.confirm'),
        isDestructive: true,
      }));
    if (isAllowed) {
      playToggleHaptic();
      await commands.switchControl(control, !isRequestedOn);
    }
  };

  const isWaiting = control.isDelayed || pendingStatus === 'waitingOn' || pendingStatus === 'waitingOff';
  const pendingText = t(isRequestedOn ? 'switch.turningOn' : 'switch.turningOff');
  const activeText = pendingStatus ? pendingText : t(control.isOn ? 'switch.on' : 'switch.off');
  return {
    isOn: control.isOn,
    isPending: pendingStatus !== null,
    isDisabled: !canControl,
    statusText: isWaiting ? t('switch.waiting') : activeText,
    toggle: () => void toggle(),
  };
}

function getPendingStatus(control: Control, pendingCommands: PendingCommand[]): PendingStatus | null {
  for (const { command, stage } of pendingCommands) {
    if (command.type === 'setCircuit' && control.circuitIds.includes(command.circuitId)) {
      return `${stage === 'delayed' ? 'waiting' : 'turning'}${command.isOn ? 'On' : 'Off'}`;
    }
  }
  return null;
}
