import type { ScheduledNotification } from '@/services/notifications/Notifier';
import { MemoryNotifier } from '../../dev/preview/MemoryNotifier';

/** Records schedule and cancel calls, and delivers under fake timers, also after the app has quit. */
export class RecordingNotifier extends MemoryNotifier {
  readonly scheduleCalls: ScheduledNotification[] = [];
  readonly cancelCalls: string[] = [];
  readonly delivered: (ScheduledNotification & { deliveredAt: number })[] = [];
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;

  constructor() {
    super(async () => {
      this.promptCount += 1;
      return this.promptAnswer === 'granted';
    });
    this.events.on('delivered', (notification) =>
      this.delivered.push({ ...notification, deliveredAt: Date.now() }),
    );
  }

  override schedule(notification: ScheduledNotification) {
    this.scheduleCalls.push(notification);
    return super.schedule(notification);
  }

  override cancel(id: string) {
    this.cancelCalls.push(id);
    return super.cancel(id);
  }
}
