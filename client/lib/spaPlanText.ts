import type { SpaPlanRefusal } from '@shared/domain/spa/spaPlanning';
import { DAY_MS, floorToDay } from '@shared/domain/time/timeUnits';
import { fromWallClockMs, getWeekdayAt } from '@shared/domain/time/wallClockTime';
import type { ChangeTextContext } from './changeText';
import type { Formatters } from './Formatters';
import type { Translate } from './i18n';

const HALF_DAY_MS = DAY_MS / 2;

export function formatPlanTime(wallClockMs: number, formatters: Formatters): string {
  return formatters.formatWallClockTime(fromWallClockMs(wallClockMs));
}

/** "today 7:30 PM" or "Sat 7:30 PM". */
export function formatPlanMoment(
  wallClockMs: number,
  { controllerMs, formatters, t }: ChangeTextContext,
): string {
  const time = formatPlanTime(wallClockMs, formatters);
  return floorToDay(wallClockMs) === floorToDay(controllerMs)
    ? t('spaPlan:card.today', { time })
    : t('spaPlan:card.onDay', { day: formatters.formatWeekday(getWeekdayAt(wallClockMs), 'short'), time });
}

export function describeRefusal(refusal: SpaPlanRefusal, formatters: Formatters, t: Translate): string {
  switch (refusal.cause) {
    case 'startTooSoon':
      return t('spaPlan:refusal.startTooSoon', { time: formatPlanTime(refusal.startMs, formatters) });
    case 'overlap':
      return t('spaPlan:refusal.overlap', {
        start: formatPlanTime(refusal.interval.startMs, formatters),
        end: formatPlanTime(refusal.interval.endMs, formatters),
      });
    default:
      return t(`spaPlan:refusal.${refusal.cause}`);
  }
}

/** Omits an "AM" or "PM" that both times share, so that they fit on one line below the ready time. */
export function formatRunTimes(
  startMs: number,
  endMs: number,
  formatters: Formatters,
): { start: string; end: string } {
  const isSameHalfDay = Math.floor(startMs / HALF_DAY_MS) === Math.floor(endMs / HALF_DAY_MS);
  const formatTime = (wallClockMs: number): string => {
    const time = formatPlanTime(wallClockMs, formatters);
    return isSameHalfDay ? time.replace(/\D+$/, '') : time;
  };
  return { start: formatTime(startMs), end: formatTime(endMs) };
}
