import { Banner } from '@/components/Banner';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { usePendingCreateWarning } from '@/hooks/usePendingCreateWarning';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** Says why the list may be out of date. */
export function StatusBanners(): ReactElement {
  const t = useTranslate();
  const { schedules, stores } = useServices();
  const { errorCode } = useStore(stores.scheduleLoad);
  const { pendingCreate, notice } = useStore(stores.scheduleRecovery);
  const pendingCreateWarning = usePendingCreateWarning();
  return (
    <>
      <ConnectionBanner />
      {errorCode && (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-triangle"
          title={t('schedules:loadFailure.title')}
          message={t('schedules:loadFailure.message', { cause: t(`errors:${errorCode}`) })}
          action={{ title: t('actions.retry'), onPress: () => void schedules.refresh() }}
        />
      )}
      {pendingCreate && (
        <Banner
          tone="primary"
          icon="upload"
          title={t(`schedules:recovery.${pendingCreate.isRollingBack ? 'removing' : 'pending'}`)}
          message={pendingCreateWarning ?? undefined}
          action={
            pendingCreate.isRollingBack
              ? undefined
              : {
                  title: t('schedules:discardConfirmation.confirm'),
                  onPress: () => schedules.discardCreate(pendingCreate.draftId),
                }
          }
        />
      )}
      {notice && (
        <Banner
          tone="heat"
          icon="alert-circle"
          title={t('schedules:recovery.title')}
          message={t('schedules:recovery.needsReview')}
          action={{ title: t('schedules:recovery.dismiss'), onPress: () => schedules.dismissNotice() }}
        />
      )}
    </>
  );
}
