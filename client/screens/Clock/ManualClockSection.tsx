import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DateTimeRow } from '@/components/DateTimeRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useCanControl } from '@/hooks/useConnection';
import { useCurrentMinute } from '@/hooks/useControllerTime';
import { usePendingWrite } from '@/hooks/usePendingWrite';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/lib/toast';
import { toWriteResult } from '@shared/controller/writeResult';
import { getSyncTime, isSettableYear, MAX_CLOCK_YEAR, MIN_CLOCK_YEAR } from '@shared/domain/time/clockSync';
import type { WallClockTime } from '@shared/domain/time/wallClockTime';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCorrectionConfirmation } from './useCorrectionConfirmation';

export function ManualClockSection(): ReactElement {
  const t = useTranslate();
  const canControl = useCanControl();
  const nowMs = useCurrentMinute();
  const { clock, stores } = useServices();
  const isWriting = usePendingWrite('setClock') !== undefined;
  const { timeZone } = useStore(stores.clock).offset ?? clock.getOffset();
  const confirmCorrection = useCorrectionConfirmation();
  const [isApplying, setIsApplying] = useState(false);
  // The fields that the user has not picked follow the pool's time.
  const [pickedFields, setPickedFields] = useState<Partial<WallClockTime> | null>(null);
  const getTime = (epochMs: number): WallClockTime => ({
    ...getSyncTime(epochMs, timeZone),
    ...pickedFields,
  });
  const time = getTime(nowMs);
  const isYearValid = isSettableYear(time.year);
  const applyTime = async (): Promise<void> => {
    setIsApplying(true);
    const confirmation = await confirmCorrection(getTime(Date.now()), pickedFields ? null : timeZone);
    const result =
      confirmation === 'declined' ? null : await toWriteResult(clock.setTime(getTime(Date.now())));
    setIsApplying(false);
    if (result?.outcome === 'confirmed') {
      setPickedFields(null);
      showToast({ type: 'success', title: t('clock:manual.success') });
    }
  };
  const isBusy = isApplying || isWriting;
  const rowProps = { value: time, isDisabled: isBusy || !canControl };

  return (
    <>
      <SectionLabel title={t('clock:manual.title')} />
      <ListGroup>
        <DateTimeRow
          title={t('clock:manual.date')}
          mode="date"
          onChange={({ year, month, day }) => setPickedFields({ ...pickedFields, year, month, day })}
          {...rowProps}
        />
        <DateTimeRow
          title={t('clock:manual.time')}
          mode="time"
          onChange={({ hour, minute }) => setPickedFields({ ...pickedFields, hour, minute })}
          {...rowProps}
        />
      </ListGroup>
      {!isYearValid && (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-circle"
          message={t('clock:manual.invalidYear', { min: MIN_CLOCK_YEAR, max: MAX_CLOCK_YEAR })}
        />
      )}
      <Button
        title={t('clock:manual.apply')}
        onPress={() => void applyTime()}
        isLoading={isBusy}
        isDisabled={!canControl || !isYearValid}
      />
    </>
  );
}
