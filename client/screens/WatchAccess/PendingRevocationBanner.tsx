import { Banner } from '@/components/Banner';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** Renders nothing unless the phone has dropped a link that the server has not yet revoked. */
export function PendingRevocationBanner(): ReactElement | null {
  const t = useTranslate();
  const { account, pendingRevocationLinkId } = useStore(useServices().stores.watchAccess);
  if (pendingRevocationLinkId === null) {
    return null;
  }
  const isSignedIn = account?.isSessionExpired === false;
  return (
    <Banner
      icon="clock"
      tone="heat"
      title={t('watchAccess:revoke.pendingTitle')}
      message={t(isSignedIn ? 'watchAccess:revoke.pendingMessage' : 'watchAccess:revoke.pendingSignedOut')}
      isAnnounced
    />
  );
}
