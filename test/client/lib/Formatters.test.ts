import { HOUR_MS } from '@shared/domain/time/timeUnits';
import { Formatters } from '@/lib/Formatters';
import { createI18n } from '@/lib/i18n';

const EVENING_MS = Date.parse('2026-07-10T18:42:00-07:00');

function createFormatters(language = 'en', deviceSettings = {}) {
  const i18n = createI18n();
  i18n.changeLanguage(language);
  const device = {
    languageTags: ['en-US'],
    timeZone: 'America/Phoenix',
    uses24HourClock: null,
    firstWeekday: null,
  };
  return new Formatters(language, { ...device, ...deviceSettings }, i18n.t);
}

it('formats a time in the zone of the device', () => {
  expect(createFormatters().formatTime(EVENING_MS)).toMatch(/^6:42\sPM$/);
});

it('keeps a time on one line', () => {
  expect(createFormatters().formatTime(EVENING_MS)).not.toContain(' ');
});

it("follows the device's 24-hour setting", () => {
  expect(createFormatters('en', { uses24HourClock: true }).formatMinuteOfDay(5)).toBe('00:05');
});

it('follows the language when the device has no 24-hour setting', () => {
  expect(createFormatters('fr').formatMinuteOfDay(19 * 60)).toBe('19:00');
});

it("uses the device's region for its own language", () => {
  const formatters = createFormatters('en', { languageTags: ['fr-FR', 'en-GB'] });

  expect(formatters.formatDate(EVENING_MS, 'withYear')).toBe('10 Jul 2026');
});

it('omits the date from a timestamp of today', () => {
  expect(createFormatters().formatTimestamp(EVENING_MS, EVENING_MS + 5 * HOUR_MS)).toMatch(/^6:42\sPM$/);
});

it('adds the date to a timestamp after midnight', () => {
  expect(createFormatters().formatTimestamp(EVENING_MS, EVENING_MS + 6 * HOUR_MS)).toMatch(
    /^Jul 10, 6:42\sPM$/,
  );
});

it('formats a wall-clock date without applying a time zone', () => {
  const time = { year: 2027, month: 6, day: 11, hour: 0, minute: 5, second: 0 };

  expect(createFormatters().formatWallClockDate(time, 'withWeekday')).toBe('Fri, Jun 11');
});

it.each([
  [1, 'Sun Mon Tue Wed Thu Fri Sat'],
  [2, 'Mon Tue Wed Thu Fri Sat Sun'],
  [7, 'Sat Sun Mon Tue Wed Thu Fri'],
  [null, 'Mon Tue Wed Thu Fri Sat Sun'],
])('orders the weekdays for firstWeekday %s', (firstWeekday, expected) => {
  expect(createFormatters('en', { firstWeekday }).weekdays.join(' ')).toBe(expected);
});

it('names a weekday in the language', () => {
  expect(createFormatters('es').formatWeekday('Wed', 'long')).toBe('miércoles');
});

it.each([
  [0, '0 minutes'],
  [1, '1 minute'],
  [90, '1 hour 30 minutes'],
  [1_440, '24 hours'],
  [3_005, '2 days 2 hours'],
])('formats a duration of %i minutes', (minutes, expected) => {
  expect(createFormatters().formatDuration(minutes)).toBe(expected);
});

it('applies the French plural rule to zero', () => {
  expect(createFormatters('fr').formatDuration(0)).toBe('0 minute');
});

it.each([
  [-5_000, 'just now'],
  [59_000, 'just now'],
  [150_000, '2 minutes ago'],
  [2.9 * HOUR_MS, '2 hours ago'],
])('formats an age of %i ms', (ageMs, expected) => {
  expect(createFormatters().formatAge(ageMs)).toBe(expected);
});

it('signs a temperature below zero', () => {
  expect(createFormatters().formatTemperature(-3)).toBe('−3°');
});

it.each([
  [0, '0 min'],
  [72, '1 h 12 min'],
  [3_360, '56 h'],
])('formats %i minutes in hours', (minutes, expectedText) => {
  expect(createFormatters().formatHours(minutes).replace(/\s/g, ' ')).toBe(expectedText);
});

it.each([
  ['EUR', '4,50 €'],
  [null, '4,50'],
])('formats an amount in the currency %s', (currencyCode, expectedText) => {
  const formatters = createFormatters('fr', { languageTags: ['fr-FR'], currencyCode });

  expect(formatters.formatCurrency(4.5).replace(/\s/g, ' ')).toBe(expectedText);
});
