import type { Stores } from '@/stores/createStores';
import type { PeriodLoad, PricedRunKind } from '@/stores/historyStore';
import { SerialQueue } from '@shared/async/SerialQueue';
import { toControllerError } from '@shared/controller/ControllerError';
import { MAX_GAP_MS } from '@shared/domain/history/historyCoverage';
import { hasRecords } from '@shared/domain/history/historyDays';
import type { Period } from '@shared/domain/history/historyPeriod';
import { DAY_MS } from '@shared/domain/time/timeUnits';
import type { HistoryLoader } from './HistoryLoader';

/** Loads the period that the History screen shows. No method rejects: the history store reports a failure. */
export class HistoryService {
  /** Identifies the latest load. An earlier one stops after its request in progress. */
  private loadId = 0;
  private readonly requestQueue = new SerialQueue();

  constructor(
    private readonly stores: Stores,
    private readonly loader: HistoryLoader,
  ) {}

  showPeriod(period: Period): Promise<void> {
    return this.loadPeriod(period, { ignoresCache: false });
  }

  hidePeriod(): void {
    this.loadId += 1;
    this.stores.history.setState({ load: null });
  }

  /** Requests what the shown period lacks, and today. */
  async refresh(): Promise<void> {
    const { load } = this.stores.history.getState();
    if (load) {
      await this.showPeriod(load.period);
    }
  }

  /** Requests all of `period`, cached or not. */
  reloadPeriod(period: Period): Promise<void> {
    return this.loadPeriod(period, { ignoresCache: true });
  }

  setHeatingPrice(kind: PricedRunKind, price: number | null): void {
    this.stores.heatingPrices.setState({ [kind]: price });
  }

  private async loadPeriod(period: Period, options: { ignoresCache: boolean }): Promise<void> {
    this.loadId += 1;
    const { loadId } = this;
    const isCurrent = (): boolean => loadId === this.loadId;
    let load: PeriodLoad = { period, stage: 'restoring', errorCode: null };
    const updateLoad = (changes: Partial<PeriodLoad>): void => {
      load = { ...load, ...changes };
      if (isCurrent()) {
        this.stores.history.setState({ load });
      }
    };

    updateLoad({});
    await this.loader.cache.restoreDays({ startMs: period.startMs - DAY_MS, endMs: period.endMs });
    updateLoad({ stage: 'requesting' });
    for (const range of this.loader.planRequests(period, options)) {
      await this.requestQueue
        .enqueue(async () => (isCurrent() ? this.loader.requestDays(range) : undefined))
        .catch((error: unknown) => updateLoad({ errorCode: toControllerError(error, 'protocolError').code }));
    }
    updateLoad({ stage: 'finished' });
    if (!load.errorCode) {
      // Finds out whether the screen can step back. After a failure it can, and that step reports its own.
      const earlierRange = { startMs: period.startMs - MAX_GAP_MS, endMs: period.startMs };
      void this.loader.loadBackward(earlierRange, (days) => !isCurrent() || days.some(hasRecords));
    }
  }
}
