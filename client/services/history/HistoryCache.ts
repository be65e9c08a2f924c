import type { ServiceContext } from '@/services/ServiceContext';
import type { Stores } from '@/stores/createStores';
import { HISTORY_WEEK_SLOTS } from '@/stores/historyStore';
import type { PersistedSlots } from '@/stores/PersistedSlots';
import type { HistoryDay } from '@shared/domain/history/history';
import { listKnownDays, type DaysByStart } from '@shared/domain/history/historyCoverage';
import { listDayStarts } from '@shared/domain/history/historyDays';
import type { TimeInterval } from '@shared/domain/time/timeInterval';
import { WEEK_MS } from '@shared/domain/time/timeUnits';

/** Keeps days in the history store, and on the device in one slot for each week. Nothing is read at launch. */
export class HistoryCache {
  private readonly store: Stores['history'];
  private readonly slots: PersistedSlots<HistoryDay[]>;

  constructor({ stores, persistence }: ServiceContext) {
    this.store = stores.history;
    this.slots = persistence.createSlots(HISTORY_WEEK_SLOTS);
  }

  getDays(): DaysByStart {
    return this.store.getState().days;
  }

  /** Puts the stored days of the weeks that `range` touches in the store. Never rejects. */
  async restoreDays(range: TimeInterval): Promise<void> {
    const isAbsent = (startMs: number): boolean => this.getDays()[startMs] === undefined;
    const weekIndexes = listWeekIndexes(listDayStarts(range).filter(isAbsent));
    const weeks = await Promise.all(weekIndexes.map((index) => this.slots.readValue(index)));
    this.addDays(weeks.flatMap((days) => days ?? []).filter(({ startMs }) => isAbsent(startMs)));
  }

  /** Rewrites the weeks of `days`, so those must have been restored. */
  saveDays(days: HistoryDay[]): void {
    this.addDays(days);
    for (const index of listWeekIndexes(days.map(({ startMs }) => startMs))) {
      const week = { startMs: index * WEEK_MS, endMs: (index + 1) * WEEK_MS };
      this.slots.writeValue(index, listKnownDays(this.getDays(), week));
    }
  }

  private addDays(days: HistoryDay[]): void {
    if (days.length > 0) {
      this.store.setState({
        days: { ...this.getDays(), ...Object.fromEntries(days.map((day) => [day.startMs, day])) },
      });
    }
  }
}

function listWeekIndexes(dayStarts: number[]): number[] {
  return [...new Set(dayStarts.map((startMs) => Math.floor(startMs / WEEK_MS)))];
}
