import type { ServiceContext } from '@/services/ServiceContext';
import { createStore } from 'zustand/vanilla';
import type { NotificationPermission, Notifier } from './Notifier';

export interface PermissionState {
  /** Null until a read has succeeded. */
  permission: NotificationPermission | null;
}

/** False while the permission is unknown, so that a launch does not cancel what is already scheduled. */
export function selectIsPermissionMissing({ permission }: PermissionState): boolean {
  return permission === 'denied' || permission === 'undetermined';
}

/** Holds the notification permission, which the user can change in the system settings while the app is away. */
export class NotificationPermissionMonitor {
  readonly store = createStore<PermissionState>(() => ({ permission: null }));
  private readonly notifier: Notifier;

  constructor({ platform, hooks }: ServiceContext) {
    this.notifier = platform.notifier;
    const readIfForeground = (isForeground: boolean): void => {
      if (isForeground) {
        void this.updatePermission(this.notifier.getPermission());
      }
    };
    hooks.start.add(() => {
      hooks.dispose.add(platform.appState.subscribe(readIfForeground));
      void this.updatePermission(this.notifier.getPermission());
    });
  }

  /** Shows the system prompt when the system still allows it. Never rejects. */
  async requestPermission(): Promise<void> {
    if (this.store.getState().permission !== 'granted') {
      await this.updatePermission(this.notifier.requestPermission());
    }
  }

  private async updatePermission(result: Promise<NotificationPermission>): Promise<void> {
    // A failed read keeps the previous value; the next return to the foreground reads again.
    const permission = await result.catch(() => null);
    if (permission !== null && permission !== this.store.getState().permission) {
      this.store.setState({ permission });
    }
  }
}
