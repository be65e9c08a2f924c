import { Banner } from '@/components/Banner';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { useAdapterCapability } from '@/hooks/useAdapterCapability';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** Says why the list may be out of date or cannot be edited. */
export function StatusBanners(): ReactElement {
  const t = useTranslate();
  const { schedules, stores } = useServices();
  const { errorCode } = useStore(stores.scheduleLoad);
  const { pendingCreate, notice } = useStore(stores.scheduleRecovery);
  const canEditSchedules = useAdapterCapability('canEditSchedules');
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
      {pendingCreate && <Banner tone="primary" icon="upload" message={t('schedules:recovery.pending')} />}
      {notice && (
        <Banner
          tone="heat"
          icon="alert-circle"
          title={t('schedules:recovery.title')}
          message={t(`schedules:recovery.${notice}`)}
          action={{ title: t('schedules:recovery.dismiss'), onPress: () => schedules.dismissNotice() }}
        />
      )}
      {!canEditSchedules && <Banner tone="neutral" icon="lock" message={t('schedules:readOnlyAdapter')} />}
    </>
  );
}
