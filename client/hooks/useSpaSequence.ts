import { useConfirm } from '@/hooks/useConfirm';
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
  /** Asks before it stops freeze protection and, when that is declined, offers to stop only the jets and the heat. */
  finishSpa(): void;
}

export function useSpaSequence(spaMode: NamedControl): SpaSequence {
  const t = useTranslate();
  const { spaSequence, stores } = useServices();
  const confirm = useConfirm();
  const confirmSwitchOff = useFreezeConfirmation();
  const { running } = useStore(stores.spaSequence);
  const isDelayed = useStore(
    stores.stateCache,
    ({ state }) => state !== null && spaMode.circuitIds.some((circuitId) => mayBeDelayed(state, circuitId)),
  );
  const isStepDelayed = useConnection(({ pendingCommands }) =>
    pendingCommands.some(({ command, stage }) => stage === 'delayed' && command === running?.step.write),
  );

  const confirmPartialFinish = async (): Promise<boolean> => {
    const stepNames = spaSequence.listPartialFinishSteps().map(({ name }) => name);
    const heatSubject = stepNames.includes('stopJets') ? 'both' : 'heat';
    return (
      stepNames.length > 0 &&
      confirm({
        title: t(`warmUp:freeze.title.${stepNames.includes('restoreHeat') ? heatSubject : 'jets'}`),
        message: t('warmUp:freeze.message', { name: spaMode.name }),
        confirmLabel: t('freezeConfirmation.confirm'),
      })
    );
  };

  const finishSpa = async (): Promise<void> => {
    const keepsSpaMode = !(await confirmSwitchOff(spaMode));
    if (!keepsSpaMode || (await confirmPartialFinish())) {
      playToggleHaptic();
      await spaSequence.finishSpa({ keepsSpaMode });
    }
  };

  return {
    running: running && {
      kind: running.kind,
      text: t(`spa:running.${isStepDelayed ? 'delayed' : running.step.name}`, { name: spaMode.name }),
    },
    isDelayed,
    finishSpa: () => void finishSpa(),
  };
}
