import type { ServiceContext } from '@/services/ServiceContext';
import type { Stores } from '@/stores/createStores';
import { cacheScheduleList } from '@/stores/scheduleStore';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { toControllerError } from '@shared/controller/ControllerError';
import type { PendingCreate, PendingCreateStorage } from '@shared/controller/operations/pendingCreate';
import { ScheduleWriter } from '@shared/controller/operations/ScheduleWriter';
import { VerifiedOperation } from '@shared/controller/operations/VerifiedOperation';
import type { Schedule, ScheduleList } from '@shared/domain/schedules/schedule';
import type { ScheduleRequest } from '@shared/domain/schedules/scheduleValidation';

/** Keeps a copy of the controller's schedules, and changes them. The write methods reject with a ControllerError. */
export class ScheduleService {
  private readonly stores: Stores;
  private readonly writer: ScheduleWriter;
  private runningLoad: Promise<void> | null = null;
  private isLoadRequested = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
  ) {
    const { persistence, stores } = context;
    this.stores = stores;
    const storage: PendingCreateStorage = {
      read: () => this.stores.scheduleRecovery.getState().pendingCreate,
      write: async (pendingCreate) => {
        // A create that "Forget controller" has interrupted writes null, which must not store a value again.
        if (pendingCreate !== storage.read()) {
          this.stores.scheduleRecovery.setState({ pendingCreate });
          await persistence.flush();
        }
      },
    };
    this.writer = new ScheduleWriter(controller, storage, {
      onList: (list) => this.handleList(list),
      onCreateAbandoned: (notice) => this.stores.scheduleRecovery.setState({ notice }),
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

  /** `draftId` is the same for every attempt to save one form. */
  async createSchedule(request: ScheduleRequest, draftId: string): Promise<void> {
    try {
      await this.writer.createSchedule(request, draftId);
    } catch (error) {
      this.resumeCreate();
      throw error;
    }
    if (this.stores.scheduleRecovery.getState().notice === 'notCreated') {
      this.dismissNotice();
    }
  }

  updateSchedule(shownRecord: Schedule, request: ScheduleRequest): Promise<void> {
    return this.writer.updateSchedule(shownRecord, request);
  }

  deleteSchedule(shownRecord: Schedule): Promise<void> {
    return this.writer.deleteSchedule(shownRecord);
  }

  dismissNotice(): void {
    this.stores.scheduleRecovery.setState({ notice: null });
  }

  resumeCreate(): void {
    // After a rejection the create stays in scheduleRecovery, and the next connection resumes it.
    this.writer.resumeCreate().catch(() => undefined);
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
      this.handleList(await new VerifiedOperation(this.controller).read((reader) => reader.listSchedules()));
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
  }
}
