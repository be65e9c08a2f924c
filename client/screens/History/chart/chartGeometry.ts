import { mapSensors, type Sample, type Sensor } from '@shared/domain/history/history';
import type { PeriodSeries } from '@shared/domain/history/periodSeries';
import type { Segment } from '@shared/domain/history/temperatureSeries';
import type { TimeInterval } from '@shared/domain/time/timeInterval';
import { DAY_MS } from '@shared/domain/time/timeUnits';
import { extent, pairs } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

/** The space above and below the readings, which also keeps a steady temperature from filling the height. */
const MARGIN_DEGREES = { F: 4, C: 2 };
const TICK_COUNT = 5;
const MIN_DAY_WIDTH = 16;
const MIN_BAND_WIDTH = 1.5;
/** Two pool runs that are further apart are not joined. */
const MAX_CONNECTOR_MS = 2 * DAY_MS;

export interface ChartGeometry {
  width: number;
  height: number;
  scaleTime: ScaleLinear<number, number>;
  scaleTemp: ScaleLinear<number, number>;
  tempTicks: number[];
  /** The days are so narrow that lines of the usual width would merge. */
  isDense: boolean;
  /** SVG path data. */
  lines: Record<Sensor, string>;
  airArea: string;
  poolConnectors: string;
  heaterBands: string;
}

export function buildChartGeometry(
  series: PeriodSeries,
  range: TimeInterval,
  width: number,
  height: number,
): ChartGeometry {
  const { segments, ranges, runs, unit } = series;
  const [minTemp = 0, maxTemp = 0] = extent(
    Object.values(ranges).flatMap((temps) => (temps ? [temps.min, temps.max] : [])),
  );
  const scaleTime = scaleLinear([range.startMs, range.endMs], [0, width]).clamp(true);
  const scaleTemp = scaleLinear(
    [minTemp - MARGIN_DEGREES[unit], maxTemp + MARGIN_DEGREES[unit]],
    [height, 0],
  );
  const getX = ({ timeMs }: Sample): number => scaleTime(timeMs);
  const getY = ({ temp }: Sample): number => scaleTemp(temp);
  const drawLine = line(getX, getY).digits(1);
  const drawArea = area(getX, height, getY).digits(1);
  const drawBand = area<number>((x) => x, height, 0).digits(1);
  const hasReadings = Object.values(ranges).some((temps) => temps !== null);
  return {
    width,
    height,
    scaleTime,
    scaleTemp,
    tempTicks: hasReadings ? scaleTemp.ticks(TICK_COUNT).filter(Number.isInteger) : [],
    isDense: scaleTime(range.startMs + DAY_MS) < MIN_DAY_WIDTH,
    lines: mapSensors((sensor) => segments[sensor].map((segment) => drawLine(segment)).join('')),
    airArea: segments.air.map((segment) => drawArea(segment)).join(''),
    poolConnectors: listConnectors(segments.pool)
      .map((connector) => drawLine(connector))
      .join(''),
    heaterBands: runs.heater
      .map(({ startMs, endMs }) =>
        drawBand([scaleTime(startMs), Math.max(scaleTime(endMs), scaleTime(startMs) + MIN_BAND_WIDTH)]),
      )
      .join(''),
  };
}

function listConnectors(segments: Segment[]): Segment[] {
  return pairs(segments).flatMap(([earlier, later]) => {
    const [from, to] = [earlier.at(-1), later[0]];
    return from && to && to.timeMs - from.timeMs <= MAX_CONNECTOR_MS ? [[from, to]] : [];
  });
}
