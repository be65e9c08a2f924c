import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { useCanControl } from '@/hooks/useConnection';
import { useControllerTime, useCurrentMinute } from '@/hooks/useControllerTime';
import { useEggTimer } from '@/hooks/useEggTimer';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useSpaPlan } from '@/hooks/useSpaPlan';
import { useTranslate } from '@/hooks/useTranslate';
import { playToggleHaptic } from '@/lib/haptics';
import { describeRefusal, formatPlanTime } from '@/lib/spaPlanText';
import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import type { ControllerState } from '@shared/domain/controllerState';
import type { Spa } from '@shared/domain/spa/spa';
import { START_TOLERANCE_MS } from '@shared/domain/spa/spaPlan';
import { getPlanEndMs, getPlanStartMs, type SpaPlanDraft } from '@shared/domain/spa/spaPlanning';
import { toZonedWallClockMs } from '@shared/domain/time/clockZone';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { PlanChart } from './PlanChart';
import { PlanFields } from './PlanFields';
import { usePlanForm, type PlanForm } from './usePlanForm';

interface PlanSheetProps {
  spa: Spa;
  state: ControllerState;
  onClose(): void;
}

/** "Later": the owner picks when the spa is ready, and the controller starts it. */
export function PlanSheet({ spa, state, onClose }: PlanSheetProps): ReactElement {
  const t = useTranslate();
  const { spaPlan, clock } = useServices();
  const form = usePlanForm(spa, state);
  const obstacle = useObstacleText(form);
  const footnote = useFootnoteText(form, spa);
  const [isSaving, setIsSaving] = useState(false);
  const [errorCode, setErrorCode] = useState<ControllerErrorCode | null>(null);
  const { draft, readyMs, estimate } = form;
  const startMs = draft && getPlanStartMs(draft, clock.getOffset());

  const savePlan = async (planDraft: SpaPlanDraft): Promise<void> => {
    playToggleHaptic();
    setIsSaving(true);
    const result = await spaPlan.createPlan(planDraft);
    setErrorCode(result);
    setIsSaving(false);
    if (result === null) {
      onClose();
    }
  };

  // While it is being saved, the plan's own record and slot would count as obstacles.
  const problem = isSaving ? null : (obstacle ?? (errorCode && t(`errors:${errorCode}`)));
  return (
    <BottomSheet isVisible title={t('spaPlan:sheet.title')} onClose={onClose}>
      <PlanFields form={form} spa={spa} unit={state.controllerUnits} isDisabled={isSaving} />
      {startMs !== null && (
        <PlanChart
          startTemp={estimate.startTemp}
          startMs={startMs}
          readyMs={readyMs}
          endMs={getPlanEndMs(startMs, form.values.eggTimer, clock.getOffset())}
        />
      )}
      {problem ? (
        <Banner
          isAnnounced
          tone={obstacle ? 'heat' : 'danger'}
          icon="alert-circle"
          title={obstacle ? undefined : t('spaPlan:sheet.failed')}
          message={problem}
        />
      ) : (
        draft && <Footnote isCentered>{footnote}</Footnote>
      )}
      <Button
        variant="heat"
        title={t(isSaving ? 'spaPlan:sheet.submitting' : 'spaPlan:sheet.submit')}
        isLoading={isSaving}
        isDisabled={draft === null || obstacle !== null}
        onPress={() => draft && void savePlan(draft)}
      />
    </BottomSheet>
  );
}

/** Returns why the form cannot be saved now, or null. */
function useObstacleText({ refusal }: PlanForm): string | null {
  const t = useTranslate();
  const formatters = useFormatters();
  const canControl = useCanControl();
  const { list } = useStore(useServices().stores.schedules);
  const current = useSpaPlan();
  if (current && current.status !== 'missing') {
    return t('spaPlan:refusal.planExists');
  }
  if (!canControl || !list) {
    return t(canControl ? 'spaPlan:refusal.listUnknown' : 'errors:offline');
  }
  return refusal && describeRefusal(refusal, formatters, t);
}

function useFootnoteText({ values }: PlanForm, spa: Spa): string {
  const t = useTranslate();
  const formatters = useFormatters();
  const controllerMs = useControllerTime();
  const { timeZone } = useStore(useServices().stores.locale, ({ device }) => device);
  const isTimerChanged = useEggTimer(spa.circuitId) !== values.eggTimer;
  const isClockDifferent =
    Math.abs(controllerMs - toZonedWallClockMs(useCurrentMinute(), timeZone)) > START_TOLERANCE_MS;
  return [
    t('spaPlan:sheet.footnote'),
    isTimerChanged && t('spaPlan:sheet.lastingTimer'),
    isClockDifferent &&
      t('spaPlan:sheet.controllerClock', { time: formatPlanTime(controllerMs, formatters) }),
  ]
    .filter(Boolean)
    .join(' ');
}
