import { Formatters } from '@/lib/Formatters';
import { createI18n } from '@/lib/i18n';
import { describeDays, describeNextStart, describeTimes, joinParts } from '@/lib/scheduleText';

const { t } = createI18n();
const formatters = new Formatters(
  'en',
  { languageTags: ['en-US'], timeZone: 'UTC', uses24HourClock: null, firstWeekday: 1 },
  t,
);

it.each([
  [['Mon', 'Tue', 'Wed', 'Thu', 'Fri'], 'Weekdays'],
  [['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'], 'Mon – Sat'],
  [['Mon', 'Tue', 'Wed', 'Sun'], 'Sun – Wed'],
  [['Mon', 'Tue', 'Wed', 'Fri'], 'Mon, Tue, Wed, Fri'],
  [['Fri', 'Sat'], 'Fri, Sat'],
  [[], ''],
])('describes the days %j as "%s" in a week that starts on Sunday', (days, expected) => {
  expect(describeDays(days, t, formatters)).toBe(expected);
});

it('joins parts on one line when they fit', () => {
  expect(joinParts(['9:00 – 11:00', false, 'Mon'], 18)).toBe('9:00 – 11:00 · Mon');
});

it('gives each part its own line when they do not fit', () => {
  expect(joinParts(['9:00 – 11:00', 'Mon, Wed'], 18)).toBe('9:00 – 11:00\nMon, Wed');
});

it.each([
  [8 * 60, 17 * 60, '8 AM – 5 PM'],
  [9 * 60, 11 * 60 + 30, '9 – 11:30 AM'],
  [9 * 60, 12 * 60, '9 AM – 12 PM'],
  [22 * 60, 21 * 60, '10 PM – 9 PM (+1)'],
  [8 * 60, 8 * 60, '24 hours from 8:00 AM'],
])('shortens the minutes %i to %i to "%s"', (startMinute, endMinute, expected) => {
  const text = describeTimes({ startMinute, endMinute }, t, formatters, 'short');

  expect(text.replace(/\s/g, ' ')).toBe(expected);
});

it.each([
  ['Sat', '8 AM'],
  ['Mon', 'Mon'],
  ['Fri', 'Fri'],
])('on a Friday evening, describes the next start of a morning run on %s as "%s"', (weekday, expected) => {
  const schedule = { days: [weekday], startMinute: 8 * 60, endMinute: 17 * 60 };

  const text = describeNextStart(schedule, Date.UTC(2026, 6, 10, 18, 42), formatters);

  expect(text.replace(/\s/g, ' ')).toBe(expected);
});
