import type { ClockService } from '@/services/clock/ClockService';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SpaReadinessService } from '@/services/spa/SpaReadinessService';
import type { WaterService } from '@/services/water/WaterService';
import type { BodyKind } from '@shared/domain/controllerState';
import type { HistoryDay } from '@shared/domain/history/history';
import { summarizeWarmUps } from '@shared/domain/history/pastWarmUps';
import { findReadingTimeMs } from '@shared/domain/history/readingTime';
import { findSpa } from '@shared/domain/spa/spa';
import { fromControllerWallClockMs } from '@shared/domain/time/clockOffset';
import { WEEK_MS } from '@shared/domain/time/timeUnits';
import type { HistoryLoader } from './HistoryLoader';

const MAX_SEARCH_MS = 13 * WEEK_MS;
const SUFFICIENT_WARM_UP_COUNT = 3;

interface Dependencies {
  loader: HistoryLoader;
  clock: ClockService;
  water: WaterService;
  spaReadiness: SpaReadinessService;
}

/** Takes from the history what the app did not see: how the spa warms, and when an idle body last ran. */
export class HistorySeedService {
  constructor(
    private readonly context: ServiceContext,
    private readonly dependencies: Dependencies,
  ) {}

  /** Reads back only as far as needed. After a failure it uses the weeks that it has, and the next connection continues. */
  async seedFromHistory(): Promise<void> {
    const { stores, platform } = this.context;
    const { loader, spaReadiness } = this.dependencies;
    const { config } = stores.config.getState();
    if (!config?.adapter?.capabilities.hasHistory || !platform.appState.isForeground()) {
      return;
    }
    const { state } = stores.stateCache.getState();
    const hasSpa = state !== null && findSpa(state) !== null;
    const isEnough = (days: HistoryDay[]): boolean =>
      (!hasSpa || (summarizeWarmUps(days)?.count ?? 0) >= SUFFICIENT_WARM_UP_COUNT) &&
      this.listIdleReadings().every(({ kind }) => days.some((day) => day.runs[kind].length > 0));
    const endMs = loader.getTodayEndMs();
    const days = await loader.loadBackward({ startMs: endMs - MAX_SEARCH_MS, endMs }, isEnough);
    // A change of adapter or Forget has ended the search, and `days` are another pool's.
    if (stores.config.getState().config?.id !== config.id) {
      return;
    }

    const pastWarmUps = hasSpa && summarizeWarmUps(days);
    if (pastWarmUps) {
      spaReadiness.seedFromHistory(pastWarmUps);
    }
    this.dateReadings(days);
  }

  /** A reading that has a time counts too: the body may have run again, unseen, and ended at the same temperature. */
  private listIdleReadings(): { kind: BodyKind; temp: number }[] {
    const { stateCache, water } = this.context.stores;
    return (stateCache.getState().state?.bodies ?? []).flatMap(({ kind, isCirculating }) => {
      const { lastReading } = water.getState().bodies[kind];
      return isCirculating === false && lastReading ? [{ kind, temp: lastReading.temp }] : [];
    });
  }

  private dateReadings(days: HistoryDay[]): void {
    const { clock, water } = this.dependencies;
    const { unit } = this.context.stores.water.getState();
    for (const { kind, temp } of this.listIdleReadings()) {
      const timeMs = findReadingTimeMs(days, kind, temp, unit);
      if (timeMs !== null) {
        water.dateLastReading(kind, fromControllerWallClockMs(timeMs, clock.getOffset()));
      }
    }
  }
}
