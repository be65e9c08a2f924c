import { useConnection } from '@/hooks/useConnection';
import type { NamedControl } from '@/hooks/useControls';
import { useFreezeConfirmation } from '@/hooks/useFreezeConfirmation';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { playToggleHaptic } from '@/lib/haptics';
import { mayBeDelayed } from '@shared/domain/circuits/delays';
import type { SpaSequenceKind } from '@shared/domain/spa/spaSequence';
import { useStore } from 'zustand';

export interface SpaSequence {
  /** The run in progress, with a text such as "Turning on the heat…". */
  running: { kind: SpaSequenceKind; text: string } | null;
  /** A delay can end in either direction, so both sequences are offered during one. */
  isDelayed: boolean;
  /** Asks before it stops freeze protection. */
  startSequence(kind: SpaSequenceKind): void;
}

export function useSpaSequence(spaMode: NamedControl): SpaSequence {
  const t = useTranslate();
  const { spaSequence, stores } = useServices();
  const confirmSwitchOff = useFreezeConfirmation();
  const { running } = useStore(stores.spaSequence);
  const isDelayed = useStore(
    stores.stateCache,
    ({ state }) => state !== null && spaMode.circuitIds.some((circuitId) => mayBeDelayed(state, circuitId)),
  );
  const isStepDelayed = useConnection(({ pendingCommands }) =>
    pendingCommands.some(({ command, stage }) => stage === 'delayed' && command === running?.step.write),
  );

  const startSequence = async (kind: SpaSequenceKind): Promise<void> => {
    if (kind === 'warmUp' || (await confirmSwitchOff(spaMode))) {
      playToggleHaptic();
      await (kind === 'warmUp' ? spaSequence.warmSpa() : spaSequence.finishSpa());
    }
  };

  return {
    running: running && {
      kind: running.kind,
      text: t(`spa:running.${isStepDelayed ? 'delayed' : running.step.name}`, { name: spaMode.name }),
    },
    isDelayed,
    startSequence: (kind) => void startSequence(kind),
  };
}
