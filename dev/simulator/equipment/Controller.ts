import { MINUTE_MS, MINUTES_PER_DAY } from '../../../shared/domain/time/timeUnits';
import {
  fromWallClockMs,
  toWallClockMs,
  type WallClockTime,
} from '../../../shared/domain/time/wallClockTime';
import { HistoryRecorder } from '../history/HistoryRecorder';
import type { SimulatedHistory } from '../history/SimulatedHistory';
import type { SimulatorContext } from '../SimulatorContext';
import { expireEggTimers, finishDelays, runSchedules } from './circuitRules';
import type { Equipment } from './Equipment';
import { advanceWater } from './water';

/** A longer jump of the system clock, as `jest.setSystemTime` makes, is simulated only this far back. */
const MAX_CATCH_UP_MS = 15 * MINUTES_PER_DAY * MINUTE_MS;
const FREEZING_AIR_TEMP = { F: 34, C: 1 };

export type ControllerChange =
  | { type: 'status' | 'schedules' | 'eggTimers' }
  | { type: 'lightProgress'; command: number; progress: number; limit: number };

/** Holds the equipment and the clock. It runs no periodic timer: each access simulates the time since the last. */
export class Controller {
  adjustsForDst = true;
  readonly historyRecorder = new HistoryRecorder();
  private readonly listeners = new Set<(change: ControllerChange) => void>();
  private simulatedUntilMs = Date.now();
  /** The wall clock minus `Date.now()`. It starts in the host's time zone. */
  private clockOffsetMs = -new Date().getTimezoneOffset() * MINUTE_MS;

  constructor(
    private readonly context: SimulatorContext,
    private readonly equipment: Equipment,
  ) {
    this.historyRecorder.record(equipment, Date.now());
  }

  getEquipment(): Equipment {
    const nowMs = Date.now();
    this.simulatedUntilMs = Math.min(nowMs, Math.max(this.simulatedUntilMs, nowMs - MAX_CATCH_UP_MS));
    while (this.simulatedUntilMs < nowMs) {
      this.simulateStep(nowMs);
    }
    return this.equipment;
  }

  /** Applies `mutate` to the current equipment and notifies the listeners. */
  update(
    mutate: (equipment: Equipment) => void,
    type: 'status' | 'schedules' | 'eggTimers' = 'status',
  ): void {
    mutate(this.getEquipment());
    this.equipment.schedules.sort((first, second) => first.id - second.id);
    advanceWater(this.equipment, 0, this.context.faults);
    this.historyRecorder.record(this.equipment, Date.now());
    this.emit({ type });
  }

  getHistory(): SimulatedHistory {
    return this.historyRecorder.getHistory(this.getEquipment(), this.clockOffsetMs);
  }

  getAirTemp(): number {
    const { airTemp, unit } = this.equipment;
    return this.context.faults.has('freezeProtection') ? Math.min(airTemp, FREEZING_AIR_TEMP[unit]) : airTemp;
  }

  /** Returns the controller's date and time as milliseconds whose UTC fields are the wall clock's. */
  getWallClockMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  getClock(): WallClockTime {
    return fromWallClockMs(this.getWallClockMs());
  }

  setClock(time: WallClockTime): void {
    this.update(() => {
      this.clockOffsetMs = toWallClockMs(time) - Date.now();
    });
  }

  subscribe(listener: (change: ControllerChange) => void): void {
    this.listeners.add(listener);
  }

  emit(change: ControllerChange): void {
    this.listeners.forEach((listener) => listener(change));
  }

  /** Simulates up to the wall clock's next whole minute, or up to `nowMs` when that comes first. */
  private simulateStep(nowMs: number): void {
    const { equipment, context } = this;
    const startMs = this.simulatedUntilMs;
    const nextWallClockMs = (Math.floor((startMs + this.clockOffsetMs) / MINUTE_MS) + 1) * MINUTE_MS;
    const endMs = Math.min(nowMs, nextWallClockMs - this.clockOffsetMs);
    this.simulatedUntilMs = endMs;
    advanceWater(equipment, endMs - startMs, context.faults);
    finishDelays(equipment, endMs, endMs);
    if (context.settings.runsSchedules && !context.faults.has('serviceMode')) {
      expireEggTimers(equipment, endMs);
      if (endMs + this.clockOffsetMs === nextWallClockMs) {
        runSchedules(equipment, nextWallClockMs, endMs);
      }
    }
    this.historyRecorder.record(equipment, endMs);
  }
}
