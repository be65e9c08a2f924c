import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DateTimeRow } from '@/components/DateTimeRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useCanControl } from '@/hooks/useConnection';
import { useCurrentMinute } from '@/hooks/useControllerTime';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/lib/toast';
import { toControllerError, type ControllerErrorCode } from '@shared/controller/ControllerError';
import { getSyncTime, isSettableYear, MAX_CLOCK_YEAR, MIN_CLOCK_YEAR } from '@shared/domain/time/clockSync';
import type { WallClockTime } from '@shared/domain/time/wallClockTime';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

export function ManualClockSection(): ReactElement {
  const t = useTranslate();
  const canControl = useCanControl();
  const nowMs = useCurrentMinute();
  const { clock, stores } = useServices();
  const isWriting = useStore(stores.clockActivity, (activity) => activity.isWriting);
  const { timeZone } = useStore(stores.clock, ({ offset }) => offset) ?? clock.getOffset();
  // Until the user picks a value, the fields follow the pool's time.
  const [pickedTime, setPickedTime] = useState<WallClockTime | null>(null);
  const [errorCode, setErrorCode] = useState<ControllerErrorCode | null>(null);
  const time = pickedTime ?? getSyncTime(nowMs, timeZone);
  const isYearValid = isSettableYear(time.year);
  const applyTime = async (): Promise<void> => {
    setErrorCode(null);
    try {
      await clock.setTime(pickedTime ?? getSyncTime(Date.now(), timeZone));
      setPickedTime(null);
      showToast({ type: 'success', title: t('clock:manual.success') });
    } catch (error) {
      setErrorCode(toControllerError(error, 'cancelled').code);
    }
  };
  const rowProps = { value: time, onChange: setPickedTime, isDisabled: isWriting || !canControl };

  return (
    <>
      <SectionLabel title={t('clock:manual.title')} />
      <ListGroup>
        <DateTimeRow title={t('clock:manual.date')} mode="date" {...rowProps} />
        <DateTimeRow title={t('clock:manual.time')} mode="time" {...rowProps} />
      </ListGroup>
      {!isYearValid && (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-circle"
          message={t('clock:manual.invalidYear', { min: MIN_CLOCK_YEAR, max: MAX_CLOCK_YEAR })}
        />
      )}
      {errorCode && (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-triangle"
          title={t('clock:failure.set')}
          message={t(`errors:${errorCode}`)}
        />
      )}
      <Button
        title={t('clock:manual.apply')}
        onPress={() => void applyTime()}
        isLoading={isWriting}
        isDisabled={!canControl || !isYearValid}
      />
    </>
  );
}
