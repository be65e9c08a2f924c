import { Banner } from '@/components/Banner';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useForecasts } from '@/hooks/useForecasts';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { formatChangeTime } from '@/lib/changeText';
import { getCirculationStopMs } from '@shared/domain/schedules/circulationStop';
import { HOUR_MS } from '@shared/domain/time/timeUnits';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

/** Says so when the water stops flowing within `hours`, because chlorine is made only while it flows. */
export function PumpStopBanner({ hours, style }: { hours: number; style?: ViewStyle }): ReactElement | null {
  const t = useTranslate();
  const formatters = useFormatters();
  const state = useControllerState();
  const { forecasts, controllerMs } = useForecasts(useControls());
  const stopMs = state ? getCirculationStopMs(forecasts, state, controllerMs) : Infinity;
  if (stopMs > controllerMs && stopMs >= controllerMs + hours * HOUR_MS) {
    return null;
  }
  const title =
    stopMs === controllerMs
      ? t('equipment:superChlorination.pumpOff')
      : t('equipment:superChlorination.pumpStops', {
          time: formatChangeTime(stopMs, { controllerMs, formatters, t }),
        });
  return (
    <View style={style}>
      <Banner
        tone="heat"
        icon="material:pump-off"
        title={title}
        message={t('equipment:superChlorination.needsFlow')}
      />
    </View>
  );
}
