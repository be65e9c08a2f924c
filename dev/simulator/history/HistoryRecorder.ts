import { CIRCUIT_FUNCTION, HEAT_STATUS, type Equipment } from '../equipment/Equipment';
import { getHeatStatus, isCirculating, PIPE_FLUSH_MS } from '../equipment/water';
import { generateHistory } from './generateHistory';
import {
  buildHistory,
  concatHistories,
  RUN_LISTS,
  type RunList,
  type SampleList,
  type SimulatedHistory,
  type SimulatedRun,
  type SimulatedSample,
} from './SimulatedHistory';

const LIGHT_FUNCTIONS: number[] = [CIRCUIT_FUNCTION.light, CIRCUIT_FUNCTION.intelliBrite];

/** The adapter's history: generated up to the simulator's start, and recorded from the equipment since. */
export class HistoryRecorder {
  /** When set, it is served in place of the generated and recorded history. */
  fixedHistory: SimulatedHistory | null = null;
  private readonly startedAtMs = Date.now();
  // Both maps hold `Date.now()` values, so that setting the controller's clock moves the whole history with it.
  private readonly samples = new Map<SampleList, SimulatedSample[]>();
  private readonly runs = new Map<RunList, SimulatedRun[]>();
  private previousRunning = new Set<RunList>();

  /** Notes the state of `equipment` at `nowMs`, a `Date.now()` value. */
  record(equipment: Equipment, nowMs: number): void {
    const running = new Set(RUN_LISTS.filter((list) => isRunning(equipment, list)));
    for (const list of RUN_LISTS) {
      const runs = this.runs.get(list) ?? [];
      const openRun = this.previousRunning.has(list) ? runs.at(-1) : undefined;
      if (openRun) {
        openRun[1] = nowMs;
      } else if (running.has(list)) {
        this.runs.set(list, [...runs, [nowMs, nowMs]]);
      }
    }
    this.previousRunning = running;
    this.recordSample('air', nowMs, equipment.airTemp);
    for (const body of equipment.bodies.filter(({ circulatedMs }) => circulatedMs >= PIPE_FLUSH_MS)) {
      this.recordSample(body.kind, nowMs, body.reading);
    }
  }

  /** `clockOffsetMs` is the wall clock minus `Date.now()`. */
  getHistory(equipment: Equipment, clockOffsetMs: number): SimulatedHistory {
    if (this.fixedHistory) {
      return this.fixedHistory;
    }
    const recordedHistory = buildHistory(
      (list) => (this.samples.get(list) ?? []).map(([timeMs, temp]) => [timeMs + clockOffsetMs, temp]),
      (list) =>
        (this.runs.get(list) ?? []).map(([onMs, offMs]) => [onMs + clockOffsetMs, offMs + clockOffsetMs]),
    );
    return concatHistories([generateHistory(equipment, this.startedAtMs + clockOffsetMs), recordedHistory]);
  }

  private recordSample(list: SampleList, nowMs: number, temp: number): void {
    const samples = this.samples.get(list) ?? [];
    const [latestMs = -Infinity, latestTemp] = samples.at(-1) ?? [];
    const runOnMs = list === 'pool' || list === 'spa' ? this.runs.get(list)?.at(-1)?.[0] : undefined;
    const isFirstOfRun = runOnMs !== undefined && latestMs < runOnMs;
    if (temp !== latestTemp || isFirstOfRun) {
      this.samples.set(list, [...samples, [nowMs, temp]]);
    }
  }
}

function isRunning(equipment: Equipment, list: RunList): boolean {
  switch (list) {
    case 'pool':
    case 'spa':
      return equipment.bodies.some((body) => body.kind === list && isCirculating(equipment, body));
    case 'solar':
    case 'heater':
      return equipment.bodies.some((body) => getHeatStatus(equipment, body) === HEAT_STATUS[list]);
    case 'lights':
      return equipment.circuits.some(
        ({ functionCode, isOn }) => isOn && LIGHT_FUNCTIONS.includes(functionCode),
      );
  }
}
