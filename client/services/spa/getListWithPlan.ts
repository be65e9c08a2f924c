import type { Stores } from '@/stores/createStores';
import type { ScheduleList } from '@shared/domain/schedules/schedule';
import { includePlanRun } from '@shared/domain/spa/spaPlan';

/** Returns the schedule list for forecasts, in which the plan's record has its date. */
export function getListWithPlan({ schedules, spaPlan }: Stores): ScheduleList | null {
  const { list } = schedules.getState();
  return list && includePlanRun(list, spaPlan.getState().plan);
}
