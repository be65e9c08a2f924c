import { playToggleHaptic } from '@/lib/haptics';
import type { WriteRecords } from '@/stores/writesStore';
import { isPausedForSpa } from '@shared/domain/circuits/circulation';
import type { Control } from '@shared/domain/circuits/control';
import { mayBeDelayed } from '@shared/domain/circuits/delays';
import type { PendingCommand } from '@shared/domain/command';
import { isCommand } from '@shared/domain/writes/action';
import { useStore } from 'zustand';
import { useCanControl, useConnection } from './useConnection';
import type { NamedControl } from './useControls';
import { useFreezeConfirmation } from './useFreezeConfirmation';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

type PendingStatus = 'turningOn' | 'turningOff' | 'waitingOn' | 'waitingOff';

export interface ControlSwitch {
  /** The value that the controller last reported. False when it is unknown, which `statusText` says. */
  isOn: boolean;
  isPending: boolean;
  isDisabled: boolean;
  /** Such as "On", "Turning off…" or "Waiting". */
  statusText: string;
  /** Reverses the pending value, or else the reported one. Asks before it stops freeze protection. */
  toggle(): void;
}

/** `caption` replaces a plain "On" or "Off" in `statusText`. */
export function useControlSwitch(control: NamedControl, caption?: string): ControlSwitch {
  const t = useTranslate();
  const confirmSwitchOff = useFreezeConfirmation();
  const { commands, stores } = useServices();
  const canControl = useCanControl();
  // Each selection is a primitive, so a command for another control does not render this one.
  const commandStatus = useConnection(({ pendingCommands }) => getPendingStatus(control, pendingCommands));
  const isDelayed = useStore(
    stores.stateCache,
    ({ state }) => state !== null && control.circuitIds.some((circuitId) => mayBeDelayed(state, circuitId)),
  );
  const delayStatus = useStore(stores.writes, ({ records }) =>
    canControl && isDelayed ? getPendingStatus(control, listUnknownAsDelayed(records)) : null,
  );
  const pendingStatus = commandStatus ?? delayStatus;
  const isPaused = useStore(
    stores.stateCache,
    ({ state }) => state !== null && isPausedForSpa(control, state),
  );

  const toggle = async (): Promise<void> => {
    // A delay that the app did not start counts as a start, so that a tap switches off.
    const isRequestedOn = pendingStatus
      ? ['turningOn', 'waitingOn'].includes(pendingStatus)
      : control.isOn === true || control.isDelayed;
    if (!isRequestedOn || (await confirmSwitchOff(control))) {
      playToggleHaptic();
      await commands.switchControl(control, !isRequestedOn);
    }
  };

  const getStatusText = (): string => {
    if (control.isDelayed || pendingStatus === 'waitingOn' || pendingStatus === 'waitingOff') {
      return t('switch.waiting');
    }
    if (pendingStatus) {
      return t(`switch.${pendingStatus}`);
    }
    if (control.isOn === null) {
      return t('switch.unknown');
    }
    return isPaused ? t('switch.pausedForSpa') : (caption ?? t(control.isOn ? 'switch.on' : 'switch.off'));
  };

  return {
    isOn: control.isOn === true,
    isPending: pendingStatus !== null,
    isDisabled: !canControl,
    statusText: getStatusText(),
    toggle: () => void toggle(),
  };
}

/** No status says in which direction a delay ends. The app's unconfirmed write does, also after a relaunch. */
function listUnknownAsDelayed(records: WriteRecords): PendingCommand[] {
  return Object.values(records).flatMap(({ write, status }) =>
    status === 'unknown' && isCommand(write) ? [{ command: write, stage: 'delayed' as const }] : [],
  );
}

function getPendingStatus(control: Control, pendingCommands: PendingCommand[]): PendingStatus | null {
  for (const { command, stage } of pendingCommands) {
    if (command.type === 'setCircuit' && control.circuitIds.includes(command.circuitId)) {
      return `${stage === 'delayed' ? 'waiting' : 'turning'}${command.isOn ? 'On' : 'Off'}`;
    }
  }
  return null;
}
