import type { ServiceContext } from '@/services/ServiceContext';
import {
  cacheScheduleList,
  createScheduleLoadStore,
  createScheduleRecoveryStore,
  createScheduleStore,
  type ScheduleRecoveryStore,
  type ScheduleStore,
} from '@/stores/scheduleStore';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { toControllerError } from '@shared/controller/ControllerError';
import type { PendingCreateStorage } from '@shared/controller/operations/pendingCreate';
import { ScheduleWriter } from '@shared/controller/operations/ScheduleWriter';
import { VerifiedOperation } from '@shared/controller/operations/VerifiedOperation';
import type { Schedule, ScheduleList } from '@shared/domain/schedules/schedule';
import type { ScheduleRequest } from '@shared/domain/schedules/scheduleValidation';
import { subscribeToReady } from '../subscribeToReady';

/** Keeps a copy of the controller's schedules, and changes them. The write methods reject with a ControllerError. */
export class ScheduleService {
  readonly store: ScheduleStore;
  readonly recoveryStore: ScheduleRecoveryStore;
  readonly loadStore = createScheduleLoadStore();
  private readonly writer: ScheduleWriter;
  private runningLoad: Promise<void> | null = null;
  private isLoadRequested = false;

  constructor(
    { persistence, hooks }: ServiceContext,
    private readonly controller: ControllerConnection,
  ) {
    this.store = createScheduleStore(persistence);
    this.recoveryStore = createScheduleRecoveryStore(persistence);
    const storage: PendingCreateStorage = {
      read: () => this.recoveryStore.getState().pendingCreate,
      write: async (pendingCreate) => {
        // A create that "Forget controller" has interrupted writes null, which must not store a value again.
        if (pendingCreate !== storage.read()) {
          this.recoveryStore.setState({ pendingCreate });
          await persistence.flush();
        }
      },
    };
    this.writer = new ScheduleWriter(controller, storage, {
      onList: (list) => this.handleList(list),
      onCreateAbandoned: (notice) => this.recoveryStore.setState({ notice }),
    });

    subscribeToReady(controller, () => {
      void this.refresh();
      this.resumeCreate();
    });
    controller.events.on('schedulesChanged', () => void this.refresh());
    hooks.adapterChange.add(() => {
      this.store.setState({ list: null });
      // A replacement adapter can serve the same controller, where the create may have left its default record.
      this.recoveryStore.setState(({ pendingCreate }) => ({
        pendingCreate: null,
        notice: pendingCreate ? 'needsReview' : null,
      }));
      this.loadStore.setState({ errorCode: null });
    });
    hooks.forget.add(() => this.loadStore.setState({ errorCode: null }));
  }

  /** Reads the list again. Never rejects: `loadStore` reports a failure. Calls during a read share one further read. */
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
    if (this.recoveryStore.getState().notice === 'notCreated') {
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
    this.recoveryStore.setState({ notice: null });
  }

  private resumeCreate(): void {
    // After a rejection the create stays in recoveryStore, and the next connection resumes it.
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
      this.loadStore.setState({ errorCode: isReady ? toControllerError(error, 'protocolError').code : null });
    }
  }

  private handleList(list: ScheduleList): void {
    cacheScheduleList(this.store, list);
    this.loadStore.setState({ errorCode: null });
  }
}
