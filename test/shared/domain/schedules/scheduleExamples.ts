import { WEEKDAYS, type Schedule, type ScheduleDefinition } from '@shared/domain/schedules/schedule';
import { POOL_ID } from '../stateExamples';

/** `text` is a date and time without a zone: "2026-07-10T18:42". */
export function parseWallClockMs(text: string) {
  return Date.parse(`${text}Z`);
}

export function buildDefinition(changes: Partial<ScheduleDefinition> = {}): ScheduleDefinition {
  return {
    circuitId: POOL_ID,
    days: [...WEEKDAYS],
    startMinute: 8 * 60,
    endMinute: 16 * 60,
    heatMode: null,
    heatSetpoint: null,
    ...changes,
  };
}

/** The pool, daily from 08:00 to 16:00. */
export function buildSchedule(changes: Partial<Schedule> = {}): Schedule {
  return {
    ...buildDefinition(),
    controllerScheduleId: 700,
    kind: 'recurring',
    isSpecial: false,
    readOnly: false,
    eggTimerMinutes: null,
    isDefaultRecord: false,
    ...changes,
  };
}
