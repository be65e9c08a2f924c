import type { ClockService } from '@/services/clock/ClockService';
import type { LocaleService } from '@/services/locale/LocaleService';
import type { NotificationPermissionMonitor } from '@/services/notifications/NotificationPermissionMonitor';
import { NotificationReconciler } from '@/services/notifications/NotificationReconciler';
import type { ScheduledNotification } from '@/services/notifications/Notifier';
import type { ServiceContext } from '@/services/ServiceContext';
import { selectIsPermissionMissing } from '@/stores/notificationStore';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { getReadyNotificationTime, isCommandStoppingSpa } from '@shared/domain/spa/readyNotification';
import { fromControllerWallClockMs } from '@shared/domain/time/clockOffset';
import { roundToMinute } from '@shared/domain/time/timeUnits';

const ID_PREFIX = 'spaReady.';

interface Dependencies {
  clock: Pick<ClockService, 'getOffset'>;
  locale: LocaleService;
  permission: NotificationPermissionMonitor;
}

/** Keeps the optional "should be ready" notification at the estimated time. */
export class ReadyNotificationService {
  private readonly reconciler: NotificationReconciler;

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

  /** Enabling asks for the notification permission. The setting stays enabled when it is denied. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    this.context.stores.spaReadyNotification.setState({ isEnabled, hasChosen: true });
    await this.updateFireTime();
    if (isEnabled) {
      await this.dependencies.permission.requestPermission();
    }
  }

  /** Follows the spaReadiness store. Without a readiness, the time stays as it is. */
  updateFireTime(): Promise<void> {
    replaceIfChanged(this.context.stores.spaReadyTime, { fireAt: this.getFireTime() });
    return this.updateNotification();
  }

  /** Never rejects: `spaReadyScheduling` reports a failure. */
  updateNotification(): Promise<void> {
    return this.reconciler.reconcile();
  }

  clearFireTime(): Promise<void> {
    replaceIfChanged(this.context.stores.spaReadyTime, { fireAt: null });
    return this.updateNotification();
  }

  /** Also cancels a notification that is due. */
  cancelNotification(): Promise<void> {
    return this.reconciler.cancelAll();
  }

  private getFireTime(): number | null {
    const { spaReadyNotification, spaReadyTime, spaReadiness, stateCache, connection } = this.context.stores;
    const { state } = stateCache.getState();
    const isStopPending = connection
      .getState()
      .pendingCommands.some(({ command }) => state && isCommandStoppingSpa(command, state));
    if (!spaReadyNotification.getState().isEnabled || isStopPending) {
      return null;
    }
    const { fireAt } = spaReadyTime.getState();
    const { readiness, stop } = spaReadiness.getState();
    return readiness ? getReadyNotificationTime(fireAt, readiness, stop, Date.now()) : fireAt;
  }

  /** A status from after the plan's start gives an estimate, which replaces the planned time. */
  private getPlanFireTime(): number | null {
    const { spaPlan, spaReadyNotification, stateCache } = this.context.stores;
    const { plan } = spaPlan.getState();
    if (!spaReadyNotification.getState().isEnabled || !plan || plan.scheduleId === null || plan.isDiscarded) {
      return null;
    }
    const toEpochMs = (controllerMs: number): number =>
      roundToMinute(fromControllerWallClockMs(controllerMs, this.dependencies.clock.getOffset()));
    return (stateCache.getState().fetchedAt ?? 0) < toEpochMs(plan.startMs) ? toEpochMs(plan.readyMs) : null;
  }

  private listNotifications(): ScheduledNotification[] {
    const { t } = this.dependencies.locale;
    const { spaReadyTime, notificationPermission } = this.context.stores;
    if (selectIsPermissionMissing(notificationPermission.getState())) {
      return [];
    }
    const text = { title: t('spaReady:notification.title'), body: t('spaReady:notification.body') };
    const fireTimes = { estimate: spaReadyTime.getState().fireAt, plan: this.getPlanFireTime() };
    return Object.entries(fireTimes).flatMap(([name, fireAt]) =>
      fireAt !== null && fireAt > Date.now() ? [{ id: `${ID_PREFIX}${name}`, ...text, fireAt }] : [],
    );
  }
}
