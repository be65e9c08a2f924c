import type { BodyKind } from '../controllerState';
import type { TemperatureUnit } from '../temperature';
import { PIPE_FLUSH_MS } from '../water/waterReadings';
import type { HistoryDay } from './history';
import { listRuns, listSamples } from './temperatureSeries';

/** The adapter skips changes below this many degrees. */
const SAMPLE_STEP_DEGREES = 2;

/**
 * Returns the time of an idle body's `reading`, which is the end of its latest run in the ascending `days`. Returns
 * null when that run has not ended, or ended at another temperature: the adapter has then missed a later one.
 */
export function findReadingTimeMs(
  days: HistoryDay[],
  kind: BodyKind,
  reading: number,
  unit: TemperatureUnit,
): number | null {
  // A shorter run does not bring the body's water to the sensor.
  const run = listRuns(days, kind)
    .filter(({ startMs, endMs }) => endMs - startMs >= PIPE_FLUSH_MS)
    .at(-1);
  const sample = listSamples(days, kind, unit).at(-1);
  if (!run || !sample || run.endMs === days.at(-1)?.endMs) {
    return null;
  }
  return Math.abs(sample.temp - reading) <= SAMPLE_STEP_DEGREES ? run.endMs : null;
}
