import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from './Banner';

interface NotificationBannersProps {
  needsPermission: boolean;
  permissionMessage: string;
  hasFailed: boolean;
  failureMessage: string;
  onRetry(): void;
}

/** Says why a feature's notifications cannot arrive, and offers the remedy. */
export function NotificationBanners({
  needsPermission,
  permissionMessage,
  hasFailed,
  failureMessage,
  onRetry,
}: NotificationBannersProps): ReactElement {
  const t = useTranslate();
  const { notificationPermission, stores } = useServices();
  const { permission } = useStore(stores.notificationPermission);
  // After a denial the system shows no further prompt, so only its settings can grant the permission.
  const allowNotifications = (): void =>
    void (permission === 'denied' ? Linking.openSettings() : notificationPermission.requestPermission());
  return (
    <>
      {needsPermission ? (
        <Banner
          isAnnounced
          tone="heat"
          icon="bell-off"
          message={permissionMessage}
          action={{ title: t('reminders:allowNotifications'), onPress: allowNotifications }}
        />
      ) : null}
      {hasFailed ? (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-circle"
          message={failureMessage}
          action={{ title: t('actions.retry'), onPress: onRetry }}
        />
      ) : null}
    </>
  );
}
