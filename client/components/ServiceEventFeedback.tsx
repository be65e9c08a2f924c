import { useServices } from '@/hooks/useServices';
import { useTemperatureFormatter } from '@/hooks/useTemperatureFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { getCommandFeedback } from '@/lib/commandFeedback';
import { playErrorHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import type { AppEvents } from '@/services/ServiceContext';
import { selectCanControl } from '@/stores/connectionStore';
import { buildControls } from '@shared/domain/circuits/control';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** With the storage full every state change fails to save, so the toast is throttled. */
const STORAGE_TOAST_INTERVAL_MS = 60_000;

/** Reports, on whichever screen is open, the result of each tap on a control and a failed storage write. */
export function ServiceEventFeedback(): null {
  const t = useTranslate();
  const { events, stores } = useServices();
  const formatTemperature = useTemperatureFormatter();

  const reportCommand = useEffectEvent((...[command, result, origin]: AppEvents['commandSettled']) => {
    const { state } = stores.stateCache.getState();
    if (origin !== 'control' || !state) {
      return;
    }
    const feedback = getCommandFeedback(command, result, {
      state,
      isStateCurrent: selectCanControl(stores.connection.getState()),
      controls: buildControls(state, stores.circuitSettings.getState()),
      t,
      formatTemperature,
    });
    if (feedback?.type === 'confirmation') {
      AccessibilityInfo.announceForAccessibility(feedback.message);
    } else if (feedback) {
      playErrorHaptic();
      showToast({ type: 'error', title: feedback.title, message: feedback.message });
    }
  });

  const reportStorageFailure = useEffectEvent(() =>
    showToast({ type: 'error', title: t('storageFailure.title'), message: t('storageFailure.message') }),
  );

  useEffect(() => {
    const handleCommand = (...event: AppEvents['commandSettled']): void => reportCommand(...event);
    let lastFailureAt = -Infinity;
    const handleStorageFailure = (): void => {
      if (Date.now() - lastFailureAt >= STORAGE_TOAST_INTERVAL_MS) {
        lastFailureAt = Date.now();
        reportStorageFailure();
      }
    };
    events.on('commandSettled', handleCommand).on('storageWriteFailed', handleStorageFailure);
    return () => {
      events.off('commandSettled', handleCommand).off('storageWriteFailed', handleStorageFailure);
    };
  }, [events]);
  return null;
}
