import type { ClockService } from '@/services/clock/ClockService';
import type { LocaleService } from '@/services/locale/LocaleService';
import type { NotificationPermissionMonitor } from '@/services/notifications/NotificationPermissionMonitor';
import { NotificationReconciler } from '@/services/notifications/NotificationReconciler';
import type { ScheduledNotification } from '@/services/notifications/Notifier';
import type { ServiceContext } from '@/services/ServiceContext';
import { selectIsPermissionMissing } from '@/stores/notificationStore';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { getListedEggTimer } from '@shared/domain/circuits/eggTimer';
import {
  getReadyNotificationTime,
  isCommandStoppingWarmUp,
  replacesPlannedTime,
} from '@shared/domain/spa/readyNotification';
import { mayHaveStarted } from '@shared/domain/spa/spaPlan';
import { getPlanEndMs } from '@shared/domain/spa/spaPlanning';
import { fromControllerWallClockMs, toControllerWallClockMs } from '@shared/domain/time/clockOffset';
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
    const { spaReadyNotification, spaReadyTime, spaReadiness } = this.context.stores;
    const { readiness, stop } = spaReadiness.getState();
    if (this.isStopPending()) {
      return this.clearFireTime();
    }
    const { fireAt } = spaReadyTime.getState();
    const nextFireAt = readiness ? getReadyNotificationTime(fireAt, readiness, stop, Date.now()) : fireAt;
    return this.setFireTime(
      spaReadyNotification.getState().isEnabled ? nextFireAt : null,
      readiness !== null && replacesPlannedTime(readiness),
    );
  }

  /** Never rejects: `spaReadyScheduling` reports a failure. */
  updateNotification(): Promise<void> {
    return this.reconciler.reconcile();
  }

  clearFireTime(): Promise<void> {
    return this.setFireTime(null, true);
  }

  /** Also cancels a notification that is due. */
  cancelNotification(): Promise<void> {
    return this.reconciler.cancelAll();
  }

  /** `replacesPlan` applies to a plan that has started, and not to one that is still to come. */
  private setFireTime(fireAt: number | null, replacesPlan: boolean): Promise<void> {
    const { spaPlan, spaReadyTime } = this.context.stores;
    const { plan } = spaPlan.getState();
    const controllerMs = toControllerWallClockMs(Date.now(), this.dependencies.clock.getOffset());
    const replacedPlanStartMs =
      replacesPlan && plan && mayHaveStarted(plan, controllerMs)
        ? plan.startMs
        : spaReadyTime.getState().replacedPlanStartMs;
    replaceIfChanged(spaReadyTime, { fireAt, replacedPlanStartMs });
    return this.updateNotification();
  }

  private isStopPending(): boolean {
    const { stateCache, connection } = this.context.stores;
    const { state } = stateCache.getState();
    const { pendingCommands } = connection.getState();
    return state !== null && pendingCommands.some(({ command }) => isCommandStoppingWarmUp(command, state));
  }

  private getPlanFireTime(): number | null {
    const { spaPlan, spaReadyNotification, spaReadyTime, schedules } = this.context.stores;
    const { plan } = spaPlan.getState();
    const { list } = schedules.getState();
    if (!spaReadyNotification.getState().isEnabled || !plan || !list) {
      return null;
    }
    const clockOffset = this.dependencies.clock.getOffset();
    const endMs = getPlanEndMs(plan.startMs, getListedEggTimer(list, plan.definition.circuitId), clockOffset);
    const willBeReady = plan.scheduleId !== null && !plan.isDiscarded && (endMs ?? Infinity) > plan.readyMs;
    const isReplaced = spaReadyTime.getState().replacedPlanStartMs === plan.startMs;
    return willBeReady && !isReplaced
      ? roundToMinute(fromControllerWallClockMs(plan.readyMs, clockOffset))
      : null;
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
