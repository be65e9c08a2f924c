import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useCanControl } from '@/hooks/useConnection';
import { useCurrentMinute } from '@/hooks/useControllerTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { getSyncTime } from '@shared/domain/time/clockSync';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCorrectionConfirmation } from './useCorrectionConfirmation';

export function AutoSyncSection(): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const nowMs = useCurrentMinute();
  const canControl = useCanControl();
  const confirmCorrection = useCorrectionConfirmation();
  const { clock, stores } = useServices();
  const { autoSync, lastSyncedAt, offset, isSetByAdapter } = useStore(stores.clock);
  const [isEnabling, setIsEnabling] = useState(false);
  // Without a current reading, the size of the first correction is unknown.
  const canEnable = canControl && offset !== null && !isSetByAdapter;
  const enableAutoSync = async (): Promise<void> => {
    setIsEnabling(true);
    const { timeZone } = clock.getOffset();
    const confirmation = await confirmCorrection(getSyncTime(Date.now(), timeZone), timeZone);
    if (confirmation === 'accepted') {
      // The question has named the zone.
      await clock.confirmTimeZone(timeZone);
    }
    if (confirmation !== 'declined') {
      await clock.setAutoSync(true);
    }
    setIsEnabling(false);
  };
  const footnoteSentences = [
    ...(lastSyncedAt === null
      ? []
      : [t('clock:autoSync.lastSynced', { time: formatters.formatTimestamp(lastSyncedAt, nowMs) })]),
    t('clock:autoSync.manualHint'),
  ];

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="refresh-cw"
          tone="primary"
          title={t('clock:autoSync.title')}
          subtitle={t('clock:autoSync.subtitle')}
          isOn={autoSync}
          isPending={isEnabling}
          isDisabled={isEnabling || (!autoSync && !canEnable)}
          onChange={(isOn) => void (isOn ? enableAutoSync() : clock.setAutoSync(false))}
        />
      </ListGroup>
      {autoSync && <Footnote>{footnoteSentences.join(' ')}</Footnote>}
    </>
  );
}
