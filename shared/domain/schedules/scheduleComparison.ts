import type { Schedule, ScheduleDefinition, ScheduleList } from './schedule';
import { hasSameDays } from './scheduleDays';

export function findSchedule(list: ScheduleList, scheduleId: number): Schedule | undefined {
  return list.schedules.find((schedule) => schedule.controllerScheduleId === scheduleId);
}

/** True when `record` has exactly the fields of `definition`. */
export function hasDefinition(record: Schedule, definition: ScheduleDefinition): boolean {
  return isDefinitionApplied(record, definition, record);
}

/**
 * True when `record` shows the result of writing `definition` over `previous`. A heat field that is null in both is
 * not compared, because a controller may read back any value for it.
 */
export function isDefinitionApplied(
  record: Schedule,
  definition: ScheduleDefinition,
  previous: ScheduleDefinition | null,
): boolean {
  const isHeatFieldApplied = (field: 'heatMode' | 'heatSetpoint'): boolean =>
    record[field] === definition[field] ||
    (definition[field] === null && (previous?.[field] ?? null) === null);
  return (
    record.kind === (definition.kind ?? 'recurring') &&
    record.circuitId === definition.circuitId &&
    record.startMinute === definition.startMinute &&
    record.endMinute === definition.endMinute &&
    hasSameDays(record.days, definition.days) &&
    isHeatFieldApplied('heatMode') &&
    isHeatFieldApplied('heatSetpoint')
  );
}
