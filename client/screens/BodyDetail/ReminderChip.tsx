import { useReminderStatuses } from '@/hooks/useReminderStatuses';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { selectIsPermissionMissing } from '@/stores/notificationStore';
import { formatDelay } from '@/services/reminders/reminderText';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';

/** Opens the Reminders screen. Shows the delay of the Spa heat reminder, or else of the Spa Mode reminder. */
export function ReminderChip(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { stores } = useServices();
  const reminders = useStore(stores.reminders);
  const isPermissionMissing = useStore(stores.notificationPermission, selectIsPermissionMissing);
  const spaReminder = useReminderStatuses()
    .filter(({ kind }) => kind !== 'spaJets')
    .map(({ kind }) => reminders[kind])
    .find(({ enabled }) => enabled);
  const openReminders = (): void => navigation.navigate('Reminders');

  if (!spaReminder) {
    return <Chip icon="bell" title={t('reminders:chip.off')} onPress={openReminders} />;
  }
  if (isPermissionMissing) {
    return (
      <Chip icon="bell-off" tone="heat" title={t('reminders:allowNotifications')} onPress={openReminders} />
    );
  }
  const title = t('reminders:chip.on', { delay: formatDelay(spaReminder.delayMinutes, t) });
  return <Chip icon="bell" title={title} onPress={openReminders} />;
}
