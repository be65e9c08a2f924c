import { Banner } from '@/components/Banner';
import { ControllerStatePlaceholder } from '@/components/ControllerStatePlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { ExactAlarmRow } from './ExactAlarmRow';
import { Footnote } from '@/components/Footnote';
import { NotificationBanners } from '@/components/NotificationBanners';
import { Screen } from '@/components/Screen';
import { useControllerState } from '@/hooks/useControllerState';
import { useReminderStatuses } from '@/hooks/useReminderStatuses';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ReminderCard } from './ReminderCard';

export function RemindersScreen(): ReactElement {
  const t = useTranslate();
  const { reminders, stores } = useServices();
  const state = useControllerState();
  const statuses = useReminderStatuses();
  const { permission } = useStore(stores.notificationPermission);
  const isAnyEnabled = useStore(stores.reminders, (all) => statuses.some(({ kind }) => all[kind].enabled));
  const { hasFailed } = useStore(stores.reminderScheduling);
  const needsPermission = permission === 'denied' || (permission === 'undetermined' && isAnyEnabled);

  if (!state) {
    return (
      <Screen>
        <ControllerStatePlaceholder
          rowCount={3}
          title={t('reminders:unavailable.title')}
          message={t('reminders:unavailable.message')}
        />
      </Screen>
    );
  }
  if (statuses.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="bell-off"
          title={t('reminders:empty.title')}
          message={t('reminders:empty.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Footnote>{t('reminders:intro')}</Footnote>
      <NotificationBanners
        needsPermission={needsPermission}
        permissionMessage={t('reminders:permissionMissing')}
        hasFailed={hasFailed}
        onRetry={() => void reminders.updateNotifications()}
        failureMessage={t('reminders:schedulingFailed')}
      />
      {statuses.map((status) => (
        <ReminderCard key={status.kind} status={status} needsPermission={needsPermission} />
      ))}
      <ExactAlarmRow />
      <Banner tone="neutral" icon="info" message={t('reminders:disclaimer')} />
    </Screen>
  );
}
