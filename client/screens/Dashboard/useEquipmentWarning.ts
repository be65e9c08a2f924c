import type { IconName } from '@/components/Icon';
import { hasActiveDelay } from '@shared/domain/circuits/delays';
import type { ControllerState } from '@shared/domain/controllerState';
import { useStore } from 'zustand';
import { useCanControl } from '@/hooks/useConnection';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';

/** Returns the delay or the chemistry alarm that the Equipment entry shows. A cached `state` has none. */
export function useEquipmentWarning(state: ControllerState): { text: string; icon: IconName } | null {
  const t = useTranslate();
  const isLive = useCanControl();
  const alarms = useStore(useServices().stores.chemistryAlarms, (store) => store.alarms);
  const [alarm] = alarms;
  if (isLive && hasActiveDelay(state)) {
    return { text: t('equipment:entry.delay'), icon: 'material:timer-sand' };
  }
  if (!isLive || !alarm) {
    return null;
  }
  const text =
    alarms.length > 1
      ? t('equipment:entry.alarms', { alarmCount: alarms.length })
      : t(`equipment:alarms.${alarm}.name`);
  return { text, icon: 'alert-triangle' };
}
