import type { NamedControl } from '@/hooks/useControls';
import { findCircuitControl } from '@shared/domain/circuits/control';
import {
  UNKNOWN_CIRCUIT_ID,
  type Schedule,
  type ScheduleDefinition,
  type ScheduleList,
  type Weekday,
} from '@shared/domain/schedules/schedule';
import { findDayPreset } from '@shared/domain/schedules/scheduleDays';
import { endsOnNextDay, listOccurrences } from '@shared/domain/schedules/scheduleRuns';
import { countEggTimers } from '@shared/domain/schedules/scheduleSlots';
import { DAY_MS, WEEK_MS } from '@shared/domain/time/timeUnits';
import { getWeekdayAt } from '@shared/domain/time/wallClockTime';
import type { Formatters } from './Formatters';
import type { Translate } from './i18n';

/** From this many consecutive days on, a range is shorter than a list. */
const MIN_RANGE_DAY_COUNT = 4;

const NOON_MINUTE = 12 * 60;

/** Matches the " PM" or " p. m." that ends a time on a 12-hour clock. */
const DAY_PERIOD_PATTERN = /\s[ap]\.?\s?m\.?$/i;

/** Appends a one-based index when several circuits have the same name. */
export function getScheduledCircuitName(circuitId: number, controls: NamedControl[], t: Translate): string {
  const control = findCircuitControl(controls, circuitId);
  if (!control) {
    return circuitId === UNKNOWN_CIRCUIT_ID
      ? t('schedules:unreportedCircuit')
      : t('schedules:unknownCircuit', { circuitId });
  }
  const { name } = control;
  const sameNameControls = controls.filter((other) => other.circuitIds.length === 1 && other.name === name);
  return sameNameControls.length > 1 ? `${name} (${sameNameControls.indexOf(control) + 1})` : name;
}

/** "Every day", "Weekdays", "Mon – Sat" or "Fri, Sat". */
export function describeDays(days: Weekday[], t: Translate, formatters: Formatters): string {
  const presetName = findDayPreset(days);
  if (presetName) {
    return t(`schedules:days.${presetName}`);
  }
  const { weekdays } = formatters;
  const names = weekdays
    .filter((weekday) => days.includes(weekday))
    .map((weekday) => formatters.formatWeekday(weekday, 'short'));
  const indexes = days.map((weekday) => weekdays.indexOf(weekday));
  const isConsecutive = Math.max(...indexes) - Math.min(...indexes) === days.length - 1;
  return isConsecutive && days.length >= MIN_RANGE_DAY_COUNT
    ? `${names[0]} – ${names[names.length - 1]}`
    : names.join(', ');
}

/** "4 of 12 slots used", or "6 of 12 slots, 2 by timers". */
export function describeSlotUsage(list: ScheduleList, t: Translate): string {
  const counts = { used: list.schedules.length, total: list.totalSlotCount, count: countEggTimers(list) };
  return t(counts.count === 0 ? 'schedules:slotsUsed' : 'schedules:slotsUsedWithTimers', counts);
}

/** Joins the non-empty `parts` on one line, or gives each its own line when that would exceed `maxLineLength`. */
export function joinParts(parts: (string | false | null)[], maxLineLength: number): string {
  const texts = parts.filter(Boolean);
  const line = texts.join(' · ');
  return line.length > maxLineLength ? texts.join('\n') : line;
}

/** "7:00 PM – 11:00 PM · Fri, Sat", or what a special schedule does. */
export function describeSchedule(schedule: Schedule, t: Translate, formatters: Formatters): string {
  if (schedule.kind === 'recurring') {
    return `${describeTimes(schedule, t, formatters, 'long')} · ${describeDays(schedule.days, t, formatters)}`;
  }
  if (schedule.kind === 'runOnce') {
    return t('schedules:row.runOnce', {
      day: schedule.days.map((weekday) => formatters.formatWeekday(weekday, 'long')).join(', '),
      start: formatters.formatMinuteOfDay(schedule.startMinute),
    });
  }
  return t('schedules:row.unrecognized');
}

/** "7:00 PM – 11:00 PM", or "7 – 11 PM" for `width` 'short'. */
export function describeTimes(
  schedule: ScheduleDefinition,
  t: Translate,
  formatters: Formatters,
  width: 'short' | 'long',
): string {
  const { startMinute, endMinute } = schedule;
  const formatTime = (minuteOfDay: number): string =>
    width === 'short' ? formatShortTime(minuteOfDay, formatters) : formatters.formatMinuteOfDay(minuteOfDay);
  const [start, end] = [formatTime(startMinute), formatTime(endMinute)];
  if (startMinute === endMinute) {
    return t('schedules:row.allDay', { start: formatters.formatMinuteOfDay(startMinute) });
  }
  if (endsOnNextDay(schedule)) {
    return t('schedules:row.overnightRange', { start, end });
  }
  const sharesDayPeriod = width === 'short' && startMinute < NOON_MINUTE === endMinute < NOON_MINUTE;
  return t('schedules:row.timeRange', {
    start: sharesDayPeriod ? start.replace(DAY_PERIOD_PATTERN, '') : start,
    end,
  });
}

/** "8 AM" for a start within a day of `controllerMs`, and otherwise its weekday. Null when no start follows. */
export function describeNextStart(
  schedule: Schedule,
  controllerMs: number,
  formatters: Formatters,
): string | null {
  const occurrence = listOccurrences(schedule, { startMs: controllerMs, endMs: controllerMs + WEEK_MS }).find(
    ({ startMs }) => startMs > controllerMs,
  );
  if (!occurrence) {
    return null;
  }
  return occurrence.startMs - controllerMs < DAY_MS
    ? formatShortTime(schedule.startMinute, formatters)
    : formatters.formatWeekday(getWeekdayAt(occurrence.startMs), 'short');
}

/** Omits ":00" from a whole hour of a 12-hour clock. */
function formatShortTime(minuteOfDay: number, formatters: Formatters): string {
  return minuteOfDay % 60 === 0 && !formatters.uses24HourClock
    ? formatters.formatHour(minuteOfDay / 60)
    : formatters.formatMinuteOfDay(minuteOfDay);
}
