import type { Formatters } from '@/lib/Formatters';
import type { Translate } from '@/lib/i18n';
import type { Period } from '@shared/domain/history/historyPeriod';
import type { TimeInterval } from '@shared/domain/time/timeInterval';
import { DAY_MS, floorToDay } from '@shared/domain/time/timeUnits';
import { fromWallClockMs } from '@shared/domain/time/wallClockTime';

/** "Monday, May 12", "Jun 8 – 14" or "June 2026". A day or a week of another year than today's names its year. */
export function formatPeriod(period: Period, todayMs: number, formatters: Formatters): string {
  const start = fromWallClockMs(period.startMs);
  switch (period.kind) {
    case 'day':
      return capitalize(
        formatters.formatWallClockDate(
          start,
          isSameYear(period.startMs, todayMs) ? 'longDay' : 'longDayWithYear',
        ),
      );
    case 'week':
      return formatDays(period, todayMs, formatters);
    case 'month':
      return capitalize(formatters.formatWallClockDate(start, 'monthYear'));
  }
}

/** "Jun 1 – 7", or "Jun 14 after 3:12 PM" for the rest of a day that was read before it ended. */
export function formatUnreadRange(
  range: TimeInterval,
  todayMs: number,
  formatters: Formatters,
  t: Translate,
): string {
  const isRestOfDay = range.endMs - range.startMs < DAY_MS;
  const date = formatDays(range, todayMs, formatters);
  return isRestOfDay
    ? t('history:missing.restOfDay', {
        date,
        time: formatters.formatWallClockTime(fromWallClockMs(range.startMs)),
      })
    : date;
}

/** Hermes has no Intl.DateTimeFormat.formatRange. */
function formatDays({ startMs, endMs }: TimeInterval, todayMs: number, formatters: Formatters): string {
  const lastDayMs = endMs - DAY_MS;
  const first = fromWallClockMs(startMs);
  const last = fromWallClockMs(lastDayMs);
  const lastText = formatters.formatWallClockDate(
    last,
    isSameYear(lastDayMs, todayMs) ? 'monthDay' : 'withYear',
  );
  if (floorToDay(startMs) === lastDayMs) {
    return lastText;
  }
  return first.month === last.month
    ? lastText.replace(/\d+/, `${first.day} – ${last.day}`)
    : `${formatters.formatWallClockDate(first, 'monthDay')} – ${lastText}`;
}

function isSameYear(firstMs: number, secondMs: number): boolean {
  return fromWallClockMs(firstMs).year === fromWallClockMs(secondMs).year;
}

/** French and Spanish write weekdays and months in lower case. */
function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
