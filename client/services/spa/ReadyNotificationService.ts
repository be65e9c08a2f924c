import type { LocaleService } from '@/services/locale/LocaleService';
import {
  selectIsPermissionMissing,
  type NotificationPermissionMonitor,
} from '@/services/notifications/NotificationPermissionMonitor';
import { NotificationReconciler } from '@/services/notifications/NotificationReconciler';
import type { ScheduledNotification } from '@/services/notifications/Notifier';
import type { ServiceContext } from '@/services/ServiceContext';
import { createReadyNotificationStore, type ReadyNotificationStore } from '@/stores/spaStore';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import type { ControllerState } from '@shared/domain/controllerState';
import { getReadyNotificationTime, isCommandStoppingWarmUp } from '@shared/domain/spa/spaReadiness';
import type { SpaReadinessService } from './SpaReadinessService';

const ID_PREFIX = 'spaReady.';

interface Dependencies {
  controller: Pick<ControllerConnection, 'events' | 'getReadyState'>;
  locale: LocaleService;
  permission: NotificationPermissionMonitor;
  spaReadiness: SpaReadinessService;
}

/** Keeps the optional "should be ready" notification at the estimated time. */
export class ReadyNotificationService {
  readonly store: ReadyNotificationStore;
  readonly reconciler: NotificationReconciler;
  private fireAt: number | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly dependencies: Dependencies,
  ) {
    const { platform, persistence, hooks } = context;
    const { controller, locale, permission } = dependencies;
    this.store = createReadyNotificationStore(persistence);
    this.reconciler = new NotificationReconciler(platform.notifier, ID_PREFIX, () =>
      this.listNotifications(),
    );
    // spaReadiness subscribed first, so its store already describes this snapshot.
    controller.events.on('snapshot', (snapshot) => {
      if (snapshot.status === 'ready') {
        void this.followState(snapshot);
      }
    });
    // The write waits for the cancellation, so that closing the app right after "Done" leaves no notification.
    hooks.beforeCommandWrite.add(() => this.followState(controller.getReadyState()));
    hooks.start.add(() => {
      for (const input of [this.store, permission.store, locale]) {
        hooks.dispose.add(input.subscribe(() => void this.reconcile()));
      }
    });
    const cancel = (): Promise<void> => {
      this.fireAt = null;
      return this.reconciler.cancelAll();
    };
    hooks.forget.add(cancel);
    hooks.adapterChange.add(cancel);
  }

  /** Enabling asks for the notification permission. The setting stays enabled when it is denied. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    this.store.setState({ isEnabled });
    await (isEnabled ? this.dependencies.permission.requestPermission() : this.reconciler.cancelAll());
  }

  private followState(state: ControllerState): Promise<void> {
    const { readiness } = this.dependencies.spaReadiness.store.getState();
    const { pendingCommands } = this.context.stores.connection.getState();
    const isStopping = pendingCommands.some(({ command }) => isCommandStoppingWarmUp(command, state));
    this.fireAt =
      readiness && !isStopping ? getReadyNotificationTime(this.fireAt, readiness, Date.now()) : null;
    return this.reconcile();
  }

  /** Until the first live state after a launch, the notification that is already scheduled stays. */
  private async reconcile(): Promise<void> {
    if (this.store.getState().isEnabled && this.dependencies.spaReadiness.store.getState().readiness) {
      await this.reconciler.reconcile();
    }
  }

  private listNotifications(): ScheduledNotification[] {
    const { locale, permission } = this.dependencies;
    const isAllowed =
      this.store.getState().isEnabled && !selectIsPermissionMissing(permission.store.getState());
    if (!isAllowed || this.fireAt === null || this.fireAt <= Date.now()) {
      return [];
    }
    const title = locale.t('spa:notification.title');
    return [
      { id: `${ID_PREFIX}estimate`, title, body: locale.t('spa:notification.body'), fireAt: this.fireAt },
    ];
  }
}
