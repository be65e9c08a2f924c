import { Banner } from '@/components/Banner';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useOpenSetupAction } from './useOpenSetupAction';
import { useRemoteAccess } from './useRemoteAccess';

/** Renders nothing when remote access is set up. */
export function RemoteAccessBanner(): ReactElement | null {
  const t = useTranslate();
  const openSetupAction = useOpenSetupAction();
  switch (useRemoteAccess()) {
    case 'noController':
      return (
        <Banner
          icon="info"
          title={t('watchAccess:noController.title')}
          message={t('watchAccess:noController.message')}
        />
      );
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
