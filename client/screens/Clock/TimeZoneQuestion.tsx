import { Banner } from '@/components/Banner';
import { useCurrentMinute } from '@/hooks/useControllerTime';
import { useDriftDescription } from '@/hooks/useDriftDescription';
import { useTranslate } from '@/hooks/useTranslate';
import { findZoneShiftMs } from '@shared/domain/time/clockSync';
import { getZoneCityName, getZoneOffsetMs } from '@shared/domain/time/clockZone';
import { findZoneByOffset, TIME_ZONES } from '@shared/domain/time/timeZones';
import type { ReactElement } from 'react';
import { useTimeZoneChoice } from './useTimeZoneChoice';

/** Offers the zone whose time the controller shows, if any, and the one that the app has assumed. */
export function TimeZoneQuestion(): ReactElement {
  const t = useTranslate();
  const nowMs = useCurrentMinute();
  const drift = useDriftDescription();
  const { poolZone, deviceZone, chooseZone } = useTimeZoneChoice();
  const assumedZone = poolZone ?? deviceZone;
  const shiftMs = drift && findZoneShiftMs(drift.driftMs);
  const matchingZone =
    shiftMs === null
      ? undefined
      : findZoneByOffset([deviceZone, ...TIME_ZONES], getZoneOffsetMs(nowMs, assumedZone) + shiftMs, nowMs);
  const [action, secondaryAction] = [...(matchingZone ? [matchingZone] : []), assumedZone].map(
    (timeZone) => ({
      title: getZoneCityName(timeZone),
      onPress: () => chooseZone(timeZone),
    }),
  );
  const sentences = [
    matchingZone && t('clock:question.match', { zone: getZoneCityName(matchingZone) }),
    t('clock:question.message'),
  ];
  return (
    <Banner
      tone="primary"
      icon="globe"
      title={t('clock:question.title')}
      message={sentences.filter(Boolean).join(' ')}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
