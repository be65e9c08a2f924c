import type { Schedule, ScheduleDefinition, ScheduleList } from '../../domain/schedules/schedule';
import { findSchedule, hasDefinition, isDefinitionApplied } from '../../domain/schedules/scheduleComparison';
import {
  hasFreeCircuitProgram,
  MAX_EASYTOUCH_CIRCUIT_PROGRAM_COUNT,
} from '../../domain/schedules/scheduleSlots';
import { hasFreeSlot, type ScheduleRequest } from '../../domain/schedules/scheduleValidation';
import type { ControllerConnection } from '../ControllerConnection';
import { ControllerError, toControllerError } from '../ControllerError';
import { UnconfirmedWriteError } from '../writeResult';
import { SerialQueue } from '../../async/SerialQueue';
import type { PendingCreate, PendingCreateStorage } from './pendingCreate';
import { ScheduleCreation, type CreationResult } from './ScheduleCreation';
import { assertEditable, assertUnchanged, ScheduleOperation } from './ScheduleOperation';

export interface ScheduleWriterListener {
  /** Receives every list that an operation reads. */
  onList?(list: ScheduleList): void;
  /** A create has ended without finding its slot, and may have left a record that the user must check. */
  onSlotUnidentified(): void;
}

/**
 * Creates, updates and deletes schedules, one operation at a time. Each resolves when the controller's list shows
 * its result, and can be repeated after a failure without a duplicate.
 */
export class ScheduleWriter {
  private readonly operationQueue = new SerialQueue();
  private lastCreated: { pendingCreate: PendingCreate; scheduleId: number } | null = null;
  /** The latest update of each scheduleId, while no list has confirmed it. */
  private readonly unconfirmedUpdates = new Map<number, ScheduleDefinition>();

  constructor(
    private readonly connection: ControllerConnection,
    private readonly storage: PendingCreateStorage,
    private readonly listener: ScheduleWriterListener,
  ) {}

  /** When an earlier call with `draftId` has failed and its schedule has appeared since, this call updates it. */
  createSchedule(request: ScheduleRequest, draftId: string): Promise<void> {
    return this.runOperation(async (operation) => {
      await this.finishPendingCreate(operation).catch((thrown: unknown) => {
        // What is unconfirmed about another draft says nothing about this one, which has sent no write.
        const { code, message } = toControllerError(thrown, 'cancelled');
        throw this.storage.read()?.draftId === draftId ? thrown : new ControllerError(code, message);
      });
      await operation.assertValid(request);
      const list = await operation.listSchedules();
      const draftRecord = this.findDraftRecord(list, draftId);
      if (draftRecord) {
        await this.writeUpdate(operation, list, draftRecord, request);
      } else if (!list.schedules.some((record) => hasDefinition(record, request.definition))) {
        await this.writeCreate(operation, list, request, draftId);
      }
    });
  }

  /** Rejects with 'scheduleChanged', before any write, when the controller no longer holds `shownRecord`. */
  updateSchedule(shownRecord: Schedule, request: ScheduleRequest): Promise<void> {
    return this.runOperation(async (operation) => {
      assertEditable(shownRecord);
      await operation.assertValid(request);
      const list = await operation.listSchedules();
      const record = findSchedule(list, shownRecord.controllerScheduleId);
      const expectedRecord = this.applyOwnUpdate(shownRecord, record);
      // An unconfirmed update that the list does not show can still arrive, and must then be overwritten.
      const mayChange =
        this.unconfirmedUpdates.has(shownRecord.controllerScheduleId) && expectedRecord !== record;
      if (record && hasDefinition(record, request.definition) && !mayChange) {
        return;
      }
      assertUnchanged(expectedRecord, record);
      await this.writeUpdate(operation, list, expectedRecord, request);
    });
  }

  /** Compares like `updateSchedule`. A schedule that is already gone counts as deleted. */
  deleteSchedule(shownRecord: Schedule): Promise<void> {
    const scheduleId = shownRecord.controllerScheduleId;
    return this.runOperation(async (operation) => {
      assertEditable(shownRecord);
      const record = findSchedule(await operation.listSchedules(), scheduleId);
      if (!record) {
        return;
      }
      assertUnchanged(this.applyOwnUpdate(shownRecord, record), record);
      await this.writeDelete(operation, scheduleId);
    });
  }

  /** Deletes the record that `findRecord` selects from the current list, if any, even when it is read-only. */
  deleteOwnRecord(findRecord: (list: ScheduleList) => Schedule | undefined): Promise<void> {
    return this.runOperation(async (operation) => {
      const record = findRecord(await operation.listSchedules());
      if (record) {
        await this.writeDelete(operation, record.controllerScheduleId);
      }
    });
  }

  /** Marks the create of `draftId` for removal, even if it has just succeeded. `resumeCreate` removes its record. */
  discardCreate(draftId: string): void {
    const { lastCreated } = this;
    const pendingCreate =
      this.storage.read() ??
      (lastCreated && { ...lastCreated.pendingCreate, scheduleId: lastCreated.scheduleId });
    if (pendingCreate?.draftId === draftId) {
      // `storage` holds the value at once, whether or not it becomes durable.
      this.storage.write({ ...pendingCreate, isRollingBack: true }).catch(() => undefined);
    }
  }

