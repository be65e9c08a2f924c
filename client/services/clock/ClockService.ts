import type { ServiceContext } from '@/services/ServiceContext';
import type { WriteTracker } from '@/services/writes/WriteTracker';
import { updateConfig } from '@/stores/configStore';
import type { Stores } from '@/stores/createStores';
import { isInProgress } from '@/stores/writesStore';
import { getElapsedMs } from '@shared/async/timeout';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { toControllerError } from '@shared/controller/ControllerError';
import { setClock } from '@shared/controller/operations/setClock';
import { VerifiedOperation } from '@shared/controller/operations/VerifiedOperation';
import { toWriteResult } from '@shared/controller/writeResult';
import {
  changeOffsetZone,
  createExactOffset,
  hasClockMoved,
  measureClockOffset,
  type ClockOffset,
} from '@shared/domain/time/clockOffset';
import { getSyncTime, shouldSyncClock } from '@shared/domain/time/clockSync';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import {
  isValidClock,
  toWallClockMs,
  type ControllerClock,
  type WallClockTime,
} from '@shared/domain/time/wallClockTime';

/** No adapter reports that the clock was set at the panel. */
const CHECK_INTERVAL_MS = MINUTE_MS;

/** Measures the controller's clock, and corrects or sets it. `clockActivity` reports a failed read. */
export class ClockService {
  private readonly stores: Stores;
  private lastReadAt = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
    private readonly writeTracker: WriteTracker,
  ) {
    this.stores = context.stores;
  }

  /** Returns the measured offset or, before the first read, that of an exact clock in the pool's time zone. */
  getOffset(): ClockOffset {
    return this.stores.clock.getState().offset ?? createExactOffset(this.getPoolTimeZone());
  }

  /** Reads the clock, and corrects it when auto sync is on. */
  async refresh(): Promise<void> {
    const clock = await this.readClock();
    if (!clock) {
      return;
    }
    this.recordClock(clock);
    const { autoSync, offset, isZoneConfirmed } = this.stores.clock.getState();
    // The device's zone stands in for an unknown one only in what is displayed.
    const timeZone = this.stores.config.getState().config?.timeZone;
    const canSync =
      autoSync && !clock.isSetByAdapter && !isInProgress(this.stores.writes.getState().records.setClock);
    if (timeZone && canSync && shouldSyncClock(offset?.driftMs ?? null, isZoneConfirmed)) {
      const { outcome } = await toWriteResult(this.writeClock(() => getSyncTime(Date.now(), timeZone)));
      if (outcome === 'confirmed') {
        this.stores.clock.setState({ lastSyncedAt: Date.now() });
      }
    }
  }

  /** Follows a change made at the panel, and corrects nothing. Reads once in CHECK_INTERVAL_MS, or to settle a write. */
  async checkForChange(): Promise<void> {
    if (
      getElapsedMs(this.lastReadAt) < CHECK_INTERVAL_MS &&
      !this.writeTracker.needsReading('clockOffsetMs')
    ) {
      return;
    }
    const clock = await this.readClock();
    if (clock && hasClockMoved(clock, Date.now(), this.stores.clock.getState().offset)) {
      this.recordClock(clock);
    }
  }

  async setAutoSync(autoSync: boolean): Promise<void> {
    this.stores.clock.setState({ autoSync });
    if (autoSync) {
      await this.refresh();
    }
  }

  /** Resolves when the controller shows `time`. Rejects with a ControllerError. */
  setTime(time: WallClockTime): Promise<void> {
    return this.writeClock(() => time);
  }

  /** Records the owner's word that the pool is in `timeZone`. With auto sync on, this moves the controller's clock. */
  async confirmTimeZone(timeZone: string): Promise<void> {
    const { offset } = this.stores.clock.getState();
    updateConfig(this.stores.config, { timeZone });
    this.stores.clock.setState({
      offset: offset && changeOffsetZone(offset, timeZone),
      isZoneConfirmed: true,
    });
    await this.refresh();
  }

  private async readClock(): Promise<ControllerClock | null> {
    this.lastReadAt = Date.now();
    try {
      const clock = await new VerifiedOperation(this.controller).read((reader) => reader.readClock());
      // An impossible date matches no written time.
      const clockOffsetMs = isValidClock(clock) ? toWallClockMs(clock.time) - Date.now() : Infinity;
      this.writeTracker.handleReading({ clockOffsetMs });
      return clock;
    } catch (error) {
      // The connection store reports a connection that has dropped or is not ready.
      if (this.controller.isReady()) {
        const errorCode = toControllerError(error, 'protocolError').code;
        this.stores.clockActivity.setState({ errorCode });
      }
      return null;
    }
  }

  private writeClock(getTime: () => WallClockTime): Promise<void> {
    const offsetMs = toWallClockMs({ ...getTime(), second: 0 }) - Date.now();
    return this.writeTracker.trackOperation({ type: 'setClock', offsetMs }, async () =>
      this.recordClock(await setClock(this.controller, getTime)),
    );
  }

  private recordClock(clock: ControllerClock): void {
    const offset = isValidClock(clock) ? measureClockOffset(clock, Date.now(), this.getPoolTimeZone()) : null;
    this.stores.clock.setState({ offset, isSetByAdapter: clock.isSetByAdapter });
    this.stores.clockActivity.setState({
      errorCode: offset ? null : 'clockNotSet',
    });
  }

  private getPoolTimeZone(): string {
    const { stores, platform } = this.context;
    return stores.config.getState().config?.timeZone ?? platform.getDeviceLocale().timeZone;
  }
}
