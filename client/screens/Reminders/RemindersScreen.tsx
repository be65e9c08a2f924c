import { Banner } from '@/components/Banner';
import { ControllerStatePlaceholder } from '@/components/ControllerStatePlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { useControllerState } from '@/hooks/useControllerState';
import { useReminderTargets } from '@/hooks/useReminderTargets';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { ReminderCard } from './ReminderCard';

export function RemindersScreen(): ReactElement {
  const t = useTranslate();
  const { reminders } = useServices();
  const state = useControllerState();
  const statuses = useReminderTargets();
  const { permission } = useStore(reminders.permission.store);
  const { hasFailed } = useStore(reminders.reconciler.store);
  const isAnyEnabled = useStore(reminders.store, (all) => statuses.some(({ target }) => all[target].enabled));
  const needsPermission = permission === 'denied' || (permission === 'undetermined' && isAnyEnabled);

  // After a denial the system shows no further prompt, so only its settings can grant the permission.
  const allowNotifications = (): void =>
    void (permission === 'denied' ? Linking.openSettings() : reminders.permission.requestPermission());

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
      {needsPermission && (
        <Banner
          tone="heat"
          icon="bell-off"
          message={t('reminders:permissionMissing')}
          action={{ title: t('reminders:allowNotifications'), onPress: allowNotifications }}
          isAnnounced
        />
      )}
      {hasFailed && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t('reminders:schedulingFailed')}
          action={{ title: t('actions.retry'), onPress: () => void reminders.reconciler.reconcile() }}
          isAnnounced
        />
      )}
      {statuses.map((status) => (
        <ReminderCard key={status.target} status={status} needsPermission={needsPermission} />
      ))}
      <Banner tone="neutral" icon="info" message={t('reminders:disclaimer')} />
    </Screen>
  );
}
