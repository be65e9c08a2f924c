import { ListGroup } from '@/components/ListGroup';
import { NotificationBanners } from '@/components/NotificationBanners';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useSpaReadiness } from '@/hooks/useSpaReadiness';
import { useTranslate } from '@/hooks/useTranslate';
import { selectIsPermissionMissing } from '@/services/notifications/NotificationPermissionMonitor';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function ReadyNotificationSection(): ReactElement {
  const t = useTranslate();
  const { readyNotification, reminders } = useServices();
  const { isEnabled } = useStore(readyNotification.store);
  const hasReadyTime = useSpaReadiness()?.phase === 'warming';
  const isPermissionMissing = useStore(reminders.permission.store, selectIsPermissionMissing);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('spa:notification.switch')}
          subtitle={isEnabled && !hasReadyTime ? t('spa:notification.hint') : undefined}
          icon="bell"
          tone={isEnabled ? 'primary' : 'neutral'}
          isOn={isEnabled}
          onChange={(isOn) => void readyNotification.setEnabled(isOn)}
        />
      </ListGroup>
      <NotificationBanners
        needsPermission={isEnabled && isPermissionMissing}
        permissionMessage={t('spa:notification.permissionMissing')}
        reconciler={readyNotification.reconciler}
        failureMessage={t('spa:notification.schedulingFailed')}
      />
    </>
  );
}
