import type { ControlChange } from '@shared/domain/schedules/upcomingChanges';
import { DAY_MS, floorToDay } from '@shared/domain/time/timeUnits';
import { fromWallClockMs, getWeekday } from '@shared/domain/time/wallClockTime';
import type { Formatters } from './Formatters';
import type { Translate } from './i18n';

export interface ChangeTextContext {
  controllerMs: number;
  formatters: Formatters;
  t: Translate;
}

/** "On until 11:00 PM" or "Next at 8:00 AM", with the weekday when the time alone would name an earlier moment. */
export function getTileCaption(
  change: ControlChange,
  { controllerMs, formatters, t }: ChangeTextContext,
): string {
  const changeTime = fromWallClockMs(change.atMs);
  const time = formatters.formatWallClockTime(changeTime);
  if (change.atMs - controllerMs < DAY_MS) {
    return t(change.isOn ? 'timing:nextAt' : 'timing:onUntil', { time });
  }
  const day = formatters.formatWeekday(getWeekday(changeTime), 'short');
  return t(change.isOn ? 'timing:nextOnDay' : 'timing:onUntilDay', { day, time });
}

/** "Today 11:00 PM", "Tomorrow 8:00 AM" or "Mon, Jul 13, 9:00 AM". */
export function formatChangeTime(atMs: number, { controllerMs, formatters, t }: ChangeTextContext): string {
  const changeTime = fromWallClockMs(atMs);
  const time = formatters.formatWallClockTime(changeTime);
  const dayCount = (floorToDay(atMs) - floorToDay(controllerMs)) / DAY_MS;
  if (dayCount <= 1) {
    return t(dayCount === 0 ? 'timing:today' : 'timing:tomorrow', { time });
  }
  return t('timing:onDate', { date: formatters.formatWallClockDate(changeTime, 'withWeekday'), time });
}
