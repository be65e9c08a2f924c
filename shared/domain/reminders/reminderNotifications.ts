import { getDelayMs, type Reminder, type ReminderDelay, type Reminders } from './reminder';
import { findIntervalAt, listOnIntervals, REMINDER_HORIZON_MS, type CircuitRun } from './reminderRuns';
import type { ReminderStatus } from './reminderStatus';

/** iOS keeps 64 scheduled notifications for an app; the rest are left to other features. */
const MAX_REMINDER_NOTIFICATION_COUNT = 60;

export interface ReminderNotification {
  status: ReminderStatus;
  delayMinutes: ReminderDelay;
  /** Epoch milliseconds. */
  fireAt: number;
  isArmed: boolean;
  /** No later scheduled run has a notification, so this one asks the user to open the app. */
  isLast: boolean;
}

/** Lists the notifications that must be scheduled at `now`: those of armed reminders, then the soonest others. */
export function listExpectedNotifications(
  reminders: Reminders,
  statuses: ReminderStatus[],
  runs: CircuitRun[],
  now: number,
): ReminderNotification[] {
  const notifications = statuses
    .filter(({ kind }) => reminders[kind].enabled)
    .flatMap((status) => listKindNotifications(reminders[status.kind], status, runs, now))
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => Number(second.isArmed) - Number(first.isArmed) || first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_NOTIFICATION_COUNT);
  return notifications.map((notification, index) => ({
    ...notification,
    isLast: !notification.isArmed && index === notifications.length - 1,
  }));
}

function listKindNotifications(
  reminder: Reminder,
  status: ReminderStatus,
  runs: CircuitRun[],
  now: number,
): Omit<ReminderNotification, 'isLast'>[] {
  const { delayMinutes } = reminder;
  const delayMs = getDelayMs(reminder);
  const intervals = listOnIntervals(reminder, status, runs, now);
  const timer = reminder.timer?.controlId === status.control.controlId ? reminder.timer : null;
  const scheduledNotifications = intervals
    .filter(({ startMs, endMs }) => endMs - startMs > delayMs && startMs <= now + REMINDER_HORIZON_MS)
    // An interval that overlaps the timer is the same run, and the timer already reports it.
    .filter(({ startMs, endMs }) => !timer || endMs <= timer.armedAt || startMs > timer.fireAt)
    .map(({ startMs }) => ({ status, delayMinutes, fireAt: startMs + delayMs, isArmed: false }));
  if (!timer) {
    return scheduledNotifications;
  }
  const scheduledEndAt = findIntervalAt(intervals, timer.armedAt)?.endMs ?? Infinity;
  const armedNotification = { status, delayMinutes, fireAt: timer.fireAt, isArmed: true };
  return timer.fireAt < scheduledEndAt
    ? [armedNotification, ...scheduledNotifications]
    : scheduledNotifications;
}
