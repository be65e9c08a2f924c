import { Banner } from '@/components/Banner';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { useDriftDescription } from '@/hooks/useDriftDescription';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { isLargeCorrection } from '@shared/domain/time/clockSync';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AutoSyncSection } from './AutoSyncSection';
import { ClockCards } from './ClockCards';
import { FailureBanner } from './FailureBanner';
import { ManualClockSection } from './ManualClockSection';
import { TimeZoneBanner } from './TimeZoneBanner';
import { TimeZoneQuestion } from './TimeZoneQuestion';
import { TimeZoneSection } from './TimeZoneSection';

export function ClockScreen(): ReactElement {
  const t = useTranslate();
  const { clock, connection, stores } = useServices();
  const { autoSync, isSetByAdapter, isZoneConfirmed } = useStore(stores.clock);
  const isZoneUnknown = useStore(stores.config, ({ config }) => config?.timeZone === null);
  const isUnreachable = useIsUnreachable();
  const drift = useDriftDescription();
  const isOnTime = drift?.direction === 'none';
  const isOtherZone = drift?.direction === 'otherZone';
  const isSyncWaiting = autoSync && !isZoneConfirmed && isLargeCorrection(drift?.driftMs ?? 0);
  const refreshControl = useRefreshControl(() => connection.refresh().then(() => clock.refresh()));
  useEffect(() => void clock.refresh(), [clock]);

  return (
    <Screen refreshControl={refreshControl}>
      <ConnectionBanner />
      <ClockCards />
      {drift && isUnreachable && <Footnote>{t('clock:estimated')}</Footnote>}
      {drift && !isOtherZone && (
        <Banner
          tone={isOnTime ? 'success' : 'heat'}
          icon={isOnTime ? 'check-circle' : 'alert-circle'}
          message={drift.message}
        />
      )}
      <FailureBanner />
      {isOtherZone || isSyncWaiting || isZoneUnknown ? <TimeZoneQuestion /> : <TimeZoneBanner />}
      <TimeZoneSection />
      {isSetByAdapter && <Banner tone="neutral" icon="info" message={t('clock:adapter.setsClock')} />}
      <AutoSyncSection />
      {!autoSync && <ManualClockSection />}
    </Screen>
  );
}
