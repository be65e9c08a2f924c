import { useCanControl, useConnection } from '@/hooks/useConnection';
import type { NamedControl } from '@/hooks/useControls';
import { useFreezeConfirmation } from '@/hooks/useFreezeConfirmation';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { playErrorHaptic, playToggleHaptic } from '@/lib/haptics';
import type { SpaSequenceState } from '@/stores/spaSequenceStore';
import type { SpaSequenceKind } from '@shared/domain/spa/spaSequence';
import { useStore } from 'zustand';

export interface SpaSequence {
  /** The run in progress, with a text such as "Turning on the heat…". */
  running: { kind: SpaSequenceKind; text: string } | null;
  failure: SpaSequenceState['failure'];
  canRun: boolean;
  /** Asks before it stops freeze protection. */
  run(kind: SpaSequenceKind): void;
}

export function useSpaSequence(spaMode: NamedControl): SpaSequence {
  const t = useTranslate();
  const { spaSequence, stores } = useServices();
  const canControl = useCanControl();
  const confirmSwitchOff = useFreezeConfirmation();
  const { running, failure } = useStore(stores.spaSequence);
  const isDelayed = useConnection(({ pendingCommands }) =>
    pendingCommands.some(({ command, stage }) => stage === 'delayed' && command === running?.step.command),
  );

  const run = async (kind: SpaSequenceKind): Promise<void> => {
    if (kind === 'warmUp' || (await confirmSwitchOff(spaMode))) {
      playToggleHaptic();
      await spaSequence.runSequence(kind);
      if (stores.spaSequence.getState().failure) {
        playErrorHaptic();
      }
    }
  };

  return {
    running: running && {
      kind: running.kind,
      text: t(`spa:running.${isDelayed ? 'delayed' : running.step.name}`, { name: spaMode.name }),
    },
    failure,
    canRun: canControl && !running,
    run: (kind) => void run(kind),
  };
}
