import { SPACING, WARM_UP_GRADIENT } from '@/constants/theme';
import { useCanControl, useConnection } from '@/hooks/useConnection';
import type { NamedControl } from '@/hooks/useControls';
import { useEggTimerRecord } from '@/hooks/useEggTimer';
import { useReadinessContent } from '@/hooks/useReadinessContent';
import { useServices } from '@/hooks/useServices';
import { useSpaReadiness } from '@/hooks/useSpaReadiness';
import { useSpaSequence } from '@/hooks/useSpaSequence';
import { useTranslate } from '@/hooks/useTranslate';
import { applyPendingCommands } from '@shared/domain/command';
import type { Spa } from '@shared/domain/spa/spa';
import { isStoppingBeforeReady } from '@shared/domain/spa/spaStop';
import type { TemperatureUnit } from '@shared/domain/temperature';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from './AppText';
import { EggTimerRow } from './EggTimerRow';
import { ProgressBar } from './ProgressBar';
import { StatusCard } from './StatusCard';

interface SpaReadinessCardProps {
  spa: Spa;
  spaMode: NamedControl;
  controllerUnit: TemperatureUnit;
  /** Offers a longer egg timer in the card, on a screen that has no row for it. */
  hasTimerPicker?: boolean;
  onPress?(): void;
}

/** Says when a spa that is on will be ready and when it will stop, and offers "Done". */
export function SpaReadinessCard({
  spa,
  spaMode,
  controllerUnit,
  hasTimerPicker,
  onPress,
}: SpaReadinessCardProps): ReactElement {
  const t = useTranslate();
  const canControl = useCanControl();
  const pendingCommands = useConnection((connection) => connection.pendingCommands);
  const { running, finishSpa } = useSpaSequence(spaMode);
  const isTimerUnconfirmed = useEggTimerRecord(spa.circuitId) !== undefined;
  const readiness = useSpaReadiness();
  const { stop } = useStore(useServices().stores.spaReadiness);
  const content = useReadinessContent({
    readiness,
    stop,
    spa: applyPendingCommands(spa, pendingCommands),
    controllerUnit,
  });

  const finishingText = running?.kind === 'finish' ? running.text : null;
  const earlyStop = readiness && isStoppingBeforeReady(readiness, stop) ? stop : null;
  const notes = [
    earlyStop && t(`spaReady:note.${earlyStop.cause}`),
    readiness?.phase === 'estimating' && t('spaReady:note.noRate'),
    isTimerUnconfirmed && t('warmUp:eggTimer.notConfirmed'),
  ].filter((text) => typeof text === 'string');
  return (
    <StatusCard
      {...content}
      subtitle={finishingText ?? content.subtitle}
      onPress={onPress}
      action={{
        title: t('spaReady:done'),
        'aria-label': finishingText ?? t('spa:finish'),
        isLoading: finishingText !== null,
        isDisabled: !canControl,
        onPress: finishSpa,
      }}
    >
      {readiness && 'progress' in readiness ? (
        <ProgressBar
          label={t('spaReady:progressLabel')}
          progress={readiness.progress}
          gradient={WARM_UP_GRADIENT}
        />
      ) : null}
      {notes.map((text) => (
        <AppText key={text} variant="caption" style={styles.note}>
          {text}
        </AppText>
      ))}
      {hasTimerPicker && earlyStop?.cause === 'eggTimer' ? (
        <EggTimerRow circuitId={spa.circuitId} icon="material:timer-outline" tone="heat" />
      ) : null}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, marginTop: -SPACING.xs },
});