  /** Finishes the create that `storage` holds, if any. After a rejection it is still there. */
  async resumeCreate(): Promise<void> {
    if (this.storage.read()) {
      this.connection.assertReady();
      // The operation is created at its turn, so that it has the whole timeout to fill or delete the slot.
      await this.enqueue(() => this.finishPendingCreate(this.createOperation()));
    }
  }

  /** Binds `task` to the adapter and the deadline of this moment, however long it waits for its turn. */
  private async runOperation(task: (operation: ScheduleOperation) => Promise<void>): Promise<void> {
    const operation = this.createOperation();
    await this.enqueue(() => task(operation));
  }

  private createOperation(): ScheduleOperation {
    return new ScheduleOperation(this.connection, (list) => this.listener.onList?.(list));
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    return this.connection.keepOpenDuring(() => this.operationQueue.enqueue(task));
  }

  private async writeCreate(
    operation: ScheduleOperation,
    list: ScheduleList,
    request: ScheduleRequest,
    draftId: string,
  ): Promise<void> {
    if (!hasFreeSlot(list)) {
      const message = `${list.schedules.length} of ${list.totalSlotCount} schedule slots are used`;
      throw new ControllerError('scheduleSlotsFull', message);
    }
    this.assertFreeCircuitProgram(list, request.definition.circuitId);
    const pendingCreate: PendingCreate = {
      adapterId: operation.adapter.adapterId,
      draftId,
      request,
      existingIds: list.schedules.map((record) => record.controllerScheduleId),
      addedAt: Date.now(),
      scheduleId: null,
      isRollingBack: false,
    };
    const creation = new ScheduleCreation(operation, this.storage, pendingCreate);
    await creation.begin();
    const result = await creation.finish();
    this.handleCreationResult(pendingCreate, result);
    if (result.outcome !== 'created') {
      const ErrorClass = result.outcome === 'needsReview' ? UnconfirmedWriteError : ControllerError;
      throw new ErrorClass('notConfirmed', `The create ended with outcome ${result.outcome}`);
    }
  }

  private async writeUpdate(
    operation: ScheduleOperation,
    list: ScheduleList,
    previousRecord: Schedule,
    { definition }: ScheduleRequest,
  ): Promise<void> {
    const scheduleId = previousRecord.controllerScheduleId;
    if (hasDefinition(previousRecord, definition) && !this.unconfirmedUpdates.has(scheduleId)) {
      return;
    }
    if (definition.circuitId !== previousRecord.circuitId) {
      this.assertFreeCircuitProgram(list, definition.circuitId);
    }
    await operation.write((writer) => writer.updateSchedule(scheduleId, definition));
    this.unconfirmedUpdates.set(scheduleId, definition);
    await operation.waitUntil(`the update of scheduleId ${scheduleId}`, async () => {
      const record = findSchedule(await operation.listSchedules(), scheduleId);
      return record && isDefinitionApplied(record, definition, previousRecord) ? record : undefined;
    });
    this.unconfirmedUpdates.delete(scheduleId);
  }

  /** Returns `record` when an unconfirmed update of this writer has turned `shownRecord` into it. */
  private applyOwnUpdate(shownRecord: Schedule, record: Schedule | undefined): Schedule {
    const definition = this.unconfirmedUpdates.get(shownRecord.controllerScheduleId);
    return record && definition && isDefinitionApplied(record, definition, shownRecord)
      ? record
      : shownRecord;
  }

  private async writeDelete(operation: ScheduleOperation, scheduleId: number): Promise<void> {
    await operation.write((writer) => writer.deleteSchedule(scheduleId));
    await operation.waitUntil(`the deletion of scheduleId ${scheduleId}`, async () =>
      findSchedule(await operation.listSchedules(), scheduleId) ? undefined : true,
    );
  }

  private assertFreeCircuitProgram(list: ScheduleList, circuitId: number): void {
    if (!hasFreeCircuitProgram(list, circuitId, this.connection.getReadyState())) {
      const message = `circuitId ${circuitId} has the maximum of ${MAX_EASYTOUCH_CIRCUIT_PROGRAM_COUNT} programs`;
      throw new ControllerError('circuitProgramsFull', message);
    }
  }

  private async finishPendingCreate(operation: ScheduleOperation): Promise<void> {
    const pendingCreate = this.storage.read();
    if (pendingCreate?.adapterId === operation.adapter.adapterId) {
      const result = await new ScheduleCreation(operation, this.storage, pendingCreate).finish();
      this.handleCreationResult(pendingCreate, result);
    } else if (pendingCreate) {
      await this.storage.write(null);
      this.listener.onSlotUnidentified();
    }
  }

  private handleCreationResult(pendingCreate: PendingCreate, result: CreationResult): void {
    if (result.outcome === 'created') {
      this.lastCreated = { pendingCreate, scheduleId: result.scheduleId };
    } else if (result.outcome === 'needsReview') {
      this.listener.onSlotUnidentified();
    }
  }

  private findDraftRecord(list: ScheduleList, draftId: string): Schedule | undefined {
    if (this.lastCreated?.pendingCreate.draftId !== draftId) {
      return undefined;
    }
    const { scheduleId, pendingCreate } = this.lastCreated;
    const record = findSchedule(list, scheduleId);
    return record && isDefinitionApplied(record, pendingCreate.request.definition, null) ? record : undefined;
  }
}
