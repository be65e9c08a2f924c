import type {
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from '@/services/notifications/Notifier';
import { EventEmitter } from 'eventemitter3';

/** A Notifier that delivers with JavaScript timers, so only while its process runs. */
export class MemoryNotifier implements Notifier {
  readonly events = new EventEmitter<{ delivered: [notification: ScheduledNotification]; tapped: [] }>();
  permission: NotificationPermission = 'undetermined';
  channelName: string | null = null;
  private readonly pending = new Map<
    string,
    { notification: ScheduledNotification; timer: ReturnType<typeof setTimeout> }
  >();

  /** `promptUser` stands in for the system prompt, and resolves with true to allow notifications. */
  constructor(private readonly promptUser: () => Promise<boolean>) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = (await this.promptUser()) ? 'granted' : 'denied';
    }
    return this.permission;
  }

  async setChannelName(name: string): Promise<void> {
    this.channelName = name;
  }

  async listScheduled(): Promise<ScheduledNotification[]> {
    return [...this.pending.values()].map(({ notification }) => notification);
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    this.removePending(notification.id);
    const timer = setTimeout(() => this.deliver(notification), Math.max(0, notification.fireAt - Date.now()));
    this.pending.set(notification.id, { notification, timer });
  }

  async cancel(id: string): Promise<void> {
    this.removePending(id);
  }

  subscribeToTaps(listener: () => void): () => void {
    this.events.on('tapped', listener);
    return () => this.events.off('tapped', listener);
  }

  tapNotification(): void {
    this.events.emit('tapped');
  }

  private deliver(notification: ScheduledNotification): void {
    this.removePending(notification.id);
    if (this.permission === 'granted') {
      this.events.emit('delivered', notification);
    }
  }

  private removePending(id: string): void {
    clearTimeout(this.pending.get(id)?.timer);
    this.pending.delete(id);
  }
}
