import type { ClockService } from '@/services/clock/ClockService';
import type { LocaleService } from '@/services/locale/LocaleService';
import type { NotificationPermissionMonitor } from '@/services/notifications/NotificationPermissionMonitor';
import type { ServiceContext } from '@/services/ServiceContext';
import { getListWithPlan } from '@/services/spa/getListWithPlan';
import type { Stores } from '@/stores/createStores';
import { selectIsPermissionMissing } from '@/stores/notificationStore';
import type { WriteResult } from '@shared/controller/writeResult';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { getElapsedMs } from '@shared/async/timeout';
import type { Command } from '@shared/domain/command';
import type { ControllerState } from '@shared/domain/controllerState';
import type { StateObservation } from '@shared/domain/observation';
import {
  REMINDER_KINDS,
  resetReminder,
  setReminderDelay,
  setReminderEnabled,
  type Reminder,
  type ReminderDelay,
  type ReminderKind,
} from '@shared/domain/reminders/reminder';
import {
  applyCommand,
  applyObservation,
  armForScheduledRun,
  type ReminderObservation,
} from '@shared/domain/reminders/reminderArming';
import { listExpectedNotifications } from '@shared/domain/reminders/reminderNotifications';
import type { CircuitRun } from '@shared/domain/reminders/reminderRuns';
import { listReminderStatuses, type ReminderStatus } from '@shared/domain/reminders/reminderStatus';
import { listRunnableSchedules } from '@shared/domain/schedules/scheduleSlots';
import isEqual from 'fast-deep-equal';
import { CircuitRunCache } from './CircuitRunCache';
import { NotificationReconciler } from '../notifications/NotificationReconciler';
import type { ScheduledNotification } from '../notifications/Notifier';
import { buildNotifications, REMINDER_ID_PREFIX } from './reminderText';

/** Statuses arrive every second while a command is pending, so an older one means a silent connection. */
const MAX_STATUS_AGE_MS = 2_000;

interface Dependencies {
  /** Read-only, because a reminder never sends a command. */
  controller: Pick<ControllerConnection, 'getSnapshot'>;
  locale: LocaleService;
  permission: NotificationPermissionMonitor;
  clock: Pick<ClockService, 'getOffset'>;
}

