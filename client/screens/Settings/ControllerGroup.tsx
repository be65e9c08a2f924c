import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useDriftDescription } from '@/hooks/useDriftDescription';
import { useConnection } from '@/hooks/useConnection';
import { useControllerState } from '@/hooks/useControllerState';
import { useReminderStatuses } from '@/hooks/useReminderStatuses';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { selectIsPermissionMissing } from '@/stores/notificationStore';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { WatchAccessRow } from './WatchAccessRow';

export function ControllerGroup(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { stores, watchBridge } = useServices();
  const model = useControllerState()?.model;
  const mode = useStore(stores.config, ({ config }) => config?.mode);
  const isOffline = useConnection(({ status }) => status.phase === 'offline');
  const clockSummary = useDriftDescription()?.summary ?? t('clock:unread');
  const reminderSummary = useReminderSummary();
  const connectionDetails = [model, mode && t(`setup:modes.${mode}`), isOffline && t('connection.offline')];
  return (
    <ListGroup>
      <ListRow
        icon={isOffline ? 'wifi-off' : 'wifi'}
        tone={isOffline ? 'neutral' : 'success'}
        title={t('routes.ConnectionSetup')}
        subtitle={connectionDetails.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ConnectionSetup')}
      />
      <ListRow
        icon="clock"
        tone="primary"
        title={t('routes.Clock')}
        value={clockSummary}
        onPress={() => navigation.navigate('Clock')}
      />
      <ListRow
        icon="bell"
        tone="heat"
        title={t('routes.Reminders')}
        value={reminderSummary}
        onPress={() => navigation.navigate('Reminders')}
      />
      {watchBridge.isSupported && <WatchAccessRow />}
    </ListGroup>
  );
}

function useReminderSummary(): string {
  const t = useTranslate();
  const { stores } = useServices();
  const statuses = useReminderStatuses();
  const count = useStore(
    stores.reminders,
    (reminders) => statuses.filter(({ kind }) => reminders[kind].enabled).length,
  );
  const isPermissionMissing = useStore(stores.notificationPermission, selectIsPermissionMissing);
  if (count === 0) {
    return t('settings:reminders.off');
  }
  return isPermissionMissing ? t('settings:reminders.blocked') : t('settings:reminders.count', { count });
}
