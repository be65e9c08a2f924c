import { Banner } from '@/components/Banner';
import { useTranslate } from '@/hooks/useTranslate';
import type { ControllerErrorCode } from '@shared/controller/ControllerError';
import type { ReactElement } from 'react';
import type { WriteStatus } from './useScheduleWrites';

/** A retry of the same write fails again with these codes. */
const PERMANENT_ERROR_CODES: ControllerErrorCode[] = [
  'scheduleSlotsFull',
  'circuitProgramsFull',
  'scheduleNotFound',
  'scheduleReadOnly',
  'notSupportedByAdapter',
  'invalidSchedule',
  'unknownCircuit',
  'unsupportedHeatMode',
  'targetOutOfRange',
];

export function WriteStatusBanner({ status }: { status: WriteStatus }): ReactElement | null {
  const t = useTranslate();
  if (status.phase === 'writing') {
    return (
      <Banner
        isAnnounced
        tone="primary"
        icon="upload"
        title={t(`schedules:${status.action}.progress`)}
        message={t('schedules:progressDetail')}
      />
    );
  }
  if (status.phase !== 'failed') {
    return null;
  }
  const cause = t(`errors:${status.errorCode}`);
  const isPermanent = PERMANENT_ERROR_CODES.includes(status.errorCode);
  return (
    <Banner
      isAnnounced
      tone="danger"
      icon="alert-triangle"
      title={t(`schedules:${status.action}.failure`)}
      message={isPermanent ? `${cause}.` : t(`schedules:${status.action}.retryAdvice`, { cause })}
    />
  );
}
