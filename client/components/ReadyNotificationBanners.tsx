import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { selectIsPermissionMissing } from '@/stores/notificationStore';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { NotificationBanners } from './NotificationBanners';

export function ReadyNotificationBanners(): ReactElement {
  const t = useTranslate();
  const { readyNotification, stores } = useServices();
  const { isEnabled } = useStore(stores.spaReadyNotification);
  const isPermissionMissing = useStore(stores.notificationPermission, selectIsPermissionMissing);
  const { hasFailed } = useStore(stores.spaReadyScheduling);
  return (
    <NotificationBanners
      needsPermission={isEnabled && isPermissionMissing}
      permissionMessage={t('spaReady:notification.permissionMissing')}
      hasFailed={hasFailed}
      onRetry={() => void readyNotification.updateNotification()}
      failureMessage={t('spaReady:notification.schedulingFailed')}
    />
  );
}
