import type { ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { isInProgress, type WriteRecord } from '@/stores/writesStore';
import { getElapsedMs } from '@shared/async/timeout';
import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import { toWriteResult, type WriteResult } from '@shared/controller/writeResult';
import { getReadingField, getWriteKey, type Reading, type Write } from '@shared/domain/writes/write';
import { createRecord, reviewRecord } from './writeRecord';

/** A pending write is read back every second, so an older reading means a silent connection. */
const MAX_READING_AGE_MS = 2_000;

/** No failure: a later write has replaced the first, and the schedule editor asks about the second. */
const UNREPORTED_ERROR_CODES: ControllerErrorCode[] = ['superseded', 'scheduleChanged'];

/** Keeps each write in the writes store from the tap until a read shows its value, across launches. */
export class WriteTracker {
  /** By the names of the reading's fields. */
  private readonly latestReadings = new Map<string, { reading: Reading; readAt: number }>();

  constructor(private readonly context: ServiceContext) {}

  /** Ends the writes that were in progress when the previous process ended. */
  closeInterruptedWrites(): void {
    for (const { write, status } of this.listRecords().filter(isInProgress)) {
      this.updateRecord(write, {
        status: status === 'queued' ? 'notWritten' : 'unknown',
        errorCode: 'cancelled',
      });
    }
  }

  recordQueued(write: Write): void {
    const previous = this.context.stores.writes.getState().records[getWriteKey(write)];
    this.putRecord(createRecord(write, previous, Date.now()));
  }

  /** Resolves once stored, so that a write that may have been sent is never reported as not written. */
  async recordSending(write: Write): Promise<void> {
    this.updateRecord(write, { status: 'sent', sentAt: Date.now() });
    // 'storageWriteFailed' reports a rejection, and the record still holds until the app closes.
    await this.context.persistence.flush().catch(() => undefined);
  }

  recordResult(write: Write, result: WriteResult): void {
    if (!this.findRecord(write)) {
      return;
    }
    if (result.outcome === 'confirmed') {
      this.confirmWrite(write);
    } else if (UNREPORTED_ERROR_CODES.includes(result.error.code)) {
      this.discardRecord(getWriteKey(write));
    } else {
      const status = result.outcome === 'notWritten' ? 'notWritten' : 'unknown';
      this.updateRecord(write, { status, errorCode: result.error.code });
      this.reviewAgainstRecentReadings();
    }
  }

  /** Tracks a VerifiedOperation of several steps, and settles like it. */
  async trackOperation<T>(write: Write, startOperation: () => Promise<T>): Promise<T> {
    this.recordQueued(write);
    void this.recordSending(write);
    const operation = startOperation();
    this.recordResult(write, await toWriteResult(operation));
    return operation;
  }

  /** Corrects every record that `reading` speaks about. */
  handleReading(reading: Reading): void {
    const readAt = Date.now();
    this.latestReadings.set(Object.keys(reading).join(), { reading, readAt });
    this.reviewRecords(reading, readAt);
  }

  /** True when reading `field` would settle a write whose outcome is unknown. */
  needsReading(field: keyof Reading): boolean {
    return this.listRecords().some(
      ({ write, status }) => status === 'unknown' && getReadingField(write) === field,
    );
  }

  pauseReports(): void {
    replaceIfChanged(this.context.stores.writeReporting, { isPaused: true });
  }

  /** Has no effect in the background. */
  resumeReports(): void {
    const { stores, platform } = this.context;
    replaceIfChanged(stores.writeReporting, { isPaused: !platform.appState.isForeground() });
  }

  /** An unknown outcome is reported again when a read shows that the write had no effect. */
  dismissReport(write: Write): void {
    if (this.findRecord(write)?.status === 'unknown') {
      this.updateRecord(write, { isDismissed: true });
    } else if (this.findRecord(write)) {
      this.discardRecord(getWriteKey(write));
    }
  }

  discardRecord(key: string): void {
    const { writes } = this.context.stores;
    const { [key]: record, ...records } = writes.getState().records;
    if (record) {
      writes.setState({ records });
    }
  }

  private reviewAgainstRecentReadings(): void {
    for (const { reading, readAt } of this.latestReadings.values()) {
      if (getElapsedMs(readAt) <= MAX_READING_AGE_MS) {
        this.reviewRecords(reading, readAt);
      }
    }
  }

  private reviewRecords(reading: Reading, readAt: number): void {
    for (const record of this.listRecords()) {
      const review = reviewRecord(record, reading, readAt);
      if (review === 'applied') {
        this.confirmWrite(record.write);
      } else if (review === 'obsolete') {
        this.discardRecord(getWriteKey(record.write));
      } else if (review === 'notApplied') {
        this.updateRecord(record.write, { status: 'notApplied', isDismissed: false });
      }
    }
  }

  private confirmWrite(write: Write): void {
    this.discardRecord(getWriteKey(write));
    this.context.events.emit('writeConfirmed', write);
  }

  private listRecords(): WriteRecord[] {
    return Object.values(this.context.stores.writes.getState().records);
  }

  /** Returns undefined once a later write or a reset has replaced the record of `write`. */
  private findRecord(write: Write): WriteRecord | undefined {
    return this.listRecords().find((record) => record.write === write);
  }

  private updateRecord(write: Write, changes: Partial<WriteRecord>): void {
    const record = this.findRecord(write);
    if (record) {
      this.putRecord({ ...record, ...changes });
    }
  }

  private putRecord(record: WriteRecord): void {
    this.context.stores.writes.setState(({ records }) => ({
      records: { ...records, [getWriteKey(record.write)]: record },
    }));
  }
}
