import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from './Banner';

export function LocalNetworkBanner(): ReactElement {
  const t = useTranslate();
  return (
    <Banner
      tone="light"
      icon="wifi-off"
      title={t('connection.localNetworkTitle')}
      message={t('connection.localNetworkMessage')}
      action={{ title: t('actions.openSettings'), onPress: () => void Linking.openSettings() }}
      isAnnounced
    />
  );
}
