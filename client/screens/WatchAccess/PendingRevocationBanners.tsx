import { Banner } from '@/components/Banner';
import { usePendingRevocations } from '@/hooks/usePendingRevocations';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { PendingRevocation } from '@/stores/watchAccessStore';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** Renders one banner for each link that the phone has dropped and the server still holds. */
export function PendingRevocationBanners(): ReactElement[] {
  const t = useTranslate();
  const { account } = useStore(useServices().stores.watchAccess);
  const describeRevocation = ({ email }: PendingRevocation): string => {
    if (email === null) {
      return t('watchAccess:revoke.pendingUnknownAccount');
    }
    return account?.email === email && !account.isSessionExpired
      ? t('watchAccess:revoke.pendingMessage')
      : t('watchAccess:revoke.pendingSignedOut', { email });
  };
  return usePendingRevocations().map((revocation) => (
    <Banner
      key={revocation.linkId}
      icon="clock"
      tone="heat"
      title={t('watchAccess:revoke.pendingTitle')}
      message={describeRevocation(revocation)}
      isAnnounced
    />
  ));
}
