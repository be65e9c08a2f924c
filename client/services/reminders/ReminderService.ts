import type { ClockService } from '@/services/clock/ClockService';
import type { LocaleService } from '@/services/locale/LocaleService';
import type { ScheduleService } from '@/services/schedules/ScheduleService';
import type { ServiceContext } from '@/services/ServiceContext';
import { createRemindersStore, type RemindersStore } from '@/stores/remindersStore';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import { getElapsedMs } from '@shared/async/timeout';
import type { Command } from '@shared/domain/command';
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
import isEqual from 'fast-deep-equal';
import { CircuitRunCache } from './CircuitRunCache';
import {
  NotificationPermissionMonitor,
  selectIsPermissionMissing,
} from '../notifications/NotificationPermissionMonitor';
import { NotificationReconciler } from '../notifications/NotificationReconciler';
import type { ScheduledNotification } from '../notifications/Notifier';
import { buildNotifications, REMINDER_ID_PREFIX } from './reminderText';

/** Statuses arrive every second while a command is pending, so an older one means a silent connection. */
const MAX_STATUS_AGE_MS = 2_000;

interface Dependencies {
  /** Read-only, because a reminder never sends a command. */
  controller: Pick<ControllerConnection, 'events' | 'getSnapshot'>;
  locale: LocaleService;
  schedules: Pick<ScheduleService, 'store'>;
  clock: Pick<ClockService, 'store' | 'getOffset'>;
}

/** Arms and cancels reminders from commands and statuses, and keeps their notifications scheduled. */
export class ReminderService {
  readonly store: RemindersStore;
  readonly permission: NotificationPermissionMonitor;
  readonly reconciler: NotificationReconciler;
  private readonly runCache = new CircuitRunCache();
  private lastStatusAt = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly dependencies: Dependencies,
  ) {
    const { platform, persistence, hooks } = context;
    this.store = createRemindersStore(persistence);
    this.permission = new NotificationPermissionMonitor(context);
    this.reconciler = new NotificationReconciler(platform.notifier, REMINDER_ID_PREFIX, () =>
      this.listNotifications(),
    );
    this.followController();
    hooks.start.add(() => this.start());
    hooks.beforeCommandWrite.add((command) => this.armBeforeWrite(command));
    hooks.forget.add(() => this.reconciler.cancelAll());
    hooks.adapterChange.add(() => {
      REMINDER_KINDS.forEach((kind) => this.updateReminder(kind, resetReminder));
      return this.reconciler.cancelAll();
    });
  }

  /** Enabling asks for the notification permission. The reminder stays enabled when it is denied. */
  async setEnabled(kind: ReminderKind, enabled: boolean): Promise<void> {
    this.updateReminder(kind, (reminder) => setReminderEnabled(reminder, enabled, Date.now()));
    this.applyObservation();
    if (enabled) {
      await this.permission.requestPermission();
    }
  }

  setDelay(kind: ReminderKind, delayMinutes: ReminderDelay): void {
    const now = Date.now();
    const statuses = this.listCachedStatuses();
    const status = statuses.find((candidate) => candidate.kind === kind);
    this.updateReminder(kind, (reminder) => {
      const runs = this.listRuns(statuses, now);
      const currentReminder = status ? armForScheduledRun(reminder, status, runs, now) : reminder;
      return setReminderDelay(currentReminder, delayMinutes, now);
    });
  }

  private followController(): void {
    this.dependencies.controller.events.on('snapshot', () => {
      this.lastStatusAt = Date.now();
      this.applyObservation();
    });
    this.context.events.on('commandSettled', (_command, { outcome }) => {
      // An unconfirmed command may have taken effect, which an old status cannot show.
      if (outcome !== 'unconfirmed' || getElapsedMs(this.lastStatusAt) <= MAX_STATUS_AGE_MS) {
        this.applyObservation();
      }
    });
  }

  private start(): void {
    const { platform, stores, hooks } = this.context;
    const { locale, schedules, clock } = this.dependencies;
    const reconcile = (): void => void this.reconciler.reconcile();
    const nameChannel = (): void => {
      // A failure leaves the channel with its previous name.
      platform.notifier.setChannelName(locale.t('reminders:notification.channelName')).catch(() => undefined);
    };
    const inputs = [this.store, this.permission.store, stores.stateCache, stores.circuitSettings];
    for (const input of [...inputs, schedules.store, clock.store, locale, platform.appState]) {
      hooks.dispose.add(input.subscribe(reconcile));
    }
    hooks.dispose.add(schedules.store.subscribe(() => this.applyObservation()));
    hooks.dispose.add(locale.subscribe(nameChannel));
    nameChannel();
    reconcile();
  }

  /** Resolves once a new timer is scheduled and stored, so that closing the app after the write cannot lose it. */
  private async armBeforeWrite(command: Command): Promise<void> {
    const previousReminders = this.store.getState();
    this.updateFromStatus((reminder, observation) => applyCommand(reminder, command, observation));
    if (this.store.getState() !== previousReminders) {
      await this.reconciler.reconcile();
      await this.context.persistence.flush();
    }
  }

  private applyObservation(): void {
    this.updateFromStatus(applyObservation);
  }

  /** Has no effect without a live status that is 'ready': cached values neither arm nor cancel. */
  private updateFromStatus(update: (reminder: Reminder, observation: ReminderObservation) => Reminder): void {
    const { stores } = this.context;
    const snapshot = this.dependencies.controller.getSnapshot();
    const enabledKinds = REMINDER_KINDS.filter((kind) => this.store.getState()[kind].enabled);
    if (snapshot?.status !== 'ready' || enabledKinds.length === 0) {
      return;
    }
    const now = Date.now();
    const statuses = listReminderStatuses(snapshot, stores.circuitSettings.getState());
    const runs = this.listRuns(statuses, now);
    const { pendingCommands } = stores.connection.getState();
    const { isFreezeProtectionOn } = snapshot;
    for (const kind of enabledKinds) {
      const status = statuses.find((candidate) => candidate.kind === kind);
      const observation = { status, pendingCommands, isFreezeProtectionOn, runs, now };
      this.updateReminder(kind, (reminder) => update(reminder, observation));
    }
  }

  private updateReminder(kind: ReminderKind, update: (reminder: Reminder) => Reminder): void {
    const previousReminder = this.store.getState()[kind];
    const reminder = update(previousReminder);
    if (!isEqual(reminder, previousReminder)) {
      this.store.setState({ [kind]: reminder });
    }
  }

  private listNotifications(): ScheduledNotification[] {
    if (selectIsPermissionMissing(this.permission.store.getState())) {
      return [];
    }
    const now = Date.now();
    const statuses = this.listCachedStatuses();
    const runs = this.listRuns(statuses, now);
    const notifications = listExpectedNotifications(this.store.getState(), statuses, runs, now);
    return buildNotifications(notifications, this.dependencies.locale.t);
  }

  private listCachedStatuses(): ReminderStatus[] {
    const { stateCache, circuitSettings } = this.context.stores;
    const { state } = stateCache.getState();
    return state ? listReminderStatuses(state, circuitSettings.getState()) : [];
  }

  private listRuns(statuses: ReminderStatus[], now: number): CircuitRun[] {
    const { schedules, clock } = this.dependencies;
    const circuitIds = statuses
      .filter(({ kind }) => this.store.getState()[kind].enabled)
      .flatMap(({ control }) => control.circuitIds);
    const controlSchedules = (schedules.store.getState().list?.schedules ?? []).filter(({ circuitId }) =>
      circuitIds.includes(circuitId),
    );
    return this.runCache.listRuns(controlSchedules, clock.getOffset(), now);
  }
}
