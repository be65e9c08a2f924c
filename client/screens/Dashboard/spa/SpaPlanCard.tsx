import { StatusCard, type StatusCardContent } from '@/components/StatusCard';
import { useCanControl } from '@/hooks/useConnection';
import { useControllerTime } from '@/hooks/useControllerTime';
import { useEggTimer } from '@/hooks/useEggTimer';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/hooks/useTranslate';
import { formatPlanMoment, formatPlanTime } from '@/lib/spaPlanText';
import { getDurationMinutes } from '@shared/domain/schedules/scheduleRuns';
import type { SpaPlan, SpaPlanStatus } from '@shared/domain/spa/spaPlan';
import { getPlanEndMs } from '@shared/domain/spa/spaPlanning';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

const PLAN_ICON = 'material:calendar-clock';

interface SpaPlanCardProps {
  plan: SpaPlan;
  status: SpaPlanStatus;
}

/** Shows what is known about the plan until its start, and cancels it. */
export function SpaPlanCard({ plan, status }: SpaPlanCardProps): ReactElement | null {
  const t = useTranslate();
  const { spaPlan, stores } = useServices();
  const canControl = useCanControl();
  const controllerMs = useControllerTime();
  const { isDeleting } = useStore(stores.spaPlanActivity);
  const content = usePlanContent(plan, status);
  const isHidden = status === 'started' || (isDeleting && controllerMs >= plan.startMs);
  useAnnouncement(isHidden || status === 'planned' ? null : content.title);
  if (isHidden) {
    return null;
  }
  const cancelAction = {
    title: t('actions.cancel'),
    'aria-label': t('spaPlan:card.cancel'),
    isLoading: isDeleting,
    // A pending plan would be completed by the next connection, so it can be cancelled without one.
    isDisabled: !canControl && status !== 'pending',
    onPress: () => void spaPlan.cancelPlan(),
  };
  const closeAction = { title: t('actions.close'), onPress: () => spaPlan.dismissPlan() };
  return <StatusCard {...content} action={status === 'missing' ? closeAction : cancelAction} />;
}

function usePlanContent(plan: SpaPlan, status: SpaPlanStatus): StatusCardContent {
  const t = useTranslate();
  const formatters = useFormatters();
  const { clock } = useServices();
  const controllerMs = useControllerTime();
  const eggTimer = useEggTimer(plan.definition.circuitId) ?? getDurationMinutes(plan.definition);
  const formatMoment = (wallClockMs: number): string =>
    formatPlanMoment(wallClockMs, { controllerMs, formatters, t });
  const when = formatMoment(status === 'discarded' ? plan.startMs : plan.readyMs);
  if (status !== 'planned' && status !== 'started') {
    return {
      icon: status === 'missing' ? 'alert-triangle' : PLAN_ICON,
      tone: status === 'missing' ? 'danger' : 'neutral',
      title: t(`spaPlan:card.${status}`),
      subtitle: t(`spaPlan:card.${status}Detail`, { when }),
    };
  }
  const title = t('spaPlan:card.planned', { when });
  const start = formatPlanTime(plan.startMs, formatters);
  const endMs = getPlanEndMs(plan.startMs, eggTimer, clock.getOffset());
  if (endMs === null) {
    return {
      icon: 'alert-triangle',
      tone: 'danger',
      title,
      subtitle: t('spaPlan:card.endlessTimer', { start }),
    };
  }
  const times = { start, end: formatPlanTime(endMs, formatters) };
  return endMs <= plan.readyMs
    ? { icon: 'alert-triangle', tone: 'danger', title, subtitle: t('spaPlan:card.timerTooShort', times) }
    : { icon: PLAN_ICON, tone: 'heat', title, subtitle: t('spaPlan:card.times', times) };
}
