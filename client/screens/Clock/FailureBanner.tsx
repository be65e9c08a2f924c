import { Banner } from '@/components/Banner';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** Reports a failed read of the clock, until the next one succeeds. */
export function FailureBanner(): ReactElement | null {
  const t = useTranslate();
  const { clock, stores } = useServices();
  const { errorCode } = useStore(stores.clockActivity);
  return (
    errorCode && (
      <Banner
        isAnnounced
        tone="danger"
        icon="alert-triangle"
        title={t('clock:readFailure')}
        message={t(`errors:${errorCode}`)}
        action={{ title: t('actions.retry'), onPress: () => void clock.refresh() }}
      />
    )
  );
}
