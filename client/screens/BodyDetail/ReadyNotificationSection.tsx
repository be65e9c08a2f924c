import { ListGroup } from '@/components/ListGroup';
import { NotificationBanners } from '@/components/NotificationBanners';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useSpaReadiness } from '@/hooks/useSpaReadiness';
import { useTranslate } from '@/hooks/useTranslate';
import { selectIsPermissionMissing } from '@/stores/notificationStore';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function ReadyNotificationSection(): ReactElement {
  const t = useTranslate();
  const { readyNotification, stores } = useServices();
  const { isEnabled } = useStore(stores.spaReadyNotification);
  const hasReadyTime = useSpaReadiness()?.phase === 'warming';
  const isPermissionMissing = useStore(stores.notificationPermission, selectIsPermissionMissing);
  const { hasFailed } = useStore(stores.spaReadyScheduling);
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
        hasFailed={hasFailed}
        onRetry={() => void readyNotification.updateNotification()}
        failureMessage={t('spa:notification.schedulingFailed')}
      />
    </>
  );
}
