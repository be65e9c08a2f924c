import type { NamedControl } from '@/hooks/useControls';
import { findCircuitControl } from '@shared/domain/control';
import type { Schedule, ScheduleDefinition, Weekday } from '@shared/domain/schedule';
import { findDayPreset } from '@shared/domain/scheduleDays';
import { endsOnNextDay } from '@shared/domain/scheduleRuns';
import type { Formatters } from './Formatters';
import type { Translate } from './i18n';

/** Beyond this many characters a phone's row would wrap inside the days, so they get their own line. */
const MAX_SINGLE_LINE_LENGTH = 28;

/** Adds the circuit's position among its namesakes when several circuits have the same name. */
export function getScheduledCircuitName(circuitId: number, controls: NamedControl[], t: Translate): string {
  const control = findCircuitControl(controls, circuitId);
  if (!control) {
    return t('schedules:unknownCircuit', { circuitId });
  }
  const { name } = control;
  const namesakes = controls.filter((other) => other.circuitIds.length === 1 && other.name === name);
  return namesakes.length > 1 ? `${name} (${namesakes.indexOf(control) + 1})` : name;
}

/** "Every day", "Weekdays" or "Fri, Sat". */
export function describeDays(days: Weekday[], t: Translate, formatters: Formatters): string {
  const presetName = findDayPreset(days);
  return presetName
    ? t(`schedules:days.${presetName}`)
    : formatters.weekdays
        .filter((weekday) => days.includes(weekday))
        .map((weekday) => formatters.formatWeekday(weekday, 'short'))
        .join(', ');
}

/** "7:00 PM – 11:00 PM · Fri, Sat", or what a special schedule does. */
export function describeSchedule(schedule: Schedule, t: Translate, formatters: Formatters): string {
  const days = describeDays(schedule.days, t, formatters);
  switch (schedule.kind) {
    case 'recurring': {
      const times = describeTimes(schedule, t, formatters);
      return [times, days].join(times.length + days.length > MAX_SINGLE_LINE_LENGTH ? '\n' : ' · ');
    }
    case 'runOnce': {
      const start = formatters.formatMinuteOfDay(schedule.startMinute);
      return [t('schedules:row.runOnce', { start }), days].filter(Boolean).join(' · ');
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
