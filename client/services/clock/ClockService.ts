import type { ServiceContext } from '@/services/ServiceContext';
import { updateConfig } from '@/stores/configStore';
import type { Stores } from '@/stores/createStores';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { toControllerError } from '@shared/controller/ControllerError';
import { setClock } from '@shared/controller/operations/setClock';
import { VerifiedOperation } from '@shared/controller/operations/VerifiedOperation';
import {
  changeOffsetZone,
  createExactOffset,
  measureClockOffset,
  type ClockOffset,
} from '@shared/domain/time/clockOffset';
import { getSyncTime, shouldSyncClock } from '@shared/domain/time/clockSync';
import { isValidClock, type ControllerClock, type WallClockTime } from '@shared/domain/time/wallClockTime';

/** Measures the controller's clock at each connection, and corrects or sets it. */
export class ClockService {
  private readonly stores: Stores;

  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
  ) {
    this.stores = context.stores;
  }

  /** Returns the measured offset or, before the first read, that of an exact clock in the pool's time zone. */
  getOffset(): ClockOffset {
    return this.stores.clock.getState().offset ?? createExactOffset(this.getPoolTimeZone());
  }

  /** Reads the clock, and corrects it when auto sync is on. Never rejects: `clockActivity` reports a failure. */
  async refresh(): Promise<void> {
    let operation: 'read' | 'sync' = 'read';
    try {
      const reading = new VerifiedOperation(this.controller);
      const clock = await reading.read((reader) => reader.readClock());
      const driftMs = this.recordClock(clock)?.driftMs ?? Infinity;
      // The device's zone stands in for an unknown one only in what is displayed.
      const isZoneKnown = Boolean(this.stores.config.getState().config?.timeZone);
      const canSync = isZoneKnown && !this.stores.clockActivity.getState().isWriting;
      if (this.stores.clock.getState().autoSync && canSync && shouldSyncClock(driftMs, clock)) {
        operation = 'sync';
        await this.writeClock(() => getSyncTime(Date.now(), this.getPoolTimeZone()));
        this.stores.clock.setState({ lastSyncedAt: Date.now() });
      }
    } catch (error) {
      // The connection store reports a connection that has dropped or is not ready.
      if (this.controller.isReady()) {
        const errorCode = toControllerError(error, 'protocolError').code;
        this.stores.clockActivity.setState({ failure: { operation, errorCode } });
      }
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

  /** Makes the phone's time zone the pool's. With auto sync on, this moves the controller's clock. */
  async applyDeviceTimeZone(): Promise<void> {
    const { timeZone } = this.context.platform.getDeviceLocale();
    const { offset } = this.stores.clock.getState();
    updateConfig(this.stores.config, { timeZone });
    this.stores.clock.setState({ offset: offset && changeOffsetZone(offset, timeZone) });
    await this.refresh();
  }

  private async writeClock(getTime: () => WallClockTime): Promise<void> {
    this.stores.clockActivity.setState({ isWriting: true });
    try {
      this.recordClock(await setClock(this.controller, getTime));
    } finally {
      this.stores.clockActivity.setState({ isWriting: false });
    }
  }

  private recordClock(clock: ControllerClock): ClockOffset | null {
    const offset = isValidClock(clock) ? measureClockOffset(clock, Date.now(), this.getPoolTimeZone()) : null;
    this.stores.clock.setState({ offset, isSetByAdapter: clock.isSetByAdapter });
    this.stores.clockActivity.setState({
      failure: offset ? null : { operation: 'read', errorCode: 'clockNotSet' },
    });
    return offset;
  }

  private getPoolTimeZone(): string {
    const { stores, platform } = this.context;
    return stores.config.getState().config?.timeZone ?? platform.getDeviceLocale().timeZone;
  }
}
