import { useServices } from '@/hooks/useServices';
import { getSyncTime } from '@shared/domain/time/clockSync';
import { useStore } from 'zustand';
import { useCorrectionConfirmation } from './useCorrectionConfirmation';

interface TimeZoneChoice {
  /** Null when the device does not know the stored zone. */
  poolZone: string | null;
  deviceZone: string;
  /** Asks first when auto sync would then move the clock far. */
  chooseZone(timeZone: string): void;
}

export function useTimeZoneChoice(): TimeZoneChoice {
  const confirmCorrection = useCorrectionConfirmation();
  const { clock, stores } = useServices();
  const poolZone = useStore(stores.config, ({ config }) => config?.timeZone ?? null);
  const deviceZone = useStore(stores.locale, ({ device }) => device.timeZone);
  const chooseZone = async (timeZone: string): Promise<void> => {
    const { autoSync } = stores.clock.getState();
    if (!autoSync || (await confirmCorrection(getSyncTime(Date.now(), timeZone), timeZone)) !== 'declined') {
      await clock.confirmTimeZone(timeZone);
    }
  };
  return { poolZone, deviceZone, chooseZone: (timeZone) => void chooseZone(timeZone) };
}
