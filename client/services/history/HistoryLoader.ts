import type { ClockService } from '@/services/clock/ClockService';
import type { ServiceContext } from '@/services/ServiceContext';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { ControllerError } from '@shared/controller/ControllerError';
import type { HistoryDay } from '@shared/domain/history/history';
import { isDayUnfinished, listKnownDays } from '@shared/domain/history/historyCoverage';
import { listDayStarts, planRequestRanges, splitIntoDays } from '@shared/domain/history/historyDays';
import { toControllerWallClockMs } from '@shared/domain/time/clockOffset';
import { toZonedWallClockMs } from '@shared/domain/time/clockZone';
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

  /** Returns the requests for the days of `range` that can still gain records, up to today. */
  planRequests(range: TimeInterval, { ignoresCache = false } = {}): TimeInterval[] {
    const todayEndMs = this.getTodayEndMs();
    const days = this.cache.getDays();
    const needsRequest = (startMs: number): boolean =>
      isDayUnfinished(days[startMs]) || days[startMs]?.isProvisional || startMs + DAY_MS === todayEndMs;
    const dayStarts = listDayStarts({ startMs: range.startMs, endMs: Math.min(range.endMs, todayEndMs) });
    return planRequestRanges(ignoresCache ? dayStarts : dayStarts.filter(needsRequest));
  }

  /** Reads one range of `planRequests` into the cache. Rejects with a ControllerError. */
  async requestDays(range: TimeInterval): Promise<void> {
    this.controller.assertReady();
    await this.controller.read(async (reader) => {
      // A complete day is not requested again, so a fresh reading of the controller's clock decides that.
      const { time, adjustsForDst } = await reader.readClock();
      if (!time) {
        throw new ControllerError('protocolError', 'The controller reports an impossible date');
      }
      const { timeZone } = this.clock.getOffset();
      const zoneTodayMs = floorToDay(toZonedWallClockMs(Date.now(), timeZone));
      // Whole days are requested, so that a retry has the same range and can take a late response.
      const records = await reader.readHistory(range);
      const elapsedRange = { startMs: range.startMs, endMs: Math.min(range.endMs, toWallClockMs(time)) };
      const days = splitIntoDays(records, elapsedRange, { timeZone, adjustsForDst });
      this.cache.saveDays(days.map((day) => ({ ...day, isProvisional: day.startMs >= zoneTodayMs })));
    });
  }

  /**
   * Loads `range` backward, a week at a time, until `isEnough` holds for the days so far or a request fails.
   * Resolves with those days in ascending order, and never rejects.
   */
  async loadBackward(range: TimeInterval, isEnough: (days: HistoryDay[]) => boolean): Promise<HistoryDay[]> {
    let days: HistoryDay[] = [];
    for (let endMs = range.endMs; endMs > range.startMs && !isEnough(days); endMs -= WEEK_MS) {
      const week = { startMs: endMs - WEEK_MS, endMs };
      await this.cache.restoreDays(week);
      try {
        for (const request of this.planRequests(week)) {
          await this.requestDays(request);
        }
      } catch {
        break;
      }
      days = [...listKnownDays(this.cache.getDays(), week), ...days];
    }
    return days;
  }
}