/** Arms and cancels reminders from commands and statuses, and keeps their notifications scheduled. */
export class ReminderService {
  private readonly stores: Stores;
  private readonly reconciler: NotificationReconciler;
  private readonly runCache = new CircuitRunCache();
  private lastStatusAt = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly dependencies: Dependencies,
  ) {
    this.stores = context.stores;
    this.reconciler = new NotificationReconciler(
      context.platform.notifier,
      REMINDER_ID_PREFIX,
      () => this.listNotifications(),
      context.stores.reminderScheduling,
    );
  }

  /** Enabling asks for the notification permission. The reminder stays enabled when it is denied. */
  async setEnabled(kind: ReminderKind, enabled: boolean): Promise<void> {
    this.updateReminder(kind, (reminder) => setReminderEnabled(reminder, enabled, Date.now()));
    this.applyObservation();
    if (enabled) {
      await this.dependencies.permission.requestPermission();
    }
  }

  setDelay(kind: ReminderKind, delayMinutes: ReminderDelay): void {
    const now = Date.now();
    const statuses = this.listCachedStatuses();
    const status = statuses.find((candidate) => candidate.kind === kind);
    this.updateReminder(kind, (reminder) => {
      const runs = this.listRuns(statuses, now);
      const currentReminder = status ? armForScheduledRun(reminder, { status, runs, now }) : reminder;
      return setReminderDelay(currentReminder, delayMinutes, now);
    });
  }

  /** The circuitStarts store must already include `observation`. */
  handleObservation({ now, gapMs }: StateObservation): void {
    this.lastStatusAt = now;
    this.updateFromStatus(applyObservation, gapMs);
  }

  handleCommandResult({ outcome }: WriteResult): void {
    // An unconfirmed command may have taken effect, which an old status cannot show.
    if (outcome !== 'unconfirmed' || getElapsedMs(this.lastStatusAt) <= MAX_STATUS_AGE_MS) {
      this.applyObservation();
    }
  }

  /** Never rejects: `reminderScheduling` reports a failure. */
  updateNotifications(): Promise<void> {
    return this.reconciler.reconcile();
  }

  cancelNotifications(): Promise<void> {
    return this.reconciler.cancelAll();
  }

  /** Keeps the switches and delays. */
  disarmAll(): void {
    REMINDER_KINDS.forEach((kind) => this.updateReminder(kind, resetReminder));
  }

  updateChannelName(): void {
    const name = this.dependencies.locale.t('reminders:notification.channelName');
    // A failure leaves the channel with its previous name.
    this.context.platform.notifier.setChannelName(name).catch(() => undefined);
  }

  /** Resolves once a new timer is scheduled and stored, so that closing the app after the write cannot lose it. */
  async armBeforeWrite(command: Command): Promise<void> {
    const previousReminders = this.stores.reminders.getState();
    this.updateFromStatus((reminder, observation) => applyCommand(reminder, command, observation));
    if (this.stores.reminders.getState() !== previousReminders) {
      await this.reconciler.reconcile();
      await this.context.persistence.flush();
    }
  }

  applyObservation(): void {
    this.updateFromStatus(applyObservation);
  }

  /** Has no effect without a live status that is 'ready': cached values neither arm nor cancel. */
  private updateFromStatus(
    update: (reminder: Reminder, observation: ReminderObservation) => Reminder,
    gapMs = 0,
  ): void {
    const { stores } = this;
    const snapshot = this.dependencies.controller.getSnapshot();
    const enabledKinds = REMINDER_KINDS.filter((kind) => this.stores.reminders.getState()[kind].enabled);
    if (snapshot?.status !== 'ready' || enabledKinds.length === 0) {
      return;
    }
    const now = Date.now();
    const statuses = this.listStatuses(snapshot);
    const runs = this.listRuns(statuses, now);
    const { pendingCommands } = stores.connection.getState();
    for (const kind of enabledKinds) {
      const status = statuses.find((candidate) => candidate.kind === kind);
      this.updateReminder(kind, (reminder) =>
        status ? update(reminder, { status, pendingCommands, runs, now, gapMs }) : resetReminder(reminder),
      );
    }
  }

  private updateReminder(kind: ReminderKind, update: (reminder: Reminder) => Reminder): void {
    const previousReminder = this.stores.reminders.getState()[kind];
    const reminder = update(previousReminder);
    if (!isEqual(reminder, previousReminder)) {
      this.stores.reminders.setState({ [kind]: reminder });
    }
  }

  private listNotifications(): ScheduledNotification[] {
    if (selectIsPermissionMissing(this.stores.notificationPermission.getState())) {
      return [];
    }
    const now = Date.now();
    const statuses = this.listCachedStatuses();
    const runs = this.listRuns(statuses, now);
    const notifications = listExpectedNotifications(this.stores.reminders.getState(), statuses, runs, now);
    return buildNotifications(notifications, this.dependencies.locale.t);
  }

  private listCachedStatuses(): ReminderStatus[] {
    const { state } = this.stores.stateCache.getState();
    return state ? this.listStatuses(state) : [];
  }

  private listStatuses(state: ControllerState): ReminderStatus[] {
    const { circuitSettings, circuitStarts } = this.stores;
    return listReminderStatuses(state, circuitSettings.getState(), circuitStarts.getState());
  }

  private listRuns(statuses: ReminderStatus[], now: number): CircuitRun[] {
    const circuitIds = statuses
      .filter(({ kind }) => this.stores.reminders.getState()[kind].enabled)
      .flatMap(({ control }) => control.circuitIds);
    const list = getListWithPlan(this.stores);
    const schedules = list ? listRunnableSchedules(list) : [];
    const controlSchedules = schedules.filter(({ circuitId }) => circuitIds.includes(circuitId));
    return this.runCache.listRuns(controlSchedules, this.dependencies.clock.getOffset(), now);
  }
}
