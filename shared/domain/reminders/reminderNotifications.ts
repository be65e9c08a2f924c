import type { TimeInterval } from '../time/timeInterval';
import { getDelayMs, type Reminder, type ReminderDelay, type Reminders } from './reminder';
import { getLatestStopAt, listOnIntervals, REMINDER_HORIZON_MS, type CircuitRun } from './reminderRuns';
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
  const scheduledRuns = listOnIntervals(reminder, status, runs, now).filter(
    ({ startMs, endMs }) => endMs - startMs > delayMs && startMs <= now + REMINDER_HORIZON_MS,
  );
  const buildScheduled = ({ startMs }: TimeInterval): Omit<ReminderNotification, 'isLast'> => ({
    status,
    delayMinutes,
    fireAt: startMs + delayMs,
    isArmed: false,
  });
  const { timer } = reminder;
  if (timer?.controlId !== status.control.controlId) {
    return scheduledRuns.map(buildScheduled);
  }
  const stopAt = getLatestStopAt(timer, status, runs);
  // A scheduled run that begins while the timer runs is the same run, which the timer already reports.
  const otherRuns = scheduledRuns.filter(
    ({ startMs, endMs }) => endMs <= timer.armedAt || startMs > Math.min(timer.fireAt, stopAt),
  );
  const armed = timer.fireAt < stopAt ? [{ status, delayMinutes, fireAt: timer.fireAt, isArmed: true }] : [];
  return [...armed, ...otherRuns.map(buildScheduled)];
}
