import type { LocaleService } from '@/services/locale/LocaleService';
import type { NotificationPermissionMonitor } from '@/services/notifications/NotificationPermissionMonitor';
import { NotificationReconciler } from '@/services/notifications/NotificationReconciler';
import type { ScheduledNotification } from '@/services/notifications/Notifier';
import type { ServiceContext } from '@/services/ServiceContext';
import { selectIsPermissionMissing } from '@/stores/notificationStore';
import type { ControllerState } from '@shared/domain/controllerState';
import { getReadyNotificationTime, isCommandStoppingWarmUp } from '@shared/domain/spa/spaReadiness';

const ID_PREFIX = 'spaReady.';

interface Dependencies {
  locale: LocaleService;
  permission: NotificationPermissionMonitor;
}

/** Keeps the optional "should be ready" notification at the estimated time. */
export class ReadyNotificationService {
  private readonly reconciler: NotificationReconciler;
  private fireAt: number | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly dependencies: Dependencies,
  ) {
    this.reconciler = new NotificationReconciler(
      context.platform.notifier,
      ID_PREFIX,
      () => this.listNotifications(),
      context.stores.spaReadyScheduling,
    );
  }

  cancelNotification(): Promise<void> {
    this.fireAt = null;
    return this.reconciler.cancelAll();
  }

  /** Enabling asks for the notification permission. The setting stays enabled when it is denied. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    this.context.stores.spaReadyNotification.setState({ isEnabled });
    await (isEnabled ? this.dependencies.permission.requestPermission() : this.reconciler.cancelAll());
  }

  /** The spaReadiness store must already describe `state`. */
  updateFireTime(state: ControllerState): Promise<void> {
    const { readiness } = this.context.stores.spaReadiness.getState();
    const { pendingCommands } = this.context.stores.connection.getState();
    const isStopping = pendingCommands.some(({ command }) => isCommandStoppingWarmUp(command, state));
    this.fireAt =
      readiness && !isStopping ? getReadyNotificationTime(this.fireAt, readiness, Date.now()) : null;
    return this.updateNotification();
  }

  /** Until the first live state after a launch, the notification that is already scheduled stays. */
  async updateNotification(): Promise<void> {
    if (
      this.context.stores.spaReadyNotification.getState().isEnabled &&
      this.context.stores.spaReadiness.getState().readiness
    ) {
      await this.reconciler.reconcile();
    }
  }

  private listNotifications(): ScheduledNotification[] {
    const { locale } = this.dependencies;
    const isAllowed =
      this.context.stores.spaReadyNotification.getState().isEnabled &&
      !selectIsPermissionMissing(this.context.stores.notificationPermission.getState());
    if (!isAllowed || this.fireAt === null || this.fireAt <= Date.now()) {
      return [];
    }
    const title = locale.t('spa:notification.title');
    return [
      { id: `${ID_PREFIX}estimate`, title, body: locale.t('spa:notification.body'), fireAt: this.fireAt },
    ];
  }
}
