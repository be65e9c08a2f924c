import { AppText } from '@/components/AppText';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/lib/Formatters';
import { listDayStarts } from '@shared/domain/history/historyDays';
import type { Period } from '@shared/domain/history/historyPeriod';
import { DAY_MS, HOUR_MS } from '@shared/domain/time/timeUnits';
import { fromWallClockMs, getWeekdayAt } from '@shared/domain/time/wallClockTime';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ChartGeometry } from './chartGeometry';

/** The room that the labels need to the right of the plot and below it. */
export const AXIS_SIZE = { width: 38, height: 26 };

const TIME_LABEL_WIDTH = 64;
const AXIS_HOURS = [6, 12, 18];
/** Larger labels would overlap. The readout above the chart has the values in full size. */
const MAX_LABEL_SCALE = 1.15;

interface ChartAxesProps {
  period: Period;
  geometry: ChartGeometry;
}

export const ChartAxes = memo(function ChartAxes({ period, geometry }: ChartAxesProps): ReactElement {
  const { width, height, scaleTime, scaleTemp, tempTicks } = geometry;
  const formatters = useFormatters();
  const labels = [
    ...tempTicks.map((temp) => ({
      text: formatters.formatTemperature(temp),
      position: { left: width + SPACING.sm, top: scaleTemp(temp) - TYPOGRAPHY.caption.lineHeight / 2 },
    })),
    ...listTimeTicks(period, formatters).map(({ timeMs, text }) => ({
      text,
      position: [
        styles.timeLabel,
        { left: scaleTime(timeMs) - TIME_LABEL_WIDTH / 2, top: height + SPACING.sm },
      ],
    })),
  ];
  return (
    <>
      {labels.map(({ text, position }) => (
        <AppText
          key={text}
          aria-hidden
          variant="caption"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.label, position]}
        >
          {text}
        </AppText>
      ))}
    </>
  );
});

function listTimeTicks(period: Period, formatters: Formatters): { timeMs: number; text: string }[] {
  const noons = listDayStarts(period).map((dayMs) => dayMs + DAY_MS / 2);
  switch (period.kind) {
    case 'day':
      return AXIS_HOURS.map((hour) => ({
        timeMs: period.startMs + hour * HOUR_MS,
        text: formatters.formatHour(hour),
      }));
    case 'week':
      return noons.map((timeMs) => ({
        timeMs,
        text: formatters.formatWeekday(getWeekdayAt(timeMs), 'short'),
      }));
    case 'month':
      return noons
        .filter((_timeMs, index) => index % 7 === 0)
        .map((timeMs) => ({ timeMs, text: formatters.formatNumber(fromWallClockMs(timeMs).day) }));
  }
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: TYPOGRAPHY.tabLabel.fontSize },
  timeLabel: { width: TIME_LABEL_WIDTH, textAlign: 'center' },
});
