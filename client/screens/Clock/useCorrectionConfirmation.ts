import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { changeOffsetZone, getDriftMs } from '@shared/domain/time/clockOffset';
import { getSyncTime, isLargeCorrection, toMinuteCount } from '@shared/domain/time/clockSync';
import { getZoneCityName } from '@shared/domain/time/clockZone';

/** Returns a function that asks before a sync to `timeZone` moves the clock far. It resolves with true to go on. */
export function useCorrectionConfirmation(): (timeZone: string) => Promise<boolean> {
  const t = useTranslate();
  const formatters = useFormatters();
  const confirm = useConfirm();
  const { clock } = useServices();
  return async (timeZone) => {
    const driftMs = getDriftMs(Date.now(), changeOffsetZone(clock.getOffset(), timeZone));
    if (!isLargeCorrection(driftMs)) {
      return true;
    }
    return confirm({
      title: t('clock:correction.title', { duration: formatters.formatDuration(toMinuteCount(driftMs)) }),
      message: t('clock:correction.message', {
        time: formatters.formatWallClockTime(getSyncTime(Date.now(), timeZone)),
        zone: getZoneCityName(timeZone),
      }),
      confirmLabel: t('clock:correction.confirm'),
    });
  };
}
