import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import type { ControllerState } from '@shared/domain/controllerState';
import { getDurationMinutes } from '@shared/domain/schedules/scheduleRuns';
import { isLongSpaRun } from '@shared/domain/schedules/scheduleTimes';
import { toScheduleRequest, type ScheduleFormValues } from './scheduleForm';

/** Returns a function that asks before an unusually long spa run is saved. It resolves with true to save. */
export function useLongRunConfirmation(
  state: ControllerState,
): (values: ScheduleFormValues) => Promise<boolean> {
  const t = useTranslate();
  const formatters = useFormatters();
  const confirm = useConfirm();
  return async (values) => {
    const { definition } = toScheduleRequest(values, state.controllerUnits);
    if (!isLongSpaRun(definition, state)) {
      return true;
    }
    return confirm({
      title: t('schedules:longRunConfirmation.title', {
        duration: formatters.formatDuration(getDurationMinutes(definition)),
      }),
      message: t('schedules:longRunConfirmation.message', {
        start: formatters.formatMinuteOfDay(definition.startMinute),
        end: formatters.formatMinuteOfDay(definition.endMinute),
      }),
      confirmLabel: t('schedules:longRunConfirmation.confirm'),
      cancelLabel: t('schedules:discardConfirmation.cancel'),
    });
  };
}
