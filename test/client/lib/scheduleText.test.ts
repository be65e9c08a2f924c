import { Formatters } from '@/lib/Formatters';
import { createI18n } from '@/lib/i18n';
import { describeDays, joinParts } from '@/lib/scheduleText';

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
