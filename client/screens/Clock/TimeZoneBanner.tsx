import { Banner } from '@/components/Banner';
import { useCurrentMinute } from '@/hooks/useControllerTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import { getSyncTime } from '@shared/domain/time/clockSync';
import { getZoneCityName } from '@shared/domain/time/clockZone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCorrectionConfirmation } from './useCorrectionConfirmation';

/** Renders nothing while the phone is in the pool's time zone. */
export function TimeZoneBanner(): ReactElement | null {
  const t = useTranslate();
  const formatters = useFormatters();
  const nowMs = useCurrentMinute();
  const confirmCorrection = useCorrectionConfirmation();
  const { clock, stores } = useServices();
  const poolTimeZone = useStore(stores.config, ({ config }) => config?.timeZone);
  const deviceTimeZone = useStore(stores.locale).device.timeZone;
  if (!poolTimeZone || poolTimeZone === deviceTimeZone) {
    return null;
  }
  const applyTimeZone = async (): Promise<void> => {
    if (!stores.clock.getState().autoSync || (await confirmCorrection(deviceTimeZone))) {
      await clock.applyDeviceTimeZone();
    }
  };
  return (
    <Banner
      tone="primary"
      icon="globe"
      title={t('clock:zone.title', { zone: getZoneCityName(poolTimeZone) })}
      message={t('clock:zone.message', {
        time: formatters.formatWallClockTime(getSyncTime(nowMs, poolTimeZone)),
      })}
      action={{ title: t('clock:zone.adopt'), onPress: () => void applyTimeZone() }}
    />
  );
}
