import type { ServiceContext } from '@/services/ServiceContext';
import type { WriteTracker } from '@/services/writes/WriteTracker';
import type { Stores } from '@/stores/createStores';
import { cacheScheduleList } from '@/stores/scheduleStore';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { toControllerError } from '@shared/controller/ControllerError';
import type { PendingCreate, PendingCreateStorage } from '@shared/controller/operations/pendingCreate';
import { ScheduleWriter } from '@shared/controller/operations/ScheduleWriter';
import { VerifiedOperation } from '@shared/controller/operations/VerifiedOperation';
import type { Schedule, ScheduleList } from '@shared/domain/schedules/schedule';
import type { ScheduleRequest } from '@shared/domain/schedules/scheduleValidation';
import { getScheduleKey } from '@shared/domain/writes/write';

/** A storage that does not answer counts as failed after this long, so that it cannot stall a create after its add. */
const STORAGE_TIMEOUT_MS = 3_000;

/** Keeps a copy of the controller's schedules, and changes them. The write methods reject with a ControllerError. */
export class ScheduleService {
  readonly writer: ScheduleWriter;
  private readonly stores: Stores;
  private runningLoad: Promise<void> | null = null;
  private isLoadRequested = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
    private readonly writeTracker: WriteTracker,
  ) {
    const { persistence, stores } = context;
    this.stores = stores;
    const storage: PendingCreateStorage = {
      read: () => this.stores.scheduleRecovery.getState().pendingCreate,
      write: async (pendingCreate) => {
        // A create that "Forget controller" has interrupted writes null, which must not store a value again.
        if (pendingCreate !== storage.read()) {
          this.stores.scheduleRecovery.setState({ pendingCreate });
          if (!(await controller.timers.waitWithTimeout(persistence.flush(), STORAGE_TIMEOUT_MS))) {
            throw new Error(`pendingCreate was not stored within ${STORAGE_TIMEOUT_MS} ms`);
          }
        }
      },
    };
    this.writer = new ScheduleWriter(controller, storage, {
      onList: (list) => this.handleList(list),
      onSlotUnidentified: () => this.stores.scheduleRecovery.setState({ notice: 'needsReview' }),
    });
  }

  createDraftId(): string {
    return this.context.platform.createUuid();
  }

  /** A replacement adapter can serve the same controller, where `pendingCreate` may have left its default record. */
  abandonCreate(pendingCreate: PendingCreate | null): void {
    this.stores.scheduleRecovery.setState({ notice: pendingCreate ? 'needsReview' : null });
  }

  /** Reads the list again. Never rejects: `scheduleLoad` reports a failure. Calls during a read share one further read. */
  refresh(): Promise<void> {
    this.isLoadRequested = true;
    this.runningLoad ??= this.loadWhileRequested();
    return this.runningLoad;
  }

  /** Like `refresh`, but rejects with a ControllerError. */
  async readList(): Promise<ScheduleList> {
    const list = await new VerifiedOperation(this.controller).read((reader) => reader.listSchedules());
    this.handleList(list);
    return list;
  }

  /** `draftId` is the same for every attempt to save one form. */
  async createSchedule(request: ScheduleRequest, draftId: string): Promise<void> {
    const write = { type: 'createSchedule', draftId, definition: request.definition } as const;
    try {
      await this.writeTracker.trackOperation(write, () => this.writer.createSchedule(request, draftId));
    } finally {
      this.resumeCreate();
    }
  }

  updateSchedule(record: Schedule, request: ScheduleRequest): Promise<void> {
    const write = { type: 'updateSchedule', record, definition: request.definition } as const;
    return this.writeTracker.trackOperation(write, () => this.writer.updateSchedule(record, request));
  }

  deleteSchedule(record: Schedule): Promise<void> {
    const write = { type: 'deleteSchedule', record } as const;
    return this.writeTracker.trackOperation(write, () => this.writer.deleteSchedule(record));
  }

  /** Removes what the create of `draftId` has written: now, or at the next connection. */
  discardCreate(draftId: string): void {
    this.writeTracker.discardRecord(getScheduleKey(draftId));
    this.writer.discardCreate(draftId);
    this.resumeCreate();
  }

  dismissNotice(): void {
    this.stores.scheduleRecovery.setState({ notice: null });
  }

  resumeCreate(): void {
    if (this.stores.scheduleRecovery.getState().pendingCreate) {
      // After a rejection the create stays in scheduleRecovery, and the next connection resumes it.
      this.writer.resumeCreate().then(
        () => this.refresh(),
        () => undefined,
      );
    }
  }

  private async loadWhileRequested(): Promise<void> {
    while (this.isLoadRequested) {
      this.isLoadRequested = false;
      await this.load();
    }
    this.runningLoad = null;
  }

  private async load(): Promise<void> {
    try {
      await this.readList();
    } catch (error) {
      // The connection store reports a connection that has dropped or is not ready.
      const isReady = this.controller.isReady();
      this.stores.scheduleLoad.setState({
        errorCode: isReady ? toControllerError(error, 'protocolError').code : null,
      });
    }
  }

  private handleList(list: ScheduleList): void {
    cacheScheduleList(this.stores.schedules, list);
    this.stores.scheduleLoad.setState({ errorCode: null });
    // The list of an unfinished create is not its outcome.
    if (!this.stores.scheduleRecovery.getState().pendingCreate) {
      this.writeTracker.handleReading({ scheduleList: list });
    }
  }
}
