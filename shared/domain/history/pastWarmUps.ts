import type { PastWarmUps } from '../spa/spaHeating';
import { clipIntervals, isOverlapping } from '../time/timeInterval';
import { HOUR_MS, MINUTE_MS } from '../time/timeUnits';
import { groupSamples, type SampleGroup } from './groupSamples';
import type { HistoryDay } from './history';
import { listRuns, listSamples } from './temperatureSeries';

/** Older warm-ups are from another season. */
const RECENT_WARM_UP_COUNT = 5;

/** The sensor reads the pipes, and the heater ignites, in this time after a start. */
const START_LAG_MS = 2 * MINUTE_MS;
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
  const coldRuns = spaRuns.filter(
    (run, index) => run.startMs - (spaRuns[index - 1]?.endMs ?? -Infinity) >= MIN_IDLE_MS,
  );
  const usualStartTempF = getRecentMedian(groupSamples(samples, coldRuns).flatMap(listStartTemp));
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
    if (rateFPerHour !== null && usualStartTempF !== null) {
      return { source, rateFPerHour, usualStartTempF, count: rates.length };
    }
  }
  return null;
}

/** The first sample can repeat the previous run's temperature, so the lowest of the first two counts. */
function listStartTemp({ samples }: SampleGroup): number[] {
  return samples.length > 0 ? [Math.min(...samples.slice(0, 2).map(({ temp }) => temp))] : [];
}

/** Measures from the first settled sample to the first at the highest temperature. Empty without a rise. */
function listRate({ startMs, samples }: SampleGroup): number[] {
  const [first, ...laterSamples] = samples.filter(({ timeMs }) => timeMs >= startMs + START_LAG_MS);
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
