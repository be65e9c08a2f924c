import { Button } from '@/components/Button';
import { SpaReadinessCard } from '@/components/SpaReadinessCard';
import { SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCanControl } from '@/hooks/useConnection';
import type { NamedControl } from '@/hooks/useControls';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useServices } from '@/hooks/useServices';
import { useSpaPlan } from '@/hooks/useSpaPlan';
import { useSpaSequence } from '@/hooks/useSpaSequence';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { ControllerState } from '@shared/domain/controllerState';
import type { Spa } from '@shared/domain/spa/spa';
import { canHeatSpa } from '@shared/domain/spa/spaSequence';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ReadyNotificationOffer } from './ReadyNotificationOffer';
import { SpaActions } from './spa/SpaActions';
import { SpaPlanCard } from './spa/SpaPlanCard';

interface SpaSectionProps {
  state: ControllerState;
  spa: Spa;
  spaMode: NamedControl;
}

/** "Warm the spa" and "Later", the plan, and the spa's readiness while `spaMode` is on. */
export function SpaSection({ state, spa, spaMode }: SpaSectionProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { stores } = useServices();
  const isReachable = !useIsUnreachable();
  const canControl = useCanControl();
  const currentPlan = useSpaPlan();
  const { running, isDelayed, finishSpa } = useSpaSequence(spaMode);
  const hasHeatOverride = useStore(stores.spaHeatOverride, ({ override }) => override?.isApplied === true);
  useAnnouncement(running?.text);

  const isSpaOn = spaMode.isOn === true;
  const warmingText = running?.kind === 'warmUp' ? running.text : null;
  const finishingText = running?.kind === 'finish' ? running.text : null;
  const isWarmUpOffered = isDelayed || (!finishingText && (!isSpaOn || spa.heatMode === 'off'));
  // With the spa off, "Done" still has to restore a heat mode that a warm-up changed.
  const isFinishOffered = finishingText !== null || isDelayed || (!running && hasHeatOverride);
  return (
    <>
      <SpaActions
        spa={spa}
        state={state}
        isSpaOn={isSpaOn}
        isOffered={isReachable && canHeatSpa(spa) && isWarmUpOffered}
        runningText={warmingText}
      />
      {isReachable && isSpaOn && (
        <>
          <SpaReadinessCard
            hasTimerPicker
            spa={spa}
            spaMode={spaMode}
            controllerUnit={state.controllerUnits}
            onPress={() => navigation.navigate('BodyDetail', { body: 'spa' })}
          />
          <ReadyNotificationOffer />
        </>
      )}
      {currentPlan && <SpaPlanCard {...currentPlan} />}
      {isReachable && !isSpaOn && isFinishOffered && (
        <Button
          variant="text"
          style={styles.finish}
          title={finishingText ?? t('spa:finish')}
          isLoading={finishingText !== null}
          isDisabled={!canControl}
          onPress={finishSpa}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  finish: { minHeight: SIZES.touchTarget + SPACING.xs },
});
