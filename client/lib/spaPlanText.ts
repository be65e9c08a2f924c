import type { SpaPlanRefusal } from '@shared/domain/spa/spaPlanning';
import { floorToDay } from '@shared/domain/time/timeUnits';
import { fromWallClockMs, getWeekdayAt } from '@shared/domain/time/wallClockTime';
import type { ChangeTextContext } from './changeText';
import type { Formatters } from './Formatters';
import type { Translate } from './i18n';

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
