import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { sensorSchema, type Sensor } from '@shared/domain/history/history';
import type { TemperatureRange } from '@shared/domain/history/historyTotals';
import type { Moment, PeriodSeries } from '@shared/domain/history/periodSeries';
import { fromWallClockMs } from '@shared/domain/time/wallClockTime';
import { useRunKindLabels } from '../useRunKindLabels';
import type { ReadoutItem } from './ChartReadout';

const NO_READING = '—';

/** Returns the period's temperature ranges, and the values at `moment`. */
export function useReadoutItems(
  { ranges }: PeriodSeries,
  moment: Moment | null,
): { rangeItems: ReadoutItem[]; momentItems: ReadoutItem[] | null } {
  const t = useTranslate();
  const formatters = useFormatters();
  const labels = useRunKindLabels();
  const getName = (sensor: Sensor): string =>
    sensor === 'air' ? t('history:chart.air') : labels[sensor].shortName;
  const formatTemp = (temp: number | null): string =>
    temp === null ? NO_READING : formatters.formatTemperature(Math.round(temp));

  const formatRange = ({ min, max }: TemperatureRange): string => {
    const [minText, maxText] = [formatTemp(min), formatTemp(max)];
    if (minText === maxText) {
      return maxText;
    }
    // A dash beside a minus sign is hard to read.
    return Math.round(min) < 0
      ? t('history:chart.range', { min: minText, max: maxText })
      : `${Math.round(min)}–${maxText}`;
  };

  const listMomentItems = ({ timeMs, temps, runningBodies, heatedBody }: Moment): ReadoutItem[] => {
    const time = fromWallClockMs(timeMs);
    const sensors: Sensor[] = ranges.air ? [...runningBodies, 'air'] : runningBodies;
    return [
      {
        key: 'time',
        label: formatters.formatWallClockDate(time, 'withWeekday'),
        value: formatters.formatWallClockTime(time),
      },
      ...sensors.map((sensor) => ({
        key: sensor,
        label: sensor === heatedBody ? t('history:chart.heated', { name: getName(sensor) }) : getName(sensor),
        value: formatTemp(temps[sensor]),
      })),
    ];
  };

  return {
    rangeItems: sensorSchema.options.flatMap((sensor) => {
      const range = ranges[sensor];
      return range ? [{ key: sensor, label: getName(sensor), value: formatRange(range) }] : [];
    }),
    momentItems: moment && listMomentItems(moment),
  };
}
