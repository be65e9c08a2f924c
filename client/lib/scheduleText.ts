import type { NamedControl } from '@/hooks/useControls';
import { findCircuitControl } from '@shared/domain/circuits/control';
import type { Schedule, ScheduleDefinition, Weekday } from '@shared/domain/schedules/schedule';
import { findDayPreset } from '@shared/domain/schedules/scheduleDays';
import { endsOnNextDay } from '@shared/domain/schedules/scheduleRuns';
import type { Formatters } from './Formatters';
import type { Translate } from './i18n';

/** From this many consecutive days on, a range is shorter than a list. */
const MIN_RANGE_DAY_COUNT = 4;

/** Appends a one-based index when several circuits have the same name. */
export function getScheduledCircuitName(circuitId: number, controls: NamedControl[], t: Translate): string {
  const control = findCircuitControl(controls, circuitId);
  if (!control) {
    return t('schedules:unknownCircuit', { circuitId });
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

/** Joins the non-empty `parts` on one line, or gives each its own line when that would exceed `maxLineLength`. */
export function joinParts(parts: (string | false | null)[], maxLineLength: number): string {
  const texts = parts.filter(Boolean);
  const line = texts.join(' · ');
  return line.length > maxLineLength ? texts.join('\n') : line;
}

/** "7:00 PM – 11:00 PM · Fri, Sat", or what a special schedule does. */
export function describeSchedule(
  schedule: Schedule,
  t: Translate,
  formatters: Formatters,
  maxLineLength = Infinity,
): string {
  const days = describeDays(schedule.days, t, formatters);
  switch (schedule.kind) {
    case 'recurring':
      return joinParts([describeTimes(schedule, t, formatters), days], maxLineLength);
    case 'runOnce': {
      const start = formatters.formatMinuteOfDay(schedule.startMinute);
      return joinParts([t('schedules:row.runOnce', { start }), days], maxLineLength);
    }
    case 'eggTimer':
      return schedule.eggTimerMinutes === null
        ? t('schedules:row.neverStops')
        : t('schedules:row.eggTimer', {
            duration: formatters.formatDuration(schedule.eggTimerMinutes, 'short'),
          });
    case 'unrecognized':
      return t('schedules:row.unrecognized');
  }
}

function describeTimes(schedule: ScheduleDefinition, t: Translate, formatters: Formatters): string {
  const start = formatters.formatMinuteOfDay(schedule.startMinute);
  const end = formatters.formatMinuteOfDay(schedule.endMinute);
  if (schedule.startMinute === schedule.endMinute) {
    return t('schedules:row.allDay', { start });
  }
  return t(endsOnNextDay(schedule) ? 'schedules:row.overnightRange' : 'schedules:row.timeRange', {
    start,
    end,
  });
}
