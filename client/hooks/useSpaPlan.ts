import type { ScheduleList } from '@shared/domain/schedules/schedule';
import {
  getPlanStatus,
  includePlanRun,
  SPA_PLAN_DRAFT_ID,
  type SpaPlan,
  type SpaPlanStatus,
} from '@shared/domain/spa/spaPlan';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useControllerTime } from './useControllerTime';
import { useServices } from './useServices';

/** Returns null without a plan. */
export function useSpaPlan(): { plan: SpaPlan; status: SpaPlanStatus } | null {
  const { stores } = useServices();
  const { plan } = useStore(stores.spaPlan);
  const { isCreating } = useStore(stores.spaPlanActivity);
  const { pendingCreate } = useStore(stores.scheduleRecovery);
  const controllerMs = useControllerTime();
  const isPending = isCreating || pendingCreate?.draftId === SPA_PLAN_DRAFT_ID;
  return plan && { plan, status: getPlanStatus(plan, isPending, controllerMs) };
}

/** Returns the schedule list for forecasts, in which the plan's record has its date. */
export function useListWithPlan(): ScheduleList | null {
  const { stores } = useServices();
  const { list } = useStore(stores.schedules);
  const { plan } = useStore(stores.spaPlan);
  return useMemo(() => list && includePlanRun(list, plan), [list, plan]);
}
