import { Banner } from '@/components/Banner';
import { useCurrentMinute } from '@/hooks/useControllerTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { getSyncTime } from '@shared/domain/time/clockSync';
import { getZoneCityName } from '@shared/domain/time/clockZone';
import type { ReactElement } from 'react';
import { useTimeZoneChoice } from './useTimeZoneChoice';

/** Renders nothing while the phone is in the pool's time zone. */
export function TimeZoneBanner(): ReactElement | null {
  const t = useTranslate();
  const formatters = useFormatters();
  const nowMs = useCurrentMinute();
  const { poolZone, deviceZone, chooseZone } = useTimeZoneChoice();
  if (!poolZone || poolZone === deviceZone) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="globe"
      title={t('clock:zone.title', { zone: getZoneCityName(poolZone) })}
      message={t('clock:zone.message', {
        time: formatters.formatWallClockTime(getSyncTime(nowMs, poolZone)),
      })}
      action={{ title: t('clock:zone.useDeviceZone'), onPress: () => chooseZone(deviceZone) }}
    />
  );
}
