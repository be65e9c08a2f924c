import { getControlName } from '@/lib/displayNames';
import type { Translate } from '@/lib/i18n';
import type { ReminderDelay } from '@shared/domain/reminders/reminder';
import type { ReminderNotification } from '@shared/domain/reminders/reminderNotifications';
import type { ReminderStatus } from '@shared/domain/reminders/reminderStatus';
import type { ScheduledNotification } from '../notifications/Notifier';

export const REMINDER_ID_PREFIX = 'reminder.';

type NotificationText = Pick<ScheduledNotification, 'title' | 'body'>;

export function getReminderName({ kind, control }: ReminderStatus, t: Translate): string {
  return kind === 'spaHeat' ? t('reminders:spaHeat') : getControlName(control, t);
}

export function formatDelay(delayMinutes: ReminderDelay, t: Translate): string {
  return t(`reminders:delay.${delayMinutes}`);
}

/** Translates each distinct text once, because the whole list is built again at every change of state. */
export function buildNotifications(
  notifications: ReminderNotification[],
  t: Translate,
): ScheduledNotification[] {
  const texts = new Map<string, NotificationText>();
  return notifications.map((notification) => {
    const { status, delayMinutes, fireAt, isLast } = notification;
    const textKey = [status.kind, delayMinutes, isLast].join();
    const text = texts.get(textKey) ?? translateNotification(notification, t);
    texts.set(textKey, text);
    return { id: `${REMINDER_ID_PREFIX}${status.kind}.${fireAt}`, ...text, fireAt };
  });
}

function translateNotification(
  { status, delayMinutes, isLast }: ReminderNotification,
  t: Translate,
): NotificationText {
  return {
    title: t('reminders:notification.title', { name: getReminderName(status, t) }),
    body: t(`reminders:notification.${isLast ? 'lastBody' : 'body'}`, {
      delay: formatDelay(delayMinutes, t),
    }),
  };
}
