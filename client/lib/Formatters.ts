import type { Language } from '@shared/domain/language';
import type { DeviceLocale } from '@/services/Platform';
import { WEEKDAYS, type Weekday } from '@shared/domain/schedules/schedule';
import { MINUTE_MS, MINUTES_PER_DAY } from '@shared/domain/time/timeUnits';
import { toWallClockMs, type WallClockTime } from '@shared/domain/time/wallClockTime';
import type { Translate } from './i18n';

const MINUTES_PER_HOUR = 60;
const MONDAY_UTC_MS = Date.UTC(2024, 0, 1);
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

const DATE_OPTIONS = {
  /** "Jun 11" */
  monthDay: { month: 'short', day: 'numeric' },
  /** "Fri, Jun 11" */
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** "Jun 11, 2027" */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** "Friday, Jun 11" */
  longDay: { weekday: 'long', month: 'short', day: 'numeric' },
  /** "Friday, Jun 11, 2027" */
  longDayWithYear: { weekday: 'long', year: 'numeric', month: 'short', day: 'numeric' },
  /** "June 2027" */
  monthYear: { year: 'numeric', month: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_OPTIONS;

/** Formats values for one language and one set of device settings. An `epochMs` is shown in the device's time zone. */
export class Formatters {
  /** A BCP 47 tag: the app's language, with the device's region when the device uses that language. */
  readonly locale: string;
  readonly uses24HourClock: boolean;
  readonly decimalSeparator: '.' | ',';
  /** Empty when the device has no currency. */
  readonly currencySymbol: string;
  /** The seven weekdays, starting with the device's first day of the week. */
  readonly weekdays: Weekday[];
  /** Constructing an Intl object is slow on Hermes. */
  private readonly dateTimeFormats = new Map<string, Intl.DateTimeFormat>();
  private readonly numberFormat: Intl.NumberFormat;
  private readonly currencyFormat: Intl.NumberFormat;
  private readonly timeZone: string;

  constructor(
    language: Language,
    device: DeviceLocale,
    private readonly t: Translate,
  ) {
    this.locale = device.languageTags.find((tag) => tag.split('-')[0] === language) ?? language;
    this.timeZone = device.timeZone;
    this.numberFormat = new Intl.NumberFormat(this.locale);
    this.currencyFormat = new Intl.NumberFormat(
      this.locale,
      device.currencyCode
        ? { style: 'currency', currency: device.currencyCode }
        : { minimumFractionDigits: 2, maximumFractionDigits: 2 },
    );
    this.decimalSeparator = this.formatNumber(0.5).includes(',') ? ',' : '.';
    this.currencySymbol = this.formatCurrency(1)
      .replace(/\d([.,]\d+)?/, '')
      .trim();
    this.uses24HourClock =
      device.uses24HourClock ?? !this.getFormat({ hour: 'numeric' }, 'UTC').resolvedOptions().hour12;
    // device.firstWeekday counts from Sunday (1), and WEEKDAYS starts on Monday (2).
    const firstIndex = ((device.firstWeekday ?? 2) + 5) % 7;
    this.weekdays = [...WEEKDAYS.slice(firstIndex), ...WEEKDAYS.slice(0, firstIndex)];
  }

  formatTime(epochMs: number): string {
    return this.formatClock(epochMs, this.timeZone, { minute: '2-digit' });
  }

  formatTimeWithSeconds(epochMs: number): string {
    return this.formatClock(epochMs, this.timeZone, { minute: '2-digit', second: '2-digit' });
  }

  formatDate(epochMs: number, style: DateStyle): string {
    return this.getFormat(DATE_OPTIONS[style], this.timeZone).format(epochMs);
  }

  /** Returns the time, preceded by the date unless `epochMs` is on the same day as `nowMs`. */
  formatTimestamp(epochMs: number, nowMs: number): string {
    const time = this.formatTime(epochMs);
    const isToday = this.formatDate(epochMs, 'withYear') === this.formatDate(nowMs, 'withYear');
    return isToday ? time : this.t('dateAndTime', { date: this.formatDate(epochMs, 'monthDay'), time });
  }

  formatMinuteOfDay(minuteOfDay: number): string {
    return this.formatClock(minuteOfDay * MINUTE_MS, 'UTC', { minute: '2-digit' });
  }

  /** "6 PM" or "18 h". */
  formatHour(hour: number): string {
    return this.formatClock(hour * MINUTES_PER_HOUR * MINUTE_MS, 'UTC', {});
  }

  formatWallClockTime(time: WallClockTime): string {
    return this.formatMinuteOfDay(time.hour * MINUTES_PER_HOUR + time.minute);
  }

  formatWallClockDate(time: WallClockTime, style: DateStyle): string {
    return this.getFormat(DATE_OPTIONS[style], 'UTC').format(toWallClockMs(time));
  }

  formatWeekday(weekday: Weekday, width: 'narrow' | 'short' | 'long'): string {
    const dayMs = MONDAY_UTC_MS + WEEKDAYS.indexOf(weekday) * MINUTES_PER_DAY * MINUTE_MS;
    return this.getFormat({ weekday: width }, 'UTC').format(dayMs);
  }

  /** Returns the two largest units: "1 hour 30 minutes", or "1 h 30 min" for `width` 'short'. */
  formatDuration(totalMinutes: number, width: 'short' | 'long' = 'long'): string {
    const parts = splitDuration(totalMinutes).slice(0, 2);
    return parts.map(({ unit, count }) => this.t(`duration.${width}.${unit}`, { count })).join(' ');
  }

  /** Like `formatDuration` in its short width, but never counts days: "56 h 10 min". */
  formatHours(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const hoursText = this.t('duration.short.hours', { count: hours });
    const minutesText = this.t('duration.short.minutes', { count: minutes });
    if (hours === 0) {
      return minutesText;
    }
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  /** Returns the largest unit: "2 minutes ago", or "just now" below a minute. */
  formatAge(ageMs: number): string {
    const [{ unit, count }] = splitDuration(Math.max(0, Math.floor(ageMs / MINUTE_MS)));
    return count === 0
      ? this.t('age.justNow')
      : this.t('age.past', { duration: this.t(`duration.long.${unit}`, { count }) });
  }

  formatNumber(value: number): string {
    return this.numberFormat.format(value);
  }

  /** `amount` is in the device's currency. */
  formatCurrency(amount: number): string {
    return this.currencyFormat.format(amount);
  }

  /** `degrees` is a whole number in the display unit. */
  formatTemperature(degrees: number): string {
    return `${degrees < 0 ? MINUS_SIGN : ''}${Math.abs(degrees)}°`;
  }

  private formatClock(epochMs: number, timeZone: string, options: Intl.DateTimeFormatOptions): string {
    const hourCycle = this.uses24HourClock ? 'h23' : 'h12';
    const text = this.getFormat({ hour: 'numeric', hourCycle, ...options }, timeZone).format(epochMs);
    // A line must not break between the digits and "PM".
    return text.replaceAll(' ', NO_BREAK_SPACE);
  }

  private getFormat(options: Intl.DateTimeFormatOptions, timeZone: string): Intl.DateTimeFormat {
    const key = JSON.stringify([options, timeZone]);
    const format =
      this.dateTimeFormats.get(key) ?? new Intl.DateTimeFormat(this.locale, { ...options, timeZone });
    this.dateTimeFormats.set(key, format);
    return format;
  }
}

interface DurationPart {
  unit: 'days' | 'hours' | 'minutes';
  count: number;
}

/** Lists the non-zero parts, largest first. Exactly one day stays "24 hours". */
function splitDuration(totalMinutes: number): [DurationPart, ...DurationPart[]] {
  const dayCount = totalMinutes > MINUTES_PER_DAY ? Math.floor(totalMinutes / MINUTES_PER_DAY) : 0;
  const remainingMinutes = totalMinutes - dayCount * MINUTES_PER_DAY;
  const parts: DurationPart[] = [
    { unit: 'days', count: dayCount },
    { unit: 'hours', count: Math.floor(remainingMinutes / MINUTES_PER_HOUR) },
    { unit: 'minutes', count: remainingMinutes % MINUTES_PER_HOUR },
  ];
  const [largestPart = { unit: 'minutes', count: 0 }, ...otherParts] = parts.filter(({ count }) => count > 0);
  return [largestPart, ...otherParts];
}
