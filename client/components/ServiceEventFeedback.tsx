import { useServices } from '@/hooks/useServices';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/lib/toast';
import { describeWrite } from '@/lib/writeText';
import { buildControls } from '@shared/domain/circuits/control';
import { isScheduleWrite, type Write } from '@shared/domain/writes/write';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** With the storage full every state change fails to save, so the toast is throttled. */
const STORAGE_TOAST_INTERVAL_MS = 60_000;

/** Reports, on whichever screen is open, each confirmed write and a failed storage write. */
export function ServiceEventFeedback(): null {
  const t = useTranslate();
  const { events, stores } = useServices();
  const formatTemperature = useTemperatureFormatter();

  const reportConfirmation = useEffectEvent((write: Write) => {
    const { state } = stores.stateCache.getState();
    if (!state) {
      return;
    }
    const controls = buildControls(state, stores.circuitSettings.getState());
    const { confirmed } = describeWrite(write, { state, controls, t, formatTemperature });
    if (isScheduleWrite(write)) {
      showToast({ type: 'success', title: confirmed });
    } else {
      AccessibilityInfo.announceForAccessibility(confirmed);
    }
  });

  const reportStorageFailure = useEffectEvent(() =>
    showToast({ type: 'error', title: t('storageFailure.title'), message: t('storageFailure.message') }),
  );

  useEffect(() => {
    const handleConfirmation = (write: Write): void => reportConfirmation(write);
    let lastFailureAt = -Infinity;
    const handleStorageFailure = (): void => {
      if (Date.now() - lastFailureAt >= STORAGE_TOAST_INTERVAL_MS) {
        lastFailureAt = Date.now();
        reportStorageFailure();
      }
    };
    events.on('writeConfirmed', handleConfirmation).on('storageWriteFailed', handleStorageFailure);
    return () => {
      events.off('writeConfirmed', handleConfirmation).off('storageWriteFailed', handleStorageFailure);
    };
  }, [events]);
  return null;
}
