import { Banner } from '@/components/Banner';
import { StatusCard, type StatusCardContent } from '@/components/StatusCard';
import { useCanControl } from '@/hooks/useConnection';
import { useControllerTime } from '@/hooks/useControllerTime';
import { useEggTimer } from '@/hooks/useEggTimer';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { formatPlanMoment, formatPlanTime, formatRunTimes } from '@/lib/spaPlanText';
import { getDurationMinutes } from '@shared/domain/schedules/scheduleRuns';
import type { SpaPlan, SpaPlanStatus } from '@shared/domain/spa/spaPlan';
import { getPlanEndMs } from '@shared/domain/spa/spaPlanning';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

const PLAN_ICON = 'material:calendar-clock';
const WARNING = { icon: 'alert-triangle', tone: 'danger' } as const;

type RunContent = Omit<StatusCardContent, 'title'>;

interface SpaPlanCardProps {
  plan: SpaPlan;
  status: SpaPlanStatus;
}

/** Shows what is known about the plan until its start, and cancels it. */
export function SpaPlanCard({ plan, status }: SpaPlanCardProps): ReactElement | null {
  const t = useTranslate();
  const formatters = useFormatters();
  const { spaPlan, stores } = useServices();
  const canControl = useCanControl();
  const controllerMs = useControllerTime();
  const { isDeleting } = useStore(stores.spaPlanActivity);
  const runContent = useRunContent(plan);
  if (status === 'started' || (isDeleting && controllerMs >= plan.startMs)) {
    return null;
  }
  const momentMs = status === 'discarded' ? plan.startMs : plan.readyMs;
  const when = formatPlanMoment(momentMs, { controllerMs, formatters, t });
  const title = t(`spaPlan:card.${status}`, { when });
  if (status === 'missing') {
    return (
      <Banner
        isAnnounced
        tone="danger"
        icon="alert-circle"
        title={title}
        message={t('spaPlan:card.missingDetail', { when })}
        action={{ title: t('actions.close'), onPress: () => spaPlan.dismissPlan() }}
      />
    );
  }
  const content: RunContent =
    status === 'planned'
      ? runContent
      : { icon: PLAN_ICON, tone: 'neutral', subtitle: t(`spaPlan:card.${status}Detail`, { when }) };
  return (
    <StatusCard
      title={title}
      {...content}
      action={{
        title: t('actions.cancel'),
        'aria-label': t('spaPlan:card.cancel'),
        isLoading: isDeleting,
        // The next connection would complete a pending plan, so that one can be cancelled offline.
        isDisabled: !canControl && status !== 'pending',
        onPress: () => void spaPlan.cancelPlan(),
      }}
    />
  );
}

/** The spa's present egg timer ends the run, and someone may have changed it since the plan was made. */
function useRunContent({ definition, startMs, readyMs }: SpaPlan): RunContent {
  const t = useTranslate();
  const formatters = useFormatters();
  const { clock } = useServices();
  const eggTimer = useEggTimer(definition.circuitId) ?? getDurationMinutes(definition);
  const endMs = getPlanEndMs(startMs, eggTimer, clock.getOffset());
  if (endMs === null) {
    const start = formatPlanTime(startMs, formatters);
    return { ...WARNING, subtitle: t('spaPlan:card.endlessTimer', { start }) };
  }
  const times = formatRunTimes(startMs, endMs, formatters);
  return endMs <= readyMs
    ? { ...WARNING, subtitle: t('spaPlan:card.timerTooShort', times) }
    : { icon: PLAN_ICON, tone: 'heat', subtitle: t('spaPlan:card.times', times) };
}
