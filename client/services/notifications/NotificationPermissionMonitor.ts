import type { ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import type { NotificationPermission } from './Notifier';

/** Holds the notification permission, which the user can change in the system settings while the app is away. */
export class NotificationPermissionMonitor {
  constructor(private readonly context: ServiceContext) {}

  /** Never rejects. */
  readPermission(): Promise<void> {
    return this.updatePermission(this.context.platform.notifier.getPermission());
  }

  /** Shows the system prompt when the system still allows it. Never rejects. */
  async requestPermission(): Promise<void> {
    const { platform, stores } = this.context;
    if (stores.notificationPermission.getState().permission !== 'granted') {
      await this.updatePermission(platform.notifier.requestPermission());
    }
  }

  private async updatePermission(result: Promise<NotificationPermission>): Promise<void> {
    // A failed read keeps the previous value; the next return to the foreground reads again.
    const permission = await result.catch(() => null);
    if (permission !== null) {
      replaceIfChanged(this.context.stores.notificationPermission, { permission });
    }
  }
}
