import { Banner } from '@/components/Banner';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { ClockOperation } from '@/stores/clockStore';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** Reports the latest failure, when it is of one of `operations`. The next read of the clock removes it. */
export function FailureBanner({ operations }: { operations: ClockOperation[] }): ReactElement | null {
  const t = useTranslate();
  const { clock, stores } = useServices();
  const { failure } = useStore(stores.clockActivity);
  if (!failure || !operations.includes(failure.operation)) {
    return null;
  }
  const readAgain = (): void => void clock.refresh();
  if (failure.errorCode === 'notConfirmed') {
    return (
      <Banner
        isAnnounced
        tone="heat"
        icon="help-circle"
        title={t('clock:unconfirmed.title')}
        message={t('clock:unconfirmed.message')}
        action={{ title: t('clock:unconfirmed.check'), onPress: readAgain }}
      />
    );
  }
  return (
    <Banner
      isAnnounced
      tone="danger"
      icon="alert-triangle"
      title={t(`clock:failure.${failure.operation}`)}
      message={t(`errors:${failure.errorCode}`)}
      action={failure.operation === 'set' ? undefined : { title: t('actions.retry'), onPress: readAgain }}
    />
  );
}
