/** The adapter's lists, in the order of the response. */
export const SAMPLE_LISTS = ['air', 'pool', 'poolSetpoint', 'spa', 'spaSetpoint'] as const;
export const RUN_LISTS = ['pool', 'spa', 'solar', 'heater', 'lights'] as const;

export type SampleList = (typeof SAMPLE_LISTS)[number];
export type RunList = (typeof RUN_LISTS)[number];
export type SimulatedSample = [timeMs: number, temp: number];
export type SimulatedRun = [onMs: number, offMs: number];

/** Times are milliseconds whose UTC fields are the wall clock's. An absent list is empty. */
export interface SimulatedHistory {
  samples: Partial<Record<SampleList, SimulatedSample[]>>;
  runs: Partial<Record<RunList, SimulatedRun[]>>;
}

export function buildHistory(
  getSamples: (list: SampleList) => SimulatedSample[],
  getRuns: (list: RunList) => SimulatedRun[],
): SimulatedHistory {
  return {
    samples: Object.fromEntries(SAMPLE_LISTS.map((list) => [list, getSamples(list)])),
    runs: Object.fromEntries(RUN_LISTS.map((list) => [list, getRuns(list)])),
  };
}

export function concatHistories(histories: SimulatedHistory[]): SimulatedHistory {
  return buildHistory(
    (list) => histories.flatMap(({ samples }) => samples[list] ?? []),
    (list) => histories.flatMap(({ runs }) => runs[list] ?? []),
  );
}

/** Keeps the records from `firstMs` to `lastMs` inclusive, and cuts the runs that cross either. */
export function selectHistory(
  { samples, runs }: SimulatedHistory,
  firstMs: number,
  lastMs: number,
): SimulatedHistory {
  return buildHistory(
    (list) => (samples[list] ?? []).filter(([timeMs]) => timeMs >= firstMs && timeMs <= lastMs),
    (list) =>
      (runs[list] ?? [])
        .filter(([onMs, offMs]) => offMs >= firstMs && onMs <= lastMs)
        .map(([onMs, offMs]) => [Math.max(onMs, firstMs), Math.min(offMs, lastMs)]),
  );
}
