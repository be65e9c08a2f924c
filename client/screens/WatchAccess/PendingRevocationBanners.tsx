import { Banner } from '@/components/Banner';
import { usePendingRevocations } from '@/hooks/usePendingRevocations';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRequiredSignIn } from '@/lib/revocationText';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** Renders one banner for each link that the phone has dropped and the server still holds. */
export function PendingRevocationBanners(): ReactElement[] {
  const t = useTranslate();
  const { account } = useStore(useServices().stores.watchAccess);
  return usePendingRevocations().map((revocation) => (
    <Banner
      key={revocation.linkId}
      icon="clock"
      tone="heat"
      title={t('watchAccess:revoke.pendingTitle')}
      message={describeRequiredSignIn(revocation, account, t) ?? t('watchAccess:revoke.pendingMessage')}
      isAnnounced
    />
  ));
}
