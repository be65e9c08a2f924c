import type { IconName } from '@/components/Icon';
import { getBodyActivity, hasSensorFault } from '@shared/domain/bodyActivity';
import type { Body } from '@shared/domain/controllerState';
import { useStore } from 'zustand';
import { useCanControl } from './useConnection';
import { useFormatTimestamp } from './useFormatTimestamp';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';
import { useWaterReading } from './useWaterReading';

const ACTIVITY_ICONS = {
  circulating: 'material:pump',
  heater: 'material:fire',
  solar: 'sun',
  heatPump: 'material:heat-pump-outline',
  combined: 'material:fire',
  cooling: 'material:snowflake',
} as const;

export interface BodyStatus {
  text: string;
  icon: IconName | null;
  /** True only while the controller is reporting that the water circulates. */
  isWaterMoving: boolean;
}

/** Says what the body is doing. A cached state says when it was read, since the activity may have ended. */
export function useBodyStatus(body: Body): BodyStatus {
  const t = useTranslate();
  const formatTimestamp = useFormatTimestamp();
  const isLive = useCanControl();
  const { stateCache } = useServices().stores;
  const cachedAt = useStore(stateCache, ({ fetchedAt }) => (isLive ? null : fetchedAt));
  const hasHeatPump = useStore(stateCache, ({ state }) => state?.hasHeatPump ?? false);
  const { isMeasuring } = useWaterReading(body);
  const activity = getBodyActivity(body, { hasHeatPump });
  if (activity === 'idle' || activity === 'unknown') {
    return { text: t(`dashboard:body.activity.${activity}`), icon: null, isWaterMoving: false };
  }
  if (!isLive) {
    const text =
      cachedAt === null
        ? t('dashboard:body.activity.unknown')
        : t('dashboard:body.asOf', { time: formatTimestamp(cachedAt) });
    return { text, icon: null, isWaterMoving: false };
  }
  if (hasSensorFault(body)) {
    return { text: t('dashboard:body.checkSensor'), icon: 'alert-triangle', isWaterMoving: true };
  }
  const text = t(isMeasuring ? 'spaReady:measuring' : `dashboard:body.activity.${activity}`);
  return { text, icon: ACTIVITY_ICONS[activity], isWaterMoving: true };
}
