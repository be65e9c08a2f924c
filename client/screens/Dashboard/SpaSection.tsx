import { applyPendingCommands } from '@shared/domain/command';
import { Banner } from '@/components/Banner';
import { Button, type ButtonAction } from '@/components/Button';
import { SpaReadinessCard } from '@/components/SpaReadinessCard';
import { SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConnection } from '@/hooks/useConnection';
import type { NamedControl } from '@/hooks/useControls';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useServices } from '@/hooks/useServices';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { ControllerState } from '@shared/domain/controllerState';
import type { Spa } from '@shared/domain/spa/spa';
import { canHeatSpa, getWarmUpTarget, type SpaSequenceKind } from '@shared/domain/spa/spaSequence';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useSpaSequence } from './useSpaSequence';

interface SpaSectionProps {
  state: ControllerState;
  spa: Spa;
  spaMode: NamedControl;
}

/** The buttons that run the 'warmUp' and 'finish' sequences, and the spa's readiness while `spaMode` is on. */
export function SpaSection({ state, spa, spaMode }: SpaSectionProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { spaSequence, stores } = useServices();
  const formatTemperature = useTemperatureFormatter();
  const isUnreachable = useIsUnreachable();
  const { running, failure, canRun, run } = useSpaSequence(spaMode);
  const hasHeatOverride = useStore(stores.spaHeatOverride, ({ override }) => override?.isApplied === true);
  const targetTemp = useConnection(({ pendingCommands }) =>
    getWarmUpTarget(applyPendingCommands(spa, pendingCommands), state),
  );
  useAnnouncement(running?.text);

  const buildAction = (kind: SpaSequenceKind, title: string): ButtonAction => ({
    title: running?.kind === kind ? running.text : title,
    isLoading: running?.kind === kind,
    isDisabled: !canRun,
    onPress: () => run(kind),
  });
  const warmUp = buildAction('warmUp', t('spa:warmUp', { temperature: formatTemperature(targetTemp) }));
  const finishButton = (
    <Button variant="text" style={styles.finish} {...buildAction('finish', t('spa:finish'))} />
  );
  const isWarmUpOffered = running
    ? running.kind === 'warmUp'
    : canHeatSpa(spa) && (!spaMode.isOn || spa.heatMode === 'off');
  // With the spa off, "Done" still has to restore a heat mode that a warm-up changed.
  const isFinishOffered = running ? running.kind === 'finish' : hasHeatOverride;
  return (
    <>
      {failure ? (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-circle"
          title={t(`spa:failed.${failure.step.name}`, { name: spaMode.name })}
          message={t(`errors:${failure.errorCode}`)}
          action={{ title: t('actions.close'), onPress: () => spaSequence.dismissFailure() }}
        />
      ) : null}
      {isUnreachable ? null : (
        <>
          {isWarmUpOffered ? <Button variant="tinted" tone="heat" icon="material:fire" {...warmUp} /> : null}
          {spaMode.isOn ? (
            <SpaReadinessCard
              spa={spa}
              controllerUnit={state.controllerUnits}
              onPress={() => navigation.navigate('BodyDetail', { body: 'spa' })}
            >
              {finishButton}
            </SpaReadinessCard>
          ) : (
            isFinishOffered && finishButton
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  finish: { minHeight: SIZES.touchTarget + SPACING.xs },
});
