import type { ClockService } from '@/services/clock/ClockService';
import type { ServiceContext } from '@/services/ServiceContext';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { ControllerError } from '@shared/controller/ControllerError';
import type { HistoryDay } from '@shared/domain/history/history';
import { isDayUnfinished, listKnownDays } from '@shared/domain/history/historyCoverage';
import { listDayStarts, planRequestRanges, splitIntoDays } from '@shared/domain/history/historyDays';
import { toControllerWallClockMs } from '@shared/domain/time/clockOffset';
import type { TimeInterval } from '@shared/domain/time/timeInterval';
import { DAY_MS, floorToDay, WEEK_MS } from '@shared/domain/time/timeUnits';
import { toWallClockMs } from '@shared/domain/time/wallClockTime';
import { HistoryCache } from './HistoryCache';

/** Fills the history store from the cache, and from the adapter with what the cache lacks. */
export class HistoryLoader {
  readonly cache: HistoryCache;

  constructor(
    context: ServiceContext,
    private readonly controller: ControllerConnection,
    private readonly clock: ClockService,
  ) {
    this.cache = new HistoryCache(context);
  }

  /** Returns the wall-clock time at which the controller's present day ends. */
  getTodayEndMs(): number {
    return floorToDay(toControllerWallClockMs(Date.now(), this.clock.getOffset())) + DAY_MS;
  }

  /** Returns the requests for the unfinished days of `range`, up to today. */
  planRequests(range: TimeInterval, { ignoresCache = false } = {}): TimeInterval[] {
    const todayEndMs = this.getTodayEndMs();
    const days = this.cache.getDays();
    // Today can be cached as complete after the clock has been set back.
    const dayStarts = listDayStarts({
      startMs: range.startMs,
      endMs: Math.min(range.endMs, todayEndMs),
    }).filter((startMs) => ignoresCache || isDayUnfinished(days[startMs]) || startMs + DAY_MS === todayEndMs);
    return planRequestRanges(dayStarts);
  }

  /** Reads one range of `planRequests` into the cache. Rejects with a ControllerError. */
  async requestDays(range: TimeInterval): Promise<void> {
    this.controller.assertReady();
    await this.controller.read(async (reader) => {
      // A day is never requested again once it is complete, so the controller's own clock decides that.
      const { time } = await reader.readClock();
      if (!time) {
        throw new ControllerError('protocolError', 'The controller reports an impossible date');
      }
      // Whole days are requested, so that a retry has the same range and can take a late response.
      const records = await reader.readHistory(range);
      const elapsedRange = { startMs: range.startMs, endMs: Math.min(range.endMs, toWallClockMs(time)) };
      this.cache.saveDays(splitIntoDays(records, elapsedRange, this.clock.getOffset().timeZone));
    });
  }

  /**
   * Loads `range` backward, a week at a time, until `isEnough` holds for the days so far. Resolves with those days in
   * ascending order, and rejects with a ControllerError.
   */
  async loadBackward(range: TimeInterval, isEnough: (days: HistoryDay[]) => boolean): Promise<HistoryDay[]> {
    let days: HistoryDay[] = [];
    for (let endMs = range.endMs; endMs > range.startMs && !isEnough(days); endMs -= WEEK_MS) {
      const week = { startMs: endMs - WEEK_MS, endMs };
      await this.cache.restoreDays(week);
      for (const request of this.planRequests(week)) {
        await this.requestDays(request);
      }
      days = [...listKnownDays(this.cache.getDays(), week), ...days];
    }
    return days;
  }
}
