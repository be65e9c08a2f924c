import { Banner } from '@/components/Banner';
import { ReadyNotificationBanners } from '@/components/ReadyNotificationBanners';
import { useConnection } from '@/hooks/useConnection';
import { useServices } from '@/hooks/useServices';
import { useSpaReadiness } from '@/hooks/useSpaReadiness';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** Offers the notification during a warm-up, until the owner has chosen; after that, says why it cannot arrive. */
export function ReadyNotificationOffer(): ReactElement | null {
  const t = useTranslate();
  const { readyNotification, stores } = useServices();
  const { isEnabled, hasChosen } = useStore(stores.spaReadyNotification);
  const phase = useSpaReadiness()?.phase;
  // The system's permission prompt can pause the app, so it waits until the warm-up's writes have gone out.
  const hasUnsentCommand = useConnection(({ pendingCommands }) =>
    pendingCommands.some(({ stage }) => stage === 'queued'),
  );
  if (phase !== 'warming' && phase !== 'estimating') {
    return null;
  }
  if (isEnabled || hasChosen) {
    return <ReadyNotificationBanners />;
  }
  return (
    <Banner
      tone="primary"
      icon="bell"
      title={t('spaReady:offer.title')}
      action={{
        title: t('spaReady:offer.accept'),
        isDisabled: hasUnsentCommand,
        onPress: () => void readyNotification.setEnabled(true),
      }}
      secondaryAction={{
        title: t('spaReady:offer.decline'),
        onPress: () => void readyNotification.setEnabled(false),
      }}
    />
  );
}
