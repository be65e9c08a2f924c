import { MINUTE_MS, MINUTES_PER_DAY } from '../../../shared/domain/time/timeUnits';
import {
  DAY,
  DEFAULT_EGG_TIMER_MINUTES,
  HEAT_MODE,
  SCHEDULE_FLAG,
  SCHEDULE_ID_OFFSET,
  type Equipment,
  type ScheduleRecord,
  type SimulatedCircuit,
} from './Equipment';

/** The defaults are those of a slot that was added and never filled: the pool, daily, 08:00 to 17:00. */
export function createScheduleRecord(values: Partial<ScheduleRecord> & { id: number }): ScheduleRecord {
  return {
    circuitId: 505,
    startMinute: 480,
    endMinute: 1020,
    days: DAY.all,
    flags: 0,
    heatMode: HEAT_MODE.unchanged,
    heatSetpoint: 70,
    ...values,
  };
}

export function isRunOnce(record: ScheduleRecord): boolean {
  return (record.flags & SCHEDULE_FLAG.runOnce) !== 0;
}

export function listEggTimerCircuits(equipment: Equipment): SimulatedCircuit[] {
  return equipment.circuits.filter((circuit) => circuit.eggTimerMinutes !== DEFAULT_EGG_TIMER_MINUTES);
}

/** Returns the lowest id outside `usedIds`, even beyond the controller's last slot. */
export function findFreeScheduleId(usedIds: number[]): number {
  let scheduleId = SCHEDULE_ID_OFFSET + 1;
  while (usedIds.includes(scheduleId)) {
    scheduleId += 1;
  }
  return scheduleId;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(wallClockMs: number): number {
  return (new Date(wallClockMs).getUTCDay() + 6) % 7;
}

/** Returns the records that start and those that end at the whole minute `wallClockMs`. */
export function findScheduleTransitions(
  equipment: Equipment,
  wallClockMs: number,
): { starting: ScheduleRecord[]; ending: ScheduleRecord[] } {
  const minuteOfDay = Math.floor(wallClockMs / MINUTE_MS) % MINUTES_PER_DAY;
  const today = 1 << getWeekdayIndex(wallClockMs);
  const yesterday = today === DAY.mon ? DAY.sun : today >> 1;
  // Records beyond the free slots are listed but never run.
  const freeSlotCount = Math.max(0, equipment.slotCount - listEggTimerCircuits(equipment).length);
  const records = equipment.schedules.slice(0, freeSlotCount);
  return {
    starting: records.filter((record) => record.startMinute === minuteOfDay && (record.days & today) !== 0),
    ending: records.filter((record) => {
      const startDay = record.endMinute > record.startMinute ? today : yesterday;
      return !isRunOnce(record) && record.endMinute === minuteOfDay && (record.days & startDay) !== 0;
    }),
  };
}
