import { expandSchedules, type CircuitRun } from '@shared/domain/reminders/reminderRuns';
import type { Schedule } from '@shared/domain/schedules/schedule';
import type { ClockOffset } from '@shared/domain/time/clockOffset';
import isEqual from 'fast-deep-equal';
import { floorToDay } from '@shared/domain/time/timeUnits';

/** Keeps the latest result of `expandSchedules`, whose time zone conversions are too slow to repeat at each poll. */
export class CircuitRunCache {
  private key: [schedules: Schedule[], offset: ClockOffset, dayMs: number] | null = null;
  private runs: CircuitRun[] = [];

  listRuns(schedules: Schedule[], offset: ClockOffset, now: number): CircuitRun[] {
    const key: typeof this.key = [schedules, offset, floorToDay(now)];
    if (!isEqual(key, this.key)) {
      this.runs = expandSchedules(schedules, offset, now);
      this.key = key;
    }
    return this.runs;
  }
}
