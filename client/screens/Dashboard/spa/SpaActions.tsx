import { SPACING } from '@/constants/theme';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useCanControl, useConnection } from '@/hooks/useConnection';
import { useEggTimer } from '@/hooks/useEggTimer';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { useWarmUpEstimate } from '@/hooks/useWarmUpEstimate';
import { playToggleHaptic } from '@/lib/haptics';
import { applyPendingCommands } from '@shared/domain/command';
import type { ControllerState } from '@shared/domain/controllerState';
import type { Spa } from '@shared/domain/spa/spa';
import { hasRunOnce } from '@shared/domain/spa/spaPlanning';
import { getWarmUpTarget, type WarmUpChoices } from '@shared/domain/spa/spaSequence';
import {
  getWarmUpQuestions,
  type WarmUpQuestions,
  type WarmUpSituation,
} from '@shared/domain/spa/warmUpQuestions';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PlanSheet } from './PlanSheet';
import { LaterButton, WarmUpButton } from './SpaButtons';
import { WarmUpSheet } from './WarmUpSheet';

/** An estimate above twice this is rounded to it. */
const DURATION_STEP_MINUTES = 5;

interface SpaActionsProps {
  spa: Spa;
  state: ControllerState;
  isSpaOn: boolean;
  /** False hides the buttons, and leaves an open sheet with what the owner has entered. */
  isOffered: boolean;
  /** The step of a warm-up in progress, such as "Turning on the heat…". */
  runningText: string | null;
}

/** "Warm the spa" and "Later", with their sheets. */
export function SpaActions({ spa, state, isSpaOn, isOffered, runningText }: SpaActionsProps): ReactElement {
  const t = useTranslate();
  const { spaSequence, schedules, stores } = useServices();
  const canControl = useCanControl();
  const canPlan = useAdapterCapability('runsScheduleHeatOnController') && hasRunOnce(state);
  const [openQuestions, setOpenQuestions] = useState<WarmUpQuestions | null>(null);
  const [isPlanOpen, setIsPlanOpen] = useState(false);
  const targetTemp = useConnection(({ pendingCommands }) =>
    getWarmUpTarget(applyPendingCommands(spa, pendingCommands), state),
  );
  const situation: WarmUpSituation = {
    targetTemp,
    estimate: useWarmUpEstimate({ targetTemp }),
    eggTimer: useEggTimer(spa.circuitId),
    isTimerAccepted: useStore(stores.spaTimer, ({ isAccepted }) => isAccepted),
    isSpaOn,
  };
  const questions = getWarmUpQuestions(situation);
  const { title, subtitle } = useButtonTexts(situation, questions);

  const warmSpa = (choices?: WarmUpChoices): void => {
    setOpenQuestions(null);
    playToggleHaptic();
    void spaSequence.warmSpa(choices);
  };
  const askQuestions = (): void => {
    // The sheet counts the free slots, and njsPC announces no change.
    void schedules.refresh();
    setOpenQuestions(questions);
  };
  const hasQuestion = questions.isTargetBelowWater || questions.timerProblem !== null;
  return (
    <>
      {isOffered && (
        <View style={styles.row}>
          <WarmUpButton
            title={runningText ?? title}
            subtitle={runningText ? undefined : subtitle}
            isLoading={runningText !== null}
            isDisabled={!canControl}
            onPress={() => (hasQuestion ? askQuestions() : warmSpa())}
          />
          {canPlan && !isSpaOn && !runningText && (
            <LaterButton
              title={t('spaPlan:later')}
              isDisabled={!canControl}
              onPress={() => setIsPlanOpen(true)}
            />
          )}
        </View>
      )}
      {openQuestions && (
        <WarmUpSheet
          spa={spa}
          state={state}
          questions={openQuestions}
          onWarm={warmSpa}
          onClose={() => setOpenQuestions(null)}
        />
      )}
      {isPlanOpen && <PlanSheet spa={spa} state={state} onClose={() => setIsPlanOpen(false)} />}
    </>
  );
}

function useButtonTexts(
  { targetTemp, estimate: { minutes }, eggTimer, isSpaOn }: WarmUpSituation,
  { isTargetBelowWater, timerProblem }: WarmUpQuestions,
): { title: string; subtitle: string } {
  const t = useTranslate();
  const formatters = useFormatters();
  const temperature = useTemperatureFormatter()(targetTemp);
  if (isTargetBelowWater) {
    return {
      title: t('warmUp:button.withoutTarget'),
      subtitle: t('warmUp:button.targetBelowWater', { temperature }),
    };
  }
  const parts = [
    minutes
      ? t('warmUp:button.duration', { duration: formatters.formatDuration(roundMinutes(minutes), 'short') })
      : t(minutes === 0 ? 'warmUp:button.alreadyWarm' : 'warmUp:button.noDuration'),
  ];
  if (typeof eggTimer === 'number' && timerProblem !== 'tooLong' && !isSpaOn) {
    parts.push(t('warmUp:button.offAfter', { duration: formatters.formatDuration(eggTimer, 'short') }));
  }
  return { title: t('spa:warmUp', { temperature }), subtitle: parts.join(' · ') };
}

function roundMinutes(minutes: number): number {
  return minutes > 2 * DURATION_STEP_MINUTES
    ? Math.round(minutes / DURATION_STEP_MINUTES) * DURATION_STEP_MINUTES
    : minutes;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
