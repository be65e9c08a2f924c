import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { useControllerState } from '@/hooks/useControllerState';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { HistoryDay } from '@shared/domain/history/history';
import type { Period } from '@shared/domain/history/historyPeriod';
import { buildPeriodSeries, describeMoment } from '@shared/domain/history/periodSeries';
import { floorToMinute, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AXIS_SIZE, ChartAxes } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { buildChartGeometry } from './chartGeometry';
import { ChartPlot } from './ChartPlot';
import { ChartReadout } from './ChartReadout';
import { usePlotHeight } from './usePlotHeight';
import { useReadoutItems } from './useReadoutItems';

/** A finger that first moves this far sideways reads the chart; one that first moves this far up or down scrolls. */
const GESTURE_THRESHOLD = { x: 4, y: 12 };

interface ChartCardProps {
  period: Period;
  days: HistoryDay[];
  /** Supplies the readings that held at the start of `period`. */
  previousDay: HistoryDay | undefined;
}

export function ChartCard({ period, days, previousDay }: ChartCardProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const unit = useDisplayUnit(useControllerState()?.controllerUnits ?? 'F');
  const height = usePlotHeight();
  const [width, setWidth] = useState(0);
  const [fingerX, setFingerX] = useState<number | null>(null);

  const series = useMemo(
    () => buildPeriodSeries(previousDay ? [previousDay, ...days] : days, unit, period),
    [previousDay, days, unit, period],
  );
  const geometry = useMemo(
    () => buildChartGeometry(series, period, width, height),
    [series, period, width, height],
  );
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('historyChart')
        .runOnJS(true)
        .activeOffsetX([-GESTURE_THRESHOLD.x, GESTURE_THRESHOLD.x])
        .failOffsetY([-GESTURE_THRESHOLD.y, GESTURE_THRESHOLD.y])
        .onBegin(({ x }) => setFingerX(x))
        .onUpdate(({ x }) => setFingerX(x))
        .onFinalize(() => setFingerX(null)),
    [],
  );

  const lastMinuteMs = (days.at(-1)?.endMs ?? period.endMs) - MINUTE_MS;
  const moment =
    fingerX === null
      ? null
      : describeMoment(series, floorToMinute(Math.min(geometry.scaleTime.invert(fingerX), lastMinuteMs)));
  const { rangeItems, momentItems } = useReadoutItems(series, moment);
  const ranges = rangeItems.map(({ label, value }) => `${label} ${value}`).join(', ');

  return (
    <Card
      accessible
      role="img"
      aria-label={t('history:chart.label', { ranges: ranges || t('history:chart.noReadings') })}
      style={styles.card}
    >
      <View style={styles.readout}>
        {/* The ranges keep their space, so that the plot does not move under the finger. */}
        <View style={momentItems && styles.hidden}>
          {ranges ? (
            <ChartReadout items={rangeItems} />
          ) : (
            <AppText variant="secondary">{t('history:chart.noReadings')}</AppText>
          )}
        </View>
        {momentItems ? (
          <View style={[styles.moment, { backgroundColor: colors.surface }]}>
            <ChartReadout items={momentItems} />
          </View>
        ) : null}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID="historyPlot"
          style={{ height: height + AXIS_SIZE.height }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - AXIS_SIZE.width)}
        >
          {width > 0 ? (
            <>
              <ChartPlot geometry={geometry} />
              <ChartAxes period={period} geometry={geometry} />
            </>
          ) : null}
          {moment ? <ChartCursor moment={moment} geometry={geometry} /> : null}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  readout: { minHeight: 44, zIndex: 1 },
  moment: { position: 'absolute', width: '100%' },
  hidden: { opacity: 0 },
});
