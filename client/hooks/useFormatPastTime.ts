import { toZonedWallClockMs } from '@shared/domain/time/clockZone';
import { DAY_MS, floorToDay } from '@shared/domain/time/timeUnits';
import { getWeekdayAt } from '@shared/domain/time/wallClockTime';
import { useStore } from 'zustand';
import { useCurrentMinute } from './useControllerTime';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

/** From a week on, a weekday would name the wrong day. */
const MAX_WEEKDAY_AGE_DAYS = 6;

/** Returns a function that gives "Today 5:00 PM", "Yesterday 9:40 PM", "Monday 9:40 PM" or "Jul 3, 9:40 PM". */
export function useFormatPastTime(): (epochMs: number) => string {
  const t = useTranslate();
  const formatters = useFormatters();
  const nowMs = useCurrentMinute();
  const timeZone = useStore(useServices().stores.locale, ({ device }) => device.timeZone);
  return (epochMs) => {
    const time = formatters.formatTime(epochMs);
    const dayMs = floorToDay(toZonedWallClockMs(epochMs, timeZone));
    const dayCount = (floorToDay(toZonedWallClockMs(nowMs, timeZone)) - dayMs) / DAY_MS;
    if (dayCount < 0 || dayCount > MAX_WEEKDAY_AGE_DAYS) {
      return formatters.formatTimestamp(epochMs, nowMs);
    }
    return dayCount <= 1
      ? t(dayCount === 0 ? 'timing:today' : 'timing:yesterday', { time })
      : t('timing:onWeekday', { day: formatters.formatWeekday(getWeekdayAt(dayMs), 'long'), time });
  };
}
