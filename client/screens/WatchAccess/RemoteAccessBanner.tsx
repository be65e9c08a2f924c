import { Banner } from '@/components/Banner';
import type { ButtonAction } from '@/components/Button';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function useRemoteAccess(): 'unsupported' | 'notSetUp' | 'setUp' {
  return useStore(useServices().stores.config, ({ config }) => {
    if (config?.adapter?.capabilities.hasRemoteAccess === false) {
      return 'unsupported';
    }
    return config?.systemName ? 'setUp' : 'notSetUp';
  });
}

export function useOpenSetupAction(): ButtonAction {
  const t = useTranslate();
  const navigation = useNavigation();
  return {
    title: t('watchAccess:remoteNeeded.action'),
    onPress: () => navigation.navigate('ConnectionSetup'),
  };
}

/** Renders nothing when remote access is set up. */
export function RemoteAccessBanner(): ReactElement | null {
  const t = useTranslate();
  const openSetupAction = useOpenSetupAction();
  switch (useRemoteAccess()) {
    case 'unsupported':
      return (
        <Banner
          icon="info"
          title={t('watchAccess:noRemoteAccess.title')}
          message={t('watchAccess:noRemoteAccess.message')}
        />
      );
    case 'notSetUp':
      return (
        <Banner
          icon="globe"
          tone="heat"
          title={t('watchAccess:remoteNeeded.title')}
          message={t('watchAccess:remoteNeeded.message')}
          action={openSetupAction}
        />
      );
    case 'setUp':
      return null;
  }
}
