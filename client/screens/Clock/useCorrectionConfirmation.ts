import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { toControllerWallClockMs } from '@shared/domain/time/clockOffset';
import { isLargeCorrection, toMinuteCount } from '@shared/domain/time/clockSync';
import { getZoneCityName } from '@shared/domain/time/clockZone';
import { toWallClockMs, type WallClockTime } from '@shared/domain/time/wallClockTime';

type CorrectionAnswer = 'notNeeded' | 'accepted' | 'declined';

/**
 * Returns a function that reads the clock, and asks before setting `time` would move it far or by an unknown amount.
 * `timeZone` is the zone whose present time that is, or null for a time picked by hand.
 */
export function useCorrectionConfirmation(): (
  time: WallClockTime,
  timeZone: string | null,
) => Promise<CorrectionAnswer> {
  const t = useTranslate();
  const formatters = useFormatters();
  const confirm = useConfirm();
  const { clock, stores } = useServices();
  return async (time, timeZone) => {
    await clock.refresh();
    const { offset } = stores.clock.getState();
    const correctionMs = offset && toWallClockMs(time) - toControllerWallClockMs(Date.now(), offset);
    if (correctionMs !== null && !isLargeCorrection(correctionMs)) {
      return 'notNeeded';
    }
    const isAccepted = await confirm({
      title:
        correctionMs === null
          ? t('clock:correction.unknownTitle')
          : t('clock:correction.title', { duration: formatters.formatDuration(toMinuteCount(correctionMs)) }),
      message: t('clock:correction.message', {
        time: formatters.formatWallClockTime(time),
        detail: timeZone ? getZoneCityName(timeZone) : formatters.formatWallClockDate(time, 'withYear'),
      }),
      confirmLabel: t('clock:correction.confirm'),
    });
    return isAccepted ? 'accepted' : 'declined';
  };
}
