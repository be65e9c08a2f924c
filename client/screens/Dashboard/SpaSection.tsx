import { applyPendingCommands } from '@shared/domain/command';
import { Button, type ButtonAction } from '@/components/Button';
import { SpaReadinessCard } from '@/components/SpaReadinessCard';
import { SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCanControl, useConnection } from '@/hooks/useConnection';
import type { NamedControl } from '@/hooks/useControls';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useServices } from '@/hooks/useServices';
import { useSpaSequence } from '@/hooks/useSpaSequence';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { ControllerState } from '@shared/domain/controllerState';
import type { Spa } from '@shared/domain/spa/spa';
import { canHeatSpa, getWarmUpTarget, type SpaSequenceKind } from '@shared/domain/spa/spaSequence';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ReadyNotificationOffer } from './ReadyNotificationOffer';

interface SpaSectionProps {
  state: ControllerState;
  spa: Spa;
  spaMode: NamedControl;
}

/** The buttons that run the 'warmUp' and 'finish' sequences, and the spa's readiness while `spaMode` is on. */
export function SpaSection({ state, spa, spaMode }: SpaSectionProps): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const { stores } = useServices();
  const formatTemperature = useTemperatureFormatter();
  const isUnreachable = useIsUnreachable();
  const canControl = useCanControl();
  const { running, isDelayed, startSequence } = useSpaSequence(spaMode);
  const hasHeatOverride = useStore(stores.spaHeatOverride, ({ override }) => override?.isApplied === true);
  const targetTemp = useConnection(({ pendingCommands }) =>
    getWarmUpTarget(applyPendingCommands(spa, pendingCommands), state),
  );
  useAnnouncement(running?.text);

  const buildAction = (kind: SpaSequenceKind, title: string): ButtonAction => ({
    title: running?.kind === kind ? running.text : title,
    isLoading: running?.kind === kind,
    isDisabled: !canControl,
    onPress: () => startSequence(kind),
  });
  const warmUp = buildAction('warmUp', t('spa:warmUp', { temperature: formatTemperature(targetTemp) }));
  const finishButton = (
    <Button variant="text" style={styles.finish} {...buildAction('finish', t('spa:finish'))} />
  );
  const canWarm = canHeatSpa(spa) && (isDelayed || (!running && (!spaMode.isOn || spa.heatMode === 'off')));
  const isWarmUpOffered = running?.kind === 'warmUp' || canWarm;
  // With the spa off, "Done" still has to restore a heat mode that a warm-up changed.
  const isFinishOffered = running?.kind === 'finish' || isDelayed || (!running && hasHeatOverride);
  if (isUnreachable) {
    return null;
  }
  return (
    <>
      {isWarmUpOffered ? <Button variant="tinted" tone="heat" icon="material:fire" {...warmUp} /> : null}
      {spaMode.isOn ? (
        <SpaReadinessCard
          spa={spa}
          spaMode={spaMode}
          controllerUnit={state.controllerUnits}
          onPress={() => navigation.navigate('BodyDetail', { body: 'spa' })}
        />
      ) : (
        isFinishOffered && finishButton
      )}
      {spaMode.isOn ? <ReadyNotificationOffer /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  finish: { minHeight: SIZES.touchTarget + SPACING.xs },
});
