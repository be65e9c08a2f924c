import { Banner } from '@/components/Banner';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { useDriftDescription } from '@/hooks/useDriftDescription';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AutoSyncSection } from './AutoSyncSection';
import { ClockCards } from './ClockCards';
import { ManualClockSection } from './ManualClockSection';
import { TimeZoneBanner } from './TimeZoneBanner';

export function ClockScreen(): ReactElement {
  const t = useTranslate();
  const { clock, connection, stores } = useServices();
  const { autoSync, isSetByAdapter } = useStore(stores.clock);
  const { failure } = useStore(stores.clockActivity);
  const isUnreachable = useIsUnreachable();
  const drift = useDriftDescription();
  const isOnTime = drift?.direction === 'none';
  const refreshControl = useRefreshControl(() => connection.refresh().then(() => clock.refresh()));
  useEffect(() => void clock.refresh(), [clock]);

  return (
    <Screen refreshControl={refreshControl}>
      <ConnectionBanner />
      <ClockCards />
      {drift && isUnreachable && <Footnote>{t('clock:estimated')}</Footnote>}
      {drift && (
        <Banner
          tone={isOnTime ? 'success' : 'heat'}
          icon={isOnTime ? 'check-circle' : 'alert-circle'}
          message={drift.message}
        />
      )}
      {failure && (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-triangle"
          title={t(`clock:failure.${failure.operation}`)}
          message={t(`errors:${failure.errorCode}`)}
          action={{ title: t('actions.retry'), onPress: () => void clock.refresh() }}
        />
      )}
      <TimeZoneBanner />
      {isSetByAdapter && <Banner tone="neutral" icon="info" message={t('clock:adapter.setsClock')} />}
      <AutoSyncSection />
      {!autoSync && <ManualClockSection />}
    </Screen>
  );
}
