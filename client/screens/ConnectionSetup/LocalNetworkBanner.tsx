import { Banner } from '@/components/Banner';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

export function LocalNetworkBanner(): ReactElement {
  const t = useTranslate();
  return (
    <Banner
      tone="heat"
      icon="lock"
      title={t('connection.localNetworkTitle')}
      message={t('connection.localNetworkMessage')}
      action={{ title: t('actions.openSettings'), onPress: () => void Linking.openSettings() }}
      isAnnounced
    />
  );
}
