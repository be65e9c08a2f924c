import { getElapsedMs } from '../../async/timeout';
import { ControllerError } from '../ControllerError';
import { inspectSlot, type PendingCreate, type PendingCreateStorage } from './pendingCreate';
import type { ScheduleOperation } from './ScheduleOperation';
import { isTransientError, VERIFICATION_TIMEOUT_MS } from './VerifiedOperation';

/** An acknowledged fill or delete that the list does not show is sent again after this long. Both are idempotent. */
const RESEND_INTERVAL_MS = 10_000;

/** A slot that still holds the default record this long after its first fill is deleted. */
const FILL_TIMEOUT_MS = 25_000;

export type CreationResult =
  | { outcome: 'created'; scheduleId: number }
  /** The controller holds no record of this create. */
  | { outcome: 'notCreated' }
  /** The slot cannot be identified, so nothing more is written. */
  | { outcome: 'needsReview' };

/**
 * Takes one create from its add to a verified record. An add can leave the adapter's default record, which runs the
 * pool every day, so `storage` holds the create until that record has been filled or deleted.
 */
export class ScheduleCreation {
  private firstFillAt: number | null = null;
  private nextFillAt = 0;
  private nextDeleteAt = 0;
  private hasSeenSlot = false;

  constructor(
    private readonly operation: ScheduleOperation,
    private readonly storage: PendingCreateStorage,
    private pendingCreate: PendingCreate,
  ) {}

  /** Sends the add, which is not idempotent and is never repeated, and the first fill. */
  async begin(): Promise<void> {
    const { definition } = this.pendingCreate.request;
    let added;
    try {
      await this.storage.write(this.pendingCreate);
      added = await this.operation.write((writer) => writer.addSchedule(definition));
    } catch (error) {
      await this.record(null);
      throw error;
    }
    if (added) {
      await this.update({ scheduleId: added.result.scheduleId });
      if (!added.result.isFilled) {
        // finish() repeats a fill that failed.
        await this.fill(added.result.scheduleId).catch(() => undefined);
      }
    }
  }

  /** When this rejects, `storage` still holds the create, and a new instance can finish it. */
  async finish(): Promise<CreationResult> {
    const result = await this.operation.waitUntil('the new schedule', () => this.advance());
    await this.record(null);
    return result;
  }

  private async advance(): Promise<CreationResult | undefined> {
    const isAddOverdue = getElapsedMs(this.pendingCreate.addedAt) >= VERIFICATION_TIMEOUT_MS;
    const slot = inspectSlot(this.pendingCreate, await this.operation.listSchedules());
    const isRollingBack = this.isRollingBack();
    if (slot.content === 'absent') {
      return (isRollingBack && this.hasSeenSlot) || isAddOverdue ? { outcome: 'notCreated' } : undefined;
    }
    this.hasSeenSlot = true;
    if (slot.content === 'foreign') {
      return { outcome: 'needsReview' };
    }
    if (slot.content === 'requestedRecord' && !isRollingBack) {
      return { outcome: 'created', scheduleId: slot.scheduleId };
    }
    await this.update({ scheduleId: slot.scheduleId });
    if (isRollingBack) {
      await this.deleteWhenDue(slot.scheduleId);
    } else if (!(await this.refillWhenDue(slot.scheduleId))) {
      await this.update({ isRollingBack: true });
      await this.deleteWhenDue(slot.scheduleId);
    }
    return undefined;
  }

  /** Returns false when the slot cannot be filled. */
  private async refillWhenDue(scheduleId: number): Promise<boolean> {
    const { fillBefore = Infinity } = this.pendingCreate.request;
    if (Date.now() >= Math.min(fillBefore, (this.firstFillAt ?? Infinity) + FILL_TIMEOUT_MS)) {
      return false;
    }
    try {
      if (Date.now() >= this.nextFillAt) {
        await this.operation.assertValid(this.pendingCreate.request);
        await this.fill(scheduleId);
      }
      return true;
    } catch (error) {
      return isTransientError(error);
    }
  }

  private async fill(scheduleId: number): Promise<void> {
    const { definition } = this.pendingCreate.request;
    const acknowledgement = await this.operation.write((writer) => {
      if (this.isRollingBack()) {
        throw new ControllerError('cancelled', `The create of scheduleId ${scheduleId} was discarded`);
      }
      this.firstFillAt ??= Date.now();
      return writer.updateSchedule(scheduleId, definition);
    });
    this.nextFillAt = acknowledgement ? Date.now() + RESEND_INTERVAL_MS : 0;
  }

  private async deleteWhenDue(scheduleId: number): Promise<void> {
    if (Date.now() >= this.nextDeleteAt) {
      const acknowledgement = await this.operation.write((writer) => writer.deleteSchedule(scheduleId));
      this.nextDeleteAt = acknowledgement ? Date.now() + RESEND_INTERVAL_MS : 0;
    }
  }

  /** The user can discard the create in `storage` at any moment. */
  private isRollingBack(): boolean {
    return this.pendingCreate.isRollingBack || this.storage.read()?.isRollingBack === true;
  }

  private async update(changes: Pick<Partial<PendingCreate>, 'scheduleId' | 'isRollingBack'>): Promise<void> {
    const previous = this.pendingCreate;
    this.pendingCreate = { ...previous, isRollingBack: this.isRollingBack(), ...changes };
    const { scheduleId, isRollingBack } = this.pendingCreate;
    // The storage is empty when the user has forgotten or replaced the adapter in the meantime.
    const isChanged = scheduleId !== previous.scheduleId || isRollingBack !== previous.isRollingBack;
    if (isChanged && this.storage.read()) {
      await this.record(this.pendingCreate);
    }
  }

  /** Once the add has been sent, a storage failure must not stop the writes that replace the default record. */
  private async record(pendingCreate: PendingCreate | null): Promise<void> {
    await this.storage.write(pendingCreate).catch(() => undefined);
  }
}
