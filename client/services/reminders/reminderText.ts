import { getControlName } from '@/lib/displayNames';
import type { Translate } from '@/lib/i18n';
import type { ReminderDelay } from '@shared/domain/reminder';
import type { ReminderNotification } from '@shared/domain/reminderNotifications';
import type { TargetStatus } from '@shared/domain/reminderTarget';
import type { ScheduledNotification } from './Notifier';

export const REMINDER_ID_PREFIX = 'reminder.';

export function getTargetName({ target, control }: TargetStatus, t: Translate): string {
  return target === 'spaHeat' ? t('reminders:spaHeat') : getControlName(control, t);
}

export function formatDelay(delayMinutes: ReminderDelay, t: Translate): string {
  return t(`reminders:delay.${delayMinutes}`);
}

export function buildNotification(
  { status, delayMinutes, fireAt, isLast }: ReminderNotification,
  t: Translate,
): ScheduledNotification {
  return {
    id: `${REMINDER_ID_PREFIX}${status.target}.${fireAt}`,
    title: t('reminders:notification.title', { name: getTargetName(status, t) }),
    body: t(`reminders:notification.${isLast ? 'lastBody' : 'body'}`, {
      delay: formatDelay(delayMinutes, t),
    }),
    fireAt,
  };
}
