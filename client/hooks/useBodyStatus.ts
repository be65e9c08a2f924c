import type { IconName } from '@/components/Icon';
import type { Body } from '@shared/domain/controllerState';
import { useStore } from 'zustand';
import { useCanControl } from './useConnection';
import { useFormatTimestamp } from './useFormatTimestamp';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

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
  const cachedAt = useStore(useServices().stores.stateCache, ({ fetchedAt }) => (isLive ? null : fetchedAt));
  if (!body.isCirculating) {
    return { text: t('dashboard:body.notCirculating'), icon: null, isWaterMoving: false };
  }
  if (cachedAt !== null) {
    return {
      text: t('dashboard:body.asOf', { time: formatTimestamp(cachedAt) }),
      icon: null,
      isWaterMoving: false,
    };
  }
  return body.heating
    ? { text: t('dashboard:body.heating'), icon: 'material:fire', isWaterMoving: true }
    : { text: t('dashboard:body.circulating'), icon: 'material:pump', isWaterMoving: true };
}
