import type { AxiosInstance } from 'axios';
import { getElapsedMs } from '../../async/timeout';
import { ControllerError } from '../ControllerError';
import type { Endpoint } from '../transport';

/** Three regular polls span 10 s. The duration keeps a burst of reads from counting as silence. */
const STALE_READ_COUNT = 3;
const STALE_COUNTER_MS = 10_000;
const STALE_TIME_MS = 180_000;

/** A change between two reads that are further apart may itself be old. */
const MAX_READ_GAP_MS = 15_000;

/** njsPC reads a schedule slot back from the controller within this time after a write. */
const SCHEDULE_READ_BACK_MS = 2_000;

const monitorsByHttp = new WeakMap<AxiosInstance, Map<string, LivenessMonitor>>();

/** A monitor outlives its client; otherwise each reconnection would present stale values as live again. */
export function getLivenessMonitor(http: AxiosInstance, { host, port }: Endpoint): LivenessMonitor {
  const monitors = monitorsByHttp.get(http) ?? new Map<string, LivenessMonitor>();
  const monitor = monitors.get(`${host}:${port}`) ?? new LivenessMonitor();
  monitorsByHttp.set(http, monitors.set(`${host}:${port}`, monitor));
  return monitor;
}

/** Detects a silent controller, whose last values njsPC keeps serving as "ready". */
export class LivenessMonitor {
  /** The count of messages received from the controller or, without one, the controller's time. */
  private indicator: number | string | null = null;
  private indicatorSinceMs = 0;
  private readCount = 0;
  private lastReadAtMs = -Infinity;
  private hasRecentChange = false;
  private scheduleWrite: { writtenAtMs: number; indicator: number | string | null } | null = null;

  recordIndicator(indicator: number | string): void {
    const isContinuous = getElapsedMs(this.lastReadAtMs) <= MAX_READ_GAP_MS;
    this.hasRecentChange = isContinuous && (this.hasRecentChange || indicator !== this.indicator);
    this.lastReadAtMs = Date.now();
    if (indicator !== this.indicator) {
      this.indicator = indicator;
      this.indicatorSinceMs = Date.now();
      this.readCount = 0;
    }
    this.readCount += 1;
  }

  /** njsPC does not date its values, so only a change between two recent reads shows that they are current. */
  hasHeardController(): boolean {
    return this.hasRecentChange;
  }

  assertLive(): void {
    const unchangedMs = Date.now() - this.indicatorSinceMs;
    const staleMs = typeof this.indicator === 'number' ? STALE_COUNTER_MS : STALE_TIME_MS;
    if (this.readCount >= STALE_READ_COUNT && unchangedMs >= staleMs) {
      throw new ControllerError(
        'controllerSilent',
        `njsPC has received nothing from the controller for ${unchangedMs} ms`,
      );
    }
  }

  /** njsPC lists a written schedule at once, whether or not the controller has received it. */
  recordScheduleWrite(): void {
    this.scheduleWrite = { writtenAtMs: Date.now(), indicator: this.indicator };
  }

  /** Returns how long the schedule list may still show njsPC's own copy of the latest write. */
  getReadBackDelayMs(): number {
    const elapsedMs = this.scheduleWrite ? Date.now() - this.scheduleWrite.writtenAtMs : Infinity;
    return Math.min(Math.max(SCHEDULE_READ_BACK_MS - elapsedMs, 0), SCHEDULE_READ_BACK_MS);
  }

  assertLiveSinceScheduleWrite(): void {
    if (typeof this.indicator === 'number' && this.indicator === this.scheduleWrite?.indicator) {
      throw new ControllerError(
        'timeout',
        'njsPC has received nothing from the controller since the schedule write',
      );
    }
  }
}
