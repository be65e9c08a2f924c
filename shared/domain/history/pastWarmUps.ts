import type { PastWarmUps } from '../spa/spaHeating';
import { clipIntervals, isOverlapping } from '../time/timeInterval';
import { HOUR_MS, MINUTE_MS } from '../time/timeUnits';
import { PIPE_FLUSH_MS } from '../water/waterReadings';
import { groupSamples, type SampleGroup } from './groupSamples';
import type { HistoryDay } from './history';
import { listRuns, listSamples } from './temperatureSeries';

/** Older warm-ups are from another season. */
const RECENT_WARM_UP_COUNT = 5;

/** A smaller rise is a heater cycle that holds the target. */
const MIN_RISE_F = 4;
const MIN_RISE_MS = 2 * MINUTE_MS;
/** A spa that has been idle for less time is still warm. */
const MIN_IDLE_MS = 18 * HOUR_MS;

export interface WarmUpSummary extends PastWarmUps {
  /** The number of warm-ups that gave `rateFPerHour`. */
  count: number;
}

/** Returns the medians of the latest warm-ups in the ascending `days`, or null without one. The heater's come first. */
export function summarizeWarmUps(days: HistoryDay[]): WarmUpSummary | null {
  const samples = listSamples(days, 'spa', 'F');
  const spaRuns = listRuns(days, 'spa');
  const heaterRuns = listRuns(days, 'heater');
  const solarRuns = listRuns(days, 'solar').filter(
    (run) => !heaterRuns.some((other) => isOverlapping(run, other)),
  );

  for (const [source, sourceRuns] of [
    ['heater', heaterRuns],
    ['solar', solarRuns],
  ] as const) {
    const heatingIntervals = spaRuns.flatMap((spaRun) => clipIntervals(sourceRuns, spaRun));
    const rates = groupSamples(samples, heatingIntervals).flatMap(listRate);
    const rateFPerHour = getRecentMedian(rates);
    if (rateFPerHour !== null) {
      return { source, rateFPerHour, usualStartTempF: findUsualStartTempF(days), count: rates.length };
    }
  }
  return null;
}

/** The pool follows the season, so each past start is moved by as much as the pool has changed since. */
function findUsualStartTempF(days: HistoryDay[]): number | null {
  const poolSamples = listSamples(days, 'pool', 'F');
  const findPoolTemp = (timeMs: number): number | undefined =>
    poolSamples.filter((sample) => sample.timeMs <= timeMs).at(-1)?.temp;
  const coldRuns = groupSamples(listSamples(days, 'spa', 'F'), listRuns(days, 'spa'))
    .filter(({ samples }) => samples.length > 0)
    .filter((run, index, runs) => run.startMs - (runs[index - 1]?.endMs ?? -Infinity) >= MIN_IDLE_MS);
  const latestPoolTemp = poolSamples.at(-1)?.temp ?? 0;
  return getRecentMedian(
    coldRuns.map(({ startMs, samples }) => {
      // The first sample can repeat the previous run's temperature.
      const startTemp = Math.min(...samples.slice(0, 2).map(({ temp }) => temp));
      return startTemp + latestPoolTemp - (findPoolTemp(startMs) ?? latestPoolTemp);
    }),
  );
}

/** Measures from the first settled sample to the first at the highest temperature. Empty without a rise. */
function listRate({ startMs, samples }: SampleGroup): number[] {
  const [first, ...laterSamples] = samples.filter(({ timeMs }) => timeMs >= startMs + PIPE_FLUSH_MS);
  if (!first) {
    return [];
  }
  const peak = laterSamples.reduce(
    (highest, sample) => (sample.temp > highest.temp ? sample : highest),
    first,
  );
  const riseF = peak.temp - first.temp;
  const riseMs = peak.timeMs - first.timeMs;
  return riseF >= MIN_RISE_F && riseMs >= MIN_RISE_MS ? [riseF / (riseMs / HOUR_MS)] : [];
}

function getRecentMedian(values: number[]): number | null {
  const sortedValues = values.slice(-RECENT_WARM_UP_COUNT).sort((first, second) => first - second);
  const lower = sortedValues[Math.floor((sortedValues.length - 1) / 2)];
  const upper = sortedValues[Math.floor(sortedValues.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
