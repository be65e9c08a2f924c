import type { SchedulingStatus } from '@/stores/notificationStore';
import { SerialQueue } from '@shared/async/SerialQueue';
import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import type { Notifier, ScheduledNotification } from './Notifier';

/**
 * Makes the scheduled notifications whose id starts with `idPrefix` equal to the result of `listExpected`.
 * Runs one update at a time and sends only differences to `notifier`.
 */
export class NotificationReconciler {
  /** The list that the latest update applied in full, or null when the notifier's content is unknown. */
  private applied: ScheduledNotification[] | null = null;
  private readonly taskQueue = new SerialQueue();
  private queuedUpdate: Promise<void> | null = null;

  constructor(
    private readonly notifier: Notifier,
    private readonly idPrefix: string,
    private readonly listExpected: () => ScheduledNotification[],
    private readonly statusStore: StoreApi<SchedulingStatus>,
  ) {}

  /** Resolves when an update that started after this call has ended. Never rejects. */
  reconcile(): Promise<void> {
    this.queuedUpdate ??= this.enqueue(async () => {
      this.queuedUpdate = null;
      const expected = this.listExpected();
      if (!isEqual(expected, this.applied)) {
        await this.apply(expected);
      }
    });
    return this.queuedUpdate;
  }

  /** Cancels every notification with `idPrefix`, including those that are due. Never rejects. */
  cancelAll(): Promise<void> {
    return this.enqueue(async () => {
      this.applied = null;
      const scheduled = await this.listScheduled();
      await Promise.all(scheduled.map(({ id }) => this.notifier.cancel(id)));
    });
  }

  private async apply(expected: ScheduledNotification[]): Promise<void> {
    this.applied = null;
    const scheduled = await this.listScheduled();
    // Android can deliver a notification minutes after `fireAt`; cancelling one that is due would lose it.
    const obsolete = scheduled.filter(
      ({ id, fireAt }) => fireAt > Date.now() && !expected.some((notification) => notification.id === id),
    );
    const missing = expected.filter(
      (notification) => !scheduled.some((other) => isEqual(other, notification)),
    );
    // Cancellations come first, because iOS drops notifications beyond its limit.
    await Promise.all(obsolete.map(({ id }) => this.notifier.cancel(id)));
    await Promise.all(missing.map((notification) => this.notifier.schedule(notification)));
    this.applied = expected;
  }

  private async listScheduled(): Promise<ScheduledNotification[]> {
    const scheduled = await this.notifier.listScheduled();
    return scheduled.filter(({ id }) => id.startsWith(this.idPrefix));
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    return this.taskQueue.enqueue(task).then(
      () => this.statusStore.setState({ hasFailed: false }),
      () => this.statusStore.setState({ hasFailed: true }),
    );
  }
}
